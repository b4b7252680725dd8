import { getLocale } from '../../i18n/locale';
import { toFileBaseName } from '../../utils/fileName';
import { selectCompetitionData } from '../core/selectors';
import { showErrorToast } from '../core/toastSlice';
import { renderSheet } from './renderSheet';

// The PDF library fails, or never settles, when two conversions overlap, as after a double tap.
let isConverting = false;

const convertExclusively = async convert => {
  isConverting = true;
  try {
    return await convert();
  } finally {
    isConverting = false;
  }
};

/**
 * Shares a sheet of the open competition as a PDF; the share sheet also offers printing.
 * `buildSheet(competitionData, locale)` returns the `sheet` of renderSheet.
 */
export const exportSheet =
  buildSheet =>
  async (dispatch, getState, { services, i18n }) => {
    if (isConverting) {
      return;
    }
    const data = selectCompetitionData(getState());
    const locale = getLocale(i18n);
    try {
      const sheet = buildSheet(data, locale);
      const html = renderSheet(sheet, data.competition, locale);
      const base64 = await convertExclusively(() => services.createPdf(html));
      await services.shareSheet.shareFile({
        baseName: toFileBaseName(`${sheet.title} ${data.competition.name}`),
        extension: 'pdf',
        mimeType: 'application/pdf',
        base64,
      });
    } catch (error) {
      dispatch(showErrorToast(error, 'common.couldNotExport'));
    }
  };
