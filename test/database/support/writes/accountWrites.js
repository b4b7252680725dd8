import fc from 'fast-check';
import {
  allowNull,
  anyAmount,
  anyFlag,
  anyParticipantId,
  anyText,
  selectOrAddRecord,
  selectRecord,
} from './parameters';

const entry = fc.record({
  kind: fc.constantFrom('income', 'expense'),
  label: anyText,
  unitAmount: anyAmount,
});

export const accountWrites = {
  setArrival: {
    getCase: ({ participants }) => ({ id: participants[0].id, hasArrived: true }),
    arbitrary: selectRecord('participants', { hasArrived: anyFlag }),
  },
  settleFee: {
    getCase: ({ participants }) => ({ participantId: participants[1].id }),
    arbitrary: fc.record({ participantId: anyParticipantId }),
  },
  saveFeeAndPayment: {
    getCase: ({ participants }) => ({
      participantId: participants[0].id,
      values: { feeAmount: 3000, paidAmount: 2000 },
    }),
    arbitrary: fc.record({
      participantId: anyParticipantId,
      values: fc.record({ feeAmount: allowNull(anyAmount), paidAmount: allowNull(anyAmount) }),
    }),
  },
  deletePayment: {
    getCase: ({ payments }) => ({ id: payments[1].id }),
    arbitrary: selectRecord('payments'),
  },
  settleAbsenteePayment: {
    getCase: ({ payments }) => ({ id: payments[0].id, values: { refundAmount: 1000 } }),
    arbitrary: selectRecord('payments', { values: fc.record({ refundAmount: anyAmount }) }),
  },
  markPaymentForRefund: {
    getCase: ({ payments }) => ({ id: payments[0].id }),
    arbitrary: selectRecord('payments'),
  },
  setBroughtForward: {
    getCase: () => ({ values: { broughtForwardAmount: 800 } }),
    arbitrary: fc.record({ values: fc.record({ broughtForwardAmount: anyAmount }) }),
  },
  saveAccountEntry: {
    getCase: () => ({ values: { kind: 'income', label: 'Sponsor', unitAmount: 10000 } }),
    arbitrary: selectOrAddRecord('accountEntries', entry),
  },
  deleteAccountEntry: {
    getCase: ({ accountEntries }) => ({ id: accountEntries[0].id }),
    arbitrary: selectRecord('accountEntries'),
  },
};
