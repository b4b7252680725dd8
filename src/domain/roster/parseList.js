import { parseAttendance } from './attendance';
import { assertIgnoredLineLimit, assertRowLimit } from './createCollector';
import { isAttendanceLabel, parseHeading, parseIntroduction } from './headings';
import { hasCjkLetter, hasLetter } from './names';
import { hasInvertedNames, parseFieldLine, parseLine, startsWithGroup } from './parseLine';
import { isDateTitle } from './pollDates';
import { SAMPLE_SIZE } from './records';
import {
  CLOSING,
  EXAMPLE_LINE,
  HANDICAP_FORMAT,
  POLITE_ENDING,
  SIGN_UP_MARKER,
  SIMPLIFIED_CHINESE,
} from './vocabulary/listVocabulary';
import { toVocabularyKey } from './vocabulary/patterns';

// Shortening these keeps every pattern that scans white space linear in the length of a line.
const LONG_SPACE_RUNS = /[^\S\n]{3,}/g;
const ENTRY_OR_SENTENCE = /^[\d０-９]|(です|。)$/;

/** Attaches a labelled value to the person on the "氏名：…" line above it. */
const readReplyField = (source, previousLine) => {
  const respondent = previousLine?.respondent;
  const fieldLine = respondent && parseFieldLine(source.text);
  if (!fieldLine || fieldLine.field === 'name') {
    return false;
  }
  respondent[fieldLine.field] = fieldLine.text;
  return true;
};

const readSource = (source, section, options) => {
  if (options.nameLineNumbers.includes(source.lineNumber)) {
    return {
      ...parseLine(source.text, { ...options, isNameLine: true }),
      source,
      isNameLine: true,
    };
  }
  const heading = parseHeading(source.text, options);
  const isHeading = heading !== null && !heading.content;
  if (
    isHeading ||
    (heading ?? section)?.isDetail ||
    !hasLetter(source.text) ||
    EXAMPLE_LINE.test(source.text) ||
    isDateTitle(source.text)
  ) {
    return { source, heading, isHeading, people: [] };
  }
  const line = parseLine(heading?.content ?? source.text, options);
  const isReply =
    heading && line.people.length === 1 && parseFieldLine(source.text)?.field === 'name';
  return { ...line, source, heading, respondent: isReply ? line.people[0] : null };
};

/** A heading with a new mark directly under another, as ＜営業部＞ under 【参加】, or a later one like it. */
const isSubheading = ({ isHeading, heading, source }, section, lineAbove) => {
  const [mark] = source.text;
  if (!isHeading || heading.attendance || heading.isDetail || hasLetter(mark)) {
    return false;
  }
  return (
    mark === section?.subheadingMark ||
    Boolean(lineAbove?.isHeading && !lineAbove.source.text.startsWith(mark))
  );
};

/** Returns the heading that applies from `line` on. `lineAbove` is null at a paragraph's start. */
const updateSection = (section, line, lineAbove) => {
  if (isSubheading(line, section, lineAbove)) {
    const [subheadingMark] = line.source.text;
    return { attendance: section?.attendance, subheadingMark };
  }
  const isSelfContained = line.people.length > 0 && ENTRY_OR_SENTENCE.test(line.source.text);
  if (line.isHeading || (line.heading?.attendance && !isSelfContained)) {
    return line.heading;
  }
  if (
    line.people.length > 0 ||
    line.isMarked ||
    section?.isDetail ||
    !hasLetter(line.source.text)
  ) {
    return section;
  }
  const attendance = parseIntroduction(line.source.text);
  if (attendance) {
    return { attendance };
  }
  // Unknown text that starts a paragraph may be a heading, so the previous status must not carry on.
  return lineAbove ? section : null;
};

/** Reads each line in the context of the heading above it. */
const readLines = (sources, options) => {
  const lines = [];
  let section = null;
  let personCount = 0;
  let isAfterClosing = false;

  for (const source of sources) {
    const previousLine = lines.at(-1);
    if (readReplyField(source, previousLine)) {
      continue;
    }
    const startsParagraph = source.lineNumber - 1 !== previousLine?.source.lineNumber;
    if (startsParagraph && section?.isDetail) {
      section = null;
    }
    const line = readSource(source, section, options);
    section = updateSection(section, line, startsParagraph ? null : previousLine);
    if (line.isHeading) {
      isAfterClosing = false;
    } else if (line.people.length === 0 && personCount > 0) {
      isAfterClosing ||= CLOSING.test(toVocabularyKey(source.text));
    }
    const attendance = line.heading?.attendance ?? section?.attendance;
    const isListed = Boolean(line.isMarked || line.heading || (attendance && !isAfterClosing));
    lines.push(Object.assign(line, { attendance, isListed, isAfterClosing }));
    personCount += line.people.length;
    // An early refusal. parseList can still discard up to half of these names as titles.
    assertRowLimit(personCount / 2);
    assertIgnoredLineLimit(lines.length - personCount);
  }
  return lines;
};

/** Under a Declined or Undecided heading, a remark can be the reason: "going to a wedding". */
const chooseAttendance = (remark, listAttendance) => {
  if (!remark || !listAttendance || listAttendance === 'attending') {
    return remark ?? listAttendance;
  }
  const isCorrection =
    parseAttendance(remark) === 'declined' || isAttendanceLabel(remark.replace(POLITE_ENDING, ''));
  return isCorrection ? remark : listAttendance;
};

/**
 * Adds the people in a chat message, a list of names or a recipient line to `collector`. Returns
 * the roster's `{ ambiguousNames }`.
 */
export const parseList = (text, options, collector) => {
  const { nameLineNumbers = [], hasHandicaps = false, hasFullNames } = options;
  const sources = text
    .replace(LONG_SPACE_RUNS, '  ')
    .split('\n')
    .map((line, index) => ({ lineNumber: index + 1, text: line.trim() }))
    .filter(source => source.text);
  const sampleTexts = sources.slice(0, SAMPLE_SIZE).map(source => source.text);
  const signUpMarkers = text.match(SIGN_UP_MARKER) ?? [];
  const isSignUp = signUpMarkers.length > 0;
  // Each message of a sign-up chain repeats the entries before it.
  const isResponse = signUpMarkers.filter(marker => marker.startsWith('#')).length > 1;
  const lines = readLines(sources, {
    isSignUp,
    nameLineNumbers,
    hasFullNames,
    hasCourseSides: hasCjkLetter(text) || sampleTexts.some(startsWithGroup),
    hasInvertedNames: hasInvertedNames(sampleTexts),
    isChinese: SIMPLIFIED_CHINESE.test(text),
    hasHandicaps:
      hasHandicaps || sampleTexts.some(line => HANDICAP_FORMAT.test(toVocabularyKey(line))),
  });

  const entryLines = lines.filter(({ people, isNameLine }) => people.length > 0 && !isNameLine);
  const listedLines = entryLines.filter(({ isListed }) => isListed);
  const isStructured = listedLines.length > (isSignUp ? 0 : entryLines.length / 2);
  // ○ is a mere bullet unless another line has △ or ×.
  const hasAttendanceMarks = entryLines.some(({ mark }) => mark && mark !== 'attending');
  // "Mark Going" can be a full name, unless other entries have an answer too.
  const hasSeveralAnswers =
    entryLines.flatMap(({ people }) => people).filter(person => person.attendance).length > 1;
  const isEntry = line =>
    line.isListed ||
    line.isNameLine ||
    (line.isExplicit && !isSignUp) ||
    !(isStructured || line.isAfterClosing);

  let previousEntryLineNumber;
  let ambiguousNames;
  for (const line of lines) {
    const continuesList = line.source.lineNumber - 1 === previousEntryLineNumber;
    if (line.people.length === 0 || !(isEntry(line) || continuesList)) {
      const isHeading = line.isHeading || signUpMarkers.includes(line.source.text);
      collector.ignoreLine(line.source, isHeading ? 'heading' : 'noName');
      continue;
    }
    previousEntryLineNumber = line.source.lineNumber;
    const attendance =
      (hasAttendanceMarks && line.mark) || line.attendance || (isSignUp && 'attending');
    for (const person of line.people) {
      collector.addRow(
        line.source,
        {
          ...person,
          attendance: chooseAttendance(person.attendance, attendance),
          ambiguousAnswer: hasSeveralAnswers ? undefined : person.ambiguousAnswer,
        },
        { isResponse },
      );
      ambiguousNames ??= person.ambiguousNames;
    }
  }
  return { ambiguousNames: ambiguousNames ?? null };
};
