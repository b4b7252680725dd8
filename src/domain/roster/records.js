import Papa from 'papaparse';

/** Layout and column detection read only this many records. */
export const SAMPLE_SIZE = 40;

const SURROUNDING_QUOTES = /^"(.*)"$/;
const TEXT_FORMULA = /^="(.*)"$/;

const cleanCell = cell => {
  const text = cell.trim();
  // Papa Parse leaves the quotes of a cell that has a space between the delimiter and the quote.
  const wrapper = cell.startsWith(' ') ? SURROUNDING_QUOTES : TEXT_FORMULA;
  return text.endsWith('"') ? text.replace(wrapper, '$1').trim() : text;
};

/** Removes the empty columns to the left of a table. */
const removeMargin = records => {
  const margin = records.reduce(
    (width, { cells }) => Math.min(width, cells.findIndex(Boolean)),
    Infinity,
  );
  return margin > 0
    ? records.map(record => ({ ...record, cells: record.cells.slice(margin) }))
    : records;
};

/** Splits `text` into the non-empty records `{ lineNumber, text, cells }` of a table. */
export const splitRecords = (text, delimiter) => {
  const lines = text.split('\n');
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
  const malformedIndexes = new Set(errors.map(error => error.row));
  const records = [];
  let lineIndex = 0;

  const addRecord = (rawCells, lineCount) => {
    const cells = rawCells.map(cleanCell);
    if (cells.some(Boolean)) {
      const source = lines.slice(lineIndex, lineIndex + lineCount).join('\n');
      records.push({ lineNumber: lineIndex + 1, text: source.trim(), cells });
    }
    lineIndex += lineCount;
  };

  data.forEach((cells, index) => {
    const lineCount = cells.join('').split('\n').length;
    if (!malformedIndexes.has(index)) {
      addRecord(cells, lineCount);
      return;
    }
    // An unbalanced quote must not absorb the people on the following lines.
    for (const line of lines.slice(lineIndex, lineIndex + lineCount)) {
      addRecord(line.replaceAll('"', '').split(delimiter), 1);
    }
  });
  return removeMargin(records);
};

export const countColumns = records =>
  records.reduce((count, { cells }) => Math.max(count, cells.findLastIndex(Boolean) + 1), 0);

/** Returns the first non-blank cells of a column. */
export const sampleColumn = (records, columnIndex) => {
  const samples = [];
  for (let index = 0; index < records.length && samples.length < SAMPLE_SIZE; index += 1) {
    const cell = records[index].cells[columnIndex];
    if (cell) {
      samples.push(cell);
    }
  }
  return samples;
};
