import {
  findEarlierPerson,
  indexEarlierPeople,
} from '../../../src/domain/participants/earlierPeople';
import { findEarlierPeople } from '../../../src/domain/roster/import/createCandidateFinder';

const AOKI = { personId: 'aoki', name: '青木 健', phone: '090-0000-0001', email: 'a@example.com' };
const INDEX = indexEarlierPeople([
  AOKI,
  { personId: 'tom-1', name: 'Tom' },
  { personId: 'tom-2', name: 'TOM' },
]);

test.each([
  ['the name alone', { name: '青木　健', phone: '', email: null }],
  [
    'another spelling of the contact details',
    { name: '青木健', phone: '+81 90 0000 0001', email: 'A@example.com' },
  ],
])('links by %s', (description, values) => {
  expect(findEarlierPerson(values, INDEX)).toBe(AOKI);
});

test.each([
  ['an unknown name', { name: '石井' }],
  ['a name that two people have', { name: 'Tom' }],
  ['another address', { name: '青木 健', email: 'b@example.com' }],
  ['another phone number', { name: '青木 健', phone: '090-0000-0002' }],
  ['another mobile prefix', { name: '青木 健', phone: '080-0000-0001' }],
])('does not link %s', (description, values) => {
  expect(findEarlierPerson(values, INDEX)).toBeNull();
});

test('links neither of two rows that match one person equally', () => {
  expect(findEarlierPeople([{ name: '青木 健' }, { name: '青木 健' }], INDEX)).toEqual([
    null,
    null,
  ]);
});

test('links the one of two rows that shares a contact detail', () => {
  expect(
    findEarlierPeople([{ name: '青木 健' }, { name: '青木 健', email: 'a@example.com' }], INDEX),
  ).toEqual([null, AOKI]);
});
