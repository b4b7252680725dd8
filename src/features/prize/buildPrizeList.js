import { isAttending } from '../../domain/participants/attendance';
import { buildPrizeViews } from '../../domain/prizes/prizes';
import { formatPoliteName } from '../core/formatPoliteName';
import { joinDetails } from '../core/labels';
import { getHonorificsNote } from '../sheet/sheetTexts';
import { describeItem } from './prizeTexts';

/** Returns a cell for each winner of `prize`, then an empty one for each name to write in. */
const listWinnerCells = (t, { winners, quantity, isGift, isWonByEveryone }) => {
  if (isWonByEveryone) {
    return [t('prize.everyone')];
  }
  const cells = winners.map(winner => ({
    text: winner.name,
    detail: joinDetails(winner.reading, !isAttending(winner) && t('prize.notAttending')),
    isStrong: true,
  }));
  const rowCount = isGift ? Math.max(cells.length, 1) : quantity;
  return Array.from({ length: rowCount }, (_cell, index) => cells[index] ?? null);
};

const buildPrizeRows = (t, prize, number) => {
  const [firstCell, ...otherCells] = listWinnerCells(t, prize);
  const itemCell = {
    text: describeItem(prize),
    detail: prize.donorName && t('prize.donatedBy', { name: formatPoliteName(t, prize.donorName) }),
  };
  return [
    {
      cells: [number, { text: prize.rankLabel, isStrong: true }, itemCell, firstCell],
      hasDivider: true,
    },
    ...otherCells.map(cell => ({ cells: [null, null, null, cell] })),
  ];
};

/**
 * The presenter's list, in presentation order. The people who receive the prizes may see it, so it
 * has no costs or statuses.
 */
export const buildPrizeList = (data, { t, language }) => ({
  title: t('prize.listTitle'),
  isLargeType: true,
  facts: [t('prize.count', { count: data.prizes.length }), t('prize.inPresentationOrder')],
  tables: [
    {
      columns: [
        { label: t('prize.number'), align: 'center' },
        { label: t('prize.rankLabel'), isProse: true },
        { label: t('prize.itemName'), isProse: true },
        { label: t('prize.winner'), isWritable: true },
      ],
      rows: buildPrizeViews(data).flatMap((prize, index) => buildPrizeRows(t, prize, index + 1)),
    },
  ],
  notes: [getHonorificsNote(language)],
});

export const PRIZE_LIST = {
  labelKey: 'prize.exportList',
  buildSheet: buildPrizeList,
  hasContent: data => data.prizes.length > 0,
};
