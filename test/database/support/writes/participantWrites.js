import fc from 'fast-check';
import {
  anyAttendance,
  anyParticipant,
  anyParticipantId,
  createList,
  listGuests,
  listIds,
  selectRecord,
} from './parameters';

export const participantWrites = {
  addParticipants: {
    getCase: ({ participants }) => ({ valuesList: listGuests(participants) }),
    arbitrary: fc.record({ valuesList: createList(anyParticipant) }),
  },
  updateParticipant: {
    getCase: ({ participants }) => ({
      id: participants[0].id,
      values: { name: 'Ann', attendance: 'declined' },
    }),
    arbitrary: selectRecord('participants', { values: anyParticipant }),
  },
  setAttendance: {
    getCase: ({ participants }) => ({ ids: listIds(participants), attendance: 'declined' }),
    arbitrary: fc.record({ ids: createList(anyParticipantId), attendance: anyAttendance }),
  },
  markTravelsIndependently: {
    getCase: ({ participants }) => ({ ids: listIds(participants) }),
    arbitrary: fc.record({ ids: createList(anyParticipantId) }),
  },
  deleteParticipant: {
    getCase: ({ participants }) => ({ id: participants[0].id }),
    arbitrary: selectRecord('participants'),
  },
  replaceParticipant: {
    getCase: ({ participants }) => ({
      id: participants[0].id,
      substituteId: participants.at(-1).id,
    }),
    arbitrary: selectRecord('participants', { substituteId: anyParticipantId }),
  },
};
