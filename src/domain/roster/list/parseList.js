import { omit } from 'es-toolkit/object';
import { isMajority } from '../../../utils/collections';
import { hasCjkLetter, isJapaneseFamilyName } from '../names';
import { isOtherDate } from '../poll/pollDates';
import { mentionsOtherSubject, mentionsReply, REPLIES } from '../replies';
import { assertEntryLimit, SAMPLE_SIZE } from '../rosterLimits';
import { createEntry, inheritReply, isCertainEntry, toIgnoredLine } from '../rows';
import {
  announcesReply,
  HEADING_END,
  isLongBlock,
  isUnreadLine,
  listBlocks,
  listSections,
  listStrayLines,
} from './blocks';
import { isInvertedName } from './parseEntries';
import { parseLine, removeMarker, SIGN_UP_MARKER } from './parseLine';

/** An instruction such as 姓名+差点, after which a bare number is a handicap. */
const HANDICAP_FORMAT = /(?:姓名|名字|氏名|名前|name)(.{0,5})(?:差点|ハンデ|handicap|hdcp|hc)/i;

const INLINE_NUMBER =
  /(?<=[a-zぁ-鿿][\s、,]?)(?=[②-⑳])|(?<=[a-zぁ-鿿])[\s,，](?=\d\d?[.．]\s?[a-zぁ-鿿])/i;

const describeList = (text, context) => {
  const format = HANDICAP_FORMAT.exec(text);
  const commaLines = text.split('\n', SAMPLE_SIZE).filter(line => line.includes(','));
  const isInverted = line => isInvertedName(removeMarker(line.trim(), {}).body);
  return {
    ...context,
    isSignUp: SIGN_UP_MARKER.test(text),
    hasHandicaps: context.hasHandicaps || format !== null,
    hasPlusSeparator: /[+＋]/.test(format?.[1]),
    hasReplyMarks: /^[\d. ]{0,5}[△▲×✕✖❌]/m.test(text),
    hasBareNumbers: /^#?[1１]\D.*\n#?[2２]\D/m.test(text),
    hasInvertedLines: commaLines.length > 1 && isMajority(commaLines, isInverted),
  };
};

const parseLines = (text, context) => {
  let entryCount = 0;
  const splitLine = (line, index) =>
    line.split(INLINE_NUMBER).map(part => ({ lineNumber: index + 1, text: part.trim() }));
  const sources = text.split('\n').flatMap(splitLine);
  const lines = sources.map(source => {
    const line = source.text ? { ...source, ...parseLine(source.text, context) } : source;
    entryCount += line.entries?.length ?? 0;
    assertEntryLimit(entryCount);
    return line;
  });
  // Some apps put an empty line after every line.
  const isDoubleSpaced = lines.every((line, index) => !line.entries || !lines[index + 1]?.text);
  return isDoubleSpaced && !lines.some(line => line.heading)
    ? lines.filter(line => line.text)
    : lines;
};

const toNameLine = (line, properties) => ({
  ...line,
  label: {},
  entries: [createEntry({ name: removeMarker(line.text, {}).body, ...properties })],
});

/** Above a numbered list stands the invitation, unless a heading or a reply shows a person there. */
const ignorePreamble = lines => {
  const isListLine = line => line.entries && line.isNumbered;
  const endIndex = lines.findIndex(line => isListLine(line) || line.heading?.reply);
  const preambleLines = listBlocks(lines.some(isListLine) ? lines.slice(0, endIndex) : [])
    .filter(block => !block.lead?.heading && !isLongBlock(block))
    .flatMap(block => block.lines)
    .filter(
      ({ label, entries: [entry] }) => !label?.reply && !(entry.reply && isCertainEntry(entry)),
    );
  return lines.map(line => (preambleLines.includes(line) ? omit(line, ['entries']) : line));
};

/** Makes a doubtful person of an unread line that has the same bullet as a person beside it. */
const questionUnreadItems = lines =>
  lines.map((line, index) => {
    const hasSameBullet = other => other?.entries && other.text[0] === line.text[0];
    const isUnreadItem =
      line.isMarked &&
      isUnreadLine(line) &&
      [lines[index - 1], lines[index + 1]].some(hasSameBullet);
    return isUnreadItem ? toNameLine(line, { isNameUncertain: true }) : line;
  });

const applySection = (block, blockSection, { isSignUp, strayLines }) => {
  const hasNumbers = isMajority(block.lines, line => line.isNumbered);
  let section = blockSection;
  return block.lines.flatMap(line => {
    const { lineNumber, text, label = {}, entries, isMarked, isNumbered } = line;
    const source = label.reply || label.unreadReply ? label : section;
    // The next lines may or may not continue "Out: Tom", and a doubtful line may be a heading.
    const isDoubtful = !entries.some(isCertainEntry) || (hasNumbers && entries[0].unreadReply);
    const isItem = hasNumbers ? isNumbered : isMarked;
    const mayEndSection =
      label.reply || (isDoubtful && (section.reply || isSignUp || announcesReply(text)));
    section = !isItem && mayEndSection ? { unreadReply: text } : section;

    return entries.map(entry => {
      const result = inheritReply({ ...entry, lineNumber, text }, source);
      return {
        ...result,
        reply: result.reply ?? (isSignUp && isNumbered ? REPLIES.attending : null),
        isNameUncertain: entry.isNameUncertain || strayLines.includes(line),
        fieldTexts: { pickup: label.pickup ?? source.pickup, ...entry.fieldTexts },
        otherTexts: [label.unusedText, ...entry.otherTexts],
      };
    });
  });
};

const containsName = (text, name) => {
  const [word] = name.split(' ');
  const familyName = isJapaneseFamilyName(word.slice(0, 2)) ? word.slice(0, 2) : word;
  return hasCjkLetter(name) ? text.includes(familyName) : text.split(/[^a-zÀ-ɏ]+/i).includes(word);
};

/** Asks where another line may overrule a reply: "※Tom is out now", "Dinner:", or another date. */
const questionOverruledReplies = (entries, lines, { competitionDate }) => {
  const textLines = lines.filter(line => line.text && !line.entries && !line.heading);
  const remarks = [...textLines, ...entries.filter(entry => entry.unreadReply)]
    .filter(({ text }) => mentionsReply(text))
    .slice(-SAMPLE_SIZE);
  const subject = textLines.find(({ text }) =>
    HEADING_END.test(text) ? mentionsOtherSubject(text) : isOtherDate(text, competitionDate),
  );

  return entries.map(entry => {
    const { name, text, lineNumber, reply } = entry;
    const remark = remarks.find(
      other => other.text !== text && name && containsName(other.text, name),
    );
    const cause = remark ?? (reply && lineNumber > subject?.lineNumber ? subject : null);
    return cause && !entry.unreadReply
      ? { ...entry, unreadReply: `${cause.text} / ${text}` }
      : entry;
  });
};

/** Reads a message, a sign-up list, a recipient line, plain names, or the `chatLines` of `text`. */
export const parseList = (text, rosterContext, chatLines) => {
  const context = describeList(text, rosterContext);
  const parsedLines = chatLines ?? questionUnreadItems(ignorePreamble(parseLines(text, context)));
  const lines = parsedLines.map(line =>
    !line.entries && context.nameLineNumbers.includes(line.lineNumber) ? toNameLine(line) : line,
  );
  const blocks = listBlocks(lines);
  const layout = { isSignUp: context.isSignUp, strayLines: listStrayLines(blocks, lines) };
  const sections = listSections(blocks, lines, layout);
  const entries = blocks.flatMap((block, index) => applySection(block, sections[index], layout));

  const getReason = line => (line.heading || line.label || line.isAside ? 'heading' : 'noName');
  const ignoredLines = lines.map(line =>
    line.entries ? { ...line, text: line.label?.text } : line,
  );
  return {
    layout: 'list',
    entries: questionOverruledReplies(entries, lines, context),
    ignoredLines: ignoredLines
      .filter(line => line.text)
      .map(line => toIgnoredLine(line, getReason(line))),
  };
};
