import { screen } from '@testing-library/react-native';
import { fillField, pressControls } from '../../support/renderApp';
import { createPlayerNames } from '../../support/seedCompetition';
import { renderParticipants } from './renderParticipants';

const ANN = { name: 'Ann', phone: '０９０-0000-0001', email: 'ann@example.com' };

test('a new participant is Undecided', async () => {
  await renderParticipants();
  await pressControls('Add participant');
  await fillField('Name', 'Ann');
  await pressControls('Save');
  expect(screen.getByRole('radio', { name: 'Ann: Undecided' })).toBeChecked();
});

test('"Save and add another" saves and empties the form', async () => {
  const app = await renderParticipants();
  await pressControls('Add participant');
  await fillField('Name', 'Ann');
  await pressControls('Save and add another');

  expect(app.getData().participants).toMatchObject([{ name: 'Ann' }]);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test('two people may have the same name', async () => {
  await renderParticipants({ players: ['Ann'] });
  await pressControls('Add participant');
  await fillField('Name', 'Ann');
  await pressControls('Save', 'Add as someone else');
  expect(screen.getAllByText('Ann')).toHaveLength(2);
});

test('participant 501 is refused with the limit', async () => {
  await renderParticipants({ players: createPlayerNames(500) });
  await pressControls('Add participant');
  await fillField('Name', 'Ann');
  await pressControls('Save');
  expect(screen.getByText('A competition holds at most 500 of these')).toBeOnTheScreen();
});

test('a plus handicap is shown with its plus sign in the list and the form', async () => {
  await renderParticipants({ players: [{ name: 'Ann', handicap: -2.1 }] });
  expect(screen.getByText('HCP +2.1')).toBeOnTheScreen();
  await pressControls('Ann');
  expect(screen.getByLabelText('Handicap')).toHaveDisplayValue('+2.1');
});

test('a filter shows its total and only its participants', async () => {
  await renderParticipants({ players: ['Ann', { name: 'Ben', attendance: 'declined' }] });
  await pressControls('Declined 1');
  expect(screen.getByText('Ben')).toBeOnTheScreen();
  expect(screen.queryByText('Ann')).not.toBeOnTheScreen();
});

test('setting Undecided in the form removes the player from their group, with Undo', async () => {
  const app = await renderParticipants({ players: ['Ann'], groups: [['Ann']] });
  await pressControls('Ann', 'Undecided', 'Save');
  expect(screen.getByText('Ann was removed from Group 1')).toBeOnTheScreen();

  await pressControls('Undo');
  expect(app.getGroupNames()).toEqual([['Ann']]);
});

test.each([
  ['Call', 'tel:09000000001'],
  ['Send e-mail', 'mailto:ann@example.com'],
])('the %s button opens %s', async (button, expectedUrl) => {
  const { services } = await renderParticipants({ players: [ANN] });
  await pressControls('Ann', button);
  expect(services.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test.each([
  ['Call', 'Calling is unavailable on this device'],
  ['Send e-mail', 'E-mail is unavailable on this device'],
])('the %s button reports a missing app', async (button, expectedToast) => {
  const { services } = await renderParticipants({ players: [ANN] });
  services.openUrl.mockResolvedValue(false);
  await pressControls('Ann', button);
  expect(screen.getByText(expectedToast)).toBeOnTheScreen();
});
