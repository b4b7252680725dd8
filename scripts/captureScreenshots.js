// Writes the README's screenshots of the browser preview to docs/screenshots/.
const { chromium } = require('@playwright/test');
const path = require('node:path');
const sharp = require('sharp');
const { launchOptions, phoneOptions } = require('../test/e2e/support/browserOptions');

const PROJECT_DIRECTORY = path.join(__dirname, '..');

const SCREENSHOTS = [
  { name: 'hub', sample: 'en', colorScheme: 'light', buttons: ['Spring Cup'] },
  { name: 'groups', sample: 'ja', colorScheme: 'dark', buttons: ['第12回 若葉会', '組み合わせ'] },
  { name: 'message', sample: 'ja', colorScheme: 'light', buttons: ['第12回 若葉会', '案内メール'] },
  { name: 'reception', sample: 'zh', colorScheme: 'dark', buttons: ['春季联谊杯', '签到'] },
];

const captureScreenshot = async (browser, baseUrl, { name, sample, colorScheme, buttons }) => {
  const page = await browser.newPage({ ...phoneOptions, colorScheme, deviceScaleFactor: 2 });
  await page.goto(`${baseUrl}?sample=${sample}`);
  for (const button of buttons) {
    await page.getByRole('button', { name: button, exact: true }).tap();
    // The app ignores a second tap that comes sooner.
    await page.waitForTimeout(400);
  }
  await page.waitForLoadState('networkidle');
  await page.evaluate('document.fonts.ready');
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(path.join(PROJECT_DIRECTORY, 'docs/screenshots', `${name}.png`));
};

const captureAll = async () => {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: path.join(PROJECT_DIRECTORY, 'dev/vite.config.mjs'),
  });
  await server.listen();
  const browser = await chromium.launch(launchOptions);
  try {
    for (const screenshot of SCREENSHOTS) {
      await captureScreenshot(browser, server.resolvedUrls.local[0], screenshot);
    }
  } finally {
    await browser.close();
    await server.close();
  }
};

captureAll();
