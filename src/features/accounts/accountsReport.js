// The accounts report is shared with everyone, so it holds totals and never a payer's name.
import { calculateAccounts } from '../../domain/accounts/accounts';
import { toDateString } from '../../utils/dateTime';
import { formatHeading, joinLines, joinParagraphs } from '../../utils/plainText';
import { describeDonations, listDonations } from '../prize/prizeTexts';
import { listBalanceNotes, listExpenseLines, listIncomeLines } from './ledgerLines';

const isReported = line => line.isEntry || line.amount !== 0 || Boolean(line.detail);

/** Before the competition's date the report is a forecast, as the Accounts screen is. */
const isProvisional = ({ competition }, today) => today < competition.date;

const getExpectedTotals = (accounts, t) => ({
  income: { label: t('accounts.expectedIncome'), amount: accounts.expectedIncomeAmount },
  balance: { label: t('accounts.provisionalBalance'), amount: accounts.expectedBalanceAmount },
});

const getActualTotals = ({ incomeAmount, balanceAmount }, t) => ({
  income: { label: t('accounts.totalIncome'), amount: incomeAmount },
  balance: {
    label: balanceAmount < 0 ? t('accounts.closingDeficit') : t('accounts.closingBalance'),
    amount: balanceAmount,
  },
});

const buildReport = (data, locale, today) => {
  const { t, formatDate } = locale;
  const { organizerName } = data.competition;
  const accounts = calculateAccounts(data);
  const isForecast = isProvisional(data, today);
  const { income, balance } = isForecast
    ? getExpectedTotals(accounts, t)
    : getActualTotals(accounts, t);
  return {
    sections: [
      {
        heading: t('accounts.income'),
        lines: listIncomeLines(accounts, locale, isForecast).filter(isReported),
        total: income,
      },
      {
        heading: t('accounts.expenses'),
        lines: listExpenseLines(accounts, locale).filter(isReported),
        total: { label: t('accounts.totalExpenses'), amount: accounts.expenseAmount },
      },
    ],
    balance,
    notes: listBalanceNotes(accounts, locale, isForecast),
    signature: [
      t('accounts.text.closing'),
      formatDate(today),
      organizerName && t('accounts.treasurer', { name: organizerName }),
    ],
  };
};

export const composeReportSubject = (data, { t }, today) =>
  t(isProvisional(data, today) ? 'accounts.text.provisionalSubject' : 'accounts.text.subject', {
    name: data.competition.name,
  });

/** Returns text without space-aligned columns, which a chat app's font would misalign. */
export const composeReportText = (data, locale, today) => {
  const { t, formatDate, formatAmount } = locale;
  const { date, courseName } = data.competition;
  const { sections, balance, notes, signature } = buildReport(data, locale, today);
  const formatLine = ({ label, detail, amount }) =>
    t(detail ? 'accounts.text.detailedLine' : 'accounts.text.line', {
      label,
      detail,
      amount: formatAmount(amount),
    });

  const donations = describeDonations(locale, data.prizes);
  return joinParagraphs([
    joinLines(composeReportSubject(data, locale, today), formatDate(date), courseName),
    ...sections.map(({ heading, lines, total }) =>
      joinLines(formatHeading(heading), ...[...lines, total].map(formatLine)),
    ),
    joinLines(formatHeading(formatLine(balance)), ...notes),
    ...(donations ? [joinLines(formatHeading(t('prize.donors.reportHeading')), donations)] : []),
    joinLines(...signature),
  ]);
};

const buildDonorTable = (t, donations) => ({
  heading: t('prize.donors.reportHeading'),
  columns: [{ label: t('prize.donor') }, { label: t('prize.itemName'), isProse: true }],
  rows: donations.map(({ name, items }) => ({ cells: [name, items] })),
});

export const buildReportSheet = (data, locale, today) => {
  const { t, formatAmount } = locale;
  const { sections, balance, notes, signature } = buildReport(data, locale, today);
  const toCells = ({ label, detail, amount }, heading) => [
    heading,
    label,
    detail,
    formatAmount(amount),
  ];
  const toTotalRow = line => ({ cells: toCells(line), isTotal: true });
  const donations = listDonations(locale, data.prizes);

  return {
    title: isProvisional(data, today) ? t('accounts.provisionalReport') : t('accounts.report'),
    tables: [
      {
        columns: [
          { label: t('accounts.kind') },
          { label: t('accounts.item'), isProse: true },
          { label: t('accounts.breakdown') },
          { label: t('accounts.amount'), align: 'right' },
        ],
        rows: [
          ...sections.flatMap(({ heading, lines, total }) => [
            ...lines.map(line => ({ cells: toCells(line, heading) })),
            toTotalRow(total),
          ]),
          toTotalRow(balance),
        ],
      },
      ...(donations.length > 0 ? [buildDonorTable(t, donations)] : []),
    ],
    notes: [...notes, ...signature],
  };
};

export const ACCOUNTS_REPORT = {
  labelKey: 'accounts.exportReport',
  buildSheet: (data, locale) => buildReportSheet(data, locale, toDateString(new Date())),
  hasContent: () => true,
};
