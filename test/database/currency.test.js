import { seedCompetition } from '../support/seedCompetition';
import { writeWithUndo } from './support/writeWithUndo';

const seedAmounts = async (currency, amount) => {
  const database = await seedCompetition({ details: { currency }, players: ['Ann'] });
  const { write, getId } = database;
  write('saveFeeAndPayment', {
    participantId: getId('Ann'),
    values: { feeAmount: amount, paidAmount: amount },
  });
  write('savePrize', { values: { rankLabel: 'Winner', costAmount: amount } });
  write('saveAccountEntry', { values: { label: 'Lunch', unitAmount: amount } });
  write('setBroughtForward', { values: { broughtForwardAmount: amount } });
  return database;
};

const listAmounts = ({ competition, participants, payments, prizes, accountEntries }) => [
  competition.broughtForwardAmount,
  participants[0].feeAmount,
  payments[0].amount,
  prizes[0].costAmount,
  accountEntries[0].unitAmount,
];

const NEXT_CUP = { name: 'Next Cup', date: '2028-05-13', currency: 'GBP' };

test.each([
  ['JPY', 85, 'GBP', 8500],
  ['GBP', 8500, 'JPY', 85],
  ['GBP', 6250, 'EUR', 6250],
])(
  'a change from %s %d to %s gives every amount %d',
  async (currency, amount, nextCurrency, expectedAmount) => {
    const database = await seedAmounts(currency, amount);

    database.updateDetails({ currency: nextCurrency });

    expect(listAmounts(database.getData())).toEqual(Array(5).fill(expectedAmount));
  },
);

test('a change of currency that would drop a fraction is refused', async () => {
  const database = await seedAmounts('GBP', 6250);

  expect(() => database.updateDetails({ currency: 'JPY' })).toThrow(
    'CURRENCY_DROPS_DECIMALS {"amount":"62.50"}',
  );
});

test('a change of currency that would pass the limit is refused', async () => {
  const database = await seedAmounts('JPY', 1000000);

  expect(() => database.updateDetails({ currency: 'GBP' })).toThrow('CURRENCY_AMOUNT_TOO_LARGE');
});

test("a change of currency with which an entry's total would pass the limit is refused", async () => {
  const database = await seedCompetition();
  database.write('saveAccountEntry', {
    values: { label: 'Green fees', unitAmount: 20000, quantity: 50 },
  });

  expect(() => database.updateDetails({ currency: 'GBP' })).toThrow('CURRENCY_AMOUNT_TOO_LARGE');
});

test('a fractional fee can be replaced in the write that changes the currency', async () => {
  const database = await seedCompetition({ details: { currency: 'GBP', feeAmount: 6250 } });

  database.updateDetails({ currency: 'JPY', feeAmount: 9000 });

  expect(database.getData().competition.feeAmount).toBe(9000);
});

test('a duplicate in another currency keeps its prize costs as they read', async () => {
  const { write, repository } = await seedAmounts('JPY', 85);

  const competitionId = write('duplicateCompetition', { values: NEXT_CUP });

  expect(repository.getCompetitionData({ competitionId }).prizes[0].costAmount).toBe(8500);
});

test('a balance is not brought forward into another currency', async () => {
  const { write } = await seedAmounts('JPY', 85);

  expect(() =>
    write('duplicateCompetition', { values: NEXT_CUP, shouldCarryBalance: true }),
  ).toThrow('BALANCE_IN_OTHER_CURRENCY');
});

test('a write from before a change of currency cannot be undone', async () => {
  const database = await seedAmounts('JPY', 85);
  const undo = writeWithUndo(database, 'deletePrize', { id: database.getData().prizes[0].id });

  database.updateDetails({ currency: 'GBP' });

  expect(undo).toThrow('UNDO_AFTER_CURRENCY_CHANGE');
});

test('a change of currency has no Undo', async () => {
  const { repository, competitionId, getData } = await seedCompetition();
  const values = { ...getData().competition, currency: 'GBP' };

  const { undo } = repository.applyWrite(
    'updateCompetition',
    { competitionId, values },
    { competitionId, isUndoable: true },
  );

  expect(undo).toBeNull();
});
