// Divides a run of name words, separated by one kind of space, into people.
import { hasCjkLetter, isKana } from './names';
import { GIVEN_NAME, UNSPACED_FULL_NAME } from './vocabulary/listVocabulary';

export const endsWithReading = words =>
  words.length <= 4 && !isKana(words[0]) && isKana(words.slice(2).join(''));

/** Appends each word for which `isGivenName(index)` holds to the word before it. */
const joinGivenNames = (words, isGivenName) => {
  const names = [];
  words.forEach((word, index) => names.push(isGivenName(index) ? `${names.pop()} ${word}` : word));
  return names;
};

/**
 * A Japanese name has at most two words and a Chinese name one. More are a reading or people.
 * 青木 石井 江口 岡田 and 青木 翔 江口 恵 have the same form, so `hasFullNames` decides between them,
 * and each of their people carries the run as `ambiguousNames`.
 */
export const splitNames = (words, { isChinese, isMarked, hasFullNames }) => {
  const maxWordCount = isChinese && !isMarked && words.every(word => word.length > 1) ? 1 : 2;
  if (words.length <= maxWordCount || !words.every(hasCjkLetter)) {
    return [{ name: words.join(' ') }];
  }
  if (endsWithReading(words)) {
    return [{ name: words.slice(0, 2).join(' '), reading: words.slice(2).join(' ') }];
  }
  if (isChinese || words.some(word => UNSPACED_FULL_NAME.test(word))) {
    return words.map(name => ({ name }));
  }
  const likelyNames = joinGivenNames(
    words,
    index => index > 0 && GIVEN_NAME.test(words[index]) && !GIVEN_NAME.test(words[index - 1]),
  );
  const isWordCountEven = words.length % 2 === 0;
  const isEveryWordJoined = likelyNames.length === words.length / 2;
  const isNoWordJoined = likelyNames.length === words.length;
  if (isWordCountEven ? isEveryWordJoined : isNoWordJoined) {
    return likelyNames.map(name => ({ name }));
  }
  const fullNames = isWordCountEven ? joinGivenNames(words, index => index % 2 === 1) : likelyNames;
  const ambiguousNames = words.join(' ');
  return (hasFullNames ? fullNames : words).map(name => ({ name, ambiguousNames }));
};
