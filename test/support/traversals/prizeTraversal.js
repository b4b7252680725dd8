import { ABSENTEE, DRIVER, LONG_TEXT } from './traversalData';

export const prizeTraversal = {
  seed: ({ write, getId }) => {
    const winnerIds = [DRIVER, ABSENTEE].map(getId);
    write('savePrize', {
      values: {
        rankLabel: LONG_TEXT,
        itemName: LONG_TEXT,
        costAmount: 120000,
        quantity: 4,
        winnerIds,
      },
    });
    write('savePrize', { values: { rankLabel: 'Cup', donorName: LONG_TEXT } });
  },
  listSteps: t => [
    ['Prizes', t('hub.prizes')],
    ['WinnerPanel', `Cup: ${t('prize.chooseWinner')}`],
    ['WinnerChecklist', t('common.close'), `${LONG_TEXT}: ${t('prize.chooseWinners')}`],
    ['PrizeForm', t('common.close'), LONG_TEXT],
    ['PrizeItems', t('common.cancel'), t('common.menu'), t('prize.itemsTitle')],
    ['StandardPrizes', t('common.cancel'), t('prize.more')],
  ],
};
