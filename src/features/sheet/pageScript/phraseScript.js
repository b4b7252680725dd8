import { FULL_WIDTH_CHARACTER } from '../../../utils/printedLength';

/** Not a full stop or a middle dot, which occur in names: "J. Smith", "ジョン・スミス". */
const PHRASE_END = /[、，。：；！？][）」』]*|[,:;·] /g;
const PHRASE_START = /[(（]/g;
const SPACE = /[ \u3000]/g;

/**
 * Defines `markPhrases(maxLength)`, which decides where text may wrap. A line of up to `maxLength`
 * half-width characters does not wrap. A longer line wraps between its phrases, a longer phrase at
 * its spaces, and only a longer word anywhere. The text of a prose column wraps at every space.
 */
export const PHRASE_SCRIPT = `
const getLength = text => text.replace(${FULL_WIDTH_CHARACTER}, 'xx').length;

const splitLine = (line, isProse, maxLength) => {
  const canWrap = text => isProse || getLength(text.trim()) > maxLength;
  if (!canWrap(line)) {
    return [line];
  }
  return line
    .replace(${PHRASE_END}, '$&\\n')
    .replace(${PHRASE_START}, '\\n$&')
    .replace(/.+/g, phrase => (canWrap(phrase) ? phrase.replace(${SPACE}, '$&\\n') : phrase))
    .split('\\n');
};

const appendText = (element, text) => element.appendChild(document.createTextNode(text));

const appendPhrase = (paragraph, phrase) => {
  const span = paragraph.appendChild(document.createElement('span'));
  span.className = 'phrase';
  span.textContent = phrase.replace(/ +$/, '');
  appendText(paragraph, phrase.slice(span.textContent.length));
};

const MIN_WRAPPED_LENGTH = 20;

const markParagraph = (paragraph, maxLength) => {
  const lines = paragraph.textContent.split('\\n');
  const isProse = paragraph.classList.contains('prose');
  let wrappedLength = 0;
  paragraph.textContent = '';
  lines.forEach((line, index) => {
    appendText(paragraph, index > 0 ? '\\n' : '');
    const phrases = splitLine(line, isProse, maxLength).filter(Boolean);
    phrases.forEach(phrase => {
      const append = getLength(phrase.trim()) > maxLength ? appendText : appendPhrase;
      append(paragraph, phrase);
    });
    if (phrases.length > 1 || getLength(line) > maxLength) {
      wrappedLength = Math.max(wrappedLength, getLength(line));
    }
  });
  paragraph.style.minWidth = Math.min(wrappedLength, maxLength, MIN_WRAPPED_LENGTH) / 2 + 'em';
};

const markPhrases = maxLength =>
  findAll('h1, h2, p').forEach(paragraph => markParagraph(paragraph, maxLength));
`;
