import { parseRoster } from '../../../src/domain/roster/parseRoster';
import { findDateIndex } from '../../../src/domain/roster/pollDates';

const TWO_DATES = '日程,Tom,Ann\n5/8(土),×,◯\n5/15(土),〇,△\nコメント,,参加したい';

test.each([
  ['names across', TWO_DATES],
  ['names down', '若葉会\n参加者,5/8(土),5/15(土),コメント\nTom,×,◎,よろしく\nAnn,○,△,'],
  [
    'a page with tallies',
    '回答者2名\n日程\t○\t△\t×\tTom\tAnn\n5/15(土)\t1人\t1人\t0人\t○\t△\n出欠を入力する',
  ],
  ['an empty corner cell', '\t○\t△\tTom\tAnn\n5/15(土)\t1\t1\t○\t△\n\t○\t△\tTom\tAnn'],
  [
    'a header of three rows',
    'Poll "Golf"\n\tMay 2027\t\n\tSat 8\tSat 15\n\t8:00 AM\t8:00 AM\nTom\t\tOK\nAnn\tOK\t(OK)\nCount\t1\t2',
  ],
  ['a date header over names down', '候補日\t5/8\t5/15\nTom\t×\t○\nAnn\t○\t△'],
  ['English words', 'Date,Tom,Ann\n"Sat, May 8",no,no\n"Sat, May 15",yes,if need be'],
  ['Chinese marks', '姓名\t5月8日\t5月15日\nTom\t×\t√\nAnn\t√\t待定'],
])('reads a poll with %s', (description, text) => {
  expect(parseRoster(text, { competitionDate: '2027-05-15' }).participants).toEqual([
    { name: 'Tom', attendance: 'attending' },
    { name: 'Ann', attendance: 'undecided' },
  ]);
});

test('reads no attendance until one of several dates is chosen', () => {
  expect(parseRoster(TWO_DATES).participants).toEqual([{ name: 'Tom' }, { name: 'Ann' }]);
});

test('lists the dates to choose from', () => {
  expect(parseRoster(TWO_DATES)).toMatchObject({
    layout: 'poll',
    pollDates: ['5/8(土)', '5/15(土)'],
    pollDateIndex: null,
  });
});

test("the chosen date overrides the competition's", () => {
  const { participants } = parseRoster(TWO_DATES, {
    pollDateIndex: 0,
    competitionDate: '2027-05-15',
  });
  expect(participants.map(({ attendance }) => attendance)).toEqual(['declined', 'attending']);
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
])('preselects nothing for %s', (description, labels) => {
  expect(findDateIndex(labels, '2027-09-10')).toBeNull();
});
