import { ABSENTEE, DRIVER, LONG_TEXT } from './traversalData';

export const accountsTraversal = {
  seed: ({ write }) =>
    write('saveAccountEntry', {
      values: { kind: 'expense', label: LONG_TEXT, unitAmount: 8800, quantity: 144 },
    }),
  listSteps: t => [
    ['Reception', t('reception.title')],
    ['PaymentForm', DRIVER],
    ['Accounts', t('common.cancel'), t('common.back'), t('accounts.title')],
    ['BroughtForwardForm', t('accounts.lines.broughtForward')],
    ['RefundForm', t('common.cancel'), ABSENTEE, t('accounts.refundPart')],
    ['AccountEntryForm', t('common.cancel'), t('accounts.addEntry')],
    ['AccountsReport', t('common.cancel'), t('accounts.report')],
  ],
};
