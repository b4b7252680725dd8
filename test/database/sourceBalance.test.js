import { v4 as createId } from 'uuid';
import { hasSourceBalanceChanged } from '../../src/domain/accounts/hasSourceBalanceChanged';
import { copyWithNewIds } from '../../src/domain/backup/competitionCopies';
import { createBackupText, importBackupText } from '../support/backupFixtures';
import { seedAccounts } from '../support/seedAccounts';

/** Duplicates a competition with its balance of 5,000. Ben still owes the original 5,000. */
const seedDuplicate = async ({ shouldCarryBalance = true } = {}) => {
  const database = await seedAccounts({ payments: { Ann: 5000 } });
  const { repository, write, getId } = database;
  const competitionId = write('duplicateCompetition', {
    values: { name: 'Autumn Cup', date: '2027-10-16' },
    shouldCarryBalance,
  });
  const getDuplicate = () => repository.getCompetitionData({ competitionId }).competition;
  const getSource = () => {
    const { balanceSourceId: id, balanceSourceOriginId: originId } = getDuplicate();
    return repository.findBalanceSource({ id, originId });
  };

  return {
    ...database,
    getDuplicate,
    getSource,
    writeDuplicate: (writeName, parameters) => write(writeName, { ...parameters, competitionId }),
    collectLateFee: () => write('settleFee', { participantId: getId('Ben') }),
    getOfferedAmount: () => {
      const source = getSource();
      return source && hasSourceBalanceChanged(getDuplicate(), source)
        ? source.balanceAmount
        : null;
    },
  };
};

test('a late fee in the source leads to an offer of its new balance', async () => {
  const database = await seedDuplicate();
  database.collectLateFee();
  expect(database.getOfferedAmount()).toBe(10000);
});

test('a duplicate without the balance gets no offer', async () => {
  const database = await seedDuplicate({ shouldCarryBalance: false });
  database.collectLateFee();
  expect(database.getOfferedAmount()).toBeNull();
});

test('an amount typed by hand leads to no offer while the source is unchanged', async () => {
  const database = await seedDuplicate();
  database.writeDuplicate('setBroughtForward', { values: { broughtForwardAmount: 2000 } });
  expect(database.getOfferedAmount()).toBeNull();
});

test('a declined offer returns when the source changes again', async () => {
  const database = await seedDuplicate();
  database.collectLateFee();
  database.writeDuplicate('declineSourceBalance', { source: database.getSource() });
  database.write('saveAccountEntry', { values: { label: 'Stamps', unitAmount: 800 } });
  expect(database.getOfferedAmount()).toBe(9200);
});

test('the link survives a backup', async () => {
  const database = await seedDuplicate();
  const text = createBackupText(database);
  database.repository.deleteAllCompetitions();
  importBackupText(database, text);
  database.collectLateFee();
  expect(database.getOfferedAmount()).toBe(10000);
});

test('the link follows an imported version that replaces the source', async () => {
  const database = await seedDuplicate();
  const copy = copyWithNewIds({ ...database.getData(), payments: [] }, createId);
  database.repository.importCompetitions({
    competitions: [copy],
    resolutions: { [copy.competition.id]: 'replace' },
  });
  expect(database.getOfferedAmount()).toBe(0);
});

test('deleting the source keeps the amount brought forward, without an offer', async () => {
  const database = await seedDuplicate();
  database.collectLateFee();
  database.write('deleteCompetition');
  expect([database.getDuplicate().broughtForwardAmount, database.getOfferedAmount()]).toEqual([
    5000,
    null,
  ]);
});

describe('a source in another currency', () => {
  test('leads to no offer', async () => {
    const database = await seedDuplicate();
    database.updateDetails({ currency: 'GBP', feeAmount: 500000 });
    expect(database.getOfferedAmount()).toBeNull();
  });

  test('cannot be accepted', async () => {
    const database = await seedDuplicate();
    database.updateDetails({ currency: 'GBP', feeAmount: 500000 });
    expect(() =>
      database.writeDuplicate('acceptSourceBalance', { source: database.getSource() }),
    ).toThrow('BALANCE_IN_OTHER_CURRENCY');
  });
});
