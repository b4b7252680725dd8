// Random parameters for every write. Ids do not exist until a sequence runs, so a parameter holds a
// reference instead: `{ collection, index, isForeign }`, which runSequences.js resolves.
import fc from 'fast-check';

const index = fc.nat(59);

/**
 * Half of the references are to the first or the last record, so that operations conflict. One in
 * ten is to a record of another competition.
 */
const createReference = collection =>
  fc.record({
    collection: fc.constant(collection),
    index: fc.oneof(fc.constantFrom(0, -1), index),
    isForeign: fc.nat(9).map(number => number === 9),
  });

const allowNull = arbitrary => fc.option(arbitrary);
const allowUndefined = arbitrary => fc.option(arbitrary, { nil: undefined, freq: 2 });
const createList = arbitrary => fc.array(arbitrary, { maxLength: 4 });
const selectRecord = (collection, parameters) =>
  fc.record({ id: createReference(collection), ...parameters });
const selectOrAddRecord = (collection, values) =>
  fc.record({ id: allowUndefined(createReference(collection)), values });

const noParameters = fc.constant({});
const flag = fc.boolean();
const text = fc.constantFrom('Ann', "O'Brien", '<b>&', '=1+1', '{{count}}', '100%', '𠮷田', '🏌️‍♀️');
const time = fc.constantFrom('07:00', '08:00', '12:30', '23:30');
const date = fc.constantFrom('2026-12-31', '2027-05-15', '2028-02-29');
const amount = fc.constantFrom(0, 1000, 3000, 5000, 99999999);
const attendance = fc.constantFrom('attending', 'attending', 'undecided', 'declined');
const participantId = createReference('participants');
const templateKey = {
  messageType: fc.constantFrom('thanks', 'invitation'),
  language: fc.constantFrom('en', 'ja'),
};

const details = fc.record({
  name: text,
  date,
  firstTeeTime: allowNull(time),
  teeIntervalMin: fc.constantFrom(1, 8, 30),
  startFormat: fc.constantFrom('one_tee', 'out_in', 'shotgun'),
  currency: fc.constantFrom('JPY', 'JPY', 'JPY', 'GBP'),
  feeAmount: allowNull(amount),
});
const participant = fc.record({
  name: text,
  attendance,
  handicap: fc.constantFrom(null, -2.1, 0, 54),
  needsPickup: flag,
  travelsIndependently: fc.constantFrom(false, false, true),
});
const car = fc.record({
  label: allowNull(text),
  capacity: fc.integer({ min: 1, max: 5 }),
  driverParticipantId: allowNull(participantId),
});
const pairRule = fc.record({
  kind: fc.constantFrom('together', 'apart'),
  firstParticipantId: participantId,
  secondParticipantId: participantId,
});
const prize = fc.record({
  rankLabel: text,
  costAmount: allowNull(amount),
  winnerParticipantId: allowNull(participantId),
});
const runSheetItem = fc.record({ time, title: text });
const task = fc.record({ title: text, dueDate: allowNull(date) });
const entry = fc.record({
  kind: fc.constantFrom('income', 'expense'),
  label: text,
  unitAmount: amount,
});

export const PARAMETER_ARBITRARIES = {
  createCompetition: fc.record({ values: details }),
  updateCompetition: fc.record({ values: details, shouldRecalculate: flag }),
  duplicateCompetition: fc.record({ values: details, shouldCarryBalance: flag }),
  deleteCompetition: noParameters,
  deleteAllCompetitions: noParameters,
  // An `age` counts back through the earlier steps, from 0 for the latest.
  importCompetitions: fc.record({
    age: index,
    resolution: fc.constantFrom('replace', 'keepBoth', 'keepMine'),
  }),
  revertChanges: fc.record({ age: fc.nat(7) }),

  addParticipants: fc.record({ valuesList: createList(participant) }),
  updateParticipant: selectRecord('participants', { values: participant }),
  setAttendance: fc.record({ ids: createList(participantId), attendance }),
  markTravelsIndependently: fc.record({ ids: createList(participantId) }),
  deleteParticipant: selectRecord('participants'),
  replaceParticipant: selectRecord('participants', { substituteId: participantId }),
  importRoster: fc.record({
    additions: createList(participant),
    updates: createList(selectRecord('participants', { values: fc.record({ attendance }) })),
  }),

  addGroup: noParameters,
  updateGroup: selectRecord('groups', {
    values: fc.record({ startTime: allowNull(time), side: fc.constantFrom('OUT', 'IN') }),
  }),
  deleteGroup: selectRecord('groups'),
  renumberGroups: noParameters,
  moveToGroup: fc.record({ participantId, groupId: allowNull(createReference('groups')) }),
  swapGroupMembers: fc.record({ participantIds: fc.tuple(participantId, participantId) }),
  autoFillGroups: noParameters,
  evenOutGroups: noParameters,
  applyArrangement: fc.record({ seed: index }),
  setMemberLock: fc.record({ participantId, isLocked: flag }),
  savePairRule: selectOrAddRecord('pairRules', pairRule),
  deletePairRule: selectRecord('pairRules'),

  addCar: fc.record({ values: car }),
  updateCar: selectRecord('cars', { values: car }),
  deleteCar: selectRecord('cars'),
  setDriver: selectRecord('cars', { participantId: allowNull(participantId) }),
  moveToCar: fc.record({ participantId, carId: allowNull(createReference('cars')) }),
  releasePassengers: selectRecord('cars'),
  reseatPassengers: selectRecord('cars'),
  arrangeCars: noParameters,

  savePrize: selectOrAddRecord('prizes', prize),
  movePrize: selectRecord('prizes', { index: fc.nat(3) }),
  reversePrizes: noParameters,
  deletePrize: selectRecord('prizes'),

  addRunSheetItems: fc.record({ valuesList: createList(runSheetItem) }),
  saveRunSheetItem: selectOrAddRecord('runSheetItems', runSheetItem),
  deleteRunSheetItem: selectRecord('runSheetItems'),

  addTasks: fc.record({ valuesList: createList(task) }),
  saveTask: selectOrAddRecord('tasks', task),
  setTaskDone: selectRecord('tasks', { done: flag }),
  deleteTask: selectRecord('tasks'),

  saveMessageTemplate: fc.record({ values: fc.record({ ...templateKey, opening: text }) }),
  deleteMessageTemplate: fc.record(templateKey),
  saveSentSnapshot: noParameters,
  saveFirstSentSnapshot: noParameters,

  setArrival: selectRecord('participants', { hasArrived: flag }),
  settleFee: fc.record({ participantId }),
  saveFeeAndPayment: fc.record({
    participantId,
    values: fc.record({ feeAmount: allowNull(amount), paidAmount: allowNull(amount) }),
  }),
  deletePayment: selectRecord('payments'),
  settleAbsenteePayment: selectRecord('payments', { values: fc.record({ refundAmount: amount }) }),
  markPaymentForRefund: selectRecord('payments'),
  setBroughtForward: fc.record({ values: fc.record({ broughtForwardAmount: amount }) }),
  saveAccountEntry: selectOrAddRecord('accountEntries', entry),
  deleteAccountEntry: selectRecord('accountEntries'),
};

const DEFAULT_WEIGHT = 4;

/** Undo is frequent. Writes that discard or dilute the state that a sequence built up are rare. */
const WEIGHTS = {
  revertChanges: 40,
  createCompetition: 1,
  duplicateCompetition: 2,
  deleteCompetition: 1,
  deleteAllCompetitions: 1,
};

export const operationArbitrary = fc.oneof(
  ...Object.entries(PARAMETER_ARBITRARIES).map(([writeName, parameters]) => ({
    weight: WEIGHTS[writeName] ?? DEFAULT_WEIGHT,
    arbitrary: fc.record({
      writeName: fc.constant(writeName),
      // Most operations go to the first competition, so that they conflict with each other.
      competitionIndex: fc.oneof({ weight: 3, arbitrary: fc.constant(0) }, index),
      parameters,
    }),
  })),
);
