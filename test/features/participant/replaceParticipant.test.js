import { screen } from '@testing-library/react-native';
import { fillField, getControl, pressControls } from '../../support/renderApp';
import { renderParticipants } from './renderParticipants';

const openSubstitutes = async () => {
  const app = await renderParticipants({
    players: ['Ann', 'Ben', { name: 'Cat', attendance: 'undecided' }],
    groups: [['Ann', 'Ben']],
    cars: [{ driver: 'Ben', passengers: ['Ann'] }],
  });
  await pressControls('Menu for Ann', 'Replace with…');
  return app;
};

const addSubstitute = async name => {
  await pressControls('Someone new');
  await fillField('Name', name);
  await pressControls('Save');
};

describe.each([
  ['a listed substitute', 'Cat', pressControls],
  ['a new substitute', 'Dan', addSubstitute],
])('%s', (_description, name, chooseSubstitute) => {
  test('takes over the group slot and the seat', async () => {
    const app = await openSubstitutes();
    await chooseSubstitute(name);
    expect(getControl('Ann: Declined')).toBeChecked();
    expect(app.getGroupNames()).toEqual([[name, 'Ben']]);
    expect(app.getCarNames()).toEqual([{ driver: 'Ben', passengers: [name] }]);
  });

  test('has an Undo that restores the slot and the seat', async () => {
    const app = await openSubstitutes();
    await chooseSubstitute(name);
    await pressControls('Undo');
    expect(getControl(`${name}: Undecided`)).toBeChecked();
    expect(app.getGroupNames()).toEqual([['Ann', 'Ben']]);
    expect(app.getCarNames()).toEqual([{ driver: 'Ben', passengers: ['Ann'] }]);
  });
});

test('the form for a substitute has no "Save and add another"', async () => {
  await openSubstitutes();
  await pressControls('Someone new');
  expect(screen.getByRole('heading', { name: 'Add substitute' })).toBeOnTheScreen();
  expect(screen.queryByText('Save and add another')).not.toBeOnTheScreen();
});
