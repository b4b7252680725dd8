import { calculateAccounts } from '../../src/domain/accounts/accounts';
import { seedCompetition } from './seedCompetition';

/**
 * seedCompetition with a fee of 5,000 yen and, by default, the players Ann and Ben.
 *
 * - `payments`: the amount received from each name.
 * - `declinedNames`: who declines after those payments.
 * - `entries`: account entry values.
 * - `prizeCosts`: the cost of each prize.
 */
export const seedAccounts = async ({
  details,
  payments = {},
  declinedNames = [],
  entries = [],
  prizeCosts = [],
  broughtForwardAmount = 0,
  ...seed
} = {}) => {
  const database = await seedCompetition({
    players: ['Ann', 'Ben'],
    details: { feeAmount: 5000, ...details },
    ...seed,
  });
  const { write, getId, getData } = database;

  for (const [name, paidAmount] of Object.entries(payments)) {
    write('saveFeeAndPayment', { participantId: getId(name), values: { paidAmount } });
  }
  write('setAttendance', { ids: declinedNames.map(getId), attendance: 'declined' });
  write('setBroughtForward', { values: { broughtForwardAmount } });
  entries.forEach(values => write('saveAccountEntry', { values }));
  prizeCosts.forEach(costAmount =>
    write('savePrize', { values: { rankLabel: 'Prize', costAmount } }),
  );

  return {
    ...database,
    getAccounts: () => calculateAccounts(getData()),
    getPaidAmounts: () => getData().payments.map(payment => payment.amount),
    setFee: feeAmount => database.updateDetails({ feeAmount }),
  };
};
