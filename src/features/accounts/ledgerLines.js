// The lines of the accounts, for both the screen and the report. A line is
// `{ id, label, detail?, amountYen }`. A derived line also has the `routeName` where it is changed.
import { calculateEntryYen } from '../../domain/accounts/accounts';

const describeBreakdown = ({ breakdown }, { t, formatYen, formatList }) =>
  formatList(
    breakdown.map(({ unitYen, quantity }) =>
      t('accounts.amountByPeople', { amount: formatYen(unitYen), count: quantity }),
    ),
  );

/** `id` is the key of a per-person total in `accounts`. */
export const buildFeeLine = (id, accounts, locale) => ({
  id,
  label: locale.t(`accounts.lines.${id}`),
  detail: describeBreakdown(accounts[id], locale),
  amountYen: accounts[id].amountYen,
});

const buildEntryLine = (entry, { formatYen }) => ({
  id: entry.id,
  isEntry: true,
  label: entry.label,
  detail: entry.quantity > 1 ? `${formatYen(entry.unitYen)} × ${entry.quantity}` : '',
  amountYen: calculateEntryYen(entry),
});

export const listIncomeLines = (accounts, locale) =>
  [
    {
      id: 'broughtForward',
      routeName: 'BroughtForwardForm',
      label: locale.t('accounts.lines.broughtForward'),
      amountYen: accounts.broughtForwardYen,
    },
    { ...buildFeeLine('fees', accounts, locale), routeName: 'Reception' },
    accounts.keptFees.amountYen > 0 && buildFeeLine('keptFees', accounts, locale),
    ...accounts.incomeEntries.map(entry => buildEntryLine(entry, locale)),
  ].filter(Boolean);

export const listExpenseLines = (accounts, locale) => [
  {
    id: 'prizes',
    routeName: 'Prizes',
    label: locale.t('accounts.lines.prizes'),
    amountYen: accounts.prizeYen,
  },
  ...accounts.expenseEntries.map(entry => buildEntryLine(entry, locale)),
];

/** `key` is "uncollectedFees" or "refunds". */
export const describeExcludedAmount = (key, accounts, { t, formatYen }) =>
  t(`accounts.balanceNotes.${key}`, {
    amount: formatYen(accounts[key].amountYen),
    count: accounts[key].personCount,
  });

/** Describes, without names, the money that the balance excludes. */
export const listBalanceNotes = (accounts, locale) =>
  ['uncollectedFees', 'refunds']
    .filter(key => accounts[key].amountYen > 0)
    .map(key => describeExcludedAmount(key, accounts, locale));
