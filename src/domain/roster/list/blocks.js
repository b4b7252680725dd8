// A block is a run of lines with people. Its `lead` is the last line above it, if that is a heading or
// was not understood. A heading holds for its own block only.
import { isSubset, maxBy } from 'es-toolkit/array';
import { isMajority } from '../../../utils/collections';
import { hasLetter, isKana } from '../names';
import { mentionsReply, mentionsWithdrawal, parseRemark, parseReply } from '../replies';
import { isCertainEntry } from '../rows';
import { isDetailLabel, SIGN_UP_MARKER } from './parseLine';

const MIN_LIST_LENGTH = 3;
const MAX_HEADING_LENGTH = 20;
const MIN_READING_LENGTH = 5;
const LIST_REFERENCE = /下記|以下|如下|\b(following|below)\b|[:：]$/i;
export const HEADING_END = /[:：】＞>]$/;

const countNames = ({ lines }) => lines.flatMap(line => line.entries).filter(isCertainEntry).length;

export const isLongBlock = block => countNames(block) >= MIN_LIST_LENGTH;

const isMarkedBlock = ({ lines }) => isMajority(lines, line => line.isMarked);

export const isUnreadLine = line =>
  hasLetter(line.text) && !line.entries && !line.heading && !line.isAside;

/** Whether `text` can state the reply of the people under it, as "The following will play" does. */
export const announcesReply = text => LIST_REFERENCE.test(text) && mentionsReply(text);

const canBeHeading = text => text.length <= MAX_HEADING_LENGTH || HEADING_END.test(text);

/** Whether anything besides the shape of a name shows that `line` is not a title or a signature. */
const hasEvidence = ({ isMarked, label, entries }) =>
  Boolean(isMarked || (label?.text && !entries[0].fieldTexts.email)) ||
  entries.length >= (label?.unusedText ? 2 : MIN_LIST_LENGTH) ||
  entries.some(({ reply, unreadReply = '' }) => reply || mentionsReply(unreadReply));

export const listBlocks = lines => {
  const blocks = [{ lines: [] }];
  lines.forEach((line, index) => {
    const block = blocks.at(-1);
    const nextLine = lines[index + 1];
    // "4. TBC" holds a place in a numbered list, and an empty line does not interrupt one.
    const isInsideList = block.lines.at(-1)?.isNumbered && /^\D?(?!1\D)\d/.test(nextLine?.text);
    if (line.entries) {
      block.lines.push(line);
    } else if (
      !(line.isAside && hasLetter(line.text)) &&
      !(isInsideList && (line.isNumbered || !line.text))
    ) {
      const emptyLineLead = block.lines.length === 0 ? block.lead : undefined;
      blocks.push({ lines: [], lead: line.text && !line.isAside ? line : emptyLineLead });
    }
  });
  return blocks.filter(block => block.lines.length > 0);
};

const hasDetails = ({ entries: [{ reply, unreadReply, fieldTexts, otherTexts }] }) =>
  [reply, unreadReply, ...Object.values(fieldTexts), ...otherTexts].some(Boolean);

/**
 * The first line can be a heading if it alone is one word, or alone has no details. A name with more
 * words than those who reply can include a reply, and kana among kanji names can be a reading.
 */
const listOddLines = lines => {
  const names = lines.map(({ entries }) => entries[0].name);
  const readings = names.filter(name => isKana(name) && name.length >= MIN_READING_LENGTH);
  const hasReadings = readings.length > 1 && !names.every(isKana);
  const wordCounts = names.map(name => name.split(' ').length);
  const replyCounts = wordCounts.filter((_count, index) => lines[index].entries[0].reply);
  const maxCount = replyCounts.length > 1 ? Math.max(...replyCounts) : Infinity;
  const hasHeading =
    lines.length > 2 &&
    (wordCounts.lastIndexOf(1) === 0 || lines.findLastIndex(line => !hasDetails(line)) === 0);
  return lines.filter(
    (_line, index) =>
      wordCounts[index] > maxCount ||
      (hasHeading && index === 0) ||
      (hasReadings && readings.includes(names[index])),
  );
};

/** Lists the lines that only look like names: apart from the list, or not written like the rest. */
export const listStrayLines = (blocks, allLines) => {
  const longestBlock = maxBy(blocks, countNames);
  const hasMarkedList = blocks.some(block => block.lines.length > 1 && isMarkedBlock(block));
  const unreadLineCount = allLines.filter(isUnreadLine).length;
  return blocks.flatMap((block, index) => {
    const { lead, lines } = block;
    if (isDetailLabel(lead?.text ?? '')) {
      return lines.filter(line => !line.isNumbered);
    }
    const canBeSignature = index > 0 && index === blocks.length - 1 && lead;
    const isLong = isLongBlock(block) && !canBeSignature;
    const isMainText = block === longestBlock && countNames(block) >= unreadLineCount;
    const isAnnounced = lead?.heading || HEADING_END.test(lead?.text);
    const isList = isAnnounced || (!hasMarkedList && (isLong || isMainText));
    const isPlainList = isList && !isMarkedBlock(block);
    return (isPlainList ? listOddLines(lines) : lines).filter(line => !hasEvidence(line));
  });
};

/**
 * Returns the `{ reply, unreadReply, pickup }` that each of `blocks` inherits. Where some people are
 * listed by reply, a block without a known heading asks.
 */
export const listSections = (blocks, lines, { isSignUp, strayLines }) => {
  const listedBlocks = blocks.filter(block => !isSubset(strayLines, block.lines));
  const isDivided =
    lines.some(line => (line.heading ?? line.label)?.reply) ||
    blocks.slice(1).some(({ lead }) => lead && mentionsReply(lead.text)) ||
    listedBlocks
      .slice(1)
      .some(
        ({ lead }) => !lead?.heading && HEADING_END.test(lead?.text) && !parseRemark(lead.text),
      );
  // In a chat each reply follows its sender, so it must not become the next sender's heading.
  const getLineBelow = block => lines[lines.indexOf(block.lines.at(-1)) + 1]?.text ?? '';
  const isReply = text => parseReply(text) !== null || mentionsReply(text);
  const isChat =
    blocks.length > 1 && !blocks[0].lead?.heading && blocks.map(getLineBelow).every(isReply);

  return blocks.map((block, index) => {
    const text = block.lead?.text ?? '';
    if (isChat || block.lead?.heading) {
      return isChat ? { unreadReply: getLineBelow(block) } : block.lead.heading;
    }
    const mayIntroduce =
      announcesReply(text) || (isDivided && text && (canBeHeading(text) || mentionsReply(text)));
    const mayDecline =
      canBeHeading(text) && (mentionsWithdrawal(text) || SIGN_UP_MARKER.test(text));
    const asks = index > 0 ? isDivided || isSignUp : (mayIntroduce && !isSignUp) || mayDecline;
    return asks ? { unreadReply: text || block.lines[0].text } : {};
  });
};
