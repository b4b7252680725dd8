import { groupBy } from 'es-toolkit/array';

/** People are compared as a set, so their order is no change. */
export const toPeopleKey = people =>
  people
    .map(person => person.personId)
    .sort()
    .join();

/** Returns each of `records` with its `people`: the `players` whose `numberField` is its number. */
export const attachPeople = (records, players, numberField) => {
  const playersByNumber = groupBy(players, player => player[numberField]);
  return records.map(record => ({ ...record, people: playersByNumber[record.number] ?? [] }));
};
