import { generatePDF } from 'react-native-html-to-pdf';
import { createPdf } from '../../src/services/createPdf';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const HTML = '<p>Sheet</p>';
const RESULT = { filePath: '/cache/sheet.pdf', base64: 'JVBERi0=', numberOfPages: '1' };

const getConversionOptions = async () => {
  await createPdf(HTML);
  return generatePDF.mock.lastCall[0];
};

beforeEach(() => {
  jest.useFakeTimers();
  generatePDF.mockResolvedValue(RESULT);
});

test('resolves to the content, because iOS reports a path even when the write failed', async () => {
  await expect(createPdf(HTML)).resolves.toBe('JVBERi0=');
});

test.each([
  ['the HTML as base64', { html: '<p>Sheet</p>', base64: true }],
  ['A4 instead of US Letter', { width: 595, height: 842 }],
  ['white instead of beige', { bgColor: '#FFFFFF' }],
  ['12 mm margins', { padding: 34 }],
  ['a file name that Android accepts', { fileName: 'sheet' }],
])('requests %s', async (_description, expectedOptions) => {
  expect(await getConversionOptions()).toMatchObject(expectedOptions);
});

test('leaves the file in the default cache directory', async () => {
  expect(await getConversionOptions()).not.toHaveProperty('directory');
});

test('rejects when the library does', async () => {
  generatePDF.mockRejectedValue(new Error('PDF_WRITE_FAILED'));
  await expect(createPdf(HTML)).rejects.toThrow('PDF_WRITE_FAILED');
});

test('rejects an empty PDF', async () => {
  generatePDF.mockResolvedValue({ ...RESULT, base64: '' });
  await expect(createPdf(HTML)).rejects.toThrow('empty base64');
});

test('rejects a conversion that has not settled after 30 seconds', async () => {
  generatePDF.mockReturnValue(new Promise(() => {}));
  const conversion = createPdf(HTML);
  jest.advanceTimersByTime(30000);
  await expect(conversion).rejects.toThrow('did not settle');
});
