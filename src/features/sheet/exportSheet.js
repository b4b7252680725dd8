import { getLocale } from '../../i18n/locale';
import { toFileBaseName } from '../../utils/fileName';
import { selectCompetitionData, selectCurrency } from '../core/selectors';
import { showErrorToast } from '../core/toastSlice';
import { renderSheet } from './renderSheet';

// The PDF library fails, or never settles, when two conversions overlap, as after a double tap.
let isConverting = false;

/** Resolves to the PDF in base64, or to null after a toast when the conversion fails. */
const convertToPdf =
  html =>
  async (dispatch, _getState, { services }) => {
    isConverting = true;
    try {
      return await services.createPdf(html);
    } catch (error) {
      dispatch(showErrorToast('createPdf', error, 'common.couldNotExport'));
      return null;
    } finally {
      isConverting = false;
    }
  };

/**
 * Shares a sheet of the open competition as a PDF; the share dialog also offers printing.
 * `buildSheet(competitionData, locale)` returns the `sheet` of renderSheet.
 */
export const exportSheet =
  buildSheet =>
  async (dispatch, getState, { services, i18n }) => {
    if (isConverting) {
      return;
    }
    const data = selectCompetitionData(getState());
    const locale = getLocale(i18n, selectCurrency(getState()));
    const sheet = buildSheet(data, locale);
    const base64 = await dispatch(convertToPdf(renderSheet(sheet, data.competition, locale)));
    if (base64 === null) {
      return;
    }
    try {
      await services.sharing.shareFile({
        baseName: toFileBaseName(`${sheet.title} ${data.competition.name}`),
        extension: 'pdf',
        mimeType: 'application/pdf',
        base64,
      });
    } catch (error) {
      dispatch(showErrorToast('shareFile', error, 'common.couldNotShare'));
    }
  };
