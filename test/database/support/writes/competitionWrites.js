import fc from 'fast-check';
import { listChanges } from '../../../../src/domain/competition/competitionData';
import { DEPENDENT_KEYS } from '../../../../src/domain/competition/dependents';
import {
  allowNull,
  anyAmount,
  anyDate,
  anyFlag,
  anyText,
  anyTime,
  noParameters,
} from './parameters';

const DETAILS = { name: 'Autumn Cup', date: '2027-10-16', firstTeeTime: '09:00' };

/** Returns the changes of a write that created, updated and deleted records to produce `data`. */
const listMixedChanges = data => {
  const previousData = {
    ...data,
    groups: [],
    groupMembers: [],
    participants: data.participants.map(participant => ({ ...participant, hasArrived: true })),
    prizes: data.prizes.map(prize => ({ ...prize, id: `deleted-${prize.id}` })),
    prizeWinners: [],
  };
  return listChanges(previousData, data);
};

const details = fc.record({
  name: anyText,
  date: anyDate,
  replyDeadline: allowNull(anyDate),
  meetTime: allowNull(anyTime),
  firstTeeTime: allowNull(anyTime),
  teeIntervalMin: fc.constantFrom(1, 8, 30),
  startFormat: fc.constantFrom('one_tee', 'out_in', 'named_tees', 'shotgun'),
  teeNames: fc.constantFrom('East, West', 'East, South, West'),
  currency: fc.constantFrom('JPY', 'JPY', 'JPY', 'GBP'),
  feeAmount: allowNull(anyAmount),
});

const dependentKeys = fc.subarray(DEPENDENT_KEYS);

export const competitionWrites = {
  createCompetition: {
    getCase: () => ({ values: DETAILS }),
    arbitrary: fc.record({ values: details }),
  },
  updateCompetition: {
    getCase: () => ({ values: DETAILS, dependentKeys: DEPENDENT_KEYS }),
    arbitrary: fc.record({ values: details, dependentKeys }),
  },
  duplicateCompetition: {
    getCase: () => ({ values: DETAILS, shouldCarryBalance: true }),
    arbitrary: fc.record({
      values: details,
      dependentKeys,
      shouldCarryBalance: anyFlag,
      shouldKeepOwnFees: anyFlag,
    }),
  },
  deleteCompetition: {
    getCase: () => ({}),
    arbitrary: noParameters,
  },
  deleteAllCompetitions: {
    getCase: () => ({}),
    arbitrary: noParameters,
  },
  revertChanges: {
    getCase: data => ({ changes: listMixedChanges(data), currency: 'JPY' }),
    arbitrary: fc.record({ age: fc.nat(7) }),
  },
};
