// A word list is a string of words and phrases, separated by commas or line breaks. Matching
// ignores width, letter case, spacing and punctuation, and 0 stands for any number.

/** Bounds the cost of a scan. */
const MAX_SCANNED_LENGTH = 200;
const CACHE_SIZE = 100;
const UNKNOWN_TOKEN = { meaning: null, depth: 1 };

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

const buildTrie = wordListsByMeaning => {
  const root = { children: new Map(), depth: 0 };
  const addChild = ({ children, depth }, token) =>
    children.get(token) ??
    children.set(token, { children: new Map(), depth: depth + 1 }).get(token);
  for (const [meaning, wordList] of Object.entries(wordListsByMeaning)) {
    for (const phrase of splitWordList(wordList)) {
      splitTokens(phrase).reduce(addChild, root).meaning ??= meaning;
    }
  }
  return root.children;
};

/**
 * Returns a function that lists the meanings of the phrases in a text, longest phrase first at each
 * position, with null for each token that no word list has. The first list with a phrase applies.
 */
export const createLexicon = wordListsByMeaning => {
  let trie;
  return memoizeRecent(text => {
    // The trie is built on first use, so that it does not delay the start of the app.
    trie ??= buildTrie(wordListsByMeaning);
    const tokens = splitTokens(text);
    const meanings = [];
    for (let startIndex = 0; startIndex < tokens.length;) {
      let phrase = UNKNOWN_TOKEN;
      let node = trie.get(tokens[startIndex]);
      for (; node; node = node.children.get(tokens[startIndex + node.depth])) {
        phrase = node.meaning ? node : phrase;
      }
      meanings.push(phrase.meaning);
      startIndex += phrase.depth;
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
