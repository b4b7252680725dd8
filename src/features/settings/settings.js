import { ICON_VARIANTS } from '../../utils/iconVariants';
import { LANGUAGES, toAppLanguage } from '../../utils/languages';

export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES];

const toValidValue = (values, value) => (values.includes(value) ? value : values[0]);

/** Unreadable settings, and each unknown value, give the defaults. */
export const readSettings = async ({ settingsStorage }) => {
  const stored = await settingsStorage.readSettings().catch(() => null);
  return {
    language: toValidValue(LANGUAGE_SETTINGS, stored?.language),
    iconVariant: toValidValue(ICON_VARIANTS, stored?.iconVariant),
  };
};

export const resolveLanguage = ({ language }, { getSystemLanguageTag }) =>
  language === 'system' ? toAppLanguage(getSystemLanguageTag()) : language;
