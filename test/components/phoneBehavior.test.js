// Behavior that differs between a phone and the browser preview.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import App from '../../App';
import AppText from '../../src/components/AppText';
import { fillField, getControl, pressControls, renderHub, runAction } from '../support/renderApp';

afterEach(() => useColorScheme.mockReturnValue('light'));

test('a double tap on Back closes one screen', async () => {
  await renderHub();
  await pressControls('Participants');
  const backButton = getControl('Back');

  await runAction(() => {
    fireEvent.press(backButton);
    fireEvent.press(backButton);
  });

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
