import { groupBy, partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { isAttending } from '../participants/attendance';
import { countUnpricedPrizes, sumPrizeCosts } from '../prizes/prizes';
import { listFeeStatuses } from './fees';

export const calculateEntryAmount = ({ unitAmount, quantity }) => unitAmount * quantity;

/**
 * Totals the amount `field` of `feeStatuses`, without the zeros. `breakdown` has the number of
 * people for each distinct amount, highest amount first.
 */
const summarizeAmounts = (feeStatuses, field) => {
  const positiveAmounts = feeStatuses.map(status => status[field]).filter(amount => amount > 0);
  const breakdown = Object.values(groupBy(positiveAmounts, amount => amount))
    .map(equalAmounts => ({ unitAmount: equalAmounts[0], quantity: equalAmounts.length }))
    .sort((first, second) => second.unitAmount - first.unitAmount);
  return {
    amount: sumBy(breakdown, calculateEntryAmount),
    personCount: positiveAmounts.length,
    breakdown,
  };
};

/**
 * Returns the figures of one competition's accounts. Money to refund is listed in `refunds` and
 * is part of no other figure. The expected figures assume that every fee is collected.
 */
export const calculateAccounts = data => {
  const { broughtForwardAmount } = data.competition;
  const feeStatuses = listFeeStatuses(data);
  const [attendees, absentees] = partition(feeStatuses, isAttending);
  const incomeEntries = data.accountEntries.filter(entry => entry.kind === 'income');
  const expenseEntries = data.accountEntries.filter(entry => entry.kind === 'expense');

  const paymentIncome = {
    fees: summarizeAmounts(attendees, 'feeIncomeAmount'),
    cancellationFees: summarizeAmounts(absentees, 'feeIncomeAmount'),
    keptFees: summarizeAmounts(absentees, 'keptAmount'),
    keptOverpayments: summarizeAmounts(attendees, 'keptAmount'),
  };
  const uncollectedFees = summarizeAmounts(feeStatuses, 'owedAmount');
  const refunds = summarizeAmounts(feeStatuses, 'refundAmount');

  const prizeAmount = sumPrizeCosts(data.prizes);
  const incomeAmount =
    broughtForwardAmount +
    sumBy(Object.values(paymentIncome), total => total.amount) +
    sumBy(incomeEntries, calculateEntryAmount);
  const expenseAmount = prizeAmount + sumBy(expenseEntries, calculateEntryAmount);
  const balanceAmount = incomeAmount - expenseAmount;

  return {
    broughtForwardAmount,
    ...paymentIncome,
    uncollectedFees,
    refunds,
    incomeEntries,
    expenseEntries,
    prizeAmount,
    unpricedPrizeCount: countUnpricedPrizes(data.prizes),
    incomeAmount,
    expenseAmount,
    balanceAmount,
    expectedIncomeAmount: incomeAmount + uncollectedFees.amount,
    expectedBalanceAmount: balanceAmount + uncollectedFees.amount,
  };
};
