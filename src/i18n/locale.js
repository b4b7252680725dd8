import { weakMapMemoize } from '@reduxjs/toolkit';
import { createContext, useContext } from 'react';
import { I18nContext, useTranslation } from 'react-i18next';
import { DEFAULT_CURRENCY, formatDecimal } from '../utils/currencies';
import { toDateObject } from '../utils/dateTime';

const LANGUAGE_TAGS = { ja: 'ja-JP', en: 'en-GB', zh: 'zh-Hans-CN' };

export const CurrencyContext = createContext(DEFAULT_CURRENCY);

const createLocale = weakMapMemoize((i18n, language, currency) => {
  const t = i18n.getFixedT(language);
  const languageTag = LANGUAGE_TAGS[language];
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
    formatAmount,
    formatList: texts => texts.join(t('common.listSeparator')),
  };
});

/** Returns the current language with its translate function `t` and its formatters. */
export const getLocale = (i18n, currency) => createLocale(i18n, i18n.language, currency);

export const useLocale = () => {
  // useTranslation subscribes to language changes, but returns a per-component wrapper of i18n.
  useTranslation();
  return getLocale(useContext(I18nContext).i18n, useContext(CurrencyContext));
};
