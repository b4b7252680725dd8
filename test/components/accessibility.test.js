import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { getControl, pressControls, renderHub, runAction, swipeRow } from '../support/renderApp';

/** Replaces BackHandler's registry, and returns a function that presses Android's Back button. */
const mockBackButton = () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => runAction(() => [...listeners].reverse().some(listener => listener()));
};

test('Back closes the open panel before it leaves the screen', async () => {
  const pressBack = mockBackButton();
  await renderHub({ players: ['Ann'] });
  await pressControls('Participants', 'Menu for Ann');

  await pressBack();

  expect(screen.queryByText('Delete')).not.toBeOnTheScreen();
  expect(getControl('Menu for Ann')).toBeOnTheScreen();
});

test('a panel hides the screen under it from screen readers', async () => {
  await renderHub();
  await pressControls('Menu');
  expect(screen.queryByRole('button', { name: 'Participants' })).toBeNull();
});

test('a toast stays reachable while a panel is open', async () => {
  await renderHub({ players: ['Ann', 'Ben'] });
  await pressControls('Participants');
  await swipeRow('Ann');
  await pressControls('Menu for Ben');
  expect(getControl('Undo')).toBeOnTheScreen();
});

test('a toast is announced', async () => {
  await renderHub({ players: ['Cat'] });
  await pressControls('Participants');
  await swipeRow('Cat');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Deleted Cat');
});

test('a row offers its swipe as an accessibility action', async () => {
  const app = await renderHub({ players: ['Ann'] });
  await pressControls('Participants');
  await runAction(() =>
    fireEvent(getControl('Ann'), 'accessibilityAction', { nativeEvent: { actionName: 'Delete' } }),
  );
  expect(app.getData().participants).toEqual([]);
});
