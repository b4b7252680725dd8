// Splits one line of a list into its people.
import { MAX_RECORD_COUNT } from '../rules/limits';
import { BRACKETED_TEXT, isKana } from './names';
import { parseEntry } from './parseEntry';
import { HONORIFIC } from './vocabulary/listVocabulary';

const MAX_ENTRY_LENGTH = 300;
const MAX_PARTS_PER_PERSON = 5;
const WIDE_SPACE = /[\t\u3000]| {2}/;
// A separator inside brackets or a number, or before "Jr.", does not end an entry.
const ENTRY = new RegExp(
  `(?:${BRACKETED_TEXT.source}|\\d[,/]\\d|[\\d０-９]，[\\d０-９](?![\\d０-９])|, ?[js]r\\b|[^、､,，;；/／])+`,
  'gi',
);
// Other ways to start the next name: after an honorific, "and", a mention or an inline number.
const CONJUNCTION = new RegExp(
  `(?<=${HONORIFIC})(?:と|・|\\s(?=\\S{1,8}${HONORIFIC}))|(?<=[一-鿿])・|(?:^| )(?:and|&) |\\s[@＠]|[①-⑳]|\\s\\d{1,3}[.．](?!\\d)`,
  'gi',
);

// 和 is also a character of names, so it is not split off a single numbered entry.
const CHINESE_CONJUNCTION = /(?<=[一-鿿]{2})和(?=[一-鿿]{2})/g;

// Where the names on a line contain one kind of space, the other kind separates them.
const separateFullNames = text => {
  if (!WIDE_SPACE.test(text)) {
    return text;
  }
  for (const separator of [WIDE_SPACE, /[\t ]/]) {
    const parts = text
      .split(separator)
      .map(part => part.trim())
      .filter(Boolean);
    if (
      parts.length > 1 &&
      parts.every(part => /^\D+$/.test(part) && /\s/.test(part) && !isKana(part))
    ) {
      return parts.join('、');
    }
  }
  return text;
};

/** Whether `next` repeats the full name `previous` in kana, as in 山田 太郎 / ヤマダ タロウ. */
const isReadingOf = (previous, next) =>
  [previous, next].every(person => person?.name?.includes(' ')) &&
  !previous.reading &&
  !isKana(previous.name) &&
  isKana(next.name);

/**
 * @param options.isMarked The line has a number or bullet, so any words after a name are a remark.
 * @param options.isNumbered The line has a number, so a space does not separate people.
 * @param options.hasHandicaps The list says that a number after a name is the handicap.
 * @param options.isSignUp The list is a WeChat sign-up chain, where every numbered line is a
 *   person, even if the nickname reads like a phrase.
 * @param options.isNameLine The organiser says that the line holds names, whatever its words.
 * @param options.isChinese The list is in Chinese, where a space separates people.
 * @param options.hasFullNames The organiser says that ambiguous words pair into full names.
 * @returns `{ people, isExplicit }`: the field texts of each person, and whether an honorific, a
 *   detail or a second name shows that the line is not a title or signature.
 */
export const parseEntries = (text, options) => {
  const { isMarked, isNumbered, isSignUp, isChinese } = options;
  const people = [];
  const hasSlash = /[/／]/.test(text);
  let isExplicit = false;
  const names = isChinese && !isNumbered ? text.replace(CHINESE_CONJUNCTION, '、') : text;
  const parts = separateFullNames(names).replace(CONJUNCTION, '、').match(ENTRY) ?? [];
  for (const [index, part] of parts.entries()) {
    if (part.length > MAX_ENTRY_LENGTH || index > (people.length + 1) * MAX_PARTS_PER_PERSON) {
      return { people: [] };
    }
    const entry = parseEntry(part, {
      ...options,
      allowsNickname: isSignUp && isMarked && index === 0,
    });
    if (entry.isProse && !isMarked && people.length <= 1 && !isExplicit) {
      return { people: [] };
    }
    if (hasSlash && isReadingOf(people.at(-1), entry.people[0])) {
      people.at(-1).reading = entry.people[0].name;
    } else {
      people.push(...entry.people);
    }
    if (
      entry.people.length === 0 &&
      entry.details.email &&
      (people.length === 0 || people.at(-1).email)
    ) {
      people.push({});
    }
    for (const person of entry.isRemarkShared ? people : people.slice(-1)) {
      Object.assign(person, { ...entry.details, ...person });
    }
    isExplicit ||= entry.isExplicit;
    if (people.length > MAX_RECORD_COUNT) {
      break;
    }
  }
  return { people, isExplicit: isExplicit || people.length > 1 };
};
