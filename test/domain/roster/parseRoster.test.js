import fc from 'fast-check';
import { participantSchema } from '../../../src/domain/records/participant';
import { parseRoster } from '../../../src/domain/roster/parseRoster';

const TABLE = 'Spring outing\n\nName,Age,Notes\nTom,34,"late\nby taxi"\nAnn,28,\nTotal,2,';

test.each([
  ['CRLF', TABLE.replaceAll('\n', '\r\n')],
  ['CR', TABLE.replaceAll('\n', '\r')],
  ['tabs', TABLE.replaceAll(',', '\t')],
  ['semicolons', TABLE.replaceAll(',', ';')],
  ['a byte-order mark', `\ufeff${TABLE}`],
])('reads a table with %s', (description, text) => {
  expect(parseRoster(text).participants).toEqual([{ name: 'Tom' }, { name: 'Ann' }]);
});

test('numbers rows by their first source line', () => {
  expect(parseRoster(TABLE).rows.map(({ lineNumber }) => lineNumber)).toEqual([4, 6]);
});

test('lists the ignored lines with their reasons', () => {
  expect(parseRoster(TABLE).ignoredLines.map(({ text, reason }) => [text, reason.code])).toEqual([
    ['Spring outing', 'title'],
    ['Name,Age,Notes', 'header'],
    ['Total,2,', 'total'],
  ]);
});

test('describes each column', () => {
  expect(parseRoster('Name,Age\nTom,34').columns).toEqual([
    { index: 0, header: 'Name', sample: 'Tom', meaning: 'name' },
    { index: 1, header: 'Age', sample: '34', meaning: 'ignored' },
  ]);
});

test("applies the organiser's meaning of a column", () => {
  expect(parseRoster(TABLE, { columnMeanings: { 1: 'handicap' } }).participants[0]).toEqual({
    name: 'Tom',
    handicap: 34,
  });
});

test('leaves invalid rows out of participants', () => {
  expect(parseRoster('Name,HC\nTom,99\nAnn,9').participants).toEqual([
    { name: 'Ann', handicap: 9 },
  ]);
});

describe('form responses', () => {
  const RESPONSES = 'Timestamp,Name,HC,RSVP\n9:00,Tom,12,yes\n9:05,Tom,,no';

  test('the last one counts, and its blanks erase nothing', () => {
    expect(parseRoster(RESPONSES).participants).toEqual([
      { name: 'Tom', handicap: 12, attendance: 'declined' },
    ]);
  });

  test('a superseded one is listed as ignored', () => {
    expect(parseRoster(RESPONSES).ignoredLines[1]).toEqual({
      lineNumber: 2,
      text: '9:00,Tom,12,yes',
      reason: { code: 'superseded', parameters: { lineNumber: 3 } },
    });
  });

  test('namesakes with different addresses are two people', () => {
    expect(
      parseRoster('Timestamp,Name,Email\n9:00,Tom,a@example.com\n9:05,Tom,b@example.com')
        .participants,
    ).toHaveLength(2);
  });
});

describe('limits', () => {
  test('accepts 500 participants', () => {
    expect(parseRoster('Tom\n'.repeat(500)).participants).toHaveLength(500);
  });

  test.each([
    ['501 lines of names', 'Tom\n'.repeat(501), 'ROSTER_TOO_MANY_PARTICIPANTS', 500],
    ['501 names on one line', '青木、'.repeat(501), 'ROSTER_TOO_MANY_PARTICIPANTS', 500],
    ['501 table rows', `Name,HC\n${'Tom,1\n'.repeat(501)}`, 'ROSTER_TOO_MANY_PARTICIPANTS', 500],
    ['500,001 characters', 'a'.repeat(500001), 'ROSTER_TOO_LONG', 500000],
    ['10,001 lines without a person', '!\n'.repeat(10001), 'ROSTER_TOO_MANY_LINES', 10000],
  ])('refuses %s', (description, text, code, max) => {
    expect(parseRoster(text)).toMatchObject({
      refusal: { code, parameters: { max } },
      participants: [],
    });
  });
});

describe('for any text', () => {
  const FRAGMENTS = [
    ...'\t\n,;"\'<>()（）【】：、@+-.○× 　\0\ud800',
    '氏名',
    '日程',
    '5/15',
    '参加',
    '青木',
    'Tom',
    'さん',
    '1. ',
    '#接龙',
    'HC',
    '12',
    '99',
    'a@example.com',
    '😀',
  ];
  const fragment = fc.constantFrom(...FRAGMENTS);
  const opening = fc.constantFrom(
    '',
    'Name\tReading\tPhone\tEmail\tHC\tRSVP\n',
    'Name,HC,Email\n',
    '日程,青木\n5/15,○\n',
    '1. ',
    'Tom <a@example.com>,',
  );
  const anyText = fc
    .tuple(
      opening,
      fc.array(fc.oneof({ arbitrary: fragment, weight: 6 }, fc.string({ unit: 'binary' })), {
        maxLength: 60,
        size: 'max',
      }),
    )
    .map(([start, fragments]) => start + fragments.join(''));
  const PARAMETERS = { seed: 20270515, numRuns: 2000 };

  test('every participant passes the schema unchanged', () => {
    fc.assert(
      fc.property(anyText, text => {
        for (const participant of parseRoster(text).participants) {
          expect(participantSchema.validateSync(participant)).toMatchObject(participant);
        }
      }),
      PARAMETERS,
    );
  });

  test('every invalid row fails the schema', () => {
    fc.assert(
      fc.property(anyText, text => {
        const invalidRows = parseRoster(text).rows.filter(({ error }) => error);
        expect(invalidRows.filter(({ values }) => participantSchema.isValidSync(values))).toEqual(
          [],
        );
      }),
      PARAMETERS,
    );
  });

  // Quadratic work on these inputs would take minutes.
  test('a pattern repeated up to the length limit gives a result', () => {
    fc.assert(
      fc.property(
        opening,
        fc.array(fragment, { minLength: 1, maxLength: 3 }),
        (start, fragments) => {
          expect(
            parseRoster(start.padEnd(500000, fragments.join(''))).rows.length,
          ).toBeLessThanOrEqual(500);
        },
      ),
      { ...PARAMETERS, numRuns: 40 },
    );
  });
});
