import { fireEvent, screen } from '@testing-library/react-native';
import { expectLoggedErrors } from '../support/loggedErrors';
import {
  advanceTime,
  fillField,
  pressControls,
  renderHub,
  renderTileScreen,
  runAction,
  swipeRow,
} from '../support/renderApp';

const listToastMessages = () => screen.queryAllByRole('alert').map(toast => toast.props.children);

const deleteParticipants = async (...names) => {
  await renderHub({ players: ['Ann', 'Ben', 'Cat', 'Dan'] });
  await pressControls('Participants');
  for (const name of names) {
    await swipeRow(name);
  }
};

test('only the two latest toasts show', async () => {
  await deleteParticipants('Ann', 'Ben', 'Cat');

  expect(listToastMessages()).toEqual(['Deleted Ben', 'Deleted Cat']);
});

test('a hidden toast returns when a newer one is dismissed', async () => {
  await deleteParticipants('Ann', 'Ben', 'Cat');

  await pressControls('Deleted Cat');

  expect(listToastMessages()).toEqual(['Deleted Ann', 'Deleted Ben']);
});

test('a hidden toast still times out', async () => {
  await deleteParticipants('Ann', 'Ben', 'Cat');

  await advanceTime(5000);

  expect(listToastMessages()).toEqual([]);
});

test('toasts move to the top while a panel is open', async () => {
  await deleteParticipants('Ann');

  await pressControls('Menu for Ben');

  expect(screen.getByTestId('toasts')).toHaveStyle({ top: 8 });
});

describe('with a footer 200 dp high', () => {
  beforeEach(async () => {
    await renderHub({ players: ['Ann'] });
    await pressControls('E-mail summary');
    await runAction(() =>
      fireEvent(screen.getByText('Copy'), 'layout', { nativeEvent: { layout: { height: 200 } } }),
    );
  });

  test('toasts stay above the footer', () => {
    expect(screen.getByTestId('toasts')).toHaveStyle({ bottom: 204 });
  });

  test('toasts return to the bottom edge on leaving the screen', async () => {
    await pressControls('Back');

    expect(screen.getByTestId('toasts')).toHaveStyle({ bottom: 4 });
  });
});

test('a toast without Undo ends when its screen is left', async () => {
  await renderTileScreen('Groups');
  await pressControls('Auto-fill');
  expect(listToastMessages()).toHaveLength(1);

  await pressControls('Back');

  expect(listToastMessages()).toEqual([]);
});

test('a saved record is named on the screen that the form returns to', async () => {
  await renderTileScreen('To-do');
  await pressControls('Add task');
  await fillField('Title', 'Buy balls');

  await pressControls('Save');

  expect(listToastMessages()).toEqual(['Saved Buy balls']);
});

test('an error ends when the retry succeeds', async () => {
  const { connection } = await renderTileScreen('Participants', { players: ['Ann'] });
  connection.executeSql('PRAGMA query_only = ON');
  await pressControls('Ann: Declined');
  expectLoggedErrors('setAttendance');
  connection.executeSql('PRAGMA query_only = OFF');

  await pressControls('Ann: Declined');

  expect(listToastMessages()).toEqual([]);
});
