import { pick } from 'es-toolkit/object/pick';
import { calculateAccounts } from '../domain/accounts/accounts';
import { MAX_AMOUNT } from '../domain/rules/limits';
import RefusalError from '../domain/rules/RefusalError';
import { formatDecimal } from '../utils/currencies';
import { updateRecords } from './statements';

/** Returns the identity and the closing balance of competition `data`. */
export const toBalanceSource = data => ({
  ...pick(data.competition, ['id', 'originId', 'name', 'date', 'currency']),
  balanceAmount: calculateAccounts(data).balanceAmount,
});

/** Links the competition to `source`, a result of toBalanceSource, at its present balance. */
export const linkBalanceSource = (connection, competitionId, source) =>
  updateRecords(
    connection,
    'competitions',
    { id: competitionId },
    {
      balanceSourceId: source.id,
      balanceSourceOriginId: source.originId,
      acknowledgedSourceBalance: source.balanceAmount,
    },
  );

/** Opens the accounts of a competition with the balance of `source`, a result of toBalanceSource. */
export const carryBalanceForward = (connection, source, { id, currency }) => {
  if (currency !== source.currency) {
    throw new RefusalError('BALANCE_IN_OTHER_CURRENCY');
  }
  if (Math.abs(source.balanceAmount) > MAX_AMOUNT) {
    throw new RefusalError('BALANCE_TOO_LARGE', { max: formatDecimal(MAX_AMOUNT, currency) });
  }
  updateRecords(connection, 'competitions', { id }, { broughtForwardAmount: source.balanceAmount });
  linkBalanceSource(connection, id, source);
};
