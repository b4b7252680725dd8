import fc from 'fast-check';
import { anyAttendance, anyParticipant, createList, listGuests, selectRecord } from './parameters';

export const rosterWrites = {
  importRoster: {
    getCase: ({ participants }) => ({
      additions: listGuests(participants),
      updates: participants.map(({ id }) => ({ id, values: { attendance: 'undecided' } })),
    }),
    arbitrary: fc.record({
      additions: createList(anyParticipant),
      updates: createList(
        selectRecord('participants', { values: fc.record({ attendance: anyAttendance }) }),
      ),
    }),
  },
};
