import { partition, uniq } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';
import { pickBy } from 'es-toolkit/object/pickBy';
import { groupByText } from '../../../utils/collections';
import { joinWords } from '../../../utils/plainText';
import { playsGolf } from '../../participants/attendance';
import { MAX_RECORD_COUNT, MAX_TEXT_LENGTH } from '../../rules/limits';
import { REPLIES, REPLY_FIELDS } from '../replies';

const toGroupKey = ({ number, startTime, tee }) => joinWords(number, startTime, tee);

/**
 * Returns the groups that `rows` name, as `{ number, startTime, tee, rows }`. They keep their pasted
 * numbers unless those repeat, as they do on two tees.
 */
export const planPastedGroups = rows => {
  const groupedRows = rows.filter(row => row.group);
  const rowLists = [...groupByText(groupedRows, row => toGroupKey(row.group)).values()];
  const numbers = rowLists.map(([row]) => row.group.number);
  const keepsNumbers =
    uniq(numbers.filter(number => number <= MAX_RECORD_COUNT)).length === rowLists.length;

  return rowLists.map((groupRows, index) => ({
    number: keepsNumbers ? numbers[index] : index + 1,
    startTime: groupRows[0].group.startTime,
    tee: groupRows[0].group.tee,
    rows: groupRows,
  }));
};

const toChangedValues = ({ changes, values }) => {
  const [fieldChanges, customChanges] = partition(changes, change => 'field' in change);
  return {
    ...Object.fromEntries(fieldChanges.map(({ field, newValue }) => [field, newValue])),
    ...(customChanges.length > 0 && {
      customEntries: customChanges.map(({ fieldName, newValue }) => [fieldName, newValue]),
    }),
    ...(changes.some(({ field }) => field === 'isWaiting') && pick(values, ['waitingPosition'])),
  };
};

const getAlias = ({ isRemembered, row: { pastedName }, participant, values }) => {
  const isUseful = isRemembered && (participant || pastedName !== values.name);
  return isUseful && pastedName.length <= MAX_TEXT_LENGTH ? pastedName : undefined;
};

/** Returns the pasted groups that have players among `items`, each with those `rows` only. */
const listPastedGroups = items => {
  const playerRows = new Set(
    items
      .filter(item => !item.isExcluded && playsGolf({ ...item.participant, ...item.values }))
      .map(item => item.row),
  );
  return planPastedGroups(items.map(item => item.row))
    .map(group => ({ ...group, rows: group.rows.filter(row => playerRows.has(row)) }))
    .filter(group => group.rows.length > 0);
};

/**
 * Returns the parameters of the repository's importRoster for the `items` that are neither excluded
 * nor waiting for an answer. `declinedIds` are participants who are missing from the pasted text.
 */
export const toImportParameters = (items, { createsGroups, declinedIds = [] } = {}) => {
  const readyItems = items.filter(item => !item.isExcluded && item.questions.length === 0);
  const groups = createsGroups ? listPastedGroups(readyItems) : [];
  const groupNumbersByRow = new Map(
    groups.flatMap(({ number, rows }) => rows.map(row => [row, number])),
  );
  const addExtras = (item, values) => ({
    ...values,
    ...pickBy({ alias: getAlias(item), groupNumber: groupNumbersByRow.get(item.row) }, Boolean),
  });
  const listGuests = ({ addsGuests, guestNames, participant, values }) =>
    (addsGuests ? guestNames : []).map(name => ({
      ...pick({ ...participant, ...values }, REPLY_FIELDS),
      name,
    }));

  return {
    additions: readyItems.flatMap(item => [
      ...(item.participant ? [] : [addExtras(item, item.values)]),
      ...listGuests(item),
    ]),
    updates: [
      ...readyItems
        .filter(item => item.participant)
        .map(item => ({ id: item.participant.id, values: addExtras(item, toChangedValues(item)) }))
        .filter(({ values }) => Object.keys(values).length > 0),
      ...declinedIds.map(id => ({ id, values: REPLIES.declined })),
    ],
    groups: groups.map(group => omit(group, ['rows'])),
  };
};
