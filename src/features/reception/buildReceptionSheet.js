import { sumBy } from 'es-toolkit/math';
import { isExempt, isFullyPaid } from '../../domain/accounts/fees';
import { countAttendees, isAttending, joinsOnePart } from '../../domain/participants/attendance';
import { canSortByReading } from '../../domain/participants/participantOrder';
import { describeHeadCounts, getParticipationLabel, getTeeName, joinDetails } from '../core/labels';
import { describeCustomValues } from '../customField/customFieldLabels';
import { describePaymentDifference } from './describePaymentDifference';
import { selectReceptionRows } from './receptionSelectors';

const CHECK_MARK = '✓';
/** More rows than this are too small on one page to tick by hand. */
const MAX_SINGLE_PAGE_ROW_COUNT = 32;

const listPrintedFields = data => data.customFields.filter(field => field.isOnCheckInList);

const toCells = ({ player, group, feeStatus }, printedFields, locale) => [
  {
    text: player.name,
    detail: describeCustomValues(locale.t, player, printedFields),
    isStrong: true,
  },
  group?.number,
  {
    text: group && joinDetails(group.startTime, getTeeName(locale.t, group)),
    detail: joinsOnePart(player) ? getParticipationLabel(locale.t, player.participation) : null,
  },
  feeStatus.feeAmount === null ? null : locale.formatAmount(feeStatus.owedAmount),
  player.hasArrived ? CHECK_MARK : null,
  isFullyPaid(feeStatus) ? CHECK_MARK : null,
  {
    detail: isExempt(feeStatus)
      ? locale.t('reception.noFee')
      : describePaymentDifference(feeStatus, locale),
  },
];

const buildReceptionSheet = (competitionData, locale) => {
  const { t, language, formatAmount } = locale;
  const rows = selectReceptionRows({ competitionData }, language);
  const attendees = rows.map(row => row.player);
  const printedFields = listPrintedFields(competitionData);
  const owedAmount = sumBy(rows, row => row.feeStatus.owedAmount);
  return {
    title: t('reception.sheet.title'),
    isSinglePage: rows.length <= MAX_SINGLE_PAGE_ROW_COUNT,
    facts: [
      describeHeadCounts(t, countAttendees(attendees)) ??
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
        rows: rows.map(row => ({ cells: toCells(row, printedFields, locale) })),
      },
    ],
    notes: [
      canSortByReading(attendees, language)
        ? t('reception.sheet.note')
        : t('reception.sheet.unsortedNote'),
    ],
  };
};

export const RECEPTION_LIST = {
  labelKey: 'reception.exportSheet',
  buildSheet: buildReceptionSheet,
  listPrintedFields,
  hasContent: data => data.participants.some(isAttending),
};
