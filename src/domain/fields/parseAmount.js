import { CURRENCIES, DECIMAL_COUNTS } from '../../utils/currencies';
import { toHalfWidth } from '../../utils/text';

/** What people write before or after an amount, besides the currency's code. In lower case. */
const CURRENCY_SIGNS = {
  JPY: ['¥', 'jp¥', '円', '日元', 'yen'],
  CNY: ['¥', 'cn¥', '元', '块', '人民币', '人民元', 'rmb', 'yuan'],
  USD: ['$', 'us$', 'ドル', '米ドル', '美元'],
  GBP: ['£', 'ポンド', '英镑'],
  EUR: ['€', 'ユーロ', '欧元'],
  AUD: ['$', 'a$', 'au$', '豪ドル', '澳元'],
  CAD: ['$', 'c$', 'ca$', 'カナダドル', '加元'],
  NZD: ['$', 'nz$', 'nzドル', '新西兰元'],
  HKD: ['$', 'hk$', '元', '香港ドル', '港元', '港币'],
  SGD: ['$', 's$', 'シンガポールドル', '新加坡元'],
  TWD: ['$', 'nt$', '元', '台湾ドル', '新台币'],
  KRW: ['₩', '원', 'ウォン', '韩元', 'won'],
  THB: ['฿', 'バーツ', '泰铢', 'baht'],
};

/** Captures a minus, a currency sign, another minus, the number and another currency sign. */
const AMOUNT_PATTERN = /^(-?)([^\d.-]*)(-?)([\d.,、 ]*\d)\.?-?(\D*)$/;

/** Each captures the whole part and the decimals: "1,250.50", then "1.250,50", then "62,50". */
const NUMBER_PATTERNS = [
  /^(\d*|[1-9]\d{0,2}(?:[,、 ]\d{3})+)(?:\.(\d\d?))?$/,
  /^([1-9]\d{0,2}(?:[. ]\d{3})+),(\d\d?)$/,
  /^(\d+),(\d\d?)$/,
];

const isSignOf = (currency, text) =>
  ['', currency.toLowerCase(), ...CURRENCY_SIGNS[currency].map(toHalfWidth)].includes(
    text.trim().toLowerCase(),
  );

/** A Chinese keyboard writes the decimal point as "。". */
const splitAmountText = text => {
  const [, outerMinus, prefix = '', innerMinus, number, suffix = ''] =
    AMOUNT_PATTERN.exec(toHalfWidth(text).replace('。', '.')) ?? [];
  return { minus: outerMinus + innerMinus, number, signs: [prefix, suffix] };
};

export const hasOtherCurrencySign = (text, currency) =>
  splitAmountText(text).signs.some(
    sign => !isSignOf(currency, sign) && CURRENCIES.some(other => isSignOf(other, sign)),
  );

/**
 * Returns the minor units of `currency` that `text` states, or NaN for another currency's sign, too
 * many decimals or an ambiguous "1.250". It joins digits, so there is no floating-point error.
 */
export const parseAmount = (text, currency) => {
  const { minus, number, signs } = splitAmountText(text);
  if (!number || !signs.every(sign => isSignOf(currency, sign))) {
    return NaN;
  }
  const [, whole, decimals = ''] =
    NUMBER_PATTERNS.map(pattern => pattern.exec(number)).find(Boolean) ?? [];
  const decimalCount = DECIMAL_COUNTS[currency];
  if (whole === undefined || decimals.length > decimalCount) {
    return NaN;
  }
  const digits = whole.replace(/\D/g, '') + decimals.padEnd(decimalCount, '0');
  return Number(minus + digits);
};
