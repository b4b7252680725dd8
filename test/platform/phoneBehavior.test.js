// Behavior that differs between a phone and the browser preview.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import App from '../../App';
import ErrorState from '../../src/components/feedback/ErrorState';
import AppText from '../../src/components/text/AppText';
import { createI18n } from '../../src/i18n/createI18n';
import {
  doubleTapControl,
  fillField,
  getControl,
  pressControls,
  renderHub,
  runAction,
} from '../support/renderApp';

afterEach(() => useColorScheme.mockReturnValue('light'));

test('a double tap on Cancel closes one screen', async () => {
  await renderHub();
  await pressControls('Edit details');
  await doubleTapControl('Cancel');

  expect(screen.getByRole('heading', { name: 'Competition' })).toBeOnTheScreen();
});

test('typed text is not written back to its input', async () => {
  await renderHub();
  await pressControls('Edit details');

  await fillField('Name', 'Autumn Cup');

  expect(screen.getByLabelText('Name')).toHaveProp('defaultValue', 'Spring Cup');
});

test('an input keeps its typed text when the theme changes', async () => {
  const { services } = await renderHub();
  await pressControls('Edit details');
  await fillField('Name', 'Autumn Cup');

  useColorScheme.mockReturnValue('dark');
  await runAction(() => screen.rerender(<App services={services} />));

  expect(screen.getByLabelText('Name')).toHaveProp('defaultValue', 'Autumn Cup');
});

test('the button above a keypad is translated', async () => {
  await renderHub({ players: ['Ann'] }, { systemLanguageTag: 'ja' });

  await pressControls('参加者', 'Ann');

  expect(screen.getByLabelText('電話番号')).toHaveProp('inputAccessoryViewButtonLabel', '次へ');
});

test.each([
  ['detail', 2],
  ['body', 2],
  ['title', 1.6],
])('%s text scales by at most %d', (variant, expectedScale) => {
  render(<AppText variant={variant}>Ann</AppText>);

  expect(screen.getByText('Ann')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});

test('an error screen starts below the status bar', () => {
  render(
    <SafeAreaInsetsContext value={{ top: 59, right: 0, bottom: 34, left: 0 }}>
      <I18nextProvider i18n={createI18n()}>
        <ErrorState title="Could not open your data" />
      </I18nextProvider>
    </SafeAreaInsetsContext>,
  );

  expect(screen.root).toHaveStyle({ paddingTop: 59 });
});

test('a focused field scrolls clear of the footer above the keyboard', async () => {
  await renderHub();
  await pressControls('Edit details');

  const saveButton = getControl('Save');
  await runAction(() =>
    fireEvent(saveButton, 'layout', { nativeEvent: { layout: { height: 80 } } }),
  );

  expect(screen.UNSAFE_queryAllByProps({ bottomOffset: 112 })).not.toHaveLength(0);
});
