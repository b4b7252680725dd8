import { expect } from '@playwright/test';
import { cartesianProduct } from 'es-toolkit/array';
import { getMaxFontScale, typography } from '../../src/theme/tokens';
import { LANGUAGES } from '../../src/utils/languages';
import { seedTraversalDatabase, TRAVERSAL_TIME } from '../support/traversals/traversalData';
import { listTraversalSteps, TRAVERSALS } from '../support/traversals/traversals';
import { getControl, tapControl, waitForRepeatInterval } from './support/actions';
import { listLayoutFaults } from './support/listLayoutFaults';
import { openDatabaseInApp } from './support/openSeededApp';
import { test } from './support/test';

test.use({ viewport: { width: 320, height: 568 } });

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
const openApp = async (page, database, fontScale) => {
  await openDatabaseInApp(page, database, TRAVERSAL_TIME, `/?fontScale=${fontScale}`);
  await page.addStyleTag({ content: buildFontScaleCss(fontScale) });
  await expect(page.getByText(/2027/)).toHaveCSS('font-size', `${14 * fontScale}px`);
};

const runAction = (page, action) =>
  action.clipboardText
    ? page.evaluate(text => navigator.clipboard.writeText(text), action.clipboardText)
    : tapControl(
        getControl(page, action)
          .or(getControl(page, action, 'radio'))
          .or(getControl(page, action, 'checkbox')),
      );

const softExpect = expect.configure({ soft: true });

const CASES = cartesianProduct(Object.keys(TRAVERSALS), LANGUAGES, [1, 2]);

for (const [area, language, fontScale] of CASES) {
  test.describe(() => {
    test.use({ locale: language });

    test(`${area} screens show their ${language} text whole at font scale ${fontScale}`, async ({
      page,
    }) => {
      const database = await seedTraversalDatabase(TRAVERSALS[area]);
      const steps = listTraversalSteps(TRAVERSALS[area], database, language);
      await openApp(page, database, fontScale);

      for (const [viewName, ...actions] of steps) {
        for (const action of actions) {
          await runAction(page, action);
        }
        // A tap may navigate after an asynchronous read, and a new screen is hidden until laid out.
        await waitForRepeatInterval(page);
        await softExpect.poll(() => page.evaluate(listLayoutFaults), viewName).toEqual([]);
      }
    });
  });
}
