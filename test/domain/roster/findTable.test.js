import { parseRoster } from '../../../src/domain/roster/parseRoster';
import { joinLines } from '../../../src/utils/plainText';
import { parseNames, parseRows, parseValues } from './parsedValues';

describe('a report aligned with spaces', () => {
  const REPORT = joinLines(
    'Member No   Golfer Name        H.I.   Playing',
    '1048821     De Luca, Gina      12.4   14',
    '2290417     Nguyen, Kevin      8.0    9',
    '3317750     Stroud, Wendy      20.1   22',
  );

  test('keeps its columns despite a footer', () => {
    expect(parseNames(`${REPORT}\nTotal golfers: 3     Page 1 of 1`)).toEqual([
      'De Luca, Gina',
      'Nguyen, Kevin',
      'Stroud, Wendy',
    ]);
  });

  test('is a list of questions when a line has an empty cell', () => {
    expect(parseValues(`${REPORT}\n4402916     Lee, Ann      18`).at(-1)).toEqual({
      name: 'Lee, Ann',
      questions: ['name', 'reply'],
    });
  });
});

test('full-width spaces separate the cells of names with half-width ones', () => {
  expect(parseValues('競技者名　HDCP\n福原 敬三　18')).toEqual([
    { name: '福原 敬三', handicap: 18 },
  ]);
});

test('a sentence with the words of a header is no table', () => {
  expect(parseRoster('Rang round last night and Barry said no at first').layout).toBe('list');
});

test('a header is found although its name column has an unknown word', () => {
  expect(parseValues('公司名称,嘉宾姓名,回复情况\n瑞禾食品,毛永年,参加')).toMatchObject([
    { name: '毛永年', attendance: 'attending' },
  ]);
});

test('a person with the cell "Guest" is no header', () => {
  expect(parseNames('Tom Hale\tMember\nAnn Lee\tGuest')).toEqual(['Tom Hale', 'Ann Lee']);
});

test.each(['\u3164', '\u2800', '\u200d\u00ad'])('the name cell %j is empty', cell => {
  expect(parseRows(`Name\tE-mail\n${cell}\tann@example.com`)).toMatchObject([
    { values: { name: '' }, error: { code: 'required' } },
  ]);
});
