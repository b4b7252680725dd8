// What an organiser does on the screen. Controls are found by role and accessible name.

export const getControl = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: true });

/** Screens under the current one stay in the document, so hidden text is filtered out. */
export const getText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const REPEAT_INTERVAL_MS = 320;

const lastTapTimes = new WeakMap();

/** Resolves once REPEAT_INTERVAL_MS have elapsed since the last tap on `page`. */
export const waitForRepeatInterval = page => {
  const elapsedMs = Date.now() - (lastTapTimes.get(page) ?? 0);
  return page.waitForTimeout(Math.max(0, REPEAT_INTERVAL_MS - elapsedMs));
};

/** Taps `control` late enough that the app cannot take it for the second tap of a double tap. */
export const tapControl = async control => {
  const page = control.page();
  await waitForRepeatInterval(page);
  await control.tap();
  lastTapTimes.set(page, Date.now());
};

/** Taps the buttons `names` one after another. */
export const tapButtons = async (page, ...names) => {
  for (const name of names) {
    await tapControl(getControl(page, name));
  }
};

export const fillField = (page, label, text) => getControl(page, label, 'textbox').fill(text);

/** `value` is YYYY-MM-DD or HH:mm. */
export const pickDateTime = async (page, label, value) => {
  await tapButtons(page, label);
  await page.getByTestId('spinner').fill(value);
  await tapControl(page.getByRole('dialog').getByRole('button').last());
};

export const readClipboard = page => page.evaluate(() => navigator.clipboard.readText());
