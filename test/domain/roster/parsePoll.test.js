import { parseRoster } from '../../../src/domain/roster/parseRoster';
import { findDateIndex } from '../../../src/domain/roster/poll/pollDates';
import { parseValues } from './parsedValues';

const TWO_DATES = '日程,Tom,Ann\n5/8(土),×,◯\n5/15(土),〇,△';

test.each([
  ['names across', TWO_DATES],
  ['names down', '若葉会\n参加者,5/8(土),5/15(土)\nTom,×,◎\nAnn,○,△'],
  ['tallies', '回答者2名\n日程\t○\t△\t×\tTom\tAnn\n5/15(土)\t1人\t1人\t0人\t○\t△\n出欠を入力する'],
  ['an empty corner cell', '\t○\t△\tTom\tAnn\n5/15(土)\t1\t1\t○\t△'],
  ['a date header over names down', '候補日\t5/8\t5/15\nTom\t×\t○\nAnn\t○\t△'],
  ['English words', 'Date,Tom,Ann\n"Sat, May 8",no,no\n"Sat, May 15",OK,(OK)'],
  ['Chinese marks', '姓名\t5月8日\t5月15日\nTom\t×\t√\nAnn\t√\t待定'],
  ['spaces and names across', '日程 ○ △ × Tom Ann\n5/15(土) 8:00〜 1人 1人 0人 ○ △'],
  ['spaces and names down', '若葉会\n参加者 5/8 (土) 5/15 (土)\nTom × ○\nAnn ○ △'],
])('reads a poll with %s', (_description, text) => {
  expect(parseValues(text)).toEqual([
    { name: 'Tom', attendance: 'attending' },
    { name: 'Ann', attendance: 'undecided' },
  ]);
});

test.each([
  ['only date is', '日程,Tom\n5/22(土),○'],
  ['dates are', '日程,Tom\n5/22(土),○\n5/29(土),○'],
])("a poll whose %s not the competition's asks", (_description, text) => {
  const { questions, rows } = parseRoster(text, { competitionDate: '2027-05-15' });

  expect([questions, rows[0].values]).toEqual([['pollDate'], { name: 'Tom' }]);
});

test("the chosen date overrides the competition's", () => {
  expect(parseValues(TWO_DATES, { pollDateIndex: 0 }).map(({ attendance }) => attendance)).toEqual([
    'declined',
    'attending',
  ]);
});

test('a comment is the note', () => {
  expect(parseValues(`${TWO_DATES}\nコメント,,車を出せます`)[1].note).toBe('車を出せます');
});

test('a space-separated poll with a missing answer gives no reply without a question', () => {
  const people = parseValues('名前 5/8 5/15\nTom ×\nAnn × ○');

  expect(people).toEqual([
    { name: 'Tom', questions: ['reply'] },
    { name: 'Ann', questions: ['reply'] },
  ]);
});

test.each([
  '5/15(土) 7:30～',
  '５／１５',
  '5.15',
  '5月15号',
  '2027年5月15日',
  '令和9年5月15日',
  '2027-05-15',
  '15/05/2027',
  '5/15/27',
  'Sat, May 15th',
  '15-May',
  '8:00 15 May 2027',
])('recognises %s as 15 May 2027', label => {
  expect(findDateIndex(['other', label], '2027-05-15')).toBe(1);
});

test.each([
  ['another year', ['2026/9/10']],
  ['a Japanese date with day and month swapped', ['10/9(土)']],
  ['an order that another date rules out', ['10/9', '10/16']],
  ['two times on the day', ['9/10 8:00', '9/10 13:00']],
])('selects no date for %s', (_description, labels) => {
  expect(findDateIndex(labels, '2027-09-10')).toBeNull();
});
