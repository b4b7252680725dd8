import { createI18n } from '../../src/i18n/createI18n';
import { getLocale } from '../../src/i18n/locale';

export const createSheetLocale = (language = 'en') => {
  const i18n = createI18n();
  i18n.changeLanguage(language);
  return getLocale(i18n, 'JPY');
};

const listTexts = cell => {
  if (cell?.items) {
    return cell.items.filter(Boolean).flatMap(listTexts);
  }
  return [cell instanceof Object ? cell.text : cell];
};

/** Returns the main text of each cell, or of its items, of a sheet's `table`, row by row. */
export const listCellTexts = table => table.rows.map(row => row.cells.flatMap(listTexts));
