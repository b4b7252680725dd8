import fc from 'fast-check';
import {
  allowNull,
  anyAmount,
  anyParticipantId,
  anyText,
  noParameters,
  selectOrAddRecord,
  selectRecord,
} from './parameters';

const prize = fc.record({
  rankLabel: anyText,
  costAmount: allowNull(anyAmount),
  winnerParticipantId: allowNull(anyParticipantId),
});

export const prizeWrites = {
  savePrize: {
    getCase: ({ participants }) => ({
      values: { rankLabel: 'Booby', winnerParticipantId: participants[1].id },
    }),
    arbitrary: selectOrAddRecord('prizes', prize),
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
