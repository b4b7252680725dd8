import { createI18n } from '../../src/i18n/createI18n';
import { getLocale } from '../../src/i18n/locale';

const createLocale = async (language, regionalFormats) => {
  const i18n = createI18n();
  await i18n.changeLanguage(language);
  return getLocale(i18n, 'JPY', regionalFormats);
};

test.each([
  ['US', 'Sat May 15, 2027'],
  ['AU', 'Sat 15 May 2027'],
  ['', 'Sat 15 May 2027'],
])('an English date in the region "%s" is %s', async (region, expected) => {
  expect((await createLocale('en', { region })).formatDate('2027-05-15')).toBe(expected);
});

test.each([
  ['en', '08:07', '8:07 AM'],
  ['en', '00:05', '12:05 AM'],
  ['en', '12:30', '12:30 PM'],
  ['ja', '13:00', '13:00'],
])('with a 12-hour phone, %s writes %s as %s', async (language, time, expected) => {
  expect((await createLocale(language, { uses24HourClock: false })).formatTime(time)).toBe(
    expected,
  );
});

test.each([
  ['en', 'Sat 15 May 2027'],
  ['ja', '2027年5月15日（土）'],
  ['zh', '2027年5月15日（周六）'],
])('a date in %s includes the weekday', async (language, expected) => {
  expect((await createLocale(language)).formatDate('2027-05-15')).toBe(expected);
});

test.each([
  ['en', 5000, '¥5,000'],
  ['en', -1200, '−¥1,200'],
  ['ja', 5000, '5,000円'],
  ['zh', 5000, '5,000日元'],
])('%s writes %d yen as %s', async (language, amount, expected) => {
  expect((await createLocale(language)).formatAmount(amount)).toBe(expected);
});

test.each([
  ['en', '1 group'],
  ['ja', '1組'],
])('%s has a text for a count of one', async (language, expected) => {
  expect((await createLocale(language)).t('hub.groupCount', { count: 1 })).toBe(expected);
});

test.each(['{{first}}', '$t(common.save)', '$&', '<b>&'])(
  'the value %s is inserted unchanged',
  async name => {
    const { t } = await createLocale('en');
    expect(t('participant.removedFrom', { name, first: 'Group 1' })).toBe(
      `${name} was removed from Group 1`,
    );
  },
);
