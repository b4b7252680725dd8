import { screen, fireEvent } from '@testing-library/react-native';
import { advanceTime, pressControls, renderHub, runAction, swipeRow } from '../support/renderApp';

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

  await runAction(() => fireEvent.press(screen.getAllByRole('button', { name: 'Dismiss' })[1]));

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
    expect(screen.getByTestId('toasts')).toHaveStyle({ bottom: 208 });
  });

  test('toasts return to their offset on leaving the screen', async () => {
    await pressControls('Back');

    expect(screen.getByTestId('toasts')).toHaveStyle({ bottom: 112 });
  });
});
