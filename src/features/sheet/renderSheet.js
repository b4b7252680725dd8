import Mustache from 'mustache';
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

const toTableView = ({ heading = '', columns, rows }) => ({
  heading,
  columns: columns.map(({ label, width = '', align = 'left' }) => ({ label, width, align })),
  rows: rows.map(({ cells, isTotal = false }) => ({
    isTotal,
    cells: columns.map((column, index) => toCellView(cells[index], column)),
  })),
});

/**
 * Returns the HTML of an A4 sheet, with all text escaped. `sheet` is plain data:
 *
 *   { title, facts?: [text], tables: [table], notes?: [text] }
 *   table:  { heading?, columns: [column], rows: [{ cells: [cell], isTotal? }] }
 *   column: { label, width? (percent), align? ("left", "center", "right"), isCheckbox? }
 *   cell:   text, a number, null, or { text, detail?, isStrong? }
 */
export const renderSheet = (sheet, competition, { languageTag, formatDate }) =>
  Mustache.render(SHEET_TEMPLATE, {
    languageTag,
    title: sheet.title,
    competitionName: competition.name,
    subtitle: joinDetails(formatDate(competition.date), competition.courseName),
    facts: joinDetails(...(sheet.facts ?? [])),
    tables: sheet.tables.map(toTableView),
    notes: (sheet.notes ?? []).filter(Boolean),
  });
