import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { version } from '../../../package.json';
import { readSettings } from '../../../src/features/settings/settings';
import { createFakeServices } from '../../support/createFakeServices';
import { expectLoggedErrors } from '../../support/loggedErrors';
import { getControl, pressControls, restartApp, returnToApp } from '../../support/renderApp';
import { pickIcon, renderSettings } from '../../support/settingsActions';

describe('language', () => {
  test('the choice survives a restart', async () => {
    await renderSettings();
    await pressControls('日本語');

    await restartApp();

    expect(screen.getByText('コンペはまだありません')).toBeOnTheScreen();
  });

  test.each([
    ['system', '言語'],
    ['en', 'Language'],
  ])('after the phone changes to Japanese, the setting %s shows %s', async (language, heading) => {
    const { services } = await renderSettings({ settings: { language } });

    services.getSystemLanguageTag.mockReturnValue('ja');
    await returnToApp();

    expect(screen.getByText(heading)).toBeOnTheScreen();
  });

  test('a choice that cannot be stored is not applied', async () => {
    const { services } = await renderSettings();
    services.settingsStorage.writeSettings.mockRejectedValueOnce(new Error('disk full'));

    await pressControls('日本語');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(getControl('System')).toBeChecked();
    expectLoggedErrors('saveSettings');
  });
});

describe('icon', () => {
  test('the choice is stored even when the app closes during the change', async () => {
    const { services } = await renderSettings();
    services.appIcon.setVariant.mockReturnValueOnce(new Promise(() => {}));

    await pickIcon('Green');

    expect(await services.settingsStorage.readSettings()).toEqual({
      language: 'system',
      iconVariant: 'green',
    });
  });

  test('picking the current icon does nothing', async () => {
    const { services } = await renderSettings();

    await pressControls('Yellow');

    expect(screen.queryByText('Change the app icon?')).toBeNull();
    expect(services.appIcon.setVariant).not.toHaveBeenCalled();
  });

  if (Platform.OS === 'android') {
    test('cancelling the notice that the app will close keeps the icon', async () => {
      const { services } = await renderSettings();
      await pressControls('Green');
      expect(screen.getByText(/^Fairday will close/)).toBeOnTheScreen();

      await pressControls('Cancel');

      expect(services.appIcon.setVariant).not.toHaveBeenCalled();
      expect(getControl('Yellow')).toBeChecked();
    });
  }
});

describe('at start-up', () => {
  const settings = { language: 'ja', iconVariant: 'dark' };

  test("the system's icon takes precedence over the stored one", async () => {
    const services = createFakeServices(null, { settings, iconVariant: 'green' });

    expect(await readSettings(services)).toEqual({ language: 'ja', iconVariant: 'green' });
  });

  test('the stored icon is used when the system reports none', async () => {
    const services = createFakeServices(null, { settings });
    services.appIcon.getVariant.mockRejectedValueOnce(new Error('ANDROID:ACTIVITY_NOT_FOUND'));

    expect(await readSettings(services)).toEqual({ language: 'ja', iconVariant: 'dark' });
    expectLoggedErrors('readSettings');
  });

  test('unreadable settings give the defaults', async () => {
    const services = createFakeServices(null, { settings });
    services.settingsStorage.readSettings.mockRejectedValueOnce(new SyntaxError('Not JSON'));

    expect(await readSettings(services)).toEqual({ language: 'system', iconVariant: 'default' });
    expectLoggedErrors('readSettings');
  });

  test('an unknown language gives System', async () => {
    const services = createFakeServices(null, { settings: { language: 'fr' } });

    expect(await readSettings(services)).toEqual({ language: 'system', iconVariant: 'default' });
  });
});

test('Settings shows the version of package.json', async () => {
  await renderSettings();

  expect(screen.getByText(`Fairday version ${version}`)).toBeOnTheScreen();
});
