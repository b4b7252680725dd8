import { readLocalFile } from '../../src/services/readLocalFile';

/** As in React Native, a local response has no success status, and its blob must be closed. */
const mockFile = text => {
  const blob = Object.assign(new Blob([text]), { close: jest.fn() });
  global.fetch = jest.fn(async () => ({ ok: false, status: 0, blob: async () => blob }));
  return blob;
};

test.each(['file:///Inbox/backup.fairday.json', 'content://downloads/1'])(
  '%s is read as UTF-8',
  async url => {
    mockFile('𠮷田');

    expect(await readLocalFile(url, 7)).toEqual({ byteCount: 7, text: '𠮷田' });
  },
);

test('a file over maxByteCount gives its size without its text', async () => {
  mockFile('𠮷田');

  expect(await readLocalFile('content://downloads/1', 6)).toEqual({ byteCount: 7, text: null });
});

test('a file whose URL declares a size over maxByteCount is not loaded', async () => {
  mockFile('{}');

  expect(await readLocalFile('content://downloads/1#byteCount=900', 7)).toEqual({
    byteCount: 900,
    text: null,
  });
  expect(global.fetch).not.toHaveBeenCalled();
});

test('a declared size is removed from the URL that is loaded', async () => {
  mockFile('{}');

  await readLocalFile('content://downloads/1#byteCount=2', 7);

  expect(global.fetch).toHaveBeenCalledWith('content://downloads/1');
});

test("the blob's native memory is released", async () => {
  const blob = mockFile('{}');

  await readLocalFile('content://downloads/1', 7);

  expect(blob.close).toHaveBeenCalledTimes(1);
});

test.each(['https://host.invalid/a.json', 'http://host.invalid/?file://', 'data:,{}', '/a.json'])(
  '%s is rejected without a request',
  async url => {
    mockFile('{}');

    await expect(readLocalFile(url, 7)).rejects.toThrow('url must have the scheme file or content');
    expect(global.fetch).not.toHaveBeenCalled();
  },
);
