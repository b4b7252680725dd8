import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { sumPrizeCosts } from '../prizes/prizes';
import { listAbsenteePayments, listFeeStatuses } from './fees';

export const calculateEntryYen = ({ unitYen, quantity }) => unitYen * quantity;

/**
 * Totals one amount per person, without the zeros. `breakdown` has the number of people for each
 * distinct amount, highest amount first.
 */
const summarizeAmounts = amounts => {
  const positiveAmounts = amounts.filter(amount => amount > 0);
  const breakdown = Object.values(groupBy(positiveAmounts, amount => amount))
    .map(equalAmounts => ({ unitYen: equalAmounts[0], quantity: equalAmounts.length }))
    .sort((first, second) => second.unitYen - first.unitYen);
  return {
    amountYen: sumBy(breakdown, calculateEntryYen),
    personCount: positiveAmounts.length,
    breakdown,
  };
};

/**
 * Returns the figures of one competition's accounts. Money to refund is listed in `refunds` and
 * is part of no other figure. The expected figures assume that every fee is collected.
 */
export const calculateAccounts = data => {
  const { broughtForwardYen } = data.competition;
  const feeStatuses = listFeeStatuses(data);
  const absenteePayments = listAbsenteePayments(data);
  const incomeEntries = data.accountEntries.filter(entry => entry.kind === 'income');
  const expenseEntries = data.accountEntries.filter(entry => entry.kind === 'expense');

  const fees = summarizeAmounts(feeStatuses.map(status => status.paidYen - status.refundYen));
  const keptFees = summarizeAmounts(
    absenteePayments.filter(payment => payment.isKept).map(payment => payment.amountYen),
  );
  const uncollectedFees = summarizeAmounts(feeStatuses.map(status => status.owedYen));
  const refunds = summarizeAmounts([
    ...feeStatuses.map(status => status.refundYen),
    ...absenteePayments.filter(payment => !payment.isKept).map(payment => payment.amountYen),
  ]);

  const prizeYen = sumPrizeCosts(data.prizes);
  const incomeYen =
    broughtForwardYen +
    fees.amountYen +
    keptFees.amountYen +
    sumBy(incomeEntries, calculateEntryYen);
  const expenseYen = prizeYen + sumBy(expenseEntries, calculateEntryYen);
  const balanceYen = incomeYen - expenseYen;
  const expectedBalanceYen = balanceYen + uncollectedFees.amountYen;

  return {
    broughtForwardYen,
    fees,
    keptFees,
    uncollectedFees,
    refunds,
    incomeEntries,
    expenseEntries,
    prizeYen,
    incomeYen,
    expenseYen,
    balanceYen,
    expectedIncomeYen: incomeYen + uncollectedFees.amountYen,
    expectedBalanceYen,
    prizeBudgetYen: expectedBalanceYen + prizeYen,
  };
};
