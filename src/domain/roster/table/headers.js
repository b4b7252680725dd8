import { difference, uniq, without } from 'es-toolkit/array';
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

export const COLUMN_MEANINGS = difference(
  uniq(['custom', 'ignored', 'attendance', 'handicap', ...Object.keys(HEADER_WORDS)]),
  Object.keys(SECONDARY_MEANINGS),
);

/** Each yields to any other meaning in a header: "Player e-mail" is an e-mail address. */
const GENERAL_MEANINGS = ['attendance', ...Object.keys(SECONDARY_MEANINGS), 'name'];

const listMeanings = createLexicon({ ...HEADER_WORDS, filler: HEADER_FILLERS });
const namesOnlyTheRound = createWholeMatcher(joinLines(ROUND_WORDS, 'in, ?, 是否'));

const combineMeanings = meanings => {
  const fields = without(uniq(meanings), null, 'filler');
  const specificFields = fields.length > 1 ? difference(fields, GENERAL_MEANINGS) : fields;
  return specificFields.length === 1 ? specificFields[0] : undefined;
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
  const isCertain = meaning !== undefined && !meanings.includes(null);
  const isSecondary = !isCertain || meaning in SECONDARY_MEANINGS;
  return { meaning: SECONDARY_MEANINGS[meaning] ?? meaning, isCertain, isSecondary };
};

/** Returns the certain meaning of `header`, or undefined. */
export const findHeaderMeaning = header => {
  const { meaning, isCertain } = parseHeader(header);
  return isCertain ? meaning : undefined;
};
