// The lines of the accounts, for both the screen and the report. A line is
// `{ id, label, detail?, amount }`. A derived line also has the `routeName` where it is changed.
import { compact } from 'es-toolkit/array';
import { calculateEntryAmount } from '../../domain/accounts/accounts';

const describeBreakdown = ({ breakdown }, { t, formatAmount, formatList }) =>
  formatList(
    breakdown.map(({ unitAmount, quantity }) =>
      t('accounts.amountByPeople', { amount: formatAmount(unitAmount), count: quantity }),
    ),
  );

/** `id` is the key of a per-person total in `accounts`. */
const buildFeeLine = (id, accounts, locale) => ({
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

/** With `isForecast`, the fees still to collect are a line too. */
export const listIncomeLines = (accounts, locale, isForecast) =>
  [
    {
      id: 'broughtForward',
      routeName: 'BroughtForwardForm',
      label: locale.t('accounts.lines.broughtForward'),
      amount: accounts.broughtForwardAmount,
    },
    { ...buildFeeLine('fees', accounts, locale), routeName: 'Reception' },
    isForecast &&
      accounts.uncollectedFees.amount > 0 && {
        ...buildFeeLine('uncollectedFees', accounts, locale),
        routeName: 'Reception',
      },
    ...['cancellationFees', 'keptFees', 'keptOverpayments']
      .filter(id => accounts[id].amount > 0)
      .map(id => buildFeeLine(id, accounts, locale)),
    ...accounts.incomeEntries.map(entry => buildEntryLine(entry, locale)),
  ].filter(Boolean);

export const listExpenseLines = (accounts, locale) => [
  {
    id: 'prizes',
    routeName: 'Prizes',
    label: locale.t('accounts.lines.prizes'),
    detail:
      accounts.unpricedPrizeCount > 0
        ? locale.t('prize.unknownCostCount', { count: accounts.unpricedPrizeCount })
        : '',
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

/** Returns null when every prize has a cost. */
export const describeUnpricedPrizes = ({ unpricedPrizeCount: count }, { t }) =>
  count > 0 ? t('accounts.balanceNotes.unpricedPrizes', { count }) : null;

/** Describes, without names, what the balance or, with `isForecast`, the expected balance excludes. */
export const listBalanceNotes = (accounts, locale, isForecast = false) =>
  compact([
    ...(isForecast ? ['refunds'] : ['uncollectedFees', 'refunds'])
      .filter(key => accounts[key].amount > 0)
      .map(key => describeExcludedAmount(key, accounts, locale)),
    describeUnpricedPrizes(accounts, locale),
  ]);
