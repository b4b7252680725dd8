import Mustache from 'mustache';
import { toDateString, toTimeString } from '../../utils/dateTime';
import { joinWords } from '../../utils/plainText';
import { joinDetails } from '../core/labels';
import { SHEET_TEMPLATE } from './sheetTemplate';

const toCellView = (cell, { align = 'left', isCheckbox = false }) => {
  const content = cell !== null && typeof cell === 'object' ? cell : { text: cell };
  // Mustache looks a missing key up in the enclosing section, so every key is set.
  return {
    text: content.text ?? '',
    detail: content.detail ?? '',
    isStrong: content.isStrong ?? false,
    align,
    isCheckbox,
  };
};

const toTableView = ({ heading, isSpacious = false, columns, rows }) => ({
  heading: heading ?? '',
  isSpacious,
  columns: columns.map(({ label, width = '', align = 'left' }) => ({ label, width, align })),
  rows: rows.map(({ cells, isTotal = false, hasDivider = false }) => ({
    rowClass: (isTotal && 'total') || (hasDivider && 'divider'),
    cells: columns.map((column, index) => toCellView(cells[index], column)),
  })),
});

/**
 * Returns the HTML of an A4 sheet, with all text escaped and the current time as its revision.
 * `sheet` is plain data:
 *
 *   { title, facts?: [text], tables: [table], notes?: [text], isSinglePage?, isLargeType? }
 *   table:  { heading?, isSpacious?, columns: [column], rows: [row] }
 *   column: { label, width? (percent), align? ("left", "center", "right"), isCheckbox? }
 *   row:    { cells: [cell], isTotal?, hasDivider? }
 *   cell:   text, a number, null, or { text, detail?, isStrong? }
 *
 * `isSinglePage` adjusts the text size to fit one page, `isSpacious` leaves room for handwriting,
 * and `hasDivider` draws a heavy rule above the row.
 */
export const renderSheet = (sheet, competition, { t, languageTag, formatDate }) => {
  const now = new Date();
  return Mustache.render(SHEET_TEMPLATE, {
    languageTag,
    title: sheet.title,
    bodyClass: joinWords(sheet.isSinglePage && 'single-page', sheet.isLargeType && 'large-type'),
    revision: t('sheet.revision', { date: formatDate(toDateString(now)), time: toTimeString(now) }),
    competitionName: competition.name,
    subtitle: joinDetails(formatDate(competition.date), competition.courseName),
    facts: joinDetails(...(sheet.facts ?? [])),
    tables: sheet.tables.map(toTableView),
    notes: (sheet.notes ?? []).filter(Boolean),
  });
};
