import { uniqBy, without } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object/mapValues';
import { joinLines } from '../../utils/plainText';
import { MAX_TEXT_LENGTH } from '../rules/limits';
import { createLexicon, createPartialMatcher, memoizeRecent } from './vocabulary/createLexicon';
import { OTHER_SUBJECTS } from './vocabulary/headingWords';
import {
  REMARK_WORDS,
  REPLY_PHRASES,
  SHORT_ANSWERS,
  WITHDRAWAL_WORDS,
} from './vocabulary/replyWords';

/** The participant values that each reply sets. */
export const REPLIES = {
  attending: { attendance: 'attending' },
  undecided: { attendance: 'undecided' },
  declined: { attendance: 'declined' },
  waiting: { attendance: 'undecided', isWaiting: true },
  partyOnly: { attendance: 'attending', participation: 'party_only' },
  golfOnly: { attendance: 'attending', participation: 'golf_only' },
  golfAndParty: { attendance: 'attending', participation: 'golf_and_party' },
  noReply: {},
};

export const REPLY_FIELDS = ['attendance', 'participation', 'isWaiting'];

export const REPLY_WORDS = mapValues(REPLY_PHRASES, (phrases, meaning) =>
  joinLines(phrases, SHORT_ANSWERS[meaning]),
);

const MENTIONS = { ...REPLIES, withdrawal: REPLIES.declined };
const PUNCTUATION = /[、。!！;；()（）[\]【】※|]|[,，.](?!\d)|\s[-–—/]\s/;
const SPACE_BESIDE_NON_LATIN = /(?<![a-z:&+])\s+|\s+(?![a-z&+])/i;
/** Doodle writes "if need be" as a yes in parentheses. */
const BRACKETED_YES = /^\((ok|yes|✓)\)$/i;

const listMeanings = createLexicon({ ...REPLY_WORDS, ...REMARK_WORDS });
const listMentions = createLexicon({
  ...REPLY_PHRASES,
  withdrawal: WITHDRAWAL_WORDS,
  unrelated:
    "can't wait, whether you can play, 初参加, 参加費, ご参加を, 是否参加, 能否参加, 报名费",
});

/** Whether `text` has a word about an attendance other than `except`, whatever the whole says. */
export const mentionsReply = (text, { except = null } = {}) =>
  listMentions(text).some(key => key in MENTIONS && MENTIONS[key].attendance !== except);

export const mentionsOtherSubject = createPartialMatcher(OTHER_SUBJECTS);

/** Returns the values of the replies among `meanings`, or null if they contradict each other. */
export const combineReplies = meanings => {
  const replies = meanings.map(meaning => REPLIES[meaning]).filter(reply => reply?.attendance);
  return uniqBy(replies, reply => reply.attendance).length > 1
    ? null
    : Object.assign({}, ...replies);
};

const splitClauses = text =>
  text

    .replace(BRACKETED_YES, 'if need be')
    .split(PUNCTUATION)
    .flatMap(part => part.trim().split(SPACE_BESIDE_NON_LATIN))
    .filter(clause => listMeanings(clause).length > 0);

const isReply = meaning => meaning in REPLIES;

/** A reply must be alone: a second word can negate it, as in 取消请假, or take it over: "cart: no". */
const findClauseMeaning = clause => {
  const meanings = without(listMeanings(clause), 'courtesy', 'apology');
  if (meanings.includes('company')) {
    return meanings.includes(null) && !mentionsReply(clause) ? 'attribute' : null;
  }
  const isKnown = !meanings.includes(null) && (meanings.length === 1 || !meanings.some(isReply));
  return isKnown ? (meanings[0] ?? 'courtesy') : null;
};

/** An apology goes with no yes. Unlike "Yes, no cart", "✅ paid" is about the arrangement. */
const fitsReply = (text, meanings, { attendance }) => {
  if (attendance && meanings.includes('arrangement') && !mentionsReply(text)) {
    return isReply(meanings[0]) && PUNCTUATION.test(text);
  }
  return (attendance ?? 'attending') !== 'attending' || !listMeanings(text).includes('apology');
};

/**
 * Reads a reply cell, or the text beside a name. Returns null unless all of `text` is known.
 *
 * @returns {?{reply: ?object, otherTexts: string[]}} `reply` is null when `text` states none.
 *   `otherTexts` are the remaining clauses, such as "paid".
 */
export const parseRemark = memoizeRecent(text => {
  const clauses = splitClauses(text.slice(0, MAX_TEXT_LENGTH));
  const meanings = clauses.map(findClauseMeaning);
  const reply = meanings.includes(null) ? null : combineReplies(meanings);
  if (!reply || text.length > MAX_TEXT_LENGTH || !fitsReply(text, meanings, reply)) {
    return null;
  }
  const otherTexts = clauses.filter((_clause, index) => !isReply(meanings[index]));
  return { reply: meanings.some(isReply) ? reply : null, otherTexts };
});

/** Returns the values of the reply that is all of `text`, or null. */
export const parseReply = text => parseRemark(text)?.reply ?? null;
