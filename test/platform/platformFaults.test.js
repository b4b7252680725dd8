import { render, screen } from '@testing-library/react-native';
import { uniq } from 'es-toolkit/array';
import { Dimensions, FlatList, Platform, StyleSheet } from 'react-native';
import AppText from '../../src/components/text/AppText';
import { fillField, pressControls, renderTileScreen, runAction } from '../support/renderApp';

test('a multiline input grows with its line count', async () => {
  await renderTileScreen('Edit details');
  const getHeight = () => StyleSheet.flatten(screen.getByLabelText('Notes').props.style).minHeight;
  const emptyHeight = getHeight();

  await fillField('Notes', 'a\nb\nc\nd\ne');

  expect(getHeight()).toBeGreaterThan(emptyHeight);
});

test('an input keeps its typed text when the font scale changes', async () => {
  await renderTileScreen('Edit details');
  await fillField('Name', 'Autumn Cup');

  await runAction(() =>
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.5 } }),
  );

  expect(screen.getByLabelText('Name')).toHaveProp('defaultValue', 'Autumn Cup');
});

test('no list removes its clipped views', async () => {
  await renderTileScreen('Groups', { players: ['Ann'] });
  await pressControls('Menu');

  const settings = screen
    .UNSAFE_getAllByType(FlatList)
    .map(list => list.props.removeClippedSubviews);

  expect(uniq(settings)).toEqual([false]);
});

test('semibold text is bold only on Android 8', () => {
  const versionSpy = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(27);
  render(<AppText variant="bodyStrong">Ann</AppText>);
  versionSpy.mockRestore();

  expect(screen.getByText('Ann')).toHaveStyle({
    fontWeight: Platform.select({ android: '700', ios: '600' }),
  });
});

test('an empty clipboard mentions the paste permission only on iOS', async () => {
  await renderTileScreen('Participants');

  await pressControls('Paste a list', 'Paste from clipboard');

  expect(screen.getByRole('alert')).toHaveTextContent(
    Platform.select({
      android: 'The clipboard has no text',
      ios: 'The clipboard has no text, or pasting was not allowed',
    }),
  );
});
