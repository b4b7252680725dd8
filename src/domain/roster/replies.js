import { partition, uniqBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { joinLines } from '../../utils/plainText';
import { MAX_TEXT_LENGTH } from '../rules/limits';
import { createLexicon, createPartialMatcher, memoizeRecent } from './vocabulary/createLexicon';
import { OTHER_SUBJECTS } from './vocabulary/headingWords';
import {
  APOLOGY_WORDS,
  ARRANGEMENT_WORDS,
  ATTRIBUTE_WORDS,
  COMPANY_WORDS,
  COURTESY_WORDS,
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

const PUNCTUATION = /[、。!！;；()（）[\]【】※|]|[,，.](?!\d)|\s[-–—/]\s/;
const SPACE_BESIDE_NON_LATIN = /(?<![a-z:&+])\s+|\s+(?![a-z&+])/i;
const MARK = /^[^a-zぁ-鿿]+$/i;
const LEADING_YES_OR_NO = /^(yes|no) (?=i\b|sorry|can['’]?t|cannot|not\b|count)/i;

const listMeanings = createLexicon({
  ...REPLY_WORDS,
  courtesy: COURTESY_WORDS,
  apology: APOLOGY_WORDS,
  attribute: ATTRIBUTE_WORDS,
  arrangement: ARRANGEMENT_WORDS,
});
const listMentions = createLexicon({
  ...REPLY_PHRASES,
  withdrawal: WITHDRAWAL_WORDS,
  unrelated: "can't wait, 初参加, 参加費, 报名费",
});
export const mentionsCompany = createPartialMatcher(COMPANY_WORDS);

/** Whether `text` has a word about attendance, whatever the whole of it says. */
export const mentionsReply = text =>
  listMentions(text).some(meaning => meaning !== null && meaning !== 'unrelated');

export const mentionsOtherSubject = createPartialMatcher(OTHER_SUBJECTS);

export const mentionsWithdrawal = text =>
  listMentions(text).some(meaning => meaning === 'declined' || meaning === 'withdrawal');

/** Returns the values of the replies among `meanings`, or null if they contradict each other. */
export const combineReplies = meanings => {
  const replies = meanings.map(meaning => REPLIES[meaning]).filter(reply => reply?.attendance);
  return uniqBy(replies, reply => reply.attendance).length > 1
    ? null
    : Object.assign({}, ...replies);
};

const splitClauses = text =>
  text
    .replace(LEADING_YES_OR_NO, '$1, ')
    .split(PUNCTUATION)
    .flatMap(part => part.split(SPACE_BESIDE_NON_LATIN))
    .map(clause => ({
      text: clause.trim(),
      meanings:
        mentionsCompany(clause) && !mentionsReply(clause) ? ['attribute'] : listMeanings(clause),
    }))
    .filter(({ meanings }) => meanings.length > 0);

const isPoliteness = meaning => meaning === 'courtesy' || meaning === 'apology';
const isReplyClause = ({ meanings }) => meanings.some(meaning => meaning in REPLIES);

/** A second word can negate a reply, as in 取消请假, or take it over, as in "cart: no" or "✅ paid". */
const isPlainReply = ({ text, meanings }, index, clauses) =>
  meanings.filter(meaning => !isPoliteness(meaning)).length === 1 &&
  (mentionsReply(text) ||
    !clauses.some((clause, otherIndex) =>
      otherIndex < index
        ? clause.meanings.includes('arrangement')
        : MARK.test(text) && mentionsOtherSubject(clause.text),
    ));

/**
 * Reads a reply cell, or the text beside a name. Returns null unless all of `text` is known.
 *
 * @returns {?{reply: ?object, otherTexts: string[]}} `reply` is null when `text` states none.
 *   `otherTexts` are the remaining clauses, such as "paid".
 */
export const parseRemark = memoizeRecent(text => {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const clauses = splitClauses(text);
  const meanings = clauses.flatMap(clause => clause.meanings);
  const reply = combineReplies(meanings);
  const isKnown =
    reply !== null &&
    !meanings.includes(null) &&
    !(meanings.includes('apology') && (reply.attendance ?? 'attending') === 'attending') &&
    clauses.every(
      (clause, index) => !isReplyClause(clause) || isPlainReply(clause, index, clauses),
    );
  if (!isKnown) {
    return null;
  }
  const [replyClauses, otherClauses] = partition(clauses, isReplyClause);
  return {
    reply: replyClauses.length > 0 ? reply : null,
    otherTexts: otherClauses.map(clause => clause.text),
  };
});

/** Returns the values of the reply that is all of `text`, or null. */
export const parseReply = text => parseRemark(text)?.reply ?? null;
