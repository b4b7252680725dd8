import { ABSENTEE, DRIVER, LONG_TEXT, PASSENGER } from './traversalData';

export const accountsTraversal = {
  seed: ({ repository, write, getId }) => {
    write('saveAccountEntry', {
      values: { kind: 'expense', label: LONG_TEXT, unitAmount: 8800, quantity: 144 },
    });
    write('recordPayments', { ids: [getId(PASSENGER)], values: { amount: 3000 } });
    write('setCancellationFees', { ids: [getId(ABSENTEE)], values: { amount: 10000 } });
    const [{ id }] = repository.listCompetitions();
    const source = repository.findBalanceSource({ id, originId: id });
    write('acceptSourceBalance', { source: { ...source, balanceAmount: 123400 } });
  },
  listSteps: t => [
    ['Reception', t('reception.title')],
    ['Walk-in', t('reception.addWalkIn')],
    ['Attendee menu', t('common.cancel'), DRIVER],
    ['PaymentForm', t('accounts.editPayment')],
    ['No-show question', t('common.cancel'), DRIVER, t('reception.didNotCome')],
    [
      'Payment selection',
      t('reception.chargeNothing'),
      t('common.menu'),
      t('accounts.collectFromSeveral'),
    ],
    ['AmountForm', t('common.selectAll'), t('accounts.amountForms.payment.action')],
    ['Accounts', t('common.cancel'), t('common.cancel'), t('common.back'), t('accounts.title')],
    ['BroughtForwardForm', t('accounts.lines.broughtForward')],
    ['RefundForm', t('common.cancel'), ABSENTEE, t('accounts.refundPart')],
    ['AccountEntryForm', t('common.cancel'), t('accounts.addEntry')],
    ['AccountsReport', t('common.cancel'), t('accounts.report')],
    [
      'Walk-in groups',
      t('common.back'),
      t('common.back'),
      t('reception.title'),
      ABSENTEE,
      t('reception.addListedWalkIn'),
    ],
  ],
};
