import { seedAccounts } from '../support/seedAccounts';

const writeAmount = ({ write, getId }, writeName, names, amount) =>
  write(writeName, { ids: names.map(getId), values: { amount } });

const keepMoney = ({ write, getData }) =>
  write('settleRefund', { id: getData().payments[0].id, values: { refundAmount: 0 } });

describe('a payment for several people', () => {
  test('is added to what each has paid', async () => {
    const database = await seedAccounts({ payments: { Ann: 1000 } });
    writeAmount(database, 'recordPayments', ['Ann', 'Ben'], 3000);
    expect(database.getPaidAmounts()).toEqual([4000, 3000]);
  });

  test('without an amount, is what each still owes', async () => {
    const database = await seedAccounts({
      details: { partyOnlyFeeAmount: 2000 },
      players: ['Ann', 'Ben', { name: 'Cy', participation: 'party_only' }],
      payments: { Ann: 1000, Ben: 6000 },
    });
    writeAmount(database, 'recordPayments', ['Ann', 'Ben', 'Cy'], null);
    expect(database.getPaidAmounts()).toEqual([5000, 6000, 2000]);
  });

  test('is refused when a total would pass the limit', async () => {
    const database = await seedAccounts({ payments: { Ben: 1 } });
    expect(() => writeAmount(database, 'recordPayments', ['Ann', 'Ben'], 99999999)).toThrow(
      'PAYMENT_TOO_LARGE',
    );
  });
});

describe('a cancellation fee of 3,000', () => {
  const seedCancellation = async paidAmount => {
    const database = await seedAccounts({
      players: ['Ann'],
      payments: { Ann: paidAmount },
      declinedNames: ['Ann'],
    });
    writeAmount(database, 'setCancellationFees', ['Ann'], 3000);
    return database;
  };

  const getTotals = ({ getAccounts }) => {
    const { incomeAmount, uncollectedFees, refunds } = getAccounts();
    return { income: incomeAmount, uncollected: uncollectedFees.amount, refund: refunds.amount };
  };

  test.each([
    [0, { income: 0, uncollected: 3000, refund: 0 }],
    [1000, { income: 1000, uncollected: 2000, refund: 0 }],
    [5000, { income: 3000, uncollected: 0, refund: 2000 }],
  ])('is set against a prepayment of %i', async (paidAmount, expected) => {
    expect(getTotals(await seedCancellation(paidAmount))).toEqual(expected);
  });

  test('is income once it is paid', async () => {
    const database = await seedCancellation(0);
    writeAmount(database, 'recordPayments', ['Ann'], null);
    expect(getTotals(database)).toEqual({ income: 3000, uncollected: 0, refund: 0 });
  });

  test('is due again after Mark as unpaid', async () => {
    const database = await seedCancellation(3000);
    database.write('deletePayment', { id: database.getData().payments[0].id });
    expect(getTotals(database)).toEqual({ income: 0, uncollected: 3000, refund: 0 });
  });

  test('leaves no record when it is removed unpaid', async () => {
    const database = await seedCancellation(0);
    writeAmount(database, 'setCancellationFees', ['Ann'], null);
    expect(database.getData().payments).toEqual([]);
  });

  test('leaves no record when the debtor is deleted', async () => {
    const { write, getId, getData } = await seedCancellation(0);
    write('deleteParticipant', { id: getId('Ann') });
    expect(getData().payments).toEqual([]);
  });

  test('stays income when the payer is deleted', async () => {
    const database = await seedCancellation(5000);
    database.write('deleteParticipant', { id: database.getId('Ann') });
    expect(getTotals(database)).toEqual({ income: 3000, uncollected: 0, refund: 2000 });
  });

  test('is not due while the person is undecided again', async () => {
    const database = await seedCancellation(1000);

    database.write('setAttendance', { ids: [database.getId('Ann')], attendance: 'undecided' });

    expect(getTotals(database)).toEqual({ income: 0, uncollected: 0, refund: 1000 });
  });

  test('is replaced by the usual fee when the person attends after all', async () => {
    const database = await seedCancellation(3000);
    database.write('setAttendance', { ids: [database.getId('Ann')], attendance: 'attending' });
    expect(getTotals(database)).toEqual({ income: 3000, uncollected: 2000, refund: 0 });
  });

  test.each(['markNoShow', 'deleteParticipant'])(
    'does not apply again to someone who was attending at %s',
    async writeName => {
      const database = await seedCancellation(5000);
      const id = database.getId('Ann');
      database.write('setAttendance', { ids: [id], attendance: 'attending' });
      database.write(writeName, { id });
      expect(getTotals(database)).toEqual({ income: 0, uncollected: 0, refund: 5000 });
    },
  );

  test('replaces an earlier decision to keep the money', async () => {
    const database = await seedAccounts({
      players: ['Ann'],
      payments: { Ann: 5000 },
      declinedNames: ['Ann'],
    });
    keepMoney(database);

    writeAmount(database, 'setCancellationFees', ['Ann'], 3000);

    expect(getTotals(database)).toEqual({ income: 3000, uncollected: 0, refund: 2000 });
  });

  test('is refused for someone who attends', async () => {
    const database = await seedAccounts();
    expect(() => writeAmount(database, 'setCancellationFees', ['Ann'], 3000)).toThrow(
      'NOT_DECLINED',
    );
  });
});

describe('a kept overpayment', () => {
  const seedKeptOverpayment = async () => {
    const database = await seedAccounts({ players: ['Ann'], payments: { Ann: 6000 } });
    keepMoney(database);
    return database;
  };

  test('is income apart from the fee', async () => {
    expect((await seedKeptOverpayment()).getAccounts()).toMatchObject({
      fees: { amount: 5000 },
      keptOverpayments: { amount: 1000 },
      incomeAmount: 6000,
    });
  });

  test('does not grow when the fee is lowered', async () => {
    const database = await seedKeptOverpayment();
    database.setFee(3000);
    expect(database.getAccounts()).toMatchObject({
      keptOverpayments: { amount: 1000 },
      refunds: { amount: 2000 },
    });
  });

  test('is to refund again after a new total is entered', async () => {
    const database = await seedKeptOverpayment();

    database.write('saveFeeAndPayment', {
      participantId: database.getId('Ann'),
      values: { paidAmount: 7000 },
    });

    expect(database.getAccounts().refunds.amount).toBe(2000);
  });

  test('counts towards a raised fee', async () => {
    const database = await seedKeptOverpayment();
    database.setFee(6000);
    expect(database.getAccounts()).toMatchObject({ fees: { amount: 6000 }, incomeAmount: 6000 });
  });
});

describe('a walk-in', () => {
  test('leaves the waiting list', async () => {
    const { write, getId, getData } = await seedAccounts({
      players: [{ name: 'Wes', attendance: 'undecided', isWaiting: true }],
    });
    write('addWalkIn', { id: getId('Wes') });
    expect(getData().participants).toMatchObject([
      { attendance: 'attending', hasArrived: true, waitingOrder: null },
    ]);
  });

  test('is due a refund of the kept money above their fee', async () => {
    const database = await seedAccounts({ payments: { Ann: 6000 }, declinedNames: ['Ann'] });
    keepMoney(database);
    database.write('addWalkIn', { id: database.getId('Ann') });
    expect(database.getAccounts().refunds.amount).toBe(1000);
  });
});

test('a no-show leaves their group and car', async () => {
  const database = await seedAccounts({
    groups: [['Ann', 'Ben']],
    cars: [{ driver: 'Ben', passengers: ['Ann'] }],
  });
  database.write('markNoShow', { id: database.getId('Ann') });
  expect([database.getGroupNames(), database.getCarNames()]).toEqual([
    [['Ben']],
    [{ driver: 'Ben', passengers: [] }],
  ]);
});
