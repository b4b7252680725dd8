import { mixed } from 'yup';
import { DECIMAL_COUNTS, DEFAULT_CURRENCY, formatDecimal } from '../../utils/currencies';
import { MAX_AMOUNT } from '../rules/limits';
import { hasOtherCurrencySign, parseAmount } from './parseAmount';

const createValidationMessage = (input, min, max, currency = DEFAULT_CURRENCY) => {
  if (hasOtherCurrencySign(String(input), currency)) {
    return { code: 'otherCurrency', parameters: { currency } };
  }
  return {
    code: DECIMAL_COUNTS[currency] === 0 ? 'integer' : 'decimalAmount',
    parameters: { min: formatDecimal(min, currency), max: formatDecimal(max, currency) },
  };
};

/**
 * The schema of an amount. A number is in minor units. Typed text is read in the `currency` of the
 * validation context, which a form provides.
 */
export const createAmountField = (min = 0, max = MAX_AMOUNT) =>
  mixed()
    .meta({ isAmount: true })
    .transform((value, _input, _schema, { context }) => {
      if (typeof value !== 'string' || !context) {
        return value;
      }
      return value.trim() === '' ? null : parseAmount(value, context.currency);
    })
    .test(
      'amount',
      (amount, { originalValue, options, createError }) =>
        amount === null ||
        (Number.isInteger(amount) && amount >= min && amount <= max) ||
        createError({
          message: createValidationMessage(originalValue, min, max, options.context?.currency),
        }),
    )
    .nullable()
    .default(null);

export const isAmountField = fieldSchema => fieldSchema.meta()?.isAmount === true;
