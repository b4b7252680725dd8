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
  updateGroup: {
    getCase: ({ groups }) => ({ id: groups[0].id, values: { startTime: null, side: 'IN' } }),
    arbitrary: selectRecord('groups', {
      values: fc.record({ startTime: allowNull(anyTime), side: fc.constantFrom('OUT', 'IN') }),
    }),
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
