import { uniq } from 'es-toolkit/array';
import { parseAmount } from '../../../src/domain/fields/parseAmount';
import { createI18n } from '../../../src/i18n/createI18n';
import { getLocale } from '../../../src/i18n/locale';
import { countMinorUnits, CURRENCIES } from '../../../src/utils/currencies';
import { LANGUAGES } from '../../../src/utils/languages';

test.each([
  ['62.50', 'GBP', 6250],
  ['62,50', 'EUR', 6250],
  ['62.5', 'GBP', 6250],
  ['.5', 'GBP', 50],
  ['62.', 'GBP', 6200],
  ['62。50', 'CNY', 6250],
  ['¥5,000-', 'JPY', 5000],
  ['19.99', 'USD', 1999],
  ['1.15', 'USD', 115],
  ['£1,250', 'GBP', 125000],
  ['1,250.50', 'GBP', 125050],
  ['1.250,50 €', 'EUR', 125050],
  ['1 250,50', 'EUR', 125050],
  ['２００元', 'CNY', 20000],
  ['RMB 200', 'CNY', 20000],
  ['￥200', 'CNY', 20000],
  ['50ユーロ', 'EUR', 5000],
  ['5000円', 'JPY', 5000],
  ['¥5,000', 'JPY', 5000],
  ['５，０００', 'JPY', 5000],
  [' 5000 日元 ', 'JPY', 5000],
  ['JPY 5000', 'JPY', 5000],
  ['−£8.40', 'GBP', -840],
  ['¥-800', 'JPY', -800],
])('parseAmount reads "%s" in %s as %d', (text, currency, expectedAmount) => {
  expect(parseAmount(text, currency)).toBe(expectedAmount);
});

test.each([
  ['too many decimals', '62.505', 'GBP'],
  ['decimals of a yen', '62.50', 'JPY'],
  ['a point that can group digits', '1.250', 'EUR'],
  ['three decimals after a comma', '0,125', 'EUR'],
  ['yuan as yen', '200元', 'JPY'],
  ['yen as yuan', '200日元', 'CNY'],
  ['dollars as pounds', '$85', 'GBP'],
  ['two numbers', '40/50', 'GBP'],
  ['two minus signs', '--5', 'GBP'],
  ['a numeral', '5千', 'JPY'],
  ['an exponent', '1e3', 'JPY'],
  ['a sign alone', '£', 'GBP'],
])('parseAmount refuses %s', (_description, text, currency) => {
  expect(parseAmount(text, currency)).toBeNaN();
});

describe.each(LANGUAGES)('in %s', language => {
  const i18n = createI18n();

  beforeAll(() => i18n.changeLanguage(language));

  test.each(CURRENCIES)('a formatted %s amount is read back unchanged', currency => {
    expect(parseAmount(getLocale(i18n, currency).formatAmount(-1234505), currency)).toBe(-1234505);
  });

  test('no two currencies are written alike', () => {
    const texts = CURRENCIES.map(currency =>
      getLocale(i18n, currency).formatAmount(200 * countMinorUnits(currency)),
    );

    expect(uniq(texts)).toEqual(texts);
  });
});
