import { range } from 'es-toolkit/math';
import { listChanges } from '../../../src/domain/competition/competitionData';

const DETAILS = { name: 'Autumn Cup', date: '2027-10-16', firstTeeTime: '09:00' };

const listIds = records => records.map(record => record.id);

const listGuests = participants => participants.map(({ name }) => ({ name: `Guest of ${name}` }));

const arrangeInListOrder = participants => {
  const ids = listIds(participants.filter(({ attendance }) => attendance === 'attending'));
  return range(Math.ceil(ids.length / 4)).map(index => ({
    number: index + 1,
    memberIds: ids.slice(4 * index, 4 * index + 4),
  }));
};

/** Returns the changes of a write that created, updated and deleted records to produce `data`. */
const listMixedChanges = data => {
  const previousData = {
    ...data,
    groups: [],
    groupMembers: [],
    participants: data.participants.map(participant => ({ ...participant, hasArrived: true })),
    prizes: data.prizes.map(prize => ({ ...prize, id: `deleted-${prize.id}` })),
  };
  return listChanges(previousData, data);
};

/**
 * For each write, a function from the data of seedPreparedCompetition to parameters that change
 * that data. A list parameter grows with the number of participants.
 */
export const WRITE_CASES = {
  createCompetition: () => ({ values: DETAILS }),
  updateCompetition: () => ({ values: DETAILS, shouldRecalculate: true }),
  duplicateCompetition: () => ({ values: DETAILS, shouldCarryBalance: true }),
  deleteCompetition: () => ({}),
  deleteAllCompetitions: () => ({}),
  importCompetitions: data => ({
    competitions: [{ ...data, competition: { ...data.competition, ...DETAILS } }],
    resolutions: { [data.competition.id]: 'replace' },
  }),
  revertChanges: data => ({ changes: listMixedChanges(data), currency: 'JPY' }),

  addParticipants: ({ participants }) => ({ valuesList: listGuests(participants) }),
  updateParticipant: ({ participants }) => ({
    id: participants[0].id,
    values: { name: 'Ann', attendance: 'declined' },
  }),
  setAttendance: ({ participants }) => ({ ids: listIds(participants), attendance: 'declined' }),
  markTravelsIndependently: ({ participants }) => ({ ids: listIds(participants) }),
  deleteParticipant: ({ participants }) => ({ id: participants[0].id }),
  replaceParticipant: ({ participants }) => ({
    id: participants[0].id,
    substituteId: participants.at(-1).id,
  }),
  importRoster: ({ participants }) => ({
    additions: listGuests(participants),
    updates: participants.map(({ id }) => ({ id, values: { attendance: 'undecided' } })),
  }),

  addGroup: () => ({}),
  updateGroup: ({ groups }) => ({ id: groups[0].id, values: { startTime: null, side: 'IN' } }),
  deleteGroup: ({ groups }) => ({ id: groups[0].id }),
  renumberGroups: () => ({}),
  moveToGroup: ({ participants, groups }) => ({
    participantId: participants[0].id,
    groupId: groups[1].id,
  }),
  swapGroupMembers: ({ participants }) => ({ participantIds: listIds(participants.slice(1, 3)) }),
  autoFillGroups: () => ({}),
  evenOutGroups: () => ({}),
  applyArrangement: ({ participants }) => ({ arrangement: arrangeInListOrder(participants) }),
  setMemberLock: ({ participants }) => ({ participantId: participants[0].id, isLocked: true }),
  savePairRule: ({ participants }) => ({
    values: { firstParticipantId: participants[1].id, secondParticipantId: participants[2].id },
  }),
  deletePairRule: ({ pairRules }) => ({ id: pairRules[0].id }),

  addCar: ({ participants }) => ({ values: { driverParticipantId: participants[0].id } }),
  updateCar: ({ cars, participants }) => ({
    id: cars[1].id,
    values: { label: 'Van', driverParticipantId: participants[0].id },
  }),
  deleteCar: ({ cars }) => ({ id: cars[1].id }),
  setDriver: ({ cars, participants }) => ({ id: cars[1].id, participantId: participants[0].id }),
  moveToCar: ({ cars, participants }) => ({ participantId: participants[0].id, carId: cars[1].id }),
  releasePassengers: ({ cars }) => ({ id: cars[0].id }),
  reseatPassengers: ({ cars }) => ({ id: cars[0].id }),
  arrangeCars: () => ({}),

  savePrize: ({ participants }) => ({
    values: { rankLabel: 'Booby', winnerParticipantId: participants[1].id },
  }),
  movePrize: ({ prizes }) => ({ id: prizes.at(-1).id, index: 0 }),
  reversePrizes: () => ({}),
  deletePrize: ({ prizes }) => ({ id: prizes[0].id }),

  addRunSheetItems: ({ participants }) => ({
    valuesList: participants.map(({ name }) => ({ time: '15:00', title: `Speech by ${name}` })),
  }),
  saveRunSheetItem: () => ({ values: { time: '12:00', title: 'Lunch' } }),
  deleteRunSheetItem: ({ runSheetItems }) => ({ id: runSheetItems[0].id }),

  addTasks: ({ participants }) => ({
    valuesList: participants.map(({ name }) => ({ title: `Call ${name}` })),
  }),
  saveTask: ({ tasks }) => ({ id: tasks[0].id, values: { title: 'Buy prizes' } }),
  setTaskDone: ({ tasks }) => ({ id: tasks[0].id, done: true }),
  deleteTask: ({ tasks }) => ({ id: tasks[0].id }),

  saveMessageTemplate: () => ({ values: { messageType: 'thanks', language: 'en', opening: 'Hi' } }),
  deleteMessageTemplate: () => ({ messageType: 'thanks', language: 'en' }),
  saveSentSnapshot: () => ({}),
  saveFirstSentSnapshot: () => ({}),

  setArrival: ({ participants }) => ({ id: participants[0].id, hasArrived: true }),
  settleFee: ({ participants }) => ({ participantId: participants[1].id }),
  saveFeeAndPayment: ({ participants }) => ({
    participantId: participants[0].id,
    values: { feeAmount: 3000, paidAmount: 2000 },
  }),
  deletePayment: ({ payments }) => ({ id: payments[1].id }),
  settleAbsenteePayment: ({ payments }) => ({ id: payments[0].id, values: { refundAmount: 1000 } }),
  markPaymentForRefund: ({ payments }) => ({ id: payments[0].id }),
  setBroughtForward: () => ({ values: { broughtForwardAmount: 800 } }),
  saveAccountEntry: () => ({ values: { kind: 'income', label: 'Sponsor', unitAmount: 10000 } }),
  deleteAccountEntry: ({ accountEntries }) => ({ id: accountEntries[0].id }),
};

/** Returns the parameters of the case for `writeName` in the seeded `database`. */
export const getCaseParameters = ({ competitionId, getData }, writeName) => ({
  competitionId,
  ...WRITE_CASES[writeName](getData()),
});
