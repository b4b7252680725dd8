import { difference, zip } from 'es-toolkit/array';
import { joinWords } from '../../../utils/plainText';
import { hasNameShape } from '../names';
import { parseReply } from '../replies';
import { assertEntryLimit, MAX_COLUMN_COUNT, SAMPLE_SIZE } from '../rosterLimits';
import { findHeaderMeaning } from '../table/headers';
import { isDateLabel } from './pollDates';

const findMeaning = ({ cells }) =>
  cells.length > 1 && (isDateLabel(cells[0]) ? 'attendance' : findHeaderMeaning(cells[0]));

const isAnswerLine = line => {
  const cells = findMeaning(line) === 'attendance' ? line.cells.slice(1, SAMPLE_SIZE) : [];
  return cells.some(parseReply) && cells.every(cell => parseReply(cell) || !hasNameShape(cell));
};

/** Turns a poll with the names across into a Table with a line for each person, or returns null. */
export const transposePoll = lines => {
  const answerIndex = lines.slice(0, SAMPLE_SIZE).findIndex(isAnswerLine);
  const nameLine = lines[answerIndex - 1];
  const hasHeaders = ({ cells }) =>
    cells.slice(1, SAMPLE_SIZE).some(cell => findHeaderMeaning(cell) && !parseReply(cell));
  const hasNames = nameLine?.cells.length > 1 && !isDateLabel(nameLine.cells[0]);
  if (!hasNames || lines.slice(0, answerIndex).some(hasHeaders)) {
    return null;
  }
  assertEntryLimit(nameLine.cells.length);
  const columnLines = lines.slice(answerIndex, answerIndex + MAX_COLUMN_COUNT).filter(findMeaning);
  const [labels, ...people] = zip(...[nameLine, ...columnLines].map(line => line.cells));

  return {
    headers: ['', ...labels.slice(1)],
    titleLines: difference(lines, [nameLine, ...columnLines]),
    // A column under a mark has that mark's tally.
    bodyLines: people
      .filter(([name]) => name && !parseReply(name))
      .map(cells => ({ lineNumber: nameLine.lineNumber, text: joinWords(...cells), cells })),
  };
};
