import '../support/mockNativeModules';
import { NativeModules, Platform } from 'react-native';
import { shareSheet } from '../../src/services/shareSheet';

const { open } = NativeModules.RNShare;

const TEXT = { subject: 'Spring Cup', text: 'Meet at 07:30' };
const FILE = {
  baseName: 'backup.fairday',
  extension: 'json',
  mimeType: 'application/json',
  base64: 'e30=',
};

// The library reads the Android API level, which Jest leaves undefined. The app's minimum is 24.
beforeAll(() => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(24);
});

test('text is shared with its subject and without a file', async () => {
  await shareSheet.shareText(TEXT);

  expect(open).toHaveBeenLastCalledWith({
    subject: 'Spring Cup',
    message: 'Meet at 07:30',
    failOnCancel: false,
  });
});

test('a file is shared as a data URL, under a name that gets its extension once', async () => {
  const url = 'data:application/json;base64,e30=';

  await shareSheet.shareFile(FILE);

  expect(open.mock.lastCall[0]).toMatchObject(
    Platform.select({
      android: { url, filename: 'backup.fairday', useInternalStorage: true },
      ios: { urls: [url], filenames: ['backup.fairday.json'] },
    }),
  );
});

describe.each([
  ['shareText', TEXT],
  ['shareFile', FILE],
])('%s', (functionName, content) => {
  test('resolves when the share is cancelled', async () => {
    open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });

    await expect(shareSheet[functionName](content)).resolves.toBeUndefined();
  });

  test('rejects when the sheet cannot open', async () => {
    open.mockRejectedValueOnce(new Error('not_available'));

    await expect(shareSheet[functionName](content)).rejects.toThrow('not_available');
  });
});
