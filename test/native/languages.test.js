import { displayName } from '../../app.json';
import { LANGUAGES } from '../../src/utils/languages';
import {
  androidApplication,
  infoPlist,
  readAndroidResource,
  readText,
  xcodeProject,
} from './projectFiles';

const LANGUAGE_TAGS = LANGUAGES.map(language => (language === 'zh' ? 'zh-Hans' : language));

test('Android declares the app languages', () => {
  const { locale } = readAndroidResource(androidApplication.localeConfig)['locale-config'];

  expect(locale.map(({ name }) => name)).toEqual(LANGUAGE_TAGS);
});

test('iOS declares the app languages', () => {
  expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGE_TAGS);
});

describe.each(LANGUAGE_TAGS)('%s InfoPlist.strings', languageTag => {
  const stringsPath = `Fairday/${languageTag}.lproj/InfoPlist.strings`;

  test('is in the Xcode project', () => {
    expect(xcodeProject).toContain(stringsPath);
  });

  test('has the display name', () => {
    expect(readText(`ios/${stringsPath}`)).toContain(`"CFBundleDisplayName" = "${displayName}";`);
  });
});
