import { MIGRATIONS } from '../../src/database/migrations/migrations';
import { prepareDatabase } from '../../src/database/prepareDatabase';
import { insertRecords, selectRecords } from '../../src/database/statements';
import { addKeptAmounts } from '../../src/domain/backup/migrations/addKeptAmounts';
import { openInMemoryConnection } from '../support/createInMemoryRepository';

const COMPETITION = {
  id: 'cup',
  originId: 'cup',
  name: 'Spring Cup',
  date: '2027-05-15',
  teeIntervalMin: 8,
  startFormat: 'one_tee',
  createdAt: '2027-04-30T00:00:00.000Z',
  updatedAt: '2027-04-30T00:00:00.000Z',
};
const SHARED_VALUES = { competitionId: 'cup', sortOrder: 1 };

const upgradeInDatabase = async (participant, { amount, ...payment }) => {
  const connection = await openInMemoryConnection();
  prepareDatabase(connection, MIGRATIONS.slice(0, 1));
  insertRecords(connection, 'competitions', [COMPETITION]);
  insertRecords(connection, 'participants', [participant]);
  insertRecords(connection, 'payments', [{ ...payment, amountYen: amount }]);
  prepareDatabase(connection);
  return selectRecords(connection, 'payments', { competitionId: 'cup' })[0];
};

const upgradeInBackup = (participant, payment) =>
  addKeptAmounts({ participants: [participant], payments: [payment] }).payments[0];

describe.each([
  ['database', upgradeInDatabase],
  ['backup', upgradeInBackup],
])('in a version 1 %s', (_name, upgradePayment) => {
  test.each([
    ['has declined', 5000, 'declined', 'ann'],
    ['was deleted', 5000, 'attending', null],
    ['attends again', 0, 'attending', 'ann'],
  ])(
    'the kept payment of someone who %s keeps %i',
    async (_title, expectedAmount, attendance, participantId) => {
      const payment = await upgradePayment(
        { ...SHARED_VALUES, id: 'ann', personId: 'ann', name: 'Ann', attendance },
        {
          ...SHARED_VALUES,
          id: 'payment',
          participantId,
          payerName: 'Ann',
          amount: 5000,
          isKept: true,
        },
      );
      expect(payment.keptAmount).toBe(expectedAmount);
    },
  );
});
