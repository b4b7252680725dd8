import { screen } from '@testing-library/react-native';
import { expectLoggedErrors } from '../../support/loggedErrors';
import { doubleTapControl, pressControls } from '../../support/renderApp';
import { renderRunSheet } from '../../support/renderLists';

const EXPORT_LABEL = 'Share or print PDF';

const renderExportableSheet = details =>
  renderRunSheet([{ time: '07:00', title: 'Check-in' }], { seed: { details } });

test('the open competition is converted to a PDF', async () => {
  const { services } = await renderExportableSheet();
  await pressControls(EXPORT_LABEL);
  expect(services.createPdf).toHaveBeenCalledWith(expect.stringMatching(/Spring Cup.*Check-in/s));
});

test.each([
  ['5/15 A&B <杯>', 'Run_sheet_5_15_A_B_杯'],
  ['../..', 'Run_sheet'],
  ['𠮷'.repeat(60), `Run_sheet_${'𠮷'.repeat(45)}`],
])('a competition named %s is shared under a safe file name', async (name, baseName) => {
  const { services } = await renderExportableSheet({ name });
  await pressControls(EXPORT_LABEL);
  expect(services.sharing.shareFile).toHaveBeenCalledWith({
    baseName,
    extension: 'pdf',
    mimeType: 'application/pdf',
    base64: 'JVBERi0=',
  });
});

test('a failed conversion shows a toast', async () => {
  const { services } = await renderExportableSheet();
  services.createPdf.mockRejectedValueOnce(new Error('PDF_WRITE_FAILED'));
  await pressControls(EXPORT_LABEL);
  expect(screen.getByText('Could not create the PDF')).toBeOnTheScreen();
  expectLoggedErrors('createPdf');
});

test('a failed share dialog shows a toast', async () => {
  const { services } = await renderExportableSheet();
  services.sharing.shareFile.mockRejectedValueOnce(new Error('No activity'));
  await pressControls(EXPORT_LABEL);
  expect(screen.getByText('Could not open the share sheet')).toBeOnTheScreen();
  expectLoggedErrors('shareFile');
});

test('an export can be retried after a failure', async () => {
  const { services } = await renderExportableSheet();
  services.createPdf.mockRejectedValueOnce(new Error('PDF_WRITE_FAILED'));
  await pressControls(EXPORT_LABEL, EXPORT_LABEL);
  expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  expectLoggedErrors('createPdf');
});

test('a double tap starts one conversion', async () => {
  const { services } = await renderExportableSheet();
  await doubleTapControl(EXPORT_LABEL);
  expect(services.createPdf).toHaveBeenCalledTimes(1);
});

test('a progress dialog covers the screen during the conversion', async () => {
  const { services } = await renderExportableSheet();
  services.createPdf.mockReturnValueOnce(new Promise(() => {}));
  await pressControls(EXPORT_LABEL);
  expect(screen.getByRole('heading')).toHaveTextContent('Creating the PDF…');
});
