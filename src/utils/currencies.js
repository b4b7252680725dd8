// An "amount" is an integer in the minor unit of a currency, such as pence. The yen has none.

/** The ISO 4217 code of each currency, with the number of decimals of its minor unit. */
export const DECIMAL_COUNTS = {
  JPY: 0,
  CNY: 2,
  USD: 2,
  GBP: 2,
  EUR: 2,
  AUD: 2,
  CAD: 2,
  NZD: 2,
  HKD: 2,
  SGD: 2,
  TWD: 2,
  KRW: 0,
  THB: 2,
};

export const CURRENCIES = Object.keys(DECIMAL_COUNTS);

export const [DEFAULT_CURRENCY] = CURRENCIES;

export const countMinorUnits = currency => 10 ** DECIMAL_COUNTS[currency];

const DIGIT_GROUP_BOUNDARY = /\B(?=(\d{3})+$)/g;

/** Writes `amount` without a currency sign: "1,250" when it is whole, and otherwise "62.50". */
export const formatDecimal = (amount, currency) => {
  const minorUnitCount = countMinorUnits(currency);
  const fraction = Math.abs(amount) % minorUnitCount;
  const whole = (Math.abs(amount) - fraction) / minorUnitCount;
  return [
    amount < 0 ? '-' : '',
    String(whole).replace(DIGIT_GROUP_BOUNDARY, ','),
    fraction > 0 ? `.${String(fraction).padStart(DECIMAL_COUNTS[currency], '0')}` : '',
  ].join('');
};

/** formatDecimal without digit groups, which editing would turn into a decimal comma. */
export const toAmountInputText = (amount, currency) =>
  formatDecimal(amount, currency).replaceAll(',', '');
