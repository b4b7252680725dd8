import { compact, difference, takeWhile, zip } from 'es-toolkit/array';
import { joinWords } from '../../../utils/plainText';
import { collapseWhitespace } from '../../../utils/text';
import { MAX_TEXT_LENGTH } from '../../rules/limits';
import RefusalError from '../../rules/RefusalError';
import { hasNameShape } from '../names';
import { parseReply } from '../replies';
import { assertEntryLimit, MAX_COLUMN_COUNT, SAMPLE_SIZE } from '../rosterLimits';
import { findHeaderMeaning } from '../table/headers';
import { isDateLabel, POLL_DATES } from './pollDates';

const TALLY = /^\d+\s?[人名]?$/;

const isAnswer = text => parseReply(text) !== null;

const isAnswerLine = ({ cells: [label, ...cells] }) => {
  const isLabelled = isDateLabel(label) || findHeaderMeaning(label) === 'attendance';
  const answers = isLabelled ? compact(cells.slice(0, SAMPLE_SIZE)) : [];
  return answers.some(isAnswer) && answers.every(cell => isAnswer(cell) || !hasNameShape(cell));
};

/** Turns a poll with the names across into a Table with a line for each person, or returns null. */
export const transposePoll = lines => {
  const answerIndex = lines.slice(0, SAMPLE_SIZE).findIndex(isAnswerLine);
  const nameLine = lines[answerIndex - 1];
  const hasHeaders = ({ cells }) =>
    cells.slice(1, SAMPLE_SIZE).some(cell => findHeaderMeaning(cell) && !isAnswer(cell));
  if (!(nameLine?.cells.length > 1) || lines.slice(0, answerIndex).some(hasHeaders)) {
    return null;
  }
  assertEntryLimit(nameLine.cells.length);
  const columnLines = lines
    .slice(answerIndex, answerIndex + MAX_COLUMN_COUNT)
    .filter(
      ({ cells }) => cells.length > 1 && (isDateLabel(cells[0]) || findHeaderMeaning(cells[0])),
    );
  const [labels, ...people] = zip(...[nameLine, ...columnLines].map(line => line.cells));

  return {
    headers: ['', ...labels.slice(1)],
    titleLines: difference(lines, [nameLine, ...columnLines]),
    // A column under a mark has that mark's tally.
    bodyLines: people
      .filter(([name]) => name && !isAnswer(name))
      .map(cells => ({ lineNumber: nameLine.lineNumber, text: joinWords(...cells), cells })),
  };
};

/** Splits a line of a poll into its dates, its answers and the text around them. */
const splitPollLine = line => {
  const words = line.replace(POLL_DATES, date => date.replaceAll(' ', '\u00a0')).split(' ');
  const isCell = word => isAnswer(word) || TALLY.test(word) || isDateLabel(word);
  const firstWords = takeWhile(words, word => !isCell(word));
  const cells = takeWhile(words.slice(firstWords.length), isCell);
  const comment = words.slice(firstWords.length + cells.length).join(' ');
  return { label: firstWords.join(' '), cells, comment };
};

/** A poll copied from a phone's browser has spaces between its cells. Returns it with tabs. */
export const restorePollTabs = text => {
  const texts = /[\t,]/.test(text) ? [] : text.split('\n').map(collapseWhitespace);
  const sample = texts.slice(0, SAMPLE_SIZE).map(line => line.slice(0, MAX_TEXT_LENGTH));
  const firstIndex = sample.findIndex(line => {
    const { label, cells } = line.match(POLL_DATES) ? splitPollLine(line) : { cells: [] };
    const isDateRow = label === '' && cells.filter(isAnswer).length > 1;
    return (
      isDateRow || (cells.filter(isDateLabel).length > 1 && (!label || findHeaderMeaning(label)))
    );
  });
  if (firstIndex < 0) {
    return text;
  }
  assertEntryLimit(Math.max(texts.length, texts[firstIndex].split(' ').length));
  const { cells: firstCells } = splitPollLine(texts[firstIndex]);
  const nameIndex = firstCells.some(isAnswer) ? firstIndex - 1 : -1;
  const headers = texts[nameIndex]?.split(' ') ?? firstCells;

  const restoreLine = (line, index) => {
    const { label, cells, comment } = splitPollLine(line);
    if (index < firstIndex || cells.length === 0 || (comment && cells.length < headers.length)) {
      return index === nameIndex ? headers.join('\t') : line;
    }
    if (cells.length !== headers.length) {
      throw new RefusalError('ROSTER_POLL_MISALIGNED', { lineNumber: index + 1 });
    }
    return [...(nameIndex < 0 ? [label] : []), ...cells, comment].join('\t');
  };
  return texts.map(restoreLine).join('\n');
};
