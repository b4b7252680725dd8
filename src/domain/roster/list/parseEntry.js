import { compact } from 'es-toolkit/array';
import { toHalfWidth } from '../../../utils/text';
import { hasCjkLetter, hasCommonWord, isKana, listCommonWords, normalizeNameWidth } from '../names';
import { HANDICAP_LABEL, isPhoneNumber, parseField } from '../parseFields';
import { mentionsReply, parseRemark } from '../replies';
import { createEntry } from '../rows';
import { createWholeMatcher } from '../vocabulary/createLexicon';
import { PICKUP_HEADINGS } from '../vocabulary/headingWords';
import { splitName } from './splitName';

/** A longer text is a paragraph. The limit also bounds the cost of each pattern. */
const MAX_ENTRY_LENGTH = 300;

const EMAIL = /<?(?:mailto:)?[\w.+'-]+[@＠][\w-]+(?:\.[\w-]+)+>?/;
const DIGIT_RUNS = /[+(]?[\d０-９][\d０-９()－ー-]{8,18}|[+(]?\d[\d ().-]{8,18}\d/g;
const NUMBER = '[+＋]?[\\d０-９]+(?:[.,．，][\\d０-９](?![\\d０-９]))?(?:[rm]\\b)?';
const LABELLED_HANDICAP = new RegExp(`(?:${HANDICAP_LABEL.source})[ :：]*${NUMBER}`, 'i');
const GUESTS =
  /(?:[+＋&带]|\b(?:plus|and|with)\b) ?(?:a |一个|[1-3] ?)?(?:guests?\b|ゲスト|朋友|嘉宾)|[+＋] ?[1-3１-３](?![.,．]?[\d０-９])[名人位]?/i;
/** Marks, emoji, a member number, or the timestamp of a chat message. */
const PREFIX = new RegExp('^(?:[A-Z]-?\\d|\\P{L}*\\d ?[AaPp][Mm]\\b)?\\P{L}*', 'u');
const BRACKETED_INITIAL = /^ ?([(（](?![仮妻夫代補退])[一-鿿][)）])(?: ?さん| ?様)?/;
const READING = /^[ /／(（]*([ぁ-ゖァ-ー]{2,12}(?: [ぁ-ゖァ-ー]{1,8})?)(?:[)） /／,，、]|$)/;
const EDGE_PUNCTUATION =
  /^[\s,，、:：;；/／|→⇒…・.=@"”>–—－-]+|[\s,，、:：;；/／|@"“–—-]+$|[(（][\s,]*[)）]/g;
const ENCLOSED_TEXT = /^[(（]([^()（）]*)[)）]$/;
const STRIKETHROUGH = /^~.+~/;

const isPickupRequest = createWholeMatcher(PICKUP_HEADINGS);

const trimRemark = text => text.replace(EDGE_PUNCTUATION, '').replace(ENCLOSED_TEXT, '$1');

/** Takes the details that are recognisable anywhere out of `text`. */
const extractDetails = text => {
  let body = text;
  const extractText = match => {
    body = match ? body.replace(match, ', ') : body;
    return match;
  };
  const email = extractText(EMAIL.exec(body)?.[0]);
  const handicap = extractText(LABELLED_HANDICAP.exec(body)?.[0]);
  const phone = extractText(body.match(DIGIT_RUNS)?.map(trimRemark).find(isPhoneNumber));
  const guestText = extractText(GUESTS.exec(body)?.[0]);
  return { body, phone, email, handicap, guestText };
};

/** Takes what belongs to a kanji `name` from the start of `rest`: 佐藤（健）, or a reading. */
const extendName = ({ name, rest }) => {
  const [text, part] = BRACKETED_INITIAL.exec(rest) ?? READING.exec(rest) ?? [];
  if (!part || !hasCjkLetter(name) || isKana(name) || hasCommonWord(part) || parseRemark(part)) {
    return { name, rest };
  }
  const extension = isKana(part) ? { reading: part } : { name: name + part };
  return { name, rest: rest.slice(text.length), ...extension };
};

/** A whole number can be an age or a score, so by default only a decimal is a handicap. */
const findBareHandicap = (text = '', { hasHandicaps, hasPlusSeparator }) => {
  const handicap = hasPlusSeparator ? text.replace(/^[+＋]|[+＋]$/g, '') : text;
  const isHandicap = hasHandicaps || /[.．][\d０-９][a-z]?$/i.test(text);
  return isHandicap && parseField('handicap', handicap) !== undefined ? handicap : undefined;
};

/** Reads the Entry of one person. Returns null if `text` has no name or address, or is too long. */
export const parseEntry = (text, context) => {
  if (text.length > MAX_ENTRY_LENGTH) {
    return null;
  }
  const { body, guestText, ...fieldTexts } = extractDetails(normalizeNameWidth(text));
  const [prefix] = PREFIX.exec(body);
  if (prefix === body) {
    const otherTexts = [trimRemark(body), guestText];
    return fieldTexts.email ? createEntry({ name: '', fieldTexts, otherTexts }) : null;
  }

  const nameParts = splitName(body.slice(prefix.length), context);
  const { name, reading, rest } = extendName(nameParts);
  const remarkText = compact([prefix, rest].map(trimRemark)).join(', ');
  const remark = STRIKETHROUGH.test(body) ? null : parseRemark(remarkText);
  const isUnread = !remark && (!context.hasPlainRemarks || mentionsReply(remarkText));
  const otherTexts = remark?.otherTexts.filter(clause => !isPickupRequest(clause)) ?? [remarkText];
  const bareHandicap = fieldTexts.handicap ? undefined : findBareHandicap(otherTexts[0], context);
  // Outside a chat message, a number before a name is more often a date before a title.
  const canBeTitle = /[\d０-９]/.test(prefix) && !remark?.reply && !rest.startsWith(':');
  const isOpenEnded = isUnread && /^ ?[\wぁ-鿿]/.test(rest) && !listCommonWords(rest)[0];

  return createEntry({
    name,
    isNameUncertain: !nameParts.isCertain || canBeTitle || isOpenEnded,
    reply: remark?.reply,
    ...(!nameParts.isCertain && mentionsReply(name) && { unreadReply: text }),
    ...(isUnread && { unreadReply: remarkText }),
    remarkText,
    fieldTexts: {
      reading,
      ...fieldTexts,
      handicap: fieldTexts.handicap ?? bareHandicap,
      ...(remark?.otherTexts.some(isPickupRequest) && { pickup: 'needed' }),
    },
    otherTexts: compact([otherTexts.slice(bareHandicap ? 1 : 0).join(' '), guestText]),
    guestCount: guestText && Number(/\d/.exec(toHalfWidth(guestText)) ?? 1),
  });
};
