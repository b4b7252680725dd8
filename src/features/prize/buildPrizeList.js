import { buildPrizeViews } from '../../domain/prizes/prizes';
import { getHonorificsNote } from '../sheet/sheetTexts';

/**
 * The prizes in presentation order. The people who receive them read it, so it has no costs or
 * statuses. A winner who is not yet known can be written in by hand.
 */
export const buildPrizeList = (data, { t, language }) => ({
  title: t('prize.listTitle'),
  facts: [t('prize.count', { count: data.prizes.length }), t('prize.inPresentationOrder')],
  tables: [
    {
      isSpacious: true,
      columns: [
        { label: t('prize.number'), width: 7, align: 'center' },
        { label: t('prize.rankLabel'), width: 29 },
        { label: t('prize.itemName') },
        { label: t('prize.winner'), width: 30 },
      ],
      rows: buildPrizeViews(data).map(({ rankLabel, itemName, winnerName }, index) => ({
        cells: [index + 1, { text: rankLabel, isStrong: true }, itemName, winnerName],
      })),
    },
  ],
  notes: [getHonorificsNote(language)],
});

export const PRIZE_LIST = {
  labelKey: 'prize.exportList',
  buildSheet: buildPrizeList,
  hasContent: data => data.prizes.length > 0,
};
