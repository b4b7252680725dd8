import { parseNames, parseRows, parseValues } from './parsedValues';

const QUESTION = { questions: ['reply'] };

test.each([
  ['LINE', '2027/04/18(日)\n09:02\t青木 健\t参加します\n09:10\t石井 恵\t少し待ってください'],
  [
    'WhatsApp on iOS',
    '[19/04/2027, 18:02:11] 青木 健: Count me in\n[19/04/2027, 18:04:40] 石井 恵: Ask me later',
  ],
  [
    'WhatsApp on Android',
    "4/25/27, 8:01 AM - 青木 健: I'm in\n4/25/27, 8:06 AM - 石井 恵: May 15 is hard for me",
  ],
  ['WeChat', '青木 健 2027/04/20 09:01\n我参加\n\n石井 恵 2027/04/20 09:05\n必须到！'],
])('a chat from %s gives its senders, and asks about an unknown message', (_app, text) => {
  expect(parseValues(text)).toEqual([
    { name: '青木 健', attendance: 'attending' },
    { name: '石井 恵', ...QUESTION },
  ]);
});

test('a sender whose messages disagree is one row that shows all of them', () => {
  const rows = parseRows('09:02\t青木\t参加します\n20:05\t青木\t欠席します');

  expect(rows.map(row => row.questions)).toEqual([
    [{ type: 'reply', text: '参加します / 欠席します' }],
  ]);
});

test('a start list with a time before each pair is no chat', () => {
  expect(parseNames('8:00\tTom Hale\tAnn Lee\n8:10\tBen Cox\tSue Day')).toEqual([
    'Tom Hale',
    'Ann Lee',
    'Ben Cox',
    'Sue Day',
  ]);
});
