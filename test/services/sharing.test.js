import '../support/mockNativeModules';
import { NativeModules, Platform } from 'react-native';
import { sharing } from '../../src/services/sharing';

const { open } = NativeModules.RNShare;

const TEXT = { subject: 'Spring Cup', text: 'Meet at 07:30' };
const FILE = {
  baseName: 'backup.fairday',
  extension: 'json',
  mimeType: 'application/json',
  base64: 'e30=',
};

// The library reads the Android API level, which Jest leaves undefined. The app's minimum is 24.
beforeEach(() => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(24);
});

test('text is shared with its subject and without a file', async () => {
  await sharing.shareText(TEXT);

  expect(open).toHaveBeenLastCalledWith({
    subject: 'Spring Cup',
    message: 'Meet at 07:30',
    failOnCancel: false,
  });
});

const JSON_URL = 'data:application/json;base64,e30=';
const PDF_URL = 'data:application/pdf;base64,JVBERi0=';
const PDF = {
  baseName: 'Groups',
  extension: 'pdf',
  mimeType: 'application/pdf',
  base64: 'JVBERi0=',
};

test.each(
  Platform.select({
    android: [
      {
        version: 28,
        file: FILE,
        expected: { urls: [JSON_URL], filenames: ['backup.fairday.json'] },
      },
      { version: 29, file: FILE, expected: { url: JSON_URL, filename: 'backup.fairday' } },
      { version: 24, file: PDF, expected: { url: PDF_URL, filename: 'Groups' } },
    ],
    ios: [
      {
        version: '15.1',
        file: FILE,
        expected: { urls: [JSON_URL], filenames: ['backup.fairday.json'] },
      },
    ],
  }),
)(
  'on system version $version, a $file.extension file gets its extension once',
  async ({ version, file, expected }) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    await sharing.shareFile(file);

    expect(open.mock.lastCall[0]).toMatchObject({ ...expected, useInternalStorage: true });
  },
);

describe.each([
  ['shareText', TEXT],
  ['shareFile', FILE],
])('%s', (functionName, content) => {
  test('resolves when the share is cancelled', async () => {
    open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });

    await expect(sharing[functionName](content)).resolves.toBeUndefined();
  });

  test('rejects when the dialog cannot open', async () => {
    open.mockRejectedValueOnce(new Error('not_available'));

    await expect(sharing[functionName](content)).rejects.toThrow('not_available');
  });
});
