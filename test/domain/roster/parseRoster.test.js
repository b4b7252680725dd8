import fc from 'fast-check';
import { participantSchema } from '../../../src/domain/records/participant';
import { parseRoster } from '../../../src/domain/roster/parseRoster';
import { parseRows, parseValues } from './parsedValues';

const TABLE = 'Spring outing\n\nName,HC,Notes\nTom,34,"late\nby taxi"\nAnn,28,\nTotal,2,';

test.each([
  ['CRLF', TABLE.replaceAll('\n', '\r\n')],
  ['CR', TABLE.replaceAll('\n', '\r')],
  ['tabs', TABLE.replaceAll(',', '\t')],
  ['semicolons', TABLE.replaceAll(',', ';')],
  ['a byte-order mark', `\ufeff${TABLE}`],
])('reads a table with %s', (_description, text) => {
  expect(parseValues(text)).toEqual([
    { name: 'Tom', handicap: 34, note: 'late\nby taxi' },
    { name: 'Ann', handicap: 28 },
  ]);
});

test('numbers rows by their first source line', () => {
  expect(parseRows(TABLE).map(({ lineNumber }) => lineNumber)).toEqual([4, 6]);
});

test('lists the ignored lines with their reasons', () => {
  expect(parseRoster('Timestamp,Name\n9:00,Tom\n9:05,Tom\n9:10,-').ignoredLines).toEqual([
    { lineNumber: 1, text: 'Timestamp,Name', reason: 'heading' },
    { lineNumber: 2, text: '9:00,Tom', reason: 'superseded' },
    { lineNumber: 4, text: '9:10,-', reason: 'noName' },
  ]);
});

describe('limits', () => {
  test('accepts 500 participants', () => {
    expect(parseRows('Tom\n'.repeat(500))).toHaveLength(500);
  });

  test.each([
    ['501 lines of names', 'Tom\n'.repeat(501), 'ROSTER_TOO_MANY_PARTICIPANTS', 500],
    ['501 names on one line', '青木、'.repeat(501), 'ROSTER_TOO_MANY_PARTICIPANTS', 500],
    ['501 table rows', `Name,HC\n${'Tom,1\n'.repeat(501)}`, 'ROSTER_TOO_MANY_PARTICIPANTS', 500],
    ['500,001 characters', 'a'.repeat(500001), 'ROSTER_TOO_LONG', 500000],
    ['10,001 lines', '!\n'.repeat(10001), 'ROSTER_TOO_MANY_LINES', 10000],
  ])('refuses %s', (_description, text, code, max) => {
    expect(parseRoster(text)).toMatchObject({ refusal: { code, parameters: { max } }, rows: [] });
  });
});

describe('for any text', () => {
  const WORDS = ['氏名', '日程', '5/15', '参加', '青木', 'Tom', 'さん', '1. ', '#接龙', 'HC', '99'];
  const fragment = fc.constantFrom(
    ...'\t\n,;"\'<>()（）【】：、@+-.○× 　\0\ud800😀',
    ...WORDS,
    'a@example.com',
  );
  const opening = fc.constantFrom(
    '',
    'Name\tReading\tPhone\tEmail\tHC\tRSVP\n',
    'Name,HC,Email\n',
    '日程,青木\n5/15,○\n',
    '1. ',
    'Tom <a@example.com>,',
  );
  const SEED = 20270515;

  test('a row has an error exactly when it fails the schema', () => {
    const fragments = fc.array(
      fc.oneof({ arbitrary: fragment, weight: 6 }, fc.string({ unit: 'binary' })),
      {
        maxLength: 60,
        size: 'max',
      },
    );
    fc.assert(
      fc.property(opening, fragments, (start, parts) => {
        for (const { values, error } of parseRows(start + parts.join(''))) {
          expect(participantSchema.isValidSync(values)).toBe(error === null);
        }
      }),
      { seed: SEED, numRuns: 2000 },
    );
  });

  // Quadratic work on these inputs would take minutes.
  test('a pattern repeated up to the length limit gives a result', () => {
    fc.assert(
      fc.property(opening, fc.array(fragment, { minLength: 1, maxLength: 3 }), (start, parts) => {
        expect(parseRows(start.padEnd(500000, parts.join(''))).length).toBeLessThanOrEqual(500);
      }),
      { seed: SEED, numRuns: 40 },
    );
  });
});
