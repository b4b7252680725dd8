import { range } from 'es-toolkit/math';
import fc from 'fast-check';
import {
  allowNull,
  anyFlag,
  anyIndex,
  anyParticipantId,
  anyTime,
  createReference,
  listIds,
  noParameters,
  selectOrAddRecord,
  selectRecord,
} from './parameters';

const arrangeInListOrder = participants => {
  const ids = listIds(participants.filter(({ attendance }) => attendance === 'attending'));
  return range(Math.ceil(ids.length / 4)).map(index => ({
    number: index + 1,
    memberIds: ids.slice(4 * index, 4 * index + 4),
  }));
};

const pairRule = fc.record({
  kind: fc.constantFrom('together', 'apart'),
  firstParticipantId: anyParticipantId,
  secondParticipantId: anyParticipantId,
});

export const groupWrites = {
  addGroup: {
    getCase: () => ({}),
    arbitrary: noParameters,
  },
  saveStartPlan: {
    getCase: ({ groups }) => ({
      values: {
        startFormat: 'named_tees',
        teeNames: 'East, West',
        overrides: groups.map(({ id }) => ({ groupId: id, startTime: '08:07', tee: 'West' })),
      },
    }),
    arbitrary: fc.record({
      values: fc.record({
        startFormat: fc.constantFrom('one_tee', 'out_in', 'named_tees', 'shotgun'),
        oneTeeSide: fc.constantFrom('OUT', 'IN'),
        teeNames: fc.constantFrom('East, West', 'East, South', 'West, South, East'),
        firstTeeTime: allowNull(anyTime),
        overrides: fc.array(
          fc.record({
            groupId: createReference('groups'),
            startTime: allowNull(anyTime),
            tee: fc.constantFrom(null, 'IN', 'West', 7),
          }),
          { maxLength: 3 },
        ),
      }),
    }),
  },
  swapGroupStarts: {
    getCase: ({ groups }) => ({ groupIds: listIds(groups.slice(0, 2)) }),
    arbitrary: fc.record({
      groupIds: fc.tuple(createReference('groups'), createReference('groups')),
    }),
  },
  reorderGroupMember: {
    getCase: ({ participants }) => ({ participantId: participants[0].id, index: 1 }),
    arbitrary: fc.record({ participantId: anyParticipantId, index: fc.nat(3) }),
  },
  deleteGroup: {
    getCase: ({ groups }) => ({ id: groups[0].id }),
    arbitrary: selectRecord('groups'),
  },
  renumberGroups: {
    getCase: () => ({}),
    arbitrary: noParameters,
  },
  moveToGroup: {
    getCase: ({ participants, groups }) => ({
      participantId: participants[0].id,
      groupId: groups[1].id,
    }),
    arbitrary: fc.record({
      participantId: anyParticipantId,
      groupId: allowNull(createReference('groups')),
    }),
  },
  swapGroupMembers: {
    getCase: ({ participants }) => ({ participantIds: listIds(participants.slice(1, 3)) }),
    arbitrary: fc.record({ participantIds: fc.tuple(anyParticipantId, anyParticipantId) }),
  },
  autoFillGroups: {
    getCase: () => ({}),
    arbitrary: noParameters,
  },
  evenOutGroups: {
    getCase: () => ({}),
    arbitrary: noParameters,
  },
  applyArrangement: {
    getCase: ({ participants, customFields }) => ({
      arrangement: arrangeInListOrder(participants),
      groupingRules: { [customFields[0].id]: 'spread' },
    }),
    arbitrary: fc.record({
      seed: anyIndex,
      groupingRule: fc.constantFrom('none', 'together', 'spread'),
    }),
  },
  setMemberLock: {
    getCase: ({ participants }) => ({ participantId: participants[0].id, isLocked: true }),
    arbitrary: fc.record({ participantId: anyParticipantId, isLocked: anyFlag }),
  },
  savePairRule: {
    getCase: ({ participants }) => ({
      values: { firstParticipantId: participants[1].id, secondParticipantId: participants[2].id },
    }),
    arbitrary: selectOrAddRecord('pairRules', pairRule),
  },
  deletePairRule: {
    getCase: ({ pairRules }) => ({ id: pairRules[0].id }),
    arbitrary: selectRecord('pairRules'),
  },
};
