import { groupByText } from '../../utils/collections';
import { toLooseKey } from '../../utils/search';
import { listCustomValues } from './customValues';

/**
 * Returns everything by which `person` is found, as one text. No query can match across two parts,
 * because an input cannot hold the NUL character between them.
 */
export const getSearchText = person =>
  [
    person.name,
    person.reading,
    ...(person.earlierEntries?.map(([, value]) => value) ?? listCustomValues(person)),
  ].join('\0');

// A reload keeps the object of an unchanged person, so their key is built once.
const searchKeysByPerson = new WeakMap();

const getSearchKey = person => {
  if (!searchKeysByPerson.has(person)) {
    searchKeysByPerson.set(person, toLooseKey(getSearchText(person)));
  }
  return searchKeysByPerson.get(person);
};

/** Keeps the `people` whose name, reading or a custom value contains `query`. */
export const searchPeople = (people, query) => {
  const queryKey = toLooseKey(query);
  return queryKey === ''
    ? people
    : people.filter(person => getSearchKey(person).includes(queryKey));
};

/** Returns a function that lists the `participants` with a given name, in any of its spellings. */
export const createNamesakeFinder = participants => {
  const participantsByKey = groupByText(participants, ({ name }) => toLooseKey(name));
  return name => participantsByKey.get(toLooseKey(name)) ?? [];
};
