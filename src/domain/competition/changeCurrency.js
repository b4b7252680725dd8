import { mapValues } from 'es-toolkit/object/mapValues';
import { pick } from 'es-toolkit/object/pick';
import { countMinorUnits, formatDecimal } from '../../utils/currencies';
import { calculateEntryAmount } from '../accounts/accounts';
import { isAmountField } from '../fields/amountField';
import { listFields } from '../records/tables';
import { MAX_AMOUNT } from '../rules/limits';
import RefusalError from '../rules/RefusalError';
import { mapCollections } from './competitionData';

/**
 * Returns competition `data` in `currency`, with every amount reading as it did: ¥85 becomes £85.
 * Refuses when an amount would lose its decimals or pass the limit.
 */
export const changeCurrency = (data, currency) => {
  const previousCurrency = data.competition.currency;

  const rescaleAmount = amount => {
    const rescaled = (amount * countMinorUnits(currency)) / countMinorUnits(previousCurrency);
    const parameters = { amount: formatDecimal(amount, previousCurrency) };
    if (!Number.isInteger(rescaled)) {
      throw new RefusalError('CURRENCY_DROPS_DECIMALS', parameters);
    }
    if (Math.abs(rescaled) > MAX_AMOUNT) {
      throw new RefusalError('CURRENCY_AMOUNT_TOO_LARGE', parameters);
    }
    return rescaled;
  };

  const rescaleRecord = (table, record) => ({
    ...record,
    ...mapValues(
      pick(record, listFields(table, isAmountField)),
      amount => amount && rescaleAmount(amount),
    ),
  });

  // The limit also applies to the total of an entry.
  data.accountEntries.map(calculateEntryAmount).forEach(rescaleAmount);
  return {
    competition: { ...rescaleRecord('competitions', data.competition), currency },
    ...mapCollections(collection =>
      data[collection].map(record => rescaleRecord(collection, record)),
    ),
  };
};
