export const LANGUAGES = ['ja', 'en', 'zh'];

/** Maps a BCP 47 tag to an app language. Every zh locale gets zh; unsupported ones get en. */
export const toAppLanguage = languageTag => {
  const [language] = languageTag.toLowerCase().split(/[-_]/);
  return LANGUAGES.includes(language) ? language : 'en';
};
