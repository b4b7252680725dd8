import { groupByText } from '../../utils/collections';
import { toLooseKey } from '../../utils/search';
import { hasCjkLetter } from './names';

const FAMILY_NAME_LENGTHS = [2, 3];

/** Lists the keys by which a reply may shorten `name`: one word of it, or a CJK family name. */
const listShortKeys = name => {
  const words = name.split(/\s+/).map(toLooseKey);
  if (words.length > 1) {
    return words;
  }
  return hasCjkLetter(name) ? FAMILY_NAME_LENGTHS.map(length => words[0].slice(0, length)) : [];
};

/**
 * Returns a function that lists the `participants` who may be the person called `name`: the names
 * differ only in kanji variants, or one shortens the other, as 岡田 does 岡田 茂.
 */
export const createSimilarNameFinder = participants => {
  const participantsByFullKey = groupByText(participants, ({ name }) => toLooseKey(name));
  const entriesByShortKey = groupByText(
    participants.flatMap(participant =>
      listShortKeys(participant.name).map(key => ({ key, participant })),
    ),
    entry => entry.key,
  );
  return name => {
    const fullKey = toLooseKey(name);
    const longerMatches = (entriesByShortKey.get(fullKey) ?? []).map(entry => entry.participant);
    const otherMatches = [fullKey, ...listShortKeys(name)].flatMap(
      key => participantsByFullKey.get(key) ?? [],
    );
    return [...new Set([...longerMatches, ...otherMatches])];
  };
};
