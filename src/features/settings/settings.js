import { isDateString } from '../../utils/dateTime';
import { ICON_VARIANTS } from '../../utils/iconVariants';
import { LANGUAGES, toAppLanguage } from '../../utils/languages';
import { logUnexpectedError } from '../core/errors';

export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES];

const toValidValue = (values, value) => (values.includes(value) ? value : values[0]);

/**
 * Unreadable settings, and each unknown value, give the defaults. The icon that the system reports
 * takes precedence over the stored one, which is saved before the system is asked.
 */
export const readSettings = async services => {
  const handleError = error => logUnexpectedError(services, 'readSettings', error);
  const [stored, systemIconVariant] = await Promise.all([
    services.settingsStorage.readSettings().catch(handleError),
    services.appIcon.getVariant().catch(handleError),
  ]);
  return {
    language: toValidValue(LANGUAGE_SETTINGS, stored?.language),
    iconVariant: toValidValue(ICON_VARIANTS, systemIconVariant ?? stored?.iconVariant),
    lastBackupDate: isDateString(stored?.lastBackupDate) ? stored.lastBackupDate : undefined,
  };
};

export const resolveLanguage = ({ language }, { getSystemLanguageTag }) =>
  language === 'system' ? toAppLanguage(getSystemLanguageTag()) : language;
