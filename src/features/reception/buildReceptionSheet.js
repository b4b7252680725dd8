import { sumBy } from 'es-toolkit/math';
import { isExempt, isFullyPaid } from '../../domain/accounts/fees';
import { isAttending } from '../../domain/participants/attendance';
import { getTeeName, joinDetails } from '../core/labels';
import { describePaymentDifference } from './describePaymentDifference';
import { selectReceptionRows } from './receptionSelectors';

const CHECK_MARK = '✓';
/** More rows than this are too small on one page to tick by hand. */
const MAX_SINGLE_PAGE_ROW_COUNT = 32;

const toCells = ({ player, group, feeStatus }, locale) => [
  { text: player.name, isStrong: true },
  group?.number,
  group && joinDetails(group.startTime, getTeeName(locale.t, group)),
  feeStatus.feeAmount === null ? null : locale.formatAmount(feeStatus.owedAmount),
  player.hasArrived ? CHECK_MARK : null,
  isFullyPaid(feeStatus) ? CHECK_MARK : null,
  {
    detail: isExempt(feeStatus)
      ? locale.t('reception.noFee')
      : describePaymentDifference(feeStatus, locale),
  },
];

/** Returns the reception list for `rows`, from selectReceptionRows. */
export const buildReceptionSheet = (rows, locale) => {
  const { t, formatAmount } = locale;
  const owedAmount = sumBy(rows, row => row.feeStatus.owedAmount);
  return {
    title: t('reception.sheet.title'),
    isSinglePage: rows.length <= MAX_SINGLE_PAGE_ROW_COUNT,
    facts: [
      t('sheet.playerCount', { count: rows.length }),
      t('reception.sheet.totalDue', { amount: formatAmount(owedAmount) }),
    ],
    tables: [
      {
        columns: [
          { label: t('participant.name'), width: 24 },
          { label: t('sheet.group'), width: 8, align: 'center' },
          { label: t('sheet.startTime'), width: 20, align: 'center' },
          { label: t('reception.sheet.due'), width: 14, align: 'right' },
          { label: t('reception.sheet.arrived'), width: 9, align: 'center', isCheckbox: true },
          { label: t('reception.sheet.paid'), width: 7, align: 'center', isCheckbox: true },
          { label: t('reception.sheet.gifts'), width: 18 },
        ],
        rows: rows.map(row => ({ cells: toCells(row, locale) })),
      },
    ],
    notes: [t('reception.sheet.note')],
  };
};

export const RECEPTION_LIST = {
  labelKey: 'reception.exportSheet',
  buildSheet: (competitionData, locale) =>
    buildReceptionSheet(selectReceptionRows({ competitionData }), locale),
  hasContent: data => data.participants.some(isAttending),
};
