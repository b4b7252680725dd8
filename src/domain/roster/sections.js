// A section is a run of lines with people, under its `lead` line. It has `{ reply, pickup }` under a
// known heading, or `unreadReply` under text that may be one: a question that all its rows share.
import { hasCjkLetter } from './names';
import { isDateLabel, selectPollDate } from './poll/pollDates';
import { mentionsOtherSubject, mentionsReply, parseRemark } from './replies';
import { isCertainEntry, isUnreadLine } from './rows';
import { createPartialMatcher } from './vocabulary/createLexicon';
import { EVENT_WORDS } from './vocabulary/headingWords';

const TRAILING_TIME = /\d:\d\d(\s?[ap]m)?$/i;
const LIST_REFERENCE = /下記|以下|如下|\b(following|below)\b|[:：]$/i;
const HEADING_MARK = /^[■◆▼●*]|[:：】＞>)）]$/;

const mentionsEvent = createPartialMatcher(EVENT_WORDS);

const isIntroduction = text => LIST_REFERENCE.test(text) || mentionsReply(text);
const isPossibleHeading = entry =>
  !entry.isAnnounced && (entry.isNameUncertain || entry.unreadReply);

/** Gives each of `lines` its `section`. The lines of one section share that object. */
export const addSections = (lines, { signUpTitle = '' }) => {
  const firstIndex = lines.findIndex(line => line.entries?.some(isCertainEntry));
  const isDivided = lines.some(line => (line.heading ?? line.label)?.reply);
  // Where the first person has no heading, a reply on its own line can belong to the name above it.
  const firstLine = lines.find(line => line.heading || line.entries);
  const hasHeadings = firstLine?.heading || firstLine?.isNumbered;
  // People also sign up for a dinner, or for leave.
  const isForLeave = mentionsReply(signUpTitle, { except: 'attending' });
  const hasFirstQuestion = signUpTitle
    ? isForLeave || mentionsOtherSubject(signUpTitle)
    : isDivided;

  const firstSection = hasFirstQuestion
    ? { unreadReply: signUpTitle || lines[firstIndex]?.text }
    : {};
  let section = firstSection;
  return lines.map((line, index) => {
    const { text, entries, heading, label, isNumbered } = line;
    const lineSection = label?.reply || label?.unreadReply ? label : section;
    const nextLine = lines[index + 1];
    const mayDivide = () => (signUpTitle ? index > firstIndex : isDivided || isIntroduction(text));
    if (heading) {
      const isCertain = isNumbered ? !nextLine?.isNumbered : hasHeadings || HEADING_MARK.test(text);
      section = { lead: line, ...(isCertain || !heading.reply ? heading : { unreadReply: text }) };
    } else if (isUnreadLine(line)) {
      const hasQuestion =
        mayDivide() || (index > firstIndex && firstIndex >= 0 && !parseRemark(text));
      section = { lead: line, unreadReply: hasQuestion ? text : firstSection.unreadReply };
    } else if (line.isGap && lines[index - 1]?.entries) {
      section = { unreadReply: section.reply ? section.lead.text : section.unreadReply };
    } else if (label?.reply || (entries?.every(isPossibleHeading) && mayDivide())) {
      section = { lead: section.lead, unreadReply: text };
    }
    // In a copied chat, the line under a name and a time is that person's message.
    const isSender = TRAILING_TIME.test(text) && !TRAILING_TIME.test(nextLine?.text);
    return { ...line, section: isSender ? { unreadReply: nextLine?.text } : lineSection };
  });
};

/** Returns a question about the reply beside a name, unless the `lead` leaves no other subject for it. */
export const findSubjectQuestion = ({ remarkText }, { text: title, heading }, context) => {
  const hasDate = selectPollDate([title], context) === 0;
  const isAboutDay = isDateLabel(title) ? hasDate : heading || mentionsReply(remarkText);
  const isAboutEvent = (isAboutDay || mentionsEvent(title)) && !mentionsOtherSubject(title);
  return isAboutEvent ? undefined : `${title} / ${remarkText}`;
};

/** Returns a question about a person whom one of `remarkLines` names, as "※Tom is out now" does. */
export const findMentionQuestion = ({ name, text: lineText }, remarkLines) => {
  const [word] = name.split(' ');
  const isMention = text =>
    hasCjkLetter(word) ? text.includes(word.slice(0, 2)) : text.split(/[^a-zÀ-ɏ]/i).includes(word);
  const mention = remarkLines.find(({ text }) => text !== lineText && word && isMention(text));
  return mention && `${mention.text} / ${name}`;
};
