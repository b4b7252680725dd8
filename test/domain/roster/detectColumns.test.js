import { parseRoster } from '../../../src/domain/roster/parseRoster';
import { parseNames, parseRows } from './parsedValues';

const listProposals = text =>
  parseRoster(text)
    .columns.filter(column => column.proposedMeaning)
    .map(({ header, proposedMeaning }) => [header, proposedMeaning]);

test.each([
  ['参加项目', '都不参加'],
  ['参加区分をお選びください', 'コンペのみ参加'],
  ['ゴルフ・懇親会の出欠', '不参加'],
])('the replies under %s are not a custom field without a question', (header, cell) => {
  expect(listProposals(`姓名\t${header}\n青木\t${cell}`)).toEqual([[header, 'attendance']]);
});

test('an unknown answer in the only column of replies is a question', () => {
  expect(parseNames('姓名\t参加项目\n张伟\t仅晚宴\n王芳\t只打球\n李娜\t还没想好')).toEqual([
    '张伟',
    '王芳',
    '李娜?',
  ]);
});

test('numbers without a header are handicaps, not groups, when one is a decimal', () => {
  const rows = parseRows('青木\t16.2\n石井\t22\n江口\t8');

  expect(rows.map(({ values }) => values.handicap)).toEqual([16.2, 22, 8]);
});

describe('a table with a line for each group', () => {
  test.each(['球员一\t球员二', 'Player A\tPlayer B'])('has a player under each of %s', headers => {
    expect(parseNames(`Group\t${headers}\n1\t张伟\t王芳`)).toEqual(['张伟', '王芳']);
  });

  test('asks about another column of names', () => {
    expect(listProposals('Group\tPlayer\tWith\n1\tTom\tAnn\n2\tBen\tSue')).toEqual([
      ['With', 'name'],
    ]);
  });

  test.each([
    ['Time\tTee\tPlayer\n8:10\t10\tTom', '10'],
    ['スタート\t氏名\nIN 8:10\t青木', 'IN'],
  ])('keeps the starting tee of %j', (text, tee) => {
    expect(parseRows(text)[0].group).toEqual({ startTime: '08:10', tee });
  });
});
