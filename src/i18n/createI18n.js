// Hermes has no Intl.PluralRules, and without it i18next applies English rules to every language.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { LANGUAGES } from '../utils/languages';
import { TRANSLATION_FILES } from './translationFiles';

// All three languages group digits the same way.
const numberFormat = new Intl.NumberFormat('en');

/**
 * Replaces each {{placeholder}} in one pass. i18next's own interpolation searches the text that it
 * has already inserted, and so would alter a name such as "{{count}}".
 */
const singlePassFormat = {
  type: 'i18nFormat',
  parse: (template, parameters) =>
    template.replace(/{{(\w+)}}/g, (_placeholder, name) => {
      const value = parameters[name];
      return typeof value === 'number' ? numberFormat.format(value) : value;
    }),
};

export const createI18n = () => {
  const i18n = createInstance().use(singlePassFormat);
  i18n.init({ lng: 'en', fallbackLng: false, resources: {} });
  for (const language of LANGUAGES) {
    for (const file of TRANSLATION_FILES) {
      // The merge is deep, so every file can add keys to `refusal` and `validation`.
      i18n.addResourceBundle(language, 'translation', file[language], true);
    }
  }
  return i18n;
};
