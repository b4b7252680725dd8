import { Linking } from 'react-native';
import { openUrl } from '../../src/services/openUrl';

test('a URL with a handler is opened unchanged', async () => {
  expect(await openUrl('mailto:?subject=A%20B')).toBe(true);
  expect(Linking.openURL).toHaveBeenLastCalledWith('mailto:?subject=A%20B');
});

test.each([
  ['mail app', 'mailto:ann@example.com'],
  ['dialer', 'tel:09000000001'],
])('a missing %s resolves to false', async (_handler, url) => {
  Linking.openURL.mockRejectedValueOnce(new Error(`Could not open URL '${url}'`));

  expect(await openUrl(url)).toBe(false);
});
