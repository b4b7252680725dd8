// The Chinese collation orders Han characters by pinyin, kana by the syllabary and Latin letters
// alphabetically, so it serves a roster in any of the three languages.
const collator = new Intl.Collator('zh');

const LEADING_HAN_PATTERN = /^[㐀-鿿\u{20000}-\u{3ffff}]/u;

/** Sorts by reading, or by name where there is none. Han names without a reading come last. */
export const sortByReading = participants =>
  participants
    .map(participant => {
      const sortKey = (participant.reading ?? participant.name).normalize('NFKC');
      return { participant, sortKey, isHan: LEADING_HAN_PATTERN.test(sortKey) };
    })
    .sort(
      (first, second) =>
        first.isHan - second.isHan || collator.compare(first.sortKey, second.sortKey),
    )
    .map(({ participant }) => participant);
