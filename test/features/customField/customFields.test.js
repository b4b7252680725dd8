import { screen } from '@testing-library/react-native';
import { compact } from 'es-toolkit/array';
import { getCustomValue } from '../../../src/domain/participants/customValues';
import { fillField, getControl, pressControls } from '../../support/renderApp';
import { renderParticipants } from '../participant/renderParticipants';

const createPerson = (name, diet, attendance = 'attending') => ({
  name,
  attendance,
  customEntries: [['Diet', diet]],
});

let app;

beforeEach(async () => {
  app = await renderParticipants({
    players: [
      createPerson('Ann', 'Vegetarian'),
      createPerson('Ben', 'vegetarian'),
      createPerson('Cat', 'Halal'),
      createPerson('Dan', 'Halal', 'declined'),
      'Eve',
      'Fay',
    ],
    groups: [['Cat']],
  });
});

const listDiets = () => {
  const { participants, customFields } = app.getData();
  return participants.map(participant => getCustomValue(participant, customFields[0]));
};

test('a field is added from a suggested name', async () => {
  await pressControls('Menu', 'Custom fields', 'Add field', 'Field name: Company', 'Save');

  expect(app.getData().customFields).toMatchObject([{ name: 'Diet' }, { name: 'Company' }]);
});

test('a new name has Undo', async () => {
  await pressControls('Menu', 'Custom fields', 'Diet');
  await fillField('Field name', 'Meal');
  await pressControls('Save', 'Undo');

  expect(getControl('Diet')).toBeOnTheScreen();
});

test('a form saves to a field whose new name was undone while it was open', async () => {
  await pressControls('Menu', 'Custom fields', 'Diet');
  await fillField('Field name', 'Meal');
  await pressControls('Save', 'Back', 'Eve', 'Meal: Halal', 'Undo', 'Save');

  expect(app.getData().customFields).toMatchObject([{ name: 'Diet' }]);
  expect(listDiets()[4]).toBe('Halal');
});

test('a blank value for several people is reported as cleared', async () => {
  await pressControls('Menu', 'Change several people', 'Ann', 'Ben', 'More actions…', 'Set Diet…');
  await pressControls('Save');

  expect(screen.getByText('Diet cleared for 2 people')).toBeOnTheScreen();
});

test('a field is cleared from its menu', async () => {
  await pressControls('Menu', 'Custom fields', 'Menu for Diet', 'Clear everyone’s value');

  expect(compact(listDiets())).toEqual([]);
});

test('the values of those attending are counted', async () => {
  await pressControls('Menu', 'Custom fields');

  expect(screen.getByText(/^Vegetarian\s2 · Halal\s1/)).toBeOnTheScreen();
});

test('a chip fills the participant form with a value in use', async () => {
  await pressControls('Eve', 'Diet: Halal');
  expect(screen.getByLabelText('Diet')).toHaveDisplayValue('Halal');

  await pressControls('Save');
  expect(listDiets()[4]).toBe('Halal');
});

test('an emptied input clears the value', async () => {
  await pressControls('Ann');
  await fillField('Diet', '');
  await pressControls('Save');

  expect(listDiets()[0]).toBeNull();
});

test('the search finds a value', async () => {
  await fillField('Search names and fields', 'halal');

  expect(getControl('Cat')).toBeOnTheScreen();
  expect(screen.queryByText('Ann')).toBeNull();
});

test('rows hide the values by default', () => {
  expect(screen.queryByText(/Halal/)).toBeNull();
});

test('participant and group rows show a chosen field', async () => {
  await pressControls(
    'Menu',
    'Custom fields',
    'Diet',
    'Participant and group rows',
    'Save',
    'Back',
  );
  expect(screen.getAllByText('Halal')).toHaveLength(2);

  await pressControls('Back', 'Groups');
  expect(screen.getByText('Halal')).toBeOnTheScreen();
});

test('several people get one value', async () => {
  await pressControls('Menu', 'Change several people', 'Ann', 'Eve', 'More actions…', 'Set Diet…');
  await fillField('Diet', 'Vegan');
  await pressControls('Save');

  expect(listDiets()).toEqual(['Vegan', 'vegetarian', 'Halal', 'Halal', 'Vegan', null]);
  expect(getControl('Add participant')).toBeOnTheScreen();
});
