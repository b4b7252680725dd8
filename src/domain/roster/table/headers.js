import { uniq, without } from 'es-toolkit/array';
import { joinLines } from '../../../utils/plainText';
import { hasLetter } from '../names';
import { isLiteral } from '../parseFields';
import { createLexicon, createWholeMatcher } from '../vocabulary/createLexicon';
import { HEADER_FILLERS, HEADER_WORDS, ROUND_WORDS } from '../vocabulary/headerWords';

const BRACKETED_TEXT = /[(（【[][^()（）【】[\]]{0,100}[)）】\]]|※.*/g;

/** Meanings that apply only in a table with no better column. */
const SECONDARY_MEANINGS = {
  secondaryName: 'name',
  secondaryPhone: 'phone',
  secondaryHandicap: 'handicap',
};

export const COLUMN_MEANINGS = uniq([
  'custom',
  'ignored',
  'attendance',
  'handicap',
  ...Object.keys(HEADER_WORDS),
]).filter(meaning => !(meaning in SECONDARY_MEANINGS));

/** The meaning of a header with the words of several, by those meanings in alphabetical order. */
const COMBINED_MEANINGS = {
  'attendance party': 'party',
  'email phone': 'email',
  'email secondaryPhone': 'email',
  'phone secondaryPhone': 'phone',
  'handicap secondaryHandicap': 'handicap',
  'familyName givenName': 'name',
  'familyName reading': 'familyReading',
  'familyReading reading': 'familyReading',
  'givenName reading': 'givenReading',
  'givenReading reading': 'givenReading',
};

const listMeanings = createLexicon({ ...HEADER_WORDS, filler: HEADER_FILLERS });
const namesOnlyTheRound = createWholeMatcher(joinLines(ROUND_WORDS, 'in, ?, 是否'));

const combineMeanings = meanings => {
  const fields = uniq(meanings.filter(meaning => meaning && meaning !== 'filler')).sort();
  // "Player e-mail" is an e-mail address, and 氏名（カナ） is a reading.
  const specificFields = fields.length > 1 ? without(fields, 'name') : fields;
  return specificFields.length > 1
    ? COMBINED_MEANINGS[specificFields.join(' ')]
    : specificFields[0];
};

/**
 * Returns the `meaning` that the words of `header` have, if any. It `isCertain` when every word
 * outside brackets is known, which "Spouse name" is not.
 */
export const parseHeader = header => {
  if (isLiteral(header) || !hasLetter(header)) {
    return {};
  }
  if (namesOnlyTheRound(header)) {
    return { meaning: 'attendance', isCertain: true };
  }
  const allMeanings = listMeanings(header);
  const meanings = allMeanings.includes(null)
    ? listMeanings(header.replace(BRACKETED_TEXT, ' '))
    : allMeanings;
  const meaning = combineMeanings(meanings);
  return {
    meaning: SECONDARY_MEANINGS[meaning] ?? meaning,
    isCertain: meaning !== undefined && !meanings.includes(null),
    isSecondary: meaning in SECONDARY_MEANINGS,
  };
};

/** Returns the certain meaning of `header`, or undefined. */
export const findHeaderMeaning = header => {
  const { meaning, isCertain } = parseHeader(header);
  return isCertain ? meaning : undefined;
};
