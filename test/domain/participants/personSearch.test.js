import { searchPeople } from '../../../src/domain/participants/personSearch';

const PEOPLE = [
  'José García',
  'Zoë Hall',
  "Patrick O'Brien",
  'Søren Smith-Jones',
  'ガトウ',
  'カトウ',
].map(name => ({ name }));

test.each([
  ['garcia', 'José García'],
  ['zoe', 'Zoë Hall'],
  ['O’Brien', "Patrick O'Brien"],
  ['obrien', "Patrick O'Brien"],
  ['soren smith jones', 'Søren Smith-Jones'],
  ['か', 'カトウ'],
])('"%s" finds only %s', (query, name) => {
  expect(searchPeople(PEOPLE, query)).toEqual([{ name }]);
});

test('a query does not match across a name and its reading', () => {
  expect(searchPeople([{ name: 'Ann', reading: 'an' }], 'nna')).toEqual([]);
});
