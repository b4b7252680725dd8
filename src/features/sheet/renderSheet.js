import Mustache from 'mustache';
import { toDateString, toTimeString } from '../../utils/dateTime';
import { joinDetails } from '../core/labels';
import { SHEET_TEMPLATE } from './sheetTemplate';
import { toTableViews } from './tableViews';

/** Notes of up to this many lines take the last row along, instead of having a page to themselves. */
const MAX_SHORT_NOTES_LINE_COUNT = 5;

/**
 * Returns the HTML of an A4 sheet, with all text escaped and the current time as its revision.
 * Column widths and the type size follow from the content. `sheet` is plain data:
 *
 *   { title, facts?: [text], tables: [table], notes?: [text], isLargeType? }
 *   table:  { heading?, columns: [column], rows: [row] }
 *   column: { label, align? ("left", "center", "right"), isProse?, isCheckbox?, isWritable? }
 *   row:    { cells: [cell], note?, isTotal?, hasDivider? }
 *   cell:   text, a number, null, { text, detail?, isStrong? }, or { items: [cell] }
 *
 * - `isLargeType` prefers a further page to small type.
 * - `isProse` lets the text wrap at any space, so it is not for a column of names.
 * - `isWritable` leaves room for handwriting, also when the column is empty.
 * - `note` is printed under its row, across all columns.
 * - `hasDivider` draws a heavy rule above the row. The rows up to the next rule share a page.
 * - `items` are printed side by side, or in two columns if the type would otherwise be small.
 */
export const renderSheet = (sheet, competition, { t, languageTag, formatDate, formatTime }) => {
  const now = new Date();
  const noteLines = (sheet.notes ?? []).filter(Boolean).flatMap(note => note.split('\n'));
  return Mustache.render(SHEET_TEMPLATE, {
    languageTag,
    title: sheet.title,
    typeSize: sheet.isLargeType ? 'large' : 'normal',
    revision: t('sheet.revision', {
      date: formatDate(toDateString(now)),
      time: formatTime(toTimeString(now)),
    }),
    competitionName: competition.name,
    subtitle: joinDetails(formatDate(competition.date), competition.courseName),
    facts: joinDetails(...(sheet.facts ?? [])),
    tables: toTableViews(sheet.tables),
    noteLines,
    hasShortNotes: noteLines.length <= MAX_SHORT_NOTES_LINE_COUNT,
  });
};
