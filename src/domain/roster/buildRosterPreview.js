import { groupByText } from '../../utils/collections';
import { toSearchKey } from '../../utils/text';
import { findEarlierPeople, linkToPerson } from './findEarlierPerson';
import { planRosterImport } from './planRosterImport';

/** In display order: what needs the organiser's attention comes first. */
const PREVIEW_STATUSES = ['ambiguous', 'invalid', 'updated', 'new', 'unchanged'];

/** Unlike `row.index`, these ids stay valid when a parser option adds or removes other rows. */
const createRowIds = rows => {
  const countsByKey = new Map();
  return rows.map(({ lineNumber, values }) => {
    const key = `${lineNumber}:${values.name}`;
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
    return `${key}:${countsByKey.get(key)}`;
  });
};

const compareByDisplayOrder = (first, second) =>
  PREVIEW_STATUSES.indexOf(first.status) - PREVIEW_STATUSES.indexOf(second.status) ||
  second.row.unreadValues.length - first.row.unreadValues.length;

/** Returns a Map from each of `newRows` to its `{ earlierPerson, hasNamesake }`. */
const identifyNewRows = (newRows, earlierPeopleIndex) => {
  const valuesList = newRows.map(row => row.values);
  const earlierPeople = findEarlierPeople(valuesList, earlierPeopleIndex);
  const valuesByName = groupByText(valuesList, ({ name }) => toSearchKey(name));
  return new Map(
    newRows.map((row, index) => [
      row,
      {
        earlierPerson: earlierPeople[index],
        hasNamesake: valuesByName.get(toSearchKey(row.values.name)).length > 1,
      },
    ]),
  );
};

/**
 * Applies the organiser's choices to the plan for `rows`. No choice changes the order of the items.
 *
 * @param options.rowChoices `{ isExcluded, isLinkDeclined, answer }` by item id.
 * @param options.defaultAttendance The status of a new row that has none.
 * @returns The items of planRosterImport, with `id`, `isSelectable` and `isSelected`. `candidates`
 *   stay after an answer. A new item also has `earlierPerson`, `isLinked`, `hasNamesake` and the
 *   `values` to store.
 */
export const buildRosterPreview = (
  rows,
  { participants, earlierPeopleIndex, rowChoices, defaultAttendance },
) => {
  const rowIds = createRowIds(rows);
  const choices = rowIds.map(id => rowChoices[id] ?? {});
  const answers = choices.map(choice => choice.answer);
  // An excluded row stays in the plan, or its namesake would overwrite the participant it matches.
  const plan = planRosterImport(rows, participants, answers);
  const newRows = rows.filter(row => plan[row.index].status === 'new');
  const identitiesByRow = identifyNewRows(newRows, earlierPeopleIndex);

  const buildAddition = row => {
    const identity = identitiesByRow.get(row);
    const isLinked = identity.earlierPerson !== null && !choices[row.index].isLinkDeclined;
    const values = { attendance: defaultAttendance, ...row.values };
    return {
      ...identity,
      isLinked,
      values: isLinked ? linkToPerson(values, identity.earlierPerson) : values,
    };
  };

  const unansweredPlan = planRosterImport(rows, participants);
  return unansweredPlan.sort(compareByDisplayOrder).map(({ row, candidates }) => {
    const item = plan[row.index];
    const isSelectable = item.status !== 'invalid' && item.status !== 'unchanged';
    return {
      ...item,
      ...(item.status === 'new' && buildAddition(row)),
      id: rowIds[row.index],
      candidates,
      isSelectable,
      isSelected: isSelectable && !choices[row.index].isExcluded,
    };
  });
};

export const listSelectedItems = (items, status) =>
  items.filter(item => item.isSelected && item.status === status);

/** Returns the parameters of the repository's importRoster for the selected `items`. */
export const toImportParameters = items => ({
  additions: listSelectedItems(items, 'new')
    .sort((first, second) => first.row.index - second.row.index)
    .map(item => item.values),
  updates: listSelectedItems(items, 'updated').map(({ participant, changes }) => ({
    id: participant.id,
    values: Object.fromEntries(changes.map(({ field, newValue }) => [field, newValue])),
  })),
});
