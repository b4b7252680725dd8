import { without } from 'es-toolkit/array';
import { joinLines } from '../../utils/plainText';
import { combineReplies, REPLIES, REPLY_WORDS } from './replies';
import { createLexicon } from './vocabulary/createLexicon';
import { HEADER_WORDS } from './vocabulary/headerWords';
import {
  HEADING_FILLERS,
  PEOPLE_WORDS,
  PICKUP_HEADINGS,
  TOTAL_WORDS,
} from './vocabulary/headingWords';

const GROUP =
  '第?\\s?[\\d０-９一二三四五六七八九十a-z]{1,2}\\s?[組组]目?|(?:group|flight|match)\\s?#?\\w\\d?\\b';
const TIME =
  '[\\d０-９]{1,2}(?:[:：時点.][\\d０-９]{2}分?(?: ?[ap]m\\b)?| ?[ap]m\\b)(?:スタート|开球)?';
const TEE =
  '(?:out|in|アウト|イン|[東西南北中东a-d]) ?(?:start\\b|course\\b|スタート|コース|场)|(?:1st|10th) tee|hole \\d\\d?[ab]?\\b';
const COURSE_ORDER = '\\p{L} ?[→⇒] ?\\p{L}(?!\\p{L})';
const BARE_TEE = '(?:out|in|アウト|イン)(?![\\p{L}-])';

const createPrefixPattern = (...parts) =>
  new RegExp(`^(?:[【[(（]?(?:${parts.join('|')})[\\p{P}\\s~]*){1,4}`, 'iu');
const GROUP_PREFIX = createPrefixPattern(GROUP, TIME, TEE, COURSE_ORDER);
const GROUP_OR_TEE_PREFIX = createPrefixPattern(GROUP, TIME, TEE, COURSE_ORDER, BARE_TEE);

const listMeanings = createLexicon({
  ...REPLY_WORDS,
  people: PEOPLE_WORDS,
  pickup: PICKUP_HEADINGS,
  total: TOTAL_WORDS,
  filler: joinLines(HEADING_FILLERS, HEADER_WORDS.handicap),
});

/** Returns the group, time and tee that start `text`. In English, OUT and IN are replies. */
export const findGroupPrefix = (text, { isCjk }) =>
  (isCjk ? GROUP_OR_TEE_PREFIX : GROUP_PREFIX).exec(text)?.[0];

export const isTotalLabel = text =>
  listMeanings(text).includes('total') && !listMeanings(text).includes(null);

/** Reads a heading as `{ reply, pickup }`, both optional. Returns null unless all of it is known. */
export const parseHeading = (text, context = {}) => {
  if (findGroupPrefix(text, context) === text) {
    return {};
  }
  const meanings = without(listMeanings(text), 'filler', 'total');
  const reply = meanings.includes(null) ? null : combineReplies(meanings);
  if (reply === null || meanings.length === 0) {
    return null;
  }
  const pickup = meanings.includes('pickup') ? 'needed' : undefined;
  return meanings.some(meaning => meaning in REPLIES) ? { reply, pickup } : { pickup };
};
