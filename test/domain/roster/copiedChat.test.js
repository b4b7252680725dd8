import { parseNames, parseRows, parseValues } from './parsedValues';

const QUESTION = { questions: ['reply'] };

test.each([
  [
    'WhatsApp on iOS',
    '[19/04/2027, 18:02:11] 青木 健: Count me in\n[19/04/2027, 18:04:40] 石井 恵: Ask me later',
  ],
  [
    'WhatsApp on Android',
    "4/25/27, 8:01 AM - 青木 健: I'm in\n4/25/27, 8:06 AM - 石井 恵: May 15 is hard for me",
  ],
])('a chat from %s gives its senders, and asks about an unknown message', (_app, text) => {
  expect(parseValues(text)).toEqual([
    { name: '青木 健', attendance: 'attending' },
    { name: '石井 恵', ...QUESTION },
  ]);
});

test.each([
  ['LINE', '09:02\t青木 健\t行けたら行く\n09:10\t石井 恵\t少し待ってください'],
  ['WeChat', '青木 健 09:01\n行けたら行く\n\n石井 恵 09:05\n少し待ってください'],
])('a chat from %s shows a sender their own message as the question', (_app, text) => {
  expect(parseRows(text).at(-1)).toMatchObject({
    values: { name: '石井 恵' },
    questions: expect.arrayContaining([{ type: 'reply', text: '少し待ってください' }]),
  });
});

test('both rows of a sender whose messages disagree ask', () => {
  expect(parseNames('09:02\t青木\t参加します\n20:05\t青木\t欠席します')).toEqual([
    '青木?',
    '青木?',
  ]);
});

test('a first message with a date is not the header of a poll', () => {
  expect(parseNames('19:02\t青木\t5/15の出欠をお願いします\n19:05\t石井\t参加')[0]).toBe('青木?');
});
