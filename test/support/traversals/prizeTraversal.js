import { DRIVER, LONG_TEXT } from './traversalData';

export const prizeTraversal = {
  seed: ({ write, getId }) =>
    write('savePrize', {
      values: {
        rankLabel: LONG_TEXT,
        itemName: LONG_TEXT,
        costAmount: 120000,
        winnerParticipantId: getId(DRIVER),
      },
    }),
  listSteps: t => [
    ['Prizes', t('hub.prizes')],
    ['PrizeForm', LONG_TEXT],
  ],
};
