import { screen } from '@testing-library/react-native';
import { expectLoggedErrors } from '../support/loggedErrors';
import { getControl, pressControls } from '../support/renderApp';
import { pickIcon, renderSettings } from '../support/settingsActions';

test('check 10: switching from English to 中文 updates the labels without a restart', async () => {
  await renderSettings({ settings: { language: 'en' }, systemLanguageTag: 'ja' });
  expect(screen.getByText('App icon')).toBeOnTheScreen();

  await pressControls('中文');

  expect(screen.getByText('应用图标')).toBeOnTheScreen();
  await pressControls('返回');
  expect(getControl('创建比赛')).toBeOnTheScreen();
});

test('check 12: picking the dark icon changes the home-screen icon', async () => {
  const { services } = await renderSettings();

  await pickIcon('Dark');

  expect(services.appIcon.setVariant.mock.calls).toEqual([['dark']]);
  expect(getControl('Dark')).toBeChecked();
});

test('check 12: when the system refuses, the previous icon stays and a toast says so', async () => {
  const { services } = await renderSettings({ iconVariant: 'green' });
  services.appIcon.setVariant.mockRejectedValueOnce(new Error('IOS:ICON_CHANGE_FAILED'));

  await pickIcon('Dark');

  expect(screen.getByText('Could not change the icon')).toBeOnTheScreen();
  expect(getControl('Green')).toBeChecked();
  expect(await services.settingsStorage.readSettings()).toMatchObject({ iconVariant: 'green' });
  expectLoggedErrors('changeIcon');
});
