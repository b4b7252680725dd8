import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { sumPrizeCosts } from '../prizes/prizes';
import { listAbsenteePayments, listFeeStatuses } from './fees';

export const calculateEntryAmount = ({ unitAmount, quantity }) => unitAmount * quantity;

/**
 * Totals one amount per person, without the zeros. `breakdown` has the number of people for each
 * distinct amount, highest amount first.
 */
const summarizeAmounts = amounts => {
  const positiveAmounts = amounts.filter(amount => amount > 0);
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
  const absenteePayments = listAbsenteePayments(data);
  const incomeEntries = data.accountEntries.filter(entry => entry.kind === 'income');
  const expenseEntries = data.accountEntries.filter(entry => entry.kind === 'expense');

  const fees = summarizeAmounts(feeStatuses.map(status => status.paidAmount - status.refundAmount));
  const keptFees = summarizeAmounts(
    absenteePayments.filter(payment => payment.isKept).map(payment => payment.amount),
  );
  const uncollectedFees = summarizeAmounts(feeStatuses.map(status => status.owedAmount));
  const refunds = summarizeAmounts([
    ...feeStatuses.map(status => status.refundAmount),
    ...absenteePayments.filter(payment => !payment.isKept).map(payment => payment.amount),
  ]);

  const prizeAmount = sumPrizeCosts(data.prizes);
  const incomeAmount =
    broughtForwardAmount +
    fees.amount +
    keptFees.amount +
    sumBy(incomeEntries, calculateEntryAmount);
  const expenseAmount = prizeAmount + sumBy(expenseEntries, calculateEntryAmount);
  const balanceAmount = incomeAmount - expenseAmount;
  const expectedBalanceAmount = balanceAmount + uncollectedFees.amount;

  return {
    broughtForwardAmount,
    fees,
    keptFees,
    uncollectedFees,
    refunds,
    incomeEntries,
    expenseEntries,
    prizeAmount,
    incomeAmount,
    expenseAmount,
    balanceAmount,
    expectedIncomeAmount: incomeAmount + uncollectedFees.amount,
    expectedBalanceAmount,
    prizeBudgetAmount: expectedBalanceAmount + prizeAmount,
  };
};
