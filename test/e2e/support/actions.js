// What an organiser does on the screen. Controls are found by role and accessible name.

export const getControl = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: true });

/** Screens under the current one stay in the document, so hidden text is filtered out. */
export const getText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** Taps the buttons `names` one after another. */
export const tapButtons = async (page, ...names) => {
  for (const name of names) {
    await getControl(page, name).tap();
  }
};

export const fillField = (page, label, text) => getControl(page, label, 'textbox').fill(text);

/** `value` is YYYY-MM-DD or HH:mm. */
export const pickDateTime = async (page, label, value) => {
  await tapButtons(page, label);
  await page.getByTestId('spinner').fill(value);
  await page.getByRole('dialog').getByRole('button').last().tap();
};

export const readClipboard = page => page.evaluate(() => navigator.clipboard.readText());
