import { screen } from '@testing-library/react-native';
import { getControl, pressControls, renderApp, swipeRow } from '../../support/renderApp';
import { seedCompetition } from '../../support/seedCompetition';
import { addPairRule } from '../../support/seedPairing';

/** Each of `rules` is `[kind, firstName, secondName]`. */
const renderRules = async (...rules) => {
  const database = await seedCompetition({
    players: ['Ann', 'Ben', { name: 'Cat', attendance: 'declined' }],
  });
  rules.forEach(rule => addPairRule(database, ...rule));
  await renderApp({ database });
  await pressControls('Spring Cup', 'Groups', 'Arrange', 'Keep together or apart');
};

test('an added rule is listed', async () => {
  await renderRules();
  await pressControls(
    'Add rule',
    'Keep apart',
    'First player',
    'Ann',
    'Second player',
    'Ben',
    'Save',
  );
  expect(getControl('Ann and Ben')).toHaveTextContent(/Keep apart$/);
});

test('a rule needs two different players', async () => {
  await renderRules(['together', 'Ann', 'Ben']);
  await pressControls('Ann and Ben', 'Second player', 'Ann', 'Save');
  expect(screen.getByText('Choose two different players')).toBeOnTheScreen();
});

test("a rule's kind can be changed", async () => {
  await renderRules(['together', 'Ann', 'Ben']);
  await pressControls('Ann and Ben', 'Keep apart', 'Save');
  expect(getControl('Ann and Ben')).toHaveTextContent(/Keep apart$/);
});

test('a swipe deletes a rule', async () => {
  await renderRules(['together', 'Ann', 'Ben']);
  await swipeRow('Ann and Ben');
  expect(screen.getByText('No rules yet')).toBeOnTheScreen();
});

test('Undo restores a deleted rule', async () => {
  await renderRules(['together', 'Ann', 'Ben']);
  await pressControls('Menu for Ann and Ben', 'Delete', 'Undo');
  expect(getControl('Ann and Ben')).toBeOnTheScreen();
});

test('a rule with an absent player says when it applies', async () => {
  await renderRules(['together', 'Ann', 'Cat']);
  expect(screen.getByText('Keep together · Applies when both attend')).toBeOnTheScreen();
});
