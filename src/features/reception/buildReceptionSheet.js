import { sumBy } from 'es-toolkit/math';
import { isExempt, isFullyPaid } from '../../domain/accounts/fees';
import { countAttendees, isAttending, joinsOnePart } from '../../domain/participants/attendance';
import { canSortByReading } from '../../domain/participants/participantOrder';
import { describePaymentDifference } from '../accounts/paymentLabels';
import { describeHeadCounts, getParticipationLabel, getTeeName, joinDetails } from '../core/labels';
import { getCustomFieldLayout } from '../sheet/customFieldLayout';
import { selectReceptionRows } from './receptionSelectors';

const CHECK_MARK = '✓';
/** What the other columns leave of a line at the smallest type, in half-width characters. */
const CUSTOM_COLUMNS_LENGTH = 44;

const listPrintedFields = data => data.customFields.filter(field => field.isOnCheckInList);

const toCells = ({ player, group, feeStatus }, customFields, locale) => [
  { text: player.name, isStrong: true },
  ...customFields.listCells(player),
  group?.number,
  {
    text: group && joinDetails(locale.formatTime(group.startTime), getTeeName(locale.t, group)),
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
  const customFields = getCustomFieldLayout(t, {
    fields: listPrintedFields(competitionData),
    participants: attendees,
    availableLength: CUSTOM_COLUMNS_LENGTH,
  });
  const owedAmount = sumBy(rows, row => row.feeStatus.owedAmount);
  return {
    title: t('reception.sheet.title'),
    facts: [
      describeHeadCounts(t, countAttendees(attendees)) ??
        t('sheet.playerCount', { count: rows.length }),
      t('reception.sheet.totalDue', { amount: formatAmount(owedAmount) }),
    ],
    tables: [
      {
        columns: [
          { label: t('participant.name') },
          ...customFields.columns,
          { label: t('sheet.group'), align: 'center' },
          { label: t('sheet.startTime'), align: 'center' },
          { label: t('reception.sheet.due'), align: 'right' },
          { label: t('reception.sheet.arrived'), align: 'center', isCheckbox: true },
          { label: t('reception.sheet.paid'), align: 'center', isCheckbox: true },
          { label: t('reception.sheet.gifts'), isWritable: true },
        ],
        rows: rows.map(row => ({
          cells: toCells(row, customFields, locale),
          note: customFields.getNote(row.player),
        })),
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
