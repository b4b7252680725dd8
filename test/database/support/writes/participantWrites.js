import fc from 'fast-check';
import {
  anyAttendance,
  anyFlag,
  anyParticipant,
  anyParticipantId,
  anyText,
  createList,
  guestListArbitraries,
  listGuests,
  listIds,
  selectOrAddRecord,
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
  setParticipantValues: {
    getCase: ({ participants }) => ({
      ids: listIds(participants),
      values: { participation: 'party_only', customEntries: [['Diet', 'Vegan']] },
    }),
    arbitrary: fc.record({
      ids: createList(anyParticipantId),
      values: fc.record(
        { ...guestListArbitraries, attendance: anyAttendance },
        { requiredKeys: [] },
      ),
    }),
  },
  moveToWaitingListFront: {
    getCase: ({ participants }) => ({ id: participants.at(-2).id }),
    arbitrary: selectRecord('participants'),
  },
  setParticipantOrder: {
    getCase: () => ({ participantOrder: 'handicap' }),
    arbitrary: fc.record({ participantOrder: fc.constantFrom('entry', 'reading', 'handicap') }),
  },
  saveCustomField: {
    getCase: () => ({ values: { name: 'Company' } }),
    arbitrary: selectOrAddRecord(
      'customFields',
      fc.record({ name: anyText, isOnPlayerList: anyFlag }),
    ),
  },
  clearCustomField: {
    getCase: ({ customFields }) => ({ id: customFields[0].id }),
    arbitrary: selectRecord('customFields'),
  },
  deleteCustomField: {
    getCase: ({ customFields }) => ({ id: customFields[0].id }),
    arbitrary: selectRecord('customFields'),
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
