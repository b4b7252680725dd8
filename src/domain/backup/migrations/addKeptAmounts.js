import { upgradeRecords } from './upgradeRecords';

const isFromAttendee = ({ participantId }, participants) =>
  Array.isArray(participants) &&
  participants.some(payer => payer?.attendance === 'attending' && payer.id === participantId);

/** Replaces isKept, which has no effect on the payment of someone who attends, with keptAmount. */
export const addKeptAmounts = data => ({
  ...data,
  payments: upgradeRecords(data.payments, payment => ({
    ...payment,
    keptAmount: payment.isKept && !isFromAttendee(payment, data.participants) ? payment.amount : 0,
  })),
});
