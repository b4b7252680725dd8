import { chunk } from 'es-toolkit/array';
import fc from 'fast-check';
import { anyAttendance, anyParticipant, createList, listGuests, selectRecord } from './parameters';

export const rosterWrites = {
  importRoster: {
    getCase: ({ participants }) => ({
      additions: listGuests(participants).map((values, index) => ({
        ...values,
        attendance: 'attending',
        groupNumber: Math.floor(index / 4) + 1,
      })),
      updates: participants.map(({ id, name }, index) => ({
        id,
        values: {
          attendance: 'undecided',
          isWaiting: true,
          waitingPosition: index + 1,
          alias: name,
        },
      })),
      groups: chunk(participants, 4).map((_players, index) => ({ number: index + 1 })),
    }),
    arbitrary: fc.record({
      additions: createList(anyParticipant),
      updates: createList(
        selectRecord('participants', {
          values: fc.record({
            attendance: anyAttendance,
            alias: fc.constantFrom(undefined, 'Ace', 'Birdie'),
            groupNumber: fc.integer({ min: 1, max: 3 }),
          }),
        }),
      ),
      groups: fc.subarray([
        { number: 1, startTime: '09:00' },
        { number: 2, tee: 'West' },
        { number: 3, tee: 'IN' },
      ]),
    }),
  },
};
