import '../support/mockNativeModules';
import { clipboard } from '../../src/services/clipboard';

test('written text is read back unchanged', async () => {
  clipboard.writeText('𠮷田\tO’Brien\n');

  expect(await clipboard.readText()).toBe('𠮷田\tO’Brien\n');
});
