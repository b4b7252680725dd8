import '../support/mockNativeModules';
import { NativeModules } from 'react-native';
import { getSystemLanguageTag } from '../../src/services/getSystemLanguageTag';

const toNativeLocale = languageTag => {
  const { language, script, region } = new Intl.Locale(languageTag);
  return { languageTag, languageCode: language, scriptCode: script, countryCode: region };
};

test.each([
  [['ja-JP', 'en-US'], 'ja'],
  [['en-US', 'ja-JP'], 'en'],
  [['zh-CN'], 'zh'],
  [['zh-Hant-TW'], 'zh'],
  [['ko-KR', 'ja-JP'], 'ja'],
  [['fr-FR'], 'en'],
])('the preferred languages %j give %s', (languageTags, expected) => {
  NativeModules.RNLocalize.getLocales.mockReturnValue(languageTags.map(toNativeLocale));

  expect(getSystemLanguageTag()).toBe(expected);
});
