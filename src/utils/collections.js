import { difference } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import isEqual from 'fast-deep-equal';

/** Returns a Map from each record's `field` value to that record. */
export const indexBy = (records, field) => new Map(records.map(record => [record[field], record]));

/**
 * groupBy for keys that users type. It returns a Map, because a plain object already has keys such
 * as "constructor" and moves numeric keys to the front.
 */
export const groupByText = (items, getText) => {
  const itemsByText = new Map();
  for (const item of items) {
    const text = getText(item);
    if (!itemsByText.has(text)) {
      itemsByText.set(text, []);
    }
    itemsByText.get(text).push(item);
  }
  return itemsByText;
};

/** Returns the `count` lowest positive integers that are not in `usedNumbers`. */
export const findFreeNumbers = (usedNumbers, count) =>
  difference(range(1, usedNumbers.length + count + 1), usedNumbers).slice(0, count);

/** Returns the lowest positive integer that is not the `number` of one of `records`. */
export const findNextNumber = records =>
  findFreeNumbers(
    records.map(record => record.number),
    1,
  )[0];

/**
 * Returns `nextItems`, with each unchanged item replaced by its object from `previousItems`, or
 * `previousItems` itself when nothing changed. Memoised components then skip unchanged items.
 */
export const reuseUnchangedItems = (previousItems, nextItems, keyField) => {
  const previousByKey = indexBy(previousItems, keyField);
  const items = nextItems.map(item => {
    const previousItem = previousByKey.get(item[keyField]);
    return isEqual(previousItem, item) ? previousItem : item;
  });
  const isUnchanged =
    items.length === previousItems.length &&
    items.every((item, index) => item === previousItems[index]);
  return isUnchanged ? previousItems : items;
};

export const isMajority = (items, predicate) => items.filter(predicate).length > items.length / 2;
