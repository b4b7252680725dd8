import { Linking } from 'react-native';
import { subscribeToOpenedFiles } from '../../src/services/subscribeToOpenedFiles';

const subscribeWithInitialUrl = async initialUrl => {
  const initialUrlPromise = Promise.resolve(initialUrl);
  Linking.getInitialURL.mockReturnValueOnce(initialUrlPromise);
  const openedUrls = [];
  const unsubscribe = subscribeToOpenedFiles(url => openedUrls.push(url));
  await initialUrlPromise;
  return { openedUrls, unsubscribe };
};

test.each([
  ['content://downloads/1', ['content://downloads/1']],
  [null, []],
])('the initial URL %s reports %j', async (initialUrl, expected) => {
  expect((await subscribeWithInitialUrl(initialUrl)).openedUrls).toEqual(expected);
});

test('a file opened while the app runs is reported', async () => {
  const { openedUrls } = await subscribeWithInitialUrl(null);
  const [, listener] = Linking.addEventListener.mock.calls.findLast(([type]) => type === 'url');

  listener({ url: 'file:///Inbox/backup.fairday.json' });

  expect(openedUrls).toEqual(['file:///Inbox/backup.fairday.json']);
});

test('unsubscribing removes the listener', async () => {
  const { unsubscribe } = await subscribeWithInitialUrl(null);

  unsubscribe();

  expect(Linking.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalledTimes(1);
});
