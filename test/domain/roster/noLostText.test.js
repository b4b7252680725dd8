import { difference, without } from 'es-toolkit/array';
import fc from 'fast-check';
import { parseRoster } from '../../../src/domain/roster/parseRoster';

const NAMES = [
  'Tom Hale',
  'Ann',
  'Lee, Mary',
  'Mr. Ward',
  '青木 健',
  '石井さん',
  '佐藤（美）',
  '张伟',
  '欧阳若岚',
];
const DETAILS = [
  ...['paid', 'bad knee', 'Acme', 'and', '+ guest', '+1', 'HC 12.5', '14.2', '77', 'sorry', '8:15'],
  ...['車出し可', '腰が痛い', 'サトウ ケン', '営業部', '已转账', '晚点到', '🌹', '😷'],
  ...['zed@example.com', '090-6666-6666', 'yes', 'not playing', '欠席', '待定'],
];
const SEPARATORS = [' ', ', ', ' - ', ': ', '、', '　', ' / ', ' (', ') ', '（', '）', '※', ' → '];
const LINE_STARTS = ['', '', '1. ', '②', '・', 'Maybe: ', '【参加】', 'Group 3: ', 'Hello '];

/** List numbers, honorifics, labels, and the replies above with their polite words. */
const KNOWN_MARKERS = /^1\. |②|さん|Mr\.|HC|yes|not playing|Maybe|sorry|🌹|欠席|待定|参加/gm;
const WORDS = /[a-z]+|\d+|[^\s\p{P}\p{Sm}※]/giu;

const line = fc
  .tuple(
    fc.constantFrom(...LINE_STARTS),
    fc.constantFrom(...NAMES, ...NAMES, ...without(DETAILS, '77')),
    fc.array(fc.tuple(fc.constantFrom(...SEPARATORS), fc.constantFrom(...NAMES, ...DETAILS)), {
      maxLength: 4,
    }),
  )
  .map(parts => parts.flat(2).join(''));

const listWords = text => text.match(WORDS) ?? [];

const listKeptWords = ({ rows, ignoredLines }, lineNumber) => {
  const isOnLine = item => item.lineNumber === lineNumber;
  const rowTexts = rows
    .filter(isOnLine)
    .flatMap(({ values, unusedTexts }) => [
      ...Object.values(values),
      ...unusedTexts.map(({ text }) => text),
    ]);
  return listWords(
    [...rowTexts, ...ignoredLines.filter(isOnLine).map(({ text }) => text)].join(' '),
  );
};

test("every word of a list ends up in a field, a row's unused text or an ignored line", () => {
  fc.assert(
    fc.property(fc.array(line, { minLength: 1, maxLength: 5 }), lines => {
      const roster = parseRoster(lines.join('\n'));
      fc.pre(roster.layout === 'list');

      const lostWords = lines.flatMap((text, index) =>
        difference(listWords(text.replace(KNOWN_MARKERS, ' ')), listKeptWords(roster, index + 1)),
      );
      expect(lostWords).toEqual([]);
    }),
    { seed: 20270515, numRuns: 2000 },
  );
});
