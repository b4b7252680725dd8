import { expect } from '@playwright/test';
import { fromUint8Array } from 'js-base64';
import { getMaxFontScale, typography } from '../../src/theme/tokens';
import {
  listTraversalSteps,
  seedTraversalDatabase,
  TRAVERSAL_TIME,
} from '../support/screenTraversal';
import { tapButtons } from './support/actions';
import { listLayoutFaults } from './support/listLayoutFaults';
import { test } from './support/test';

test.use({ viewport: { width: 320, height: 568 }, actionTimeout: 15000 });

/** Icons and the initial in an avatar do not scale on a phone. */
const SCALED_TEXT = '[dir="auto"]:not([style*="MaterialDesignIcons"], [aria-hidden="true"] > *)';

const buildVariantCss = (variant, fontScale) => {
  const { fontSize, lineHeight } = typography[variant];
  const scale = Math.min(fontScale, getMaxFontScale(variant));
  return `${SCALED_TEXT}[style*="font-size: ${fontSize}px"] {
    font-size: ${fontSize * scale}px !important;
    line-height: ${lineHeight * scale}px !important;
  }`;
};

const buildFontScaleCss = fontScale =>
  [
    ...Object.keys(typography).map(variant => buildVariantCss(variant, fontScale)),
    `input, textarea { font-size: ${typography.body.fontSize * fontScale}px !important; }`,
  ].join('\n');

/** A browser has no system font scale, so this sets the text sizes and what Dimensions reports. */
const openApp = async (page, { connection }, fontScale) => {
  await page.clock.setSystemTime(TRAVERSAL_TIME);
  await page.addInitScript(
    file => localStorage.setItem('fairday:database', file),
    fromUint8Array(connection.exportFile()),
  );
  const [reactNativeRequest] = await Promise.all([
    page.waitForRequest(/\/react-native\.js/, { timeout: 0 }),
    page.goto('/'),
  ]);
  await page.addStyleTag({ content: buildFontScaleCss(fontScale) });
  await page.addScriptTag({
    type: 'module',
    content: `import { Dimensions } from '${reactNativeRequest.url()}';
      Dimensions.get('window').fontScale = ${fontScale};`,
  });
  await expect(page.getByText(/2027/)).toHaveCSS('font-size', `${14 * fontScale}px`);
};

for (const fontScale of [1, 2]) {
  test(`every screen shows its text whole at font scale ${fontScale}`, async ({ page }) => {
    test.slow();
    const database = await seedTraversalDatabase();
    const steps = listTraversalSteps(database, 'en');

    await openApp(page, database, fontScale);

    for (const { viewName, controlNames, clipboardText } of steps) {
      if (clipboardText) {
        await page.evaluate(text => navigator.clipboard.writeText(text), clipboardText);
      }
      await tapButtons(page, ...controlNames);
      await page.getByRole('heading').first().waitFor();
      expect.soft(await page.evaluate(listLayoutFaults), viewName).toEqual([]);
    }
  });
}
