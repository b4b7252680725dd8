import { darkColors, lightColors } from '../../src/theme/colors';
import { fontFamily, fontWeight } from '../../src/theme/tokens';
import {
  ANDROID_RESOURCES,
  ANDROID_SOURCES,
  infoPlist,
  listBuildPhaseFiles,
  readAndroidResource,
  readBytes,
  readText,
} from './projectFiles';

const FONT_STYLE_NAMES = { 400: 'Regular', 500: 'Medium', 600: 'SemiBold', 700: 'Bold' };

describe.each(Object.values(fontWeight))('font weight %s', weight => {
  const fileName = `${fontFamily}-${FONT_STYLE_NAMES[weight]}.ttf`;

  test('maps to a copy of its font file in the Android font family', () => {
    const entries = readAndroidResource('@font/outfit')['font-family'].font;
    const { font } = entries.find(entry => entry.fontWeight === weight);
    const linkedBytes = readBytes(`${ANDROID_RESOURCES}/${font.slice(1)}.ttf`);

    expect(linkedBytes.equals(readBytes(`src/assets/fonts/${fileName}`))).toBe(true);
  });

  test('is declared in Info.plist', () => {
    expect(infoPlist.UIAppFonts).toContain(fileName);
  });

  test('is copied into the iOS app', () => {
    expect(listBuildPhaseFiles('Resources')).toContain(fileName);
  });
});

test('Android registers the font family under the name that the theme uses', () => {
  expect(readText(`${ANDROID_SOURCES}/MainApplication.kt`)).toContain(
    `addCustomFont(this, "${fontFamily}", R.font.outfit)`,
  );
});

test('Info.plist declares the icon font', () => {
  expect(infoPlist.UIAppFonts).toContain('MaterialDesignIcons.ttf');
});

test('the Android app contains the font licence', () => {
  expect(readText('android/app/src/main/assets/licenses/OFL.txt')).toBe(
    readText('src/assets/fonts/OFL.txt'),
  );
});

test('the iOS app contains the font licence', () => {
  expect(listBuildPhaseFiles('Resources')).toContain('OFL.txt');
});

test.each([
  { scheme: 'light', qualifier: undefined, colors: lightColors },
  { scheme: 'dark', qualifier: 'night', colors: darkColors },
])('the Android colours equal the $scheme theme', ({ qualifier, colors }) => {
  expect(readAndroidResource('@values/colors', qualifier).resources.color).toEqual([
    { name: 'app_background', '#text': colors.background },
    { name: 'app_accent_text', '#text': colors.accentText },
  ]);
});
