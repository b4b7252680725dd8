import { screen } from '@testing-library/react-native';
import { pickDateTime, pressControls, renderApp, renderHub } from '../../support/renderApp';
import { seedCompetition } from '../../support/seedCompetition';

test('lists today and later ascending, then the past descending', async () => {
  const database = await seedCompetition({ details: { name: 'Cup May', date: '2027-05-01' } });
  for (const [name, date] of [
    ['Cup January', '2027-01-01'],
    ['Cup today', '2027-04-01'],
    ['Cup March', '2027-03-31'],
  ]) {
    await seedCompetition({ database, details: { name, date } });
  }

  await renderApp({ database });

  expect(screen.getAllByText(/^Cup /).map(text => text.props.children)).toEqual([
    'Cup today',
    'Cup May',
    'Cup March',
    'Cup January',
  ]);
});

test('a card shows the attending and total counts after a change on another screen', async () => {
  await renderHub({ players: ['Ann', 'Ben'] });
  await pressControls('Participants', 'Ben: Declined', 'Back', 'Back');
  expect(screen.getByText('1 of 2 attending')).toBeOnTheScreen();
});

test('the Japanese countdown puts あと before the day count', async () => {
  const database = await seedCompetition({ details: { date: '2027-06-04' } });
  await renderApp({ database });
  await pressControls('Settings', '日本語', '戻る', 'Spring Cup');
  expect(screen.root).toHaveTextContent(/あと64日/);
});

test('a cancelled deletion keeps the competition', async () => {
  await renderApp({ database: await seedCompetition() });
  await pressControls('Menu for Spring Cup', 'Delete', 'Cancel');
  expect(screen.getByText('Spring Cup')).toBeOnTheScreen();
});

test('deleting from the hub returns to the list', async () => {
  await renderHub({ players: ['Ann'], groups: [['Ann']] });
  await pressControls('Menu', 'Delete', 'Delete');
  expect(screen.getByText('No competitions yet')).toBeOnTheScreen();
});

describe('Duplicate', () => {
  const openDuplicateForm = async () => {
    const app = await renderHub({ players: ['Ann'] });
    await pressControls('Menu', 'Duplicate');
    return app;
  };

  test('asks for the new date', async () => {
    await openDuplicateForm();
    await pressControls('Save');
    expect(screen.getByText('This is required')).toBeOnTheScreen();
  });

  test('creates nothing on Cancel', async () => {
    const { repository } = await openDuplicateForm();
    await pressControls('Cancel');
    expect(repository.listCompetitions()).toHaveLength(1);
  });

  test('opens the hub of the copy, directly above the list', async () => {
    await openDuplicateForm();
    await pickDateTime('Date', '2027-10-16');
    await pressControls('Save');
    expect(screen.getByText('0 of 1 attending')).toBeOnTheScreen();

    await pressControls('Back');
    expect(screen.getAllByText('Spring Cup')).toHaveLength(2);
  });
});
