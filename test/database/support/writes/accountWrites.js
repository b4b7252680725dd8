import fc from 'fast-check';
import { isAttending } from '../../../../src/domain/participants/attendance';
import {
  allowNull,
  anyAmount,
  anyFlag,
  anyParticipantId,
  anyText,
  createList,
  listIds,
  selectOrAddRecord,
  selectRecord,
} from './parameters';

const entry = fc.record({
  kind: fc.constantFrom('income', 'expense'),
  label: anyText,
  unitAmount: anyAmount,
});

const amountPerPerson = fc.record({
  ids: createList(anyParticipantId),
  values: fc.record({ amount: allowNull(anyAmount) }),
});

const createSourceParameters = balanceAmount => ({
  source: { id: 'source-id', originId: 'source-id', currency: 'JPY', balanceAmount },
});

const sourceBalanceWrite = {
  getCase: () => createSourceParameters(800),
  arbitrary: anyAmount.map(createSourceParameters),
};

export const accountWrites = {
  setArrival: {
    getCase: ({ participants }) => ({ id: participants[0].id, hasArrived: true }),
    arbitrary: selectRecord('participants', { hasArrived: anyFlag }),
  },
  setReceptionOrder: {
    getCase: () => ({ receptionOrder: 'start_time' }),
    arbitrary: fc.record({ receptionOrder: fc.constantFrom('reading', 'start_time') }),
  },
  addWalkIn: {
    getCase: ({ participants }) => ({ id: participants.at(-1).id }),
    arbitrary: selectOrAddRecord('participants', fc.record({ name: anyText })),
  },
  markNoShow: {
    getCase: ({ participants }) => ({ id: participants[0].id }),
    arbitrary: selectRecord('participants'),
  },
  recordPayments: {
    getCase: ({ participants }) => ({
      ids: listIds(participants.filter(isAttending)),
      values: { amount: 2000 },
    }),
    arbitrary: amountPerPerson,
  },
  setOwnFees: {
    getCase: ({ participants }) => ({ ids: listIds(participants), values: { amount: 4000 } }),
    arbitrary: amountPerPerson,
  },
  setCancellationFees: {
    getCase: ({ participants }) => ({ ids: [participants.at(-1).id], values: { amount: 3000 } }),
    arbitrary: amountPerPerson,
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
  settleRefund: {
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
  acceptSourceBalance: sourceBalanceWrite,
  declineSourceBalance: sourceBalanceWrite,
  saveAccountEntry: {
    getCase: () => ({ values: { kind: 'income', label: 'Sponsor', unitAmount: 10000 } }),
    arbitrary: selectOrAddRecord('accountEntries', entry),
  },
  deleteAccountEntry: {
    getCase: ({ accountEntries }) => ({ id: accountEntries[0].id }),
    arbitrary: selectRecord('accountEntries'),
  },
};
