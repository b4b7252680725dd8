// A word list is a string of words and phrases, separated by commas or line breaks. Matching
// ignores width, letter case, spacing and punctuation, and 0 stands for any number.

/** Bounds the cost of a scan. */
const MAX_SCANNED_LENGTH = 200;
const CACHE_SIZE = 100;

const IGNORED_CHARACTERS = /['’♂♀]|\ufe0e|\ufe0f|\u200d|\ud83c[\udffb-\udfff]/g;
const TOKEN = /[a-zß-öø-ɏḀ-ỿ]+|[^\s,.、。!:;()[\]【】「」『』〈〉《》〔〕<>"“”~〜–—―=_*・/-]/gu;

/** Remembers the last results of `parseText`, because a row asks about each of its texts repeatedly. */
export const memoizeRecent = parseText => {
  const results = new Map();
  return text => {
    if (!results.has(text)) {
      if (results.size === CACHE_SIZE) {
        results.clear();
      }
      results.set(text, parseText(text));
    }
    return results.get(text);
  };
};

/** A token is a Latin word, a number, or any other single character. */
const splitTokens = memoizeRecent(
  text =>
    text
      .slice(0, MAX_SCANNED_LENGTH)
      .normalize('NFKC')
      .toLowerCase()
      .replace(IGNORED_CHARACTERS, '')
      .replace(/\d+/g, '0')
      .match(TOKEN) ?? [],
);

export const splitWordList = wordList => wordList.trim().split(/\s*[,\n]\s*/);

/**
 * Returns a function that lists the meanings of the phrases in a text, longest phrase first at each
 * position, with null for each token that no word list has. The first list with a phrase applies.
 */
export const createLexicon = wordListsByMeaning => {
  const root = { children: new Map() };
  const addPhrase = (phrase, meaning) => {
    let node = root;
    for (const token of splitTokens(phrase)) {
      node.children.set(token, node.children.get(token) ?? { children: new Map() });
      node = node.children.get(token);
    }
    node.meaning ??= meaning;
  };

  const matchPhrase = (tokens, startIndex) => {
    let match = { meaning: null, endIndex: startIndex + 1 };
    let node = root.children.get(tokens[startIndex]);
    for (let endIndex = startIndex + 1; node; endIndex += 1) {
      if (node.meaning) {
        match = { meaning: node.meaning, endIndex };
      }
      node = node.children.get(tokens[endIndex]);
    }
    return match;
  };

  return memoizeRecent(text => {
    // The trie is built on first use, so that it does not delay the start of the app.
    if (root.children.size === 0) {
      Object.entries(wordListsByMeaning).forEach(([meaning, wordList]) =>
        splitWordList(wordList).forEach(phrase => addPhrase(phrase, meaning)),
      );
    }
    const tokens = splitTokens(text);
    const meanings = [];
    for (let index = 0; index < tokens.length;) {
      const { meaning, endIndex } = matchPhrase(tokens, index);
      meanings.push(meaning);
      index = endIndex;
    }
    return meanings;
  });
};

/** Returns a function that tells whether a text contains a phrase of `wordList`. */
export const createPartialMatcher = wordList => {
  const listMeanings = createLexicon({ match: wordList });
  return text => listMeanings(text).some(Boolean);
};

/** Returns a function that tells whether a text has nothing but phrases of `wordList`. */
export const createWholeMatcher = wordList => {
  const listMeanings = createLexicon({ match: wordList });
  return text => listMeanings(text).every(Boolean);
};
