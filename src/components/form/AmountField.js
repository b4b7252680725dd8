import { useLocale } from '../../i18n/locale';
import { DECIMAL_COUNTS, toAmountInputText } from '../../utils/currencies';
import TextField from './TextField';

/**
 * A TextField for an amount, with the currency's name after `label`. `currency` defaults to that of
 * the open competition.
 */
const AmountField = ({ label, currency: ownCurrency, ...fieldProps }) => {
  const { t, currency: competitionCurrency } = useLocale();
  const currency = ownCurrency ?? competitionCurrency;
  return (
    <TextField
      label={t('currency.amountLabel', { label, unit: t(`currency.units.${currency}`) })}
      type={DECIMAL_COUNTS[currency] > 0 ? 'decimal' : 'integer'}
      formatValue={amount => toAmountInputText(amount, currency)}
      {...fieldProps}
    />
  );
};

export default AmountField;
