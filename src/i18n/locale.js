import { weakMapMemoize } from '@reduxjs/toolkit';
import { createContext, useContext } from 'react';
import { I18nContext } from 'react-i18next';
import { DEFAULT_CURRENCY, formatDecimal } from '../utils/currencies';
import { toDateObject } from '../utils/dateTime';

const DEFAULT_REGION = 'GB';

/** English follows the phone's region. Intl throws on a malformed one, which a phone may report. */
const getLanguageTag = (language, region) =>
  ({ ja: 'ja-JP', zh: 'zh-Hans-CN' })[language] ??
  `en-${/^[A-Z]{2}$/.test(region) ? region : DEFAULT_REGION}`;

const formatTwelveHourTime = time => {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
};

export const FormatsContext = createContext({ currency: DEFAULT_CURRENCY });

const createLocale = weakMapMemoize((i18n, language, currency, region, is24HourPhone) => {
  const t = i18n.getFixedT(language);
  const languageTag = getLanguageTag(language, region);
  const uses24HourClock = is24HourPhone || language !== 'en';
  const weekdayFormat = new Intl.DateTimeFormat(languageTag, { weekday: 'short' });

  // The platforms disagree on where a weekday goes, so a translation places it.
  const createDateFormatter = fields => {
    const dateFormat = new Intl.DateTimeFormat(languageTag, {
      ...fields,
      month: 'short',
      day: 'numeric',
    });
    return date => {
      const dateObject = toDateObject(date);
      return t('common.dateWithWeekday', {
        date: dateFormat.format(dateObject),
        weekday: weekdayFormat.format(dateObject),
      });
    };
  };

  // Not Intl.NumberFormat: the platforms disagree on currency signs, and write ¥ for yen and yuan.
  const formatAmount = (amount, amountCurrency = currency) => {
    const number = formatDecimal(Math.abs(amount), amountCurrency);
    return (amount < 0 ? '−' : '') + t(`currency.formats.${amountCurrency}`, { number });
  };

  return {
    currency,
    language,
    languageTag,
    t,
    formatDate: createDateFormatter({ year: 'numeric' }),
    formatShortDate: createDateFormatter({}),
    uses24HourClock,
    /** Returns null for a null `time`. */
    formatTime: time => (time && !uses24HourClock ? formatTwelveHourTime(time) : time),
    formatAmount,
    formatList: texts => texts.join(t('common.listSeparator')),
  };
});

/** Returns the current language with its translate function `t` and its formatters. */
export const getLocale = (
  i18n,
  currency,
  { region = DEFAULT_REGION, uses24HourClock = true } = {},
) => createLocale(i18n, i18n.language, currency, region, uses24HourClock);

/** A new language changes the value of FormatsContext, which renders the caller again. */
export const useLocale = () => {
  const { currency, regionalFormats } = useContext(FormatsContext);
  return getLocale(useContext(I18nContext).i18n, currency, regionalFormats);
};
