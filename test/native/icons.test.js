import sharp from 'sharp';
import { ICON_VARIANTS, NATIVE_ICON_NAMES } from '../../src/utils/iconVariants';
import {
  ANDROID_RESOURCES,
  IOS_CATALOG,
  androidApplication,
  findActivityAlias,
  findIntentFilter,
  infoPlist,
  readAndroidResource,
  readText,
  resolvePath,
  xcodeProject,
} from './projectFiles';

const ANDROID_DENSITIES = ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'];

const readImageMetadata = relativePath => sharp(resolvePath(relativePath)).metadata();

const readMipmapWidths = async reference => {
  const fileName = `${reference.replace('@mipmap/', '')}.png`;
  const images = await Promise.all(
    ANDROID_DENSITIES.map(density =>
      readImageMetadata(`${ANDROID_RESOURCES}/mipmap-${density}/${fileName}`),
    ),
  );
  return images.map(({ width }) => width);
};

const readIconSetImages = iconSetName => {
  const directory = `${IOS_CATALOG}/${iconSetName}.appiconset`;
  const { images } = JSON.parse(readText(`${directory}/Contents.json`));
  return Promise.all(images.map(({ filename }) => readImageMetadata(`${directory}/${filename}`)));
};

describe.each(ICON_VARIANTS)('the %s icon', variant => {
  const alias = findActivityAlias(NATIVE_ICON_NAMES[variant]);
  const iconSetName = variant === 'default' ? 'AppIcon' : NATIVE_ICON_NAMES[variant];

  test('has an exported alias of MainActivity with its own image', () => {
    expect(alias).toMatchObject({
      exported: 'true',
      icon: `@mipmap/ic_launcher_${variant}`,
      targetActivity: '.MainActivity',
    });
  });

  test('is an Android launcher entry', () => {
    const { category } = findIntentFilter(alias, 'android.intent.action.MAIN');

    expect(category.name).toBe('android.intent.category.LAUNCHER');
  });

  test('has an Android legacy image at every density', async () => {
    expect(await readMipmapWidths(alias.icon)).toEqual([48, 72, 96, 144, 192]);
  });

  test.each(['background', 'foreground', 'monochrome'])(
    'has an Android %s layer at every density',
    async layer => {
      const adaptiveIcon = readAndroidResource(alias.icon, 'anydpi-v26')['adaptive-icon'];

      expect(await readMipmapWidths(adaptiveIcon[layer].drawable)).toEqual([
        108, 162, 216, 324, 432,
      ]);
    },
  );

  test('has every iPhone size and the App Store size', async () => {
    const images = await readIconSetImages(iconSetName);

    expect(images.map(({ width }) => width)).toEqual([40, 60, 58, 87, 80, 120, 120, 180, 1024]);
  });

  test('has no alpha channel on iOS', async () => {
    const images = await readIconSetImages(iconSetName);

    expect(images.filter(({ hasAlpha }) => hasAlpha)).toEqual([]);
  });

  test('has an image for the icon picker', async () => {
    expect(await readImageMetadata(`src/assets/icons/${variant}.png`)).toMatchObject({
      width: 216,
      height: 216,
    });
  });
});

test('only the default alias is enabled after installation', () => {
  const enabledAliases = androidApplication['activity-alias'].filter(
    ({ enabled }) => enabled !== 'false',
  );

  expect(enabledAliases.map(({ name }) => name)).toEqual(['.MainActivityDefault']);
});

test('MainActivity has no intent filter, so the launching alias identifies the icon', () => {
  expect(androidApplication.activity).not.toHaveProperty('intent-filter');
});

test.each(ICON_VARIANTS.filter(variant => variant !== 'default'))(
  'Info.plist declares the %s alternate icon',
  variant => {
    const nativeName = NATIVE_ICON_NAMES[variant];

    expect(infoPlist.CFBundleIcons.CFBundleAlternateIcons[nativeName]).toEqual({
      CFBundleIconFiles: [nativeName],
      CFBundleIconName: nativeName,
    });
  },
);

test('Xcode compiles the alternate icons in Debug and Release', () => {
  expect(xcodeProject.match(/INCLUDE_ALL_APPICON_ASSETS = YES/g)).toHaveLength(2);
});
