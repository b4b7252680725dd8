import { parseRoster } from '../../../src/domain/roster/parseRoster';

const EXPECTED_PARTICIPANTS = [
  { name: 'Tom', attendance: 'declined' },
  { name: 'Ann', attendance: 'attending' },
];

const parsePoll = text => parseRoster(text, { competitionDate: '2027-05-15' });

test.each([
  ['names across', '日程 Tom Ann\n5/8(土) 8:00〜 ○ △\n5/15(土) 8:00〜 × ○'],
  ['names across and tallies', '日程 ○ △ × Tom Ann\n5/15 1人 0人 1人 × ○'],
  ['names across and a comment row', '日程 Tom Ann\n5/15 × ○\nコメント 次回は 参加 します'],
  ['names down and comments', '若葉会\n参加者 5/8 (土) 5/15 (土) コメント\nTom ○ × 残念\nAnn × ○'],
  ['full-width spaces', '名前\u30005/8\u30005/15\nTom\u3000○\u3000×\nAnn\u3000×\u3000○'],
  ['no name header', '5/8 5/15\nTom ○ ×\nAnn × ○'],
  ['a weekday after each date', '名前 5/8 土 5/15 土 5/22 土\nTom ○ × ○\nAnn × ○ ×'],
  ['a name header of two words', 'Full name 5/8 5/15\nTom ○ ×\nAnn × ○'],
  ['numbered rows', '5/8 5/15\n1. Tom ○ ×\n2. Ann × ○'],
  ['emoji marks', 'Name 5/8 5/15\nTom ✅ ❌\nAnn ❌ ✅'],
  ['a note below', 'Name 5/8 5/15\nTom ○ ×\nAnn × ○\nThere is no dress code'],
  ['English words', 'Name May 8 May 15\nTom Yes No\nAnn No Yes'],
])('reads a space-separated poll with %s', (_description, text) => {
  expect(parsePoll(text).participants).toEqual(EXPECTED_PARTICIPANTS);
});

test.each([
  ['a missing answer', '名前 5/8 5/15\nTom ×\nAnn × ○'],
  ['spaces inside the names across', '日程 Tom Hale Ann Lee\n5/15 × ○'],
])('refuses a space-separated poll with %s, and names the line', (_description, text) => {
  expect(parsePoll(text).refusal).toEqual({
    code: 'ROSTER_POLL_MISALIGNED',
    parameters: { lineNumber: 2 },
  });
});

test('a list of replies under a title with two dates is not a poll', () => {
  expect(parsePoll('5/8 → 5/15 に変更\nTom 欠席\nAnn 参加')).toMatchObject({
    layout: 'list',
    participants: EXPECTED_PARTICIPANTS,
  });
});

test('a mark and its word are one reply, not two answers of a poll', () => {
  expect(parsePoll('5/15 予備日 5/22\nTom × 欠席\nAnn ○').participants).toEqual(
    EXPECTED_PARTICIPANTS,
  );
});

test('several marks without a header of dates are reported, not read', () => {
  const [row] = parsePoll('参加者\nTom ○ ×').rows;

  expect(row.values).toEqual({ name: 'Tom' });
  expect(row.unreadValues).toEqual([{ field: 'attendance', text: '○ ×' }]);
});
