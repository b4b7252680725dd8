// Renders every committed icon and launch image from the SVG files in src/assets/icons/.
const fs = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');

const PROJECT_ROOT = path.join(__dirname, '..');
const ARTWORK_DIRECTORY = 'src/assets/icons';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_CATALOG = 'ios/Fairday/Images.xcassets';

// The artwork uses Android's adaptive icon canvas, of which a launcher shows the centre. In dp.
const CANVAS_SIZE = 108;
const VISIBLE_SIZE = 72;
const SVG_DPI = 72;

const IOS_ICON_SETS = { default: 'AppIcon', green: 'Green', dark: 'Dark' };
const IOS_ICON_SLOTS = [
  ...[20, 29, 40, 60].flatMap(size => [2, 3].map(scale => ({ idiom: 'iphone', size, scale }))),
  { idiom: 'ios-marketing', size: 1024, scale: 1 },
];
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_LEGACY_ICON_SIZE = 48;
const LAUNCH_LOGO_SIZE = 128;
const PICKER_IMAGE_PIXELS = 216;

const writeFile = (relativePath, content) => {
  const filePath = path.join(PROJECT_ROOT, relativePath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
};

const writePng = async (relativePath, image) =>
  writeFile(relativePath, await image.png({ compressionLevel: 9 }).toBuffer());

const writeCatalogIndex = (directory, images) =>
  writeFile(
    `${directory}/Contents.json`,
    `${JSON.stringify({ images, info: { author: 'xcode', version: 1 } }, null, 2)}\n`,
  );

const renderCanvas = (artworkName, pixels, stylesheet) =>
  sharp(path.join(PROJECT_ROOT, ARTWORK_DIRECTORY, `${artworkName}.svg`), {
    density: (SVG_DPI * pixels) / CANVAS_SIZE,
    svg: { stylesheet },
  }).resize(pixels, pixels);

const renderSquareIcon = (variant, pixels) => {
  const margin = Math.round((pixels * (CANVAS_SIZE - VISIBLE_SIZE)) / VISIBLE_SIZE / 2);
  const visibleRegion = { left: margin, top: margin, width: pixels, height: pixels };
  return renderCanvas(variant, pixels + 2 * margin).extract(visibleRegion);
};

const renderRoundIcon = (variant, pixels) => {
  const mask = `<svg width="${pixels}" height="${pixels}"><circle cx="50%" cy="50%" r="50%"/></svg>`;
  return renderSquareIcon(variant, pixels).composite([
    { input: Buffer.from(mask), blend: 'dest-in' },
  ]);
};

const buildAdaptiveIconXml = resourceName => `<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@mipmap/${resourceName}_background" />
    <foreground android:drawable="@mipmap/${resourceName}_foreground" />
    <monochrome android:drawable="@mipmap/ic_launcher_monochrome" />
</adaptive-icon>
`;

const writeAndroidIcon = async variant => {
  const resourceName = `ic_launcher_${variant}`;
  writeFile(
    `${ANDROID_RESOURCES}/mipmap-anydpi-v26/${resourceName}.xml`,
    buildAdaptiveIconXml(resourceName),
  );
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const basePath = `${ANDROID_RESOURCES}/mipmap-${density}/${resourceName}`;
    const renderWithoutLayer = layerId =>
      renderCanvas(variant, CANVAS_SIZE * scale, `#${layerId} { display: none }`);
    await writePng(`${basePath}_background.png`, renderWithoutLayer('foreground'));
    await writePng(`${basePath}_foreground.png`, renderWithoutLayer('background'));
    await writePng(`${basePath}.png`, renderRoundIcon(variant, ANDROID_LEGACY_ICON_SIZE * scale));
  }
};

const writeAndroidSharedImages = async () => {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writePng(
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_monochrome.png`,
      renderCanvas('monochrome', CANVAS_SIZE * scale),
    );
    await writePng(
      `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
      renderRoundIcon('default', LAUNCH_LOGO_SIZE * scale),
    );
  }
};

const writeIosIcon = async variant => {
  const directory = `${IOS_CATALOG}/${IOS_ICON_SETS[variant]}.appiconset`;
  const images = [];
  for (const { idiom, size, scale } of IOS_ICON_SLOTS) {
    const filename = `icon-${size}@${scale}x.png`;
    // App Store Connect rejects an icon that has an alpha channel.
    await writePng(
      `${directory}/${filename}`,
      renderSquareIcon(variant, size * scale).removeAlpha(),
    );
    images.push({ filename, idiom, scale: `${scale}x`, size: `${size}x${size}` });
  }
  writeCatalogIndex(directory, images);
};

const writeIosLaunchLogo = async () => {
  const directory = `${IOS_CATALOG}/LaunchLogo.imageset`;
  const images = [];
  for (const scale of [2, 3]) {
    const filename = `logo@${scale}x.png`;
    await writePng(
      `${directory}/${filename}`,
      renderRoundIcon('default', LAUNCH_LOGO_SIZE * scale),
    );
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  writeCatalogIndex(directory, images);
};

const writePickerImage = variant =>
  writePng(
    `${ARTWORK_DIRECTORY}/${variant}.png`,
    renderSquareIcon(variant, PICKER_IMAGE_PIXELS).removeAlpha(),
  );

const generateIcons = async () => {
  for (const variant of Object.keys(IOS_ICON_SETS)) {
    await writePickerImage(variant);
    await writeAndroidIcon(variant);
    await writeIosIcon(variant);
  }
  await writeAndroidSharedImages();
  await writeIosLaunchLogo();
};

generateIcons();
