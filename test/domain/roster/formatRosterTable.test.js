import fc from 'fast-check';
import { formatRosterTable } from '../../../src/domain/roster/table/formatRosterTable';
import { getTableLabels } from '../../../src/features/participant/copyRosterTable';
import { createI18n } from '../../../src/i18n/createI18n';
import { collapseWhitespace } from '../../../src/utils/text';
import { parseRows } from './parsedValues';

const i18n = createI18n();

/** Formats `participants` as Copy as table does in `language`. */
const formatTable = (participants, language = 'en') => {
  const data = { participants, customFields: [], groupsByParticipantId: new Map() };
  return formatRosterTable(data, getTableLabels(i18n.getFixedT(language)));
};

const copyAndPaste = (participants, language) =>
  parseRows(formatTable(participants, language)).map(row => row.values);

test('writes a header and one tab-separated line per participant', () => {
  const participant = {
    name: '青木 健',
    reading: null,
    phone: '090-0000-0001',
    email: null,
    handicap: 0,
    attendance: 'declined',
  };
  expect(formatTable([participant], 'ja')).toBe(
    '氏名\tフリガナ\t電話番号\tメールアドレス\tハンデ\t出欠\n青木 健\t\t090-0000-0001\t\t0\t不参加',
  );
});

test.each([
  [{ name: '=1+1' }, "'=1+1"],
  [{ name: '@SUM(A1)' }, "'@SUM(A1)"],
  [{ name: 'Tom\t=1+1' }, "'Tom =1+1"],
  [{ phone: '+81 90 0000 0001' }, "'+81 90 0000 0001"],
  [{ phone: '09000000001' }, "'09000000001"],
  [{ email: '-a@example.com' }, "'-a@example.com"],
  [{ handicap: -2.1 }, "'+2.1"],
])('writes %j as text', (participant, expected) => {
  expect(formatTable([{ name: 'Ann', ...participant }]).split(/[\t\n]/)).toContain(expected);
});

test.each(['en', 'ja', 'zh'])('every field pastes back with %s labels', language => {
  const participants = [
    {
      name: '青木 健',
      reading: 'ｱｵｷ',
      phone: '9000000001',
      email: '+a@example.com',
      handicap: -2.1,
      attendance: 'attending',
    },
    { name: 'Tom', reading: 'なし', phone: '０３-0000', handicap: 0, attendance: 'undecided' },
    { name: 'Tom', attendance: 'declined' },
  ];
  expect(copyAndPaste(participants, language)).toEqual(participants);
});

test.each([
  "O'Brien",
  "'t Hart",
  '<b>&',
  '=1+1',
  '{{count}}',
  '100%',
  '𠮷田',
  '🏌️‍♂️',
  '"Ace" Lee',
  '山田さん',
  '佐藤（父）',
  '合計',
  'Name',
  'May 5',
  '007',
])('the name %s pastes back', name => {
  expect(copyAndPaste([{ name, attendance: 'attending' }])).toEqual([
    { name, attendance: 'attending' },
  ]);
});

test('any values paste back', () => {
  const text = fc
    .oneof(fc.string(), fc.string({ unit: 'grapheme' }))
    .map(collapseWhitespace)
    .filter(Boolean);
  const participant = fc.record(
    {
      name: text,
      reading: text,
      phone: text,
      email: fc.emailAddress(),
      handicap: fc.integer({ min: -100, max: 540 }).map(tenths => tenths / 10),
      attendance: fc.constantFrom('attending', 'undecided', 'declined'),
    },
    { requiredKeys: ['name', 'attendance'] },
  );
  fc.assert(
    fc.property(fc.array(participant), participants => {
      expect(copyAndPaste(participants)).toEqual(participants);
    }),
    { seed: 20270515, numRuns: 500 },
  );
});
