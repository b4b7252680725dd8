import { expect } from '@playwright/test';
import { getControl, getText, tapButtons } from './support/actions';
import { openSeededApp } from './support/openSeededApp';
import { test } from './support/test';
import { createTouch, getCenter } from './support/touch';

const PLAYERS = ['Alex Morgan', 'Priya Patel', 'Ken Tanaka', "Maeve O'Brien", 'Lily Chen'];
const SCROLL_TIMEOUT = { timeout: 60000 };

const getCard = (page, title) => page.getByTestId(`card:${title}`);
const getTray = page => page.getByTestId('tray');
const getHighlight = target => target.getByTestId('dropHighlight');

/** In the sample, the players fill the groups in the order of PLAYERS. */
const openBoard = async (page, tile, playerCount) => {
  await page.goto(`/?sample=en&players=${playerCount}`);
  await tapButtons(page, 'Spring Cup', tile);
  return createTouch(page);
};

test('check 3: the fifth player dragged into a group is refused', async ({ page }) => {
  const touch = await openBoard(page, 'Groups', 5);
  await tapButtons(page, 'Menu for Group 2', 'Delete group', 'Deleted Group 2');
  await tapButtons(page, 'Menu for Group 1', 'Delete group', 'Deleted Group 1', 'Add group');

  for (const name of PLAYERS) {
    await touch.dragPlayer(getControl(getTray(page), name), getCard(page, 'Group 1'));
  }

  await expect(getText(page, 'Group is full (4)')).toBeVisible();
  await expect(getCard(page, 'Group 1')).toHaveText(/Alex.*Priya.*Ken.*Maeve/);
  await expect(getControl(getTray(page), 'Lily Chen')).toBeVisible();
});

test('check 5: the fourth passenger dragged into a car for four is refused', async ({ page }) => {
  const [driver, ...passengers] = PLAYERS;
  const touch = await openBoard(page, 'Cars', 5);
  await tapButtons(page, 'Add car', 'Driver', driver, 'Save');

  for (const name of passengers) {
    await touch.dragPlayer(getControl(getTray(page), name), getCard(page, 'Car 1'));
  }

  await expect(getText(page, 'Car is full (4)')).toBeVisible();
  await expect(getCard(page, 'Car 1')).toHaveText(/Alex.*Priya.*Ken.*Maeve/);
  await expect(getControl(getTray(page), 'Lily Chen')).toBeVisible();
});

test('a drag from the tray scrolls to group 30 and drops there', async ({ page }) => {
  const touch = await openBoard(page, 'Groups', 118);
  await tapButtons(page, 'Alex Morgan', 'Remove from group');
  const lastCard = getCard(page, 'Group 30');

  await touch.liftPlayer(getControl(getTray(page), 'Alex Morgan'));
  const trayBox = await getTray(page).boundingBox();
  await touch.moveTo({ x: 200, y: trayBox.y - 5 });
  await expect(lastCard).toBeInViewport({ ratio: 1, ...SCROLL_TIMEOUT });
  await touch.moveTo(await getCenter(lastCard));
  await touch.releaseTouch();

  await expect(getControl(lastCard, 'Alex Morgan')).toBeVisible();
});

test('a drag continues after the list has unmounted its row', async ({ page }) => {
  const touch = await openBoard(page, 'Groups', 118);
  // The list never unmounts its first four cards.
  await getCard(page, 'Group 4').scrollIntoViewIfNeeded();
  const player = getCard(page, 'Group 5').getByRole('button').nth(1);
  const name = await player.getAttribute('aria-label');

  await touch.liftPlayer(player);
  await touch.moveTo(await getCenter(page.getByTestId('board')));
  const trayBox = await getTray(page).boundingBox();
  await touch.moveTo({ x: 200, y: trayBox.y - 5 });
  await expect(getCard(page, 'Group 5')).toHaveCount(0, SCROLL_TIMEOUT);
  await touch.moveTo(await getCenter(getTray(page)));
  await touch.releaseTouch();

  await expect(getControl(getTray(page), name)).toBeVisible();
});

test('a drag to the top edge scrolls the list back', async ({ page }) => {
  const touch = await openBoard(page, 'Groups', 24);
  await touch.liftPlayer(getCard(page, 'Group 6').getByRole('button').last());
  await expect(getCard(page, 'Group 1')).not.toBeInViewport();

  const boardBox = await page.getByTestId('board').boundingBox();
  await touch.moveTo({ x: 200, y: boardBox.y + 5 });

  await expect(getCard(page, 'Group 1')).toBeInViewport({ ratio: 1 });
});

test('a drop on the tray unassigns the player', async ({ page }) => {
  const touch = await openBoard(page, 'Groups', 5);
  await touch.dragPlayer(getControl(page, 'Ken Tanaka'), getTray(page));
  await expect(getControl(getTray(page), 'Ken Tanaka')).toBeVisible();
});

test('a full group says so while a player is held over it', async ({ page }) => {
  const touch = await openBoard(page, 'Groups', 5);
  await touch.liftPlayer(getControl(page, 'Lily Chen'));

  await touch.moveTo(await getCenter(getCard(page, 'Group 1')));

  await expect(getHighlight(getCard(page, 'Group 1'))).toHaveCSS('opacity', '1');
  await expect(getHighlight(getCard(page, 'Group 1'))).toHaveText('Full');
});

test('a cancelled drag returns the player', async ({ page }) => {
  const touch = await openBoard(page, 'Groups', 5);
  await touch.liftPlayer(getControl(page, 'Ken Tanaka'));
  await touch.moveTo(await getCenter(getCard(page, 'Group 2')));
  await expect(getHighlight(getCard(page, 'Group 2'))).toHaveCSS('opacity', '1');

  await touch.cancelTouch();

  await expect(getControl(getCard(page, 'Group 1'), 'Ken Tanaka')).toBeVisible();
});

test('releasing a lifted player without moving opens no menu', async ({ page }) => {
  const touch = await openBoard(page, 'Groups', 5);
  await touch.liftPlayer(getControl(page, 'Ken Tanaka'));
  await touch.releaseTouch();
  await expect(getControl(page, 'Move to…')).toBeHidden();
});

test('a swipe that starts on a player scrolls the list', async ({ page }) => {
  const touch = await openBoard(page, 'Groups', 24);
  await touch.swipeFrom(getCard(page, 'Group 2').getByRole('button').last(), 0, -400);
  await expect(getControl(page, 'Alex Morgan')).not.toBeInViewport();
});

test('a swipe that starts on a player scrolls the tray', async ({ page }) => {
  const touch = await openBoard(page, 'Groups', 5);
  await tapButtons(page, 'Menu for Group 1', 'Delete group', 'Deleted Group 1');
  await touch.swipeFrom(getControl(page, 'Priya Patel'), -200, 0);
  await expect(getControl(page, "Maeve O'Brien")).toBeInViewport();
});

test.describe('in the preview on a computer', () => {
  test.use({ hasTouch: false, isMobile: false });

  test('a mouse drags a player', async ({ page }) => {
    await openSeededApp(page, { players: ['Ann'], groups: [[]] });
    await getControl(page, 'Spring Cup').click();
    await getControl(page, 'Groups').click();
    const card = page.getByTestId('card:Group 1');
    const { x, y } = await getCenter(card);

    await getControl(page, 'Ann').hover();
    await page.mouse.down();
    await expect(page.getByTestId('dragOverlay')).toBeVisible();
    await page.mouse.move(x, y, { steps: 5 });
    await page.mouse.up();

    await expect(card).toContainText('Ann');
  });
});
