import '../support/mockNativeModules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { settingsStorage } from '../../src/services/settingsStorage';

beforeEach(() => AsyncStorage.clear());

test('a fresh install has no settings', async () => {
  expect(await settingsStorage.readSettings()).toBeNull();
});

test('the settings are read back from one key', async () => {
  await settingsStorage.writeSettings({ language: 'ja', iconVariant: 'dark' });

  expect(await settingsStorage.readSettings()).toEqual({ language: 'ja', iconVariant: 'dark' });
  expect(await AsyncStorage.getAllKeys()).toEqual(['settings']);
});

test('stored text that is not JSON rejects', async () => {
  await AsyncStorage.setItem('settings', '{"language":');

  await expect(settingsStorage.readSettings()).rejects.toThrow('JSON');
});
