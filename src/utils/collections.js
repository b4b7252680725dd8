import isEqual from 'fast-deep-equal';

/** Returns a Map from each record's `field` value to that record. */
export const indexBy = (records, field) => new Map(records.map(record => [record[field], record]));

/** Returns a Map from each `getKey(item)` value to its items, in their original order. */
export const groupBy = (items, getKey) => {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!itemsByKey.has(key)) {
      itemsByKey.set(key, []);
    }
    itemsByKey.get(key).push(item);
  }
  return itemsByKey;
};

export const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

/** Returns `length` consecutive integers, beginning with `start`. */
export const createRange = (length, start = 0) =>
  Array.from({ length }, (_, index) => start + index);

export const pickFields = (record, fields) =>
  Object.fromEntries(fields.map(field => [field, record[field]]));

/** Returns the `count` lowest positive integers that are not in `usedNumbers`. */
export const findFreeNumbers = (usedNumbers, count) => {
  const usedSet = new Set(usedNumbers);
  return createRange(usedSet.size + count, 1)
    .filter(number => !usedSet.has(number))
    .slice(0, count);
};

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
