// A block is a run of lines with people. Its `lead` is the last line above it, if that is a heading or
// was not understood. A heading holds for its own block only.
import { isSubset, maxBy } from 'es-toolkit/array';
import { isMajority } from '../../../utils/collections';
import { hasLetter } from '../names';
import { mentionsReply, mentionsWithdrawal, parseRemark, parseReply } from '../replies';
import { isCertainEntry } from '../rows';
import { isDetailLabel, SIGN_UP_MARKER } from './parseLine';

const MIN_LIST_LENGTH = 3;
const MAX_HEADING_LENGTH = 20;
export const HEADING_END = /[:：】＞>]$/;

const countNames = ({ lines }) => lines.flatMap(line => line.entries).filter(isCertainEntry).length;

export const isLongBlock = block => countNames(block) >= MIN_LIST_LENGTH;

const canBeHeading = text => text.length <= MAX_HEADING_LENGTH || HEADING_END.test(text);

/** Whether anything besides the shape of a name shows that `line` is not a title or a signature. */
const hasEvidence = ({ isMarked, label, entries }) =>
  Boolean(isMarked || (label && !entries[0].fieldTexts.email)) ||
  entries.length >= MIN_LIST_LENGTH ||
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

/** One word above full names can be a heading, and one more word than those who reply, a reply. */
const listOddLines = lines => {
  const wordCounts = lines.map(({ entries }) => entries[0].name.split(' ').length);
  const replyCounts = wordCounts.filter((_count, index) => lines[index].entries[0].reply);
  const maxCount = replyCounts.length > 1 ? Math.max(...replyCounts) : Infinity;
  const hasHeading = lines.length > 2 && wordCounts.lastIndexOf(1) === 0;
  return lines.filter(
    (_line, index) => wordCounts[index] > maxCount || (hasHeading && index === 0),
  );
};

/** Lists the lines that only look like names: apart from the list, or not written like the rest. */
export const listStrayLines = blocks => {
  const longestBlock = maxBy(blocks, countNames);
  return blocks.flatMap(({ lead, lines }, index) => {
    if (isDetailLabel(lead?.text ?? '')) {
      return lines.filter(line => !line.isNumbered);
    }
    const canBeSignature = index > 0 && index === blocks.length - 1 && lead;
    const isLong = isLongBlock(blocks[index]) && !canBeSignature;
    const isAnnounced = lead?.heading || HEADING_END.test(lead?.text);
    const isList = isAnnounced || isLong || blocks[index] === longestBlock;
    const isPlainList = isList && !isMajority(lines, line => line.isMarked);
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
      isDivided && !isSignUp && text && (canBeHeading(text) || mentionsReply(text));
    const mayDecline =
      canBeHeading(text) && (mentionsWithdrawal(text) || SIGN_UP_MARKER.test(text));
    const asks = index > 0 ? isDivided || isSignUp : mayIntroduce || mayDecline;
    return asks ? { unreadReply: text || block.lines[0].text } : {};
  });
};
