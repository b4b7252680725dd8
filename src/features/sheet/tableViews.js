import { joinWords } from '../../utils/plainText';

const toCellObject = cell => (cell instanceof Object ? cell : { text: cell });

const hasContent = cell => {
  const { text, detail, items = [] } = toCellObject(cell);
  return Boolean(text || text === 0 || detail) || items.some(hasContent);
};

// Mustache looks a missing key up in the enclosing section, so every key is set.
const toContentView = (cell, { isProse }) => {
  const { text, detail, isStrong } = toCellObject(cell);
  return {
    text: text ?? '',
    detail: detail ?? '',
    textClass: joinWords(isStrong && 'strong', isProse && 'prose'),
  };
};

const toCellView = (cell, column) => {
  const { align = 'left', isCheckbox } = column;
  const { items } = toCellObject(cell);
  if (items) {
    return { align, list: { items: items.map(item => toContentView(item, column)) } };
  }
  return { align, [isCheckbox ? 'checkbox' : 'content']: toContentView(cell, column) };
};

const toTableView = ({ heading, columns, rows }, isPrinted) => {
  const hasDividers = rows.some(row => row.hasDivider);
  return {
    heading: heading ?? '',
    columns: columns.filter(isPrinted).map(({ label, align = 'left', isWritable }) => ({
      label,
      columnClass: joinWords(align, isWritable && 'writable'),
    })),
    rows: rows.map(({ cells, note, isTotal, hasDivider }) => ({
      note: note ?? '',
      rowClass: joinWords(
        isTotal && 'total',
        hasDivider && 'divider',
        note && 'has-note',
        (isTotal || (hasDividers && !hasDivider)) && 'continued',
      ),
      cells: columns.flatMap((column, index) =>
        isPrinted(column) ? [toCellView(cells[index], column)] : [],
      ),
    })),
  };
};

const listFilledLabels = ({ columns, rows }) =>
  columns
    .filter((_column, index) => rows.some(row => hasContent(row.cells[index])))
    .map(column => column.label);

/**
 * Returns the template's view of `tables`. A column is omitted if no table has content under its
 * label, unless it is filled in by hand.
 */
export const toTableViews = tables => {
  const filledLabels = new Set(tables.flatMap(listFilledLabels));
  const isPrinted = ({ label, isCheckbox, isWritable }) =>
    isCheckbox || isWritable || filledLabels.has(label);
  return tables.filter(table => table.rows.length > 0).map(table => toTableView(table, isPrinted));
};
