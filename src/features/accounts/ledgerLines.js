// The lines of the accounts, for both the screen and the report. A line is
// `{ id, label, detail?, amount }`. A derived line also has the `routeName` where it is changed.
import { calculateEntryAmount } from '../../domain/accounts/accounts';

const describeBreakdown = ({ breakdown }, { t, formatAmount, formatList }) =>
  formatList(
    breakdown.map(({ unitAmount, quantity }) =>
      t('accounts.amountByPeople', { amount: formatAmount(unitAmount), count: quantity }),
    ),
  );

/** `id` is the key of a per-person total in `accounts`. */
export const buildFeeLine = (id, accounts, locale) => ({
  id,
  label: locale.t(`accounts.lines.${id}`),
  detail: describeBreakdown(accounts[id], locale),
  amount: accounts[id].amount,
});

const buildEntryLine = (entry, { formatAmount }) => ({
  id: entry.id,
  isEntry: true,
  label: entry.label,
  detail: entry.quantity > 1 ? `${formatAmount(entry.unitAmount)} × ${entry.quantity}` : '',
  amount: calculateEntryAmount(entry),
});

export const listIncomeLines = (accounts, locale) =>
  [
    {
      id: 'broughtForward',
      routeName: 'BroughtForwardForm',
      label: locale.t('accounts.lines.broughtForward'),
      amount: accounts.broughtForwardAmount,
    },
    { ...buildFeeLine('fees', accounts, locale), routeName: 'Reception' },
    accounts.keptFees.amount > 0 && buildFeeLine('keptFees', accounts, locale),
    ...accounts.incomeEntries.map(entry => buildEntryLine(entry, locale)),
  ].filter(Boolean);

export const listExpenseLines = (accounts, locale) => [
  {
    id: 'prizes',
    routeName: 'Prizes',
    label: locale.t('accounts.lines.prizes'),
    amount: accounts.prizeAmount,
  },
  ...accounts.expenseEntries.map(entry => buildEntryLine(entry, locale)),
];

/** `key` is "uncollectedFees" or "refunds". */
export const describeExcludedAmount = (key, accounts, { t, formatAmount }) =>
  t(`accounts.balanceNotes.${key}`, {
    amount: formatAmount(accounts[key].amount),
    count: accounts[key].personCount,
  });

/** Describes, without names, the money that the balance excludes. */
export const listBalanceNotes = (accounts, locale) =>
  ['uncollectedFees', 'refunds']
    .filter(key => accounts[key].amount > 0)
    .map(key => describeExcludedAmount(key, accounts, locale));
