import { toFileBaseName } from '../../utils/fileName';
import { callService } from '../core/callService';
import { joinDetails } from '../core/labels';
import { runWithProgress } from '../core/progressSlice';
import { selectLocale } from '../core/regionalFormatsSlice';
import { selectCompetitionData } from '../core/selectors';
import { renderSheet } from './renderSheet';

/**
 * Shares a sheet of the open competition as a PDF; the share dialog also offers printing.
 * `buildSheet(competitionData, locale)` returns the `sheet` of renderSheet.
 */
export const exportSheet =
  buildSheet =>
  async (dispatch, getState, { i18n }) => {
    const data = selectCompetitionData(getState());
    const locale = selectLocale(getState(), i18n);
    const sheet = buildSheet(data, locale);
    const convertToPdf = callService('createPdf', 'common.couldNotExport', services =>
      services.createPdf(renderSheet(sheet, data.competition, locale)),
    );
    // The PDF library fails when two conversions overlap, which the progress dialog prevents.
    const { isDone, result: base64 } = await dispatch(
      runWithProgress(locale.t('sheet.creatingPdf'), convertToPdf),
    );
    if (!isDone) {
      return;
    }
    const baseName = toFileBaseName(`${sheet.title} ${data.competition.name}`);
    await dispatch(
      callService('shareFile', 'common.couldNotShare', ({ sharing }) =>
        sharing.shareFile({ baseName, extension: 'pdf', mimeType: 'application/pdf', base64 }),
      ),
    );
  };

const describePrintedFields = (t, fields = []) =>
  fields.length > 0 &&
  t('customField.printedFields', { names: joinDetails(...fields.map(({ name }) => name)) });

/**
 * Returns the menu item that exports one type of sheet. `sheetType` is `{ labelKey, buildSheet,
 * hasContent(competitionData) }`, with `listPrintedFields(competitionData)` if it prints custom fields.
 */
export const getSheetMenuItem = (sheetType, t, { dispatch, getState }) => ({
  icon: 'printer-outline',
  label: t(sheetType.labelKey),
  detail: describePrintedFields(
    t,
    sheetType.listPrintedFields?.(selectCompetitionData(getState())),
  ),
  isDisabled: !sheetType.hasContent(selectCompetitionData(getState())),
  onPress: () => dispatch(exportSheet(sheetType.buildSheet)),
});
