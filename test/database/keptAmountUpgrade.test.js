import { addKeptAmounts } from '../../src/domain/backup/migrations/addKeptAmounts';
import { upgradeFromVersion1 } from './support/upgradeFromVersion1';

const SHARED_VALUES = { competitionId: 'cup', sortOrder: 1 };

const upgradeInDatabase = async (participant, { amount, ...payment }) => {
  const data = await upgradeFromVersion1({
    participants: [participant],
    payments: [{ ...payment, amountYen: amount }],
  });
  return data.payments[0];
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
