import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { ValidationError } from 'yup';
import { listFeeStatuses } from '../../src/domain/accounts/fees';
import RefusalError from '../../src/domain/rules/RefusalError';
import { createInMemoryRepository } from '../support/createInMemoryRepository';
import { seedAccounts } from '../support/seedAccounts';

const anyAmount = fc.oneof(fc.constantFrom(0, 3000, 5000), fc.nat(12000));
const anyOptionalAmount = fc.option(anyAmount);

/**
 * Each takes the fee status of one person and an amount, and returns a write's name, its parameters
 * and the cash that the organiser takes in (or, if negative, hands out) with it.
 */
const OPERATIONS = {
  receiveMoney: ({ id, owedAmount }, amount) => [
    'recordPayments',
    { ids: [id], values: { amount } },
    amount ?? owedAmount,
  ],
  correctTotal: ({ id, paidAmount }, amount) => [
    'saveFeeAndPayment',
    { participantId: id, values: { paidAmount: amount } },
    (amount ?? 0) - paidAmount,
  ],
  refundPart: ({ paymentId }, amount) => [
    'settleRefund',
    { id: paymentId, values: { refundAmount: amount } },
    -amount,
  ],
  refundAll: ({ paymentId, refundAmount }) => [
    'settleRefund',
    { id: paymentId, values: { refundAmount } },
    -refundAmount,
  ],
  keepMoney: ({ paymentId }) => ['settleRefund', { id: paymentId, values: { refundAmount: 0 } }, 0],
  markForRefund: ({ paymentId }) => ['markPaymentForRefund', { id: paymentId }, 0],
  markUnpaid: ({ paymentId, paidAmount }) => ['deletePayment', { id: paymentId }, -paidAmount],
  setOwnFee: ({ id }, amount) => ['setOwnFees', { ids: [id], values: { amount } }, 0],
  setCancellationFee: ({ id }, amount) => [
    'setCancellationFees',
    { ids: [id], values: { amount } },
    0,
  ],
  setStandardFee: (_status, feeAmount) => [
    'updateCompetition',
    { values: { name: 'Cup', date: '2027-05-15', feeAmount, partyOnlyFeeAmount: 2000 } },
    0,
  ],
  setPartyOnly: ({ id }) => [
    'setParticipantValues',
    { ids: [id], values: { attendance: 'attending', participation: 'party_only' } },
    0,
  ],
  joinWaitingList: ({ id }) => [
    'setParticipantValues',
    { ids: [id], values: { attendance: 'undecided', isWaiting: true } },
    0,
  ],
  markNoShow: ({ id }) => ['markNoShow', { id }, 0],
  addWalkIn: ({ participantId }) => [
    'addWalkIn',
    { id: participantId, values: { name: 'Walk-in' } },
    0,
  ],
  deletePerson: ({ id }) => ['deleteParticipant', { id }, 0],
};

const anyOperation = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS)),
  personIndex: fc.nat(9),
  amount: anyOptionalAmount,
});

/** Returns the cash that `operation` moves, which is 0 when the write is refused. */
const runOperation = ({ write, getData }, { name, personIndex, amount }) => {
  const statuses = listFeeStatuses(getData());
  const status = statuses[personIndex % statuses.length];
  const [writeName, parameters, cashAmount] = status
    ? OPERATIONS[name](status, amount)
    : OPERATIONS.addWalkIn({});
  try {
    write(writeName, parameters);
    return cashAmount;
  } catch (error) {
    if (error instanceof RefusalError || error instanceof ValidationError) {
      return 0;
    }
    throw error;
  }
};

const FEE_INCOME = ['fees', 'cancellationFees'];
const MONEY_KEPT = ['keptFees', 'keptOverpayments'];
const PARTS = [...FEE_INCOME, ...MONEY_KEPT, 'refunds'];

test('money received always equals fee income plus money kept plus money to refund', async () => {
  const sharedDatabase = await createInMemoryRepository();
  const reachedParts = new Set();

  const checkSequence = async operations => {
    const database = await seedAccounts({ database: sharedDatabase, payments: { Ann: 6000 } });
    let receivedAmount = 6000;
    for (const operation of operations) {
      receivedAmount += runOperation(database, operation);
      const accounts = database.getAccounts();
      expect(sumBy(PARTS, part => accounts[part].amount)).toBe(receivedAmount);
      expect(accounts.incomeAmount).toBe(receivedAmount - accounts.refunds.amount);
      PARTS.filter(part => accounts[part].amount > 0).forEach(part => reachedParts.add(part));
    }
  };

  await fc.assert(
    fc.asyncProperty(fc.array(anyOperation, { maxLength: 40, size: 'max' }), checkSequence),
    { seed: 1, numRuns: 100 },
  );
  expect(reachedParts).toEqual(new Set(PARTS));
});
