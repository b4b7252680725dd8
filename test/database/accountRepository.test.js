import { seedAccounts } from '../support/seedAccounts';

const settleFee = (database, name) =>
  database.write('settleFee', { participantId: database.getId(name) });

describe('fees', () => {
  test.each([
    ['no payment', 0, { incomeAmount: 0, owedAmount: 5000, refundAmount: 0 }],
    ['a partial payment', 3000, { incomeAmount: 3000, owedAmount: 2000, refundAmount: 0 }],
    ['a full payment', 5000, { incomeAmount: 5000, owedAmount: 0, refundAmount: 0 }],
    ['an overpayment', 10000, { incomeAmount: 5000, owedAmount: 0, refundAmount: 5000 }],
  ])('%s is split into income, uncollected and to refund', async (_title, paidAmount, expected) => {
    const database = await seedAccounts({ players: ['Ann'], payments: { Ann: paidAmount } });
    const { incomeAmount, uncollectedFees, refunds } = database.getAccounts();
    expect({
      incomeAmount,
      owedAmount: uncollectedFees.amount,
      refundAmount: refunds.amount,
    }).toEqual(expected);
  });

  test.each([0, 3000, 5000])('settling after %i yen leaves exactly the fee', async paidAmount => {
    const database = await seedAccounts({ payments: { Ann: paidAmount } });
    settleFee(database, 'Ann');
    expect(database.getPaidAmounts()).toEqual([5000]);
  });

  test('a fee change does not rewrite a payment', async () => {
    const database = await seedAccounts({ payments: { Ann: 5000 } });
    database.setFee(6000);
    expect(database.getPaidAmounts()).toEqual([5000]);
  });

  test.each([
    [6000, { balanceAmount: 5000, uncollectedFees: { amount: 1000 }, refunds: { amount: 0 } }],
    [4000, { balanceAmount: 4000, uncollectedFees: { amount: 0 }, refunds: { amount: 1000 } }],
    [null, { balanceAmount: 5000, uncollectedFees: { amount: 0 }, refunds: { amount: 0 } }],
  ])('a fee changed to %s after payment shows the difference', async (feeAmount, expected) => {
    const database = await seedAccounts({ players: ['Ann'], payments: { Ann: 5000 } });
    database.setFee(feeAmount);
    expect(database.getAccounts()).toMatchObject(expected);
  });

  test('a guest with a fee of 0 owes nothing', async () => {
    const { write, getId, getAccounts } = await seedAccounts();
    write('saveFeeAndPayment', { participantId: getId('Ann'), values: { feeAmount: 0 } });
    expect(getAccounts().uncollectedFees).toMatchObject({ amount: 5000, personCount: 1 });
  });

  test('a payment from someone who does not attend is refused', async () => {
    const database = await seedAccounts({ declinedNames: ['Ann'] });
    expect(() => settleFee(database, 'Ann')).toThrow('NOT_ATTENDING');
  });
});

describe('a payer who does not attend', () => {
  const seedDeclinedPayer = () =>
    seedAccounts({ players: ['Ann'], payments: { Ann: 5000 }, declinedNames: ['Ann'] });

  const recordRefund = ({ write, getData }, refundAmount) =>
    write('settleRefund', { id: getData().payments[0].id, values: { refundAmount } });

  test('their payment keeps their latest name when they are deleted', async () => {
    const { write, getId, getData } = await seedDeclinedPayer();
    write('updateParticipant', { id: getId('Ann'), values: { name: 'Anne' } });
    write('deleteParticipant', { id: getId('Anne') });
    expect(getData().payments).toMatchObject([{ payerName: 'Anne' }]);
  });

  test('a new payment cancels an earlier decision to keep their money', async () => {
    const database = await seedDeclinedPayer();
    const participantId = database.getId('Ann');
    recordRefund(database, 3000);
    database.write('setAttendance', { ids: [participantId], attendance: 'attending' });
    database.write('settleFee', { participantId });
    database.write('setAttendance', { ids: [participantId], attendance: 'declined' });
    expect(database.getAccounts().refunds.amount).toBe(5000);
  });

  test('their money is to refund, and in no balance', async () => {
    const database = await seedDeclinedPayer();
    expect(database.getAccounts()).toMatchObject({
      refunds: { amount: 5000 },
      balanceAmount: 0,
      expectedBalanceAmount: 0,
    });
  });

  test.each([
    [5000, 0],
    [2000, 3000],
    [0, 5000],
  ])('a refund of %i leaves %i as income', async (refundAmount, incomeAmount) => {
    const database = await seedDeclinedPayer();
    recordRefund(database, refundAmount);
    expect(database.getAccounts()).toMatchObject({ incomeAmount, refunds: { amount: 0 } });
  });

  test('a refund above the payment is rejected', async () => {
    const database = await seedDeclinedPayer();
    expect(() => recordRefund(database, 5001)).toThrow(
      expect.objectContaining({ path: 'refundAmount' }),
    );
  });

  test('kept money counts once, as their fee, when they attend again', async () => {
    const database = await seedDeclinedPayer();
    recordRefund(database, 0);
    database.write('setAttendance', { ids: [database.getId('Ann')], attendance: 'attending' });
    expect(database.getAccounts()).toMatchObject({
      fees: { amount: 5000 },
      expectedIncomeAmount: 5000,
    });
  });

  test('the money of deleted payers stays, to refund', async () => {
    const { write, getId, getAccounts } = await seedAccounts({
      payments: { Ann: 5000, Ben: 3000 },
    });
    write('deleteParticipant', { id: getId('Ann') });
    write('deleteParticipant', { id: getId('Ben') });
    expect(getAccounts().refunds).toMatchObject({ amount: 8000, personCount: 2 });
  });
});

describe('balances', () => {
  const PARTY = { kind: 'expense', label: 'Party', unitAmount: 2200, quantity: 2 };

  test('expenses are the known prize costs and the entries', async () => {
    const { getAccounts } = await seedAccounts({
      prizeCosts: [3000, null, 2000],
      entries: [PARTY],
    });
    expect(getAccounts().expenseAmount).toBe(9400);
  });

  test('the balance is negative when expenses exceed the income received', async () => {
    const { getAccounts } = await seedAccounts({ payments: { Ann: 3000 }, entries: [PARTY] });
    expect(getAccounts().balanceAmount).toBe(-1400);
  });

  test('the forecast assumes that every fee is collected', async () => {
    const { getAccounts } = await seedAccounts({
      payments: { Ann: 3000 },
      prizeCosts: [1000],
      entries: [PARTY],
    });
    expect(getAccounts().expectedBalanceAmount).toBe(4600);
  });
});

describe('Duplicate', () => {
  const duplicateCompetition = ({ write, repository }, shouldCarryBalance) =>
    repository.getCompetitionData({
      competitionId: write('duplicateCompetition', {
        values: { name: 'Autumn Cup', date: '2027-10-16' },
        shouldCarryBalance,
      }),
    });

  test('resets arrivals, payments, entries and the balance brought forward', async () => {
    const database = await seedAccounts({
      players: ['Ann'],
      payments: { Ann: 5000 },
      broughtForwardAmount: 8400,
      entries: [{ label: 'Sundries', unitAmount: 1800 }],
    });
    database.write('setArrival', { id: database.getId('Ann'), hasArrived: true });
    expect(duplicateCompetition(database, false)).toMatchObject({
      competition: { broughtForwardAmount: 0 },
      participants: [{ hasArrived: false }],
      payments: [],
      accountEntries: [],
    });
  });

  test.each([
    ['without uncollected fees', { payments: { Ann: 5000 }, broughtForwardAmount: 400 }, 5400],
    [
      'without money to refund',
      { payments: { Ann: 5000, Ben: 5000 }, declinedNames: ['Ben'] },
      5000,
    ],
    ['when it is negative', { prizeCosts: [3000] }, -3000],
  ])('carries the balance forward %s', async (_title, seed, expected) => {
    const duplicate = duplicateCompetition(await seedAccounts(seed), true);
    expect(duplicate.competition.broughtForwardAmount).toBe(expected);
  });

  test('refuses to carry a balance above the limit', async () => {
    const database = await seedAccounts({ broughtForwardAmount: 99999999, payments: { Ann: 1 } });
    expect(() => duplicateCompetition(database, true)).toThrow('BALANCE_TOO_LARGE');
  });
});
