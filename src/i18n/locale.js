import { weakMapMemoize } from '@reduxjs/toolkit';
import { useContext } from 'react';
import { I18nContext, useTranslation } from 'react-i18next';
import { toDateObject } from '../utils/dateTime';

const LANGUAGE_TAGS = { ja: 'ja-JP', en: 'en-GB', zh: 'zh-Hans-CN' };

const createLocale = weakMapMemoize((i18n, language) => {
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

  return {
    language,
    languageTag,
    t,
    formatDate: createDateFormatter({ year: 'numeric' }),
    formatShortDate: createDateFormatter({}),
    formatYen: amount =>
      t(amount < 0 ? 'common.negativeYen' : 'common.yen', { amount: Math.abs(amount) }),
    formatList: texts => texts.join(t('common.listSeparator')),
  };
});

/** Returns the current language with its translate function `t` and its formatters. */
export const getLocale = i18n => createLocale(i18n, i18n.language);

export const useLocale = () => {
  // useTranslation subscribes to language changes, but returns a per-component wrapper of i18n.
  useTranslation();
  return getLocale(useContext(I18nContext).i18n);
};
