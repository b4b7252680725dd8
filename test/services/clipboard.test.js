import '../support/mockNativeModules';
import { NativeModules } from 'react-native';
import { clipboard } from '../../src/services/clipboard';

test('written text is read back unchanged', async () => {
  clipboard.writeText('𠮷田\tO’Brien\n');

  expect(await clipboard.readText()).toBe('𠮷田\tO’Brien\n');
});

test('a clip without text, which Android reports as "null", is read as empty', async () => {
  jest.spyOn(NativeModules.RNCClipboard, 'getString').mockResolvedValueOnce('null');

  expect(await clipboard.readText()).toBe('');
});
