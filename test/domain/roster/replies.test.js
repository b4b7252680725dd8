import { parseReply } from '../../../src/domain/roster/replies';
import { parseRows, parseValues } from './parsedValues';

test.each([
  ['不参加', 'declined'],
  ['残念ながら参加できません', 'declined'],
  ['是非参加させていただきます', 'attending'],
  ['○（車出し可）', 'attending'],
  ['Not attending', 'declined'],
  ["Sorry, I can't make it", 'declined'],
  ["Can't wait, I'm in", 'attending'],
  ['Yes, no cart', 'attending'],
  ['無法參加', 'declined'],
  ['待定', 'undecided'],
])('%s is the reply %s', (text, attendance) => {
  expect(parseReply(text)).toEqual({ attendance });
});

test.each([
  'playing elsewhere that day',
  '参加は遠慮します',
  '欠席から参加に変更します',
  '欠席→参加',
  '不参加ではありません',
  '取消请假',
  '想参加但是没时间',
  'not out',
  'no problem',
  'Yes?',
  'cart: no',
  '✅ paid',
  '○ ×',
  'sorry',
])('%s is shown on the row as a question', text => {
  expect(parseRows(`Ann Lee - ${text}`)).toMatchObject([
    { values: { name: 'Ann Lee' }, questions: [{ type: 'reply', text }] },
  ]);
  expect(parseValues(`Name\tRSVP\nAnn Lee\t${text}`)).toEqual([
    { name: 'Ann Lee', questions: ['reply'] },
  ]);
});

test.each(['未回答', 'No response', '未回复'])('%s is a blank', text => {
  expect(parseValues(`Name,RSVP\nTom,${text}`)).toEqual([{ name: 'Tom' }]);
});

test.each([
  ['Japanese headings', '■参加（1名）\nTom\n\n🔺保留中\nAnn\n＜欠席＞\nSue'],
  ['labels', '参加：Tom\n【未定】Ann\n不参加　Sue'],
  ['English headings', "Hi all, here is the list:\nIn (1):\nTom\nMaybe - Ann\nCan't make it: Sue"],
  ['Chinese headings', '各位球友大家好！\n【已报名】\n1、Tom\n待定：Ann\n请假（1人）：Sue'],
  ['numbered headings', '一、参加人员\nTom\n2. 未定\nAnn\n3. 欠席者\nSue'],
  ['Japanese remarks', 'Tom：参加\nAnn（未定）\nSueさんは欠席です'],
  ['English remarks', 'Tom - yes\nAnn (not sure)\nSue out'],
  ['leading marks', '○Tom\n△Ann\n×Sue'],
  ['trailing marks', 'Tom ✅\nAnn?\nSue ×'],
  ['a sign-up list', '#Group Note\nPine Hills\n\n1. Tom\n2. Ann 待定\n3. Sue（请假）'],
  [
    'a chat export',
    "[2/4/27, 9:12] Tom: I'm in\n[2/4/27, 9:14] Ann: maybe\n[2/4/27, 9:20] Sue: no",
  ],
])('reads the replies of %s', (_description, text) => {
  expect(parseValues(text)).toEqual([
    { name: 'Tom', attendance: 'attending' },
    { name: 'Ann', attendance: 'undecided' },
    { name: 'Sue', attendance: 'declined' },
  ]);
});

test.each([
  ['an unknown remark in a sign-up list', '#接龙\n1. Tom\n2. Ann (hurt her back)'],
  ['a sign-up list for leave', '#接龙 请假登记\n1. Ann'],
  ['a struck-out name', 'Playing:\n1. Tom\n2. ~Ann~'],
  ['a reply that contradicts its heading', '【欠席】\nTom\nAnn 参加'],
  ['an unknown heading', 'Playing:\nTom\nThese guys dropped off:\nAnn'],
  ['an empty line under a heading', 'Playing:\nTom\nSue\n\n- Ann'],
  ['a line under a label', '欠席：Tom、\nAnn'],
  ['one reply after several names', 'Sue, Ann, Tom - out'],
  ['a reply on the next line', 'Tom\n参加\n・Ann\n欠席'],
  ['a correction in a footnote', 'Playing:\nTom\nAnn\n\n※Ann is not playing now'],
  ['a heading about something else', 'Paid:\nAnn ✅'],
  ['a yes under an unknown question', 'Who needs a caddie?\nAnn - yes'],
  ['a heading with another date', '5/22(土)\nAnn ○'],
])('%s asks instead of giving a reply', (_description, text) => {
  expect(parseValues(text)).toContainEqual({
    name: 'Ann',
    questions: expect.arrayContaining(['reply']),
  });
});

test.each([
  ['黄海涛', '需要搭车'],
  ['佐藤', '送迎希望'],
  ['Tom', '(needs a ride)'],
])('a request for a ride beside %s sets needsPickup', (name, remark) => {
  expect(parseRows(`1. ${name} ${remark}`)).toMatchObject([
    { values: { name, needsPickup: true }, unusedTexts: [] },
  ]);
});

test.each(['可带3人', '可以开车带人'])('the offer of a ride %s raises no question', remark => {
  expect(parseRows(`#接龙\n1. 马磊 ${remark}`)).toMatchObject([
    {
      values: { name: '马磊', attendance: 'attending' },
      questions: [],
      unusedTexts: [{ text: remark }],
    },
  ]);
});

test.each([
  ['パーティーのみ', { attendance: 'attending', participation: 'party_only' }],
  ['候补：', { attendance: 'undecided', isWaiting: true }],
  ['Reserves', { attendance: 'undecided', isWaiting: true }],
  ['【送迎希望】', { needsPickup: true, travelsIndependently: false }],
])('the heading %s sets its fields', (heading, expectedValues) => {
  expect(parseValues(`${heading}\nTom`)).toEqual([{ name: 'Tom', ...expectedValues }]);
});
