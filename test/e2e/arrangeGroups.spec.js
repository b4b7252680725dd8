import { expect } from '@playwright/test';
import { getText, readClipboard, tapButtons } from './support/actions';
import { openSeededApp } from './support/openSeededApp';
import { startActionCounter } from './support/startActionCounter';
import { test } from './support/test';

/** A full card's buttons are its header and then its players. */
const readFirstGroup = async page => {
  const buttons = page.getByTestId('card:Group 1').getByRole('button');
  await expect(buttons).toHaveCount(5);
  return buttons.evaluateAll(elements => elements.slice(1).map(element => element.ariaLabel));
};

test('eight teams from a pasted column become eight groups in at most 6 actions', async ({
  page,
}) => {
  const givenNames = ['Ann', 'Ben', 'Cara', 'Dan'];
  const familyNames = ['Adams', 'Baker', 'Clark', 'Davies', 'Evans', 'Foster', 'Green', 'Hill'];
  // Each family is a team, and teammates are not neighbours in the list.
  const rows = givenNames.flatMap(givenName =>
    familyNames.map((familyName, index) => `${givenName} ${familyName}\tYes\t${'ABCDEFGH'[index]}`),
  );
  await openSeededApp(page, { players: [] });
  await page.evaluate(
    text => navigator.clipboard.writeText(text),
    ['Name\tAttending?\tTeam', ...rows].join('\n'),
  );
  await tapButtons(page, 'Spring Cup', 'Participants', 'Paste a list', 'Paste from clipboard');
  await tapButtons(page, 'Import 32 people', 'Back');
  const getCounts = await startActionCounter(page);

  await tapButtons(page, 'Groups', 'Arrange', 'Keep together by…', 'Team', 'Apply');

  expect((await getCounts()).actionCount).toBeLessThanOrEqual(6);
  await tapButtons(page, 'Back', 'E-mail summary', 'Copy');
  await expect
    .poll(async () => (await readClipboard(page)).match(/^Ann .*$/gm))
    .toEqual(
      familyNames.map(familyName =>
        givenNames.map(givenName => `${givenName} ${familyName}`).join(', '),
      ),
    );
});

test.describe('with the sample competition', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/?sample=en');
    await tapButtons(page, 'Spring Cup', 'Groups');
  });

  test('Apply stores the previewed groups, which repeat no earlier pair', async ({ page }) => {
    await tapButtons(page, 'Arrange', 'Try another');
    await expect(getText(page, 'No repeated pairs')).toBeVisible();
    const previewLines = (await page.getByTestId('preview:Group 1').innerText()).split('\n');

    await tapButtons(page, 'Apply');

    await expect(getText(page, 'Arranged 24 players')).toBeVisible();
    expect(previewLines).toEqual(expect.arrayContaining(await readFirstGroup(page)));
  });

  test('a locked player and their keep-together partner stay in their group', async ({ page }) => {
    const [lockedName, partnerName] = await readFirstGroup(page);
    await tapButtons(page, lockedName, 'Lock', 'Arrange', 'Keep together or apart', 'Add rule');
    await tapButtons(page, 'First player', lockedName, 'Second player', partnerName, 'Save');

    await tapButtons(page, 'Back', 'Apply');

    await expect(getText(page, 'Arranged 24 players')).toBeVisible();
    expect((await readFirstGroup(page)).slice(0, 2)).toEqual([lockedName, partnerName]);
  });

  test('Undo restores the groups', async ({ page }) => {
    const previousNames = await readFirstGroup(page);
    await tapButtons(page, 'Arrange', 'Apply', 'Undo');
    await expect(getText(page, 'Undone')).toBeVisible();
    expect(await readFirstGroup(page)).toEqual(previousNames);
  });
});
