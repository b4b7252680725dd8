import fc from 'fast-check';
import {
  allowNull,
  allowUndefined,
  anyAmount,
  anyParticipantId,
  anyText,
  createList,
  listIds,
  noParameters,
  selectOrAddRecord,
  selectRecord,
} from './parameters';

const prize = fc.record({
  rankLabel: anyText,
  costAmount: allowNull(anyAmount),
  quantity: fc.constantFrom(1, 1, 2, 4),
  donorName: allowUndefined(anyText),
  winnerIds: fc.array(anyParticipantId, { maxLength: 2 }),
});

export const prizeWrites = {
  savePrize: {
    getCase: ({ participants }) => ({
      values: {
        rankLabel: 'Gift',
        quantity: participants.length,
        winnerIds: listIds(participants),
      },
    }),
    arbitrary: selectOrAddRecord('prizes', prize),
  },
  addPrizes: {
    getCase: ({ prizes }) => ({ valuesList: prizes }),
    arbitrary: fc.record({ valuesList: createList(prize) }),
  },
  savePrizeItems: {
    getCase: ({ prizes }) => ({
      values: { items: prizes.map(({ id }) => ({ id, itemName: 'Wine' })) },
    }),
    arbitrary: fc.record({
      values: fc.record({
        items: createList(selectRecord('prizes', { itemName: anyText, costAmount: anyAmount })),
      }),
    }),
  },
  movePrize: {
    getCase: ({ prizes }) => ({ id: prizes.at(-1).id, index: 0 }),
    arbitrary: selectRecord('prizes', { index: fc.nat(3) }),
  },
  reversePrizes: {
    getCase: () => ({}),
    arbitrary: noParameters,
  },
  deletePrize: {
    getCase: ({ prizes }) => ({ id: prizes[0].id }),
    arbitrary: selectRecord('prizes'),
  },
};
