// The shape of a name is not enough, because titles and signatures have it too. A name is certain
// only if something announces it, or if it stands in a list and is written like its neighbours.
import { groupByText } from '../../utils/collections';
import { isTitleOrFootnote, removeMarker } from './list/parseLine';
import { isKana, isLowerCase, normalizeNameWidth } from './names';
import { mentionsReply, REPLIES } from './replies';
import { SAMPLE_SIZE } from './rosterLimits';
import { createEntry, inheritReply, isCertainEntry, isUnreadLine, toIgnoredLine } from './rows';
import { addSections, findMentionQuestion, findSubjectQuestion } from './sections';

const MIN_LIST_LENGTH = 3;

/** An entry is an outlier without a feature that at most `maxShare` of its section lacks. */
const FEATURES = [
  { maxShare: 1 / 2, hasFeature: entry => entry.isAnnounced },
  { maxShare: 1 / 2, hasFeature: ({ name }) => !isKana(name) && !isLowerCase(name) },
  { maxShare: 1 / 3, hasFeature: ({ name }) => /[ ・]/.test(name) },
  { maxShare: 1 / 3, hasFeature: entry => entry.reply || entry.unreadReply },
  { maxShare: 1 / 3, hasFeature: entry => entry.fieldTexts.email || /\d/.test(entry.remarkText) },
];

/** Lists the outliers without a reply. An announced one must lack two features. */
const listOutliers = (entries, isList) => {
  const isUsual = ({ maxShare, hasFeature }) =>
    entries.length >= MIN_LIST_LENGTH &&
    entries.filter(entry => !hasFeature(entry)).length <= entries.length * maxShare;
  const features = FEATURES.filter(isUsual);
  return entries.filter(entry => {
    const missingCount = features.filter(({ hasFeature }) => !hasFeature(entry)).length;
    return !entry.reply && (entry.isAnnounced ? missingCount > 1 : missingCount > 0 || !isList);
  });
};

const countNames = lines => lines.flatMap(line => line.entries).filter(isCertainEntry).length;

/** Returns the set of the entries of `lines` that may only look like people. */
const findUncertainEntries = lines => {
  const personLines = lines.filter(line => line.entries);
  const blocks = [...groupByText(personLines, line => line.section).values()];
  const maxCount = Math.max(...blocks.map(countNames));
  const textCount = lines.filter(isUnreadLine).length;
  // Among sentences, a list must be the longest block and outnumber them.
  const minCount =
    textCount > 1 ? Math.max(maxCount, textCount + 1) : Math.min(maxCount, MIN_LIST_LENGTH);
  const isAnnounced = ([{ section, entries }]) => section.lead?.heading || entries[0].isAnnounced;
  const isList = blocks.some(isAnnounced) ? isAnnounced : block => countNames(block) >= minCount;
  const listUncertainEntries = block => {
    const entries = block.flatMap(line => line.entries);
    return block[0].section.lead?.isDetail ? entries : listOutliers(entries, isList(block));
  };
  return new Set(blocks.flatMap(listUncertainEntries));
};

/** Returns the number of lines above a numbered list, unless they are a list themselves. */
const countInvitationLines = lines => {
  const isListLine = line => line.entries && line.isNumbered;
  const count = lines.findIndex(line => isListLine(line) || (line.heading ?? line.label)?.reply);
  const nameLines = lines.slice(0, count).filter(line => line.entries?.[0].remarkText === '');
  return lines.some(isListLine) && countNames(nameLines) < MIN_LIST_LENGTH ? count : 0;
};

const markUncertainNames = lines => {
  const uncertainEntries = findUncertainEntries(lines);
  const invitationLength = countInvitationLines(lines);
  return lines.map((line, index) => {
    const entries = line.entries?.map(entry =>
      uncertainEntries.has(entry) && !line.isName ? { ...entry, isNameUncertain: true } : entry,
    );
    const hasPeople = index >= invitationLength || entries?.some(isCertainEntry);
    return { ...line, entries: hasPeople ? entries : undefined };
  });
};

const toNameLine = ({ lineNumber, text }) => {
  const name = normalizeNameWidth(removeMarker(text, {}).body);
  return { lineNumber, text, isName: true, entries: [createEntry({ name })] };
};

/**
 * Reads the lines of a list or table in the context of each other, as `{ entries, ignoredLines }`.
 * Besides its `lineNumber` and `text`, a line that was understood has `entries` and any `label` before
 * them, a `heading`, `isGap`, or `isSkipped` if it names nobody and does not interrupt the list.
 */
export const resolveLines = (parsedLines, context) => {
  const isName = line => !line.label && context.nameLineNumbers.includes(line.lineNumber);
  const editedLines = parsedLines.map(line => (isName(line) ? toNameLine(line) : line));
  // An uncertain name can be a heading, so it changes the sections.
  const lines = addSections(markUncertainNames(addSections(editedLines, context)), context);
  const unreadLines = lines.filter(line => isUnreadLine(line) || line.entries?.[0].unreadReply);
  const remarkLines = unreadLines.filter(line => mentionsReply(line.text)).slice(-SAMPLE_SIZE);
  const resolveEntry = (pastedEntry, { lineNumber, text, isNumbered, section, label = {} }) => {
    const entry = inheritReply({ lineNumber, text, ...pastedEntry }, section, text);
    const hasTitle = entry.remarkText && pastedEntry.reply && section.lead;
    const subjectQuestion = hasTitle
      ? findSubjectQuestion(entry, section.lead, context)
      : undefined;
    return {
      ...entry,
      reply: entry.reply ?? (context.signUpTitle && isNumbered ? REPLIES.attending : null),
      unreadReply: entry.unreadReply ?? findMentionQuestion(entry, remarkLines) ?? subjectQuestion,
      fieldTexts: { pickup: label.pickup ?? section.pickup, ...entry.fieldTexts },
      otherTexts: [label.unusedText, ...entry.otherTexts],
    };
  };

  // Above a numbered list, a title or footnote describes the event.
  const listLineNumber = lines.find(line => line.entries && line.isNumbered)?.lineNumber ?? 0;
  const isPreamble = line => line.lineNumber < listLineNumber && isTitleOrFootnote(line.text);
  return {
    entries: lines.flatMap(line => line.entries?.map(entry => resolveEntry(entry, line)) ?? []),
    ignoredLines: lines
      .map(line => (line.entries ? { ...line, text: line.label?.text } : line))
      .filter(line => line.text)
      .map(line =>
        toIgnoredLine(line, isUnreadLine(line) && !isPreamble(line) ? 'noName' : 'heading'),
      ),
  };
};
