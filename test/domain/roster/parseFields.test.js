import { parseRows, parseValues } from './parsedValues';

const parseRow = (field, cell) => parseRows(`name\t${field}\nTom\t${cell}`)[0];

test.each([
  ['reading', 'ｱｵｷ　ｹﾝｼﾞ', 'アオキ ケンジ'],
  ['phone', '０９０ー００００－０００１', '090-0000-0001'],
  ['phone', '9000000001', '9000000001'],
  ['phone', '13800000001', '13800000001'],
  ['email', 'ｔｏｍ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'tom@example.com'],
  ['email', 'なし', undefined],
  ['handicap', '１２．４', 12.4],
  ['handicap', '12,4', 12.4],
  ['handicap', '+2.1', -2.1],
  ['handicap', '16.1R', 16.1],
  ['handicap', '9.0M', 9],
  ['handicap', 'scratch', 0],
  ['handicap', '20くらい', 20],
  ['handicap', 'NH', undefined],
])('reads the %s %j as %j', (field, cell, expected) => {
  const { values, unusedTexts } = parseRow(field, cell);

  expect([values[field], unusedTexts]).toEqual([expected, []]);
});

test('adds no zero in a list of North American numbers', () => {
  expect(parseValues('Name,Phone\nTom,7045550101\nAnn,(212) 555-0102')[0].phone).toBe('7045550101');
});

test.each([
  ['email', 'no email'],
  ['email', 'tom@'],
  ['handicap', '95'],
  ['handicap', '平均100'],
  ['phone', '9.01E+09'],
  ['reading', 'ア'.repeat(201)],
])('an invalid %s is flagged, and the person stays valid', (field, text) => {
  const { values, error, unusedTexts } = parseRow(field, text);

  expect([values, error, unusedTexts]).toEqual([{ name: 'Tom' }, null, [{ field, text }]]);
});

test('a Japanese table gets back the leading zero of a mobile number', () => {
  expect(parseValues('氏名\t携帯\n青木\t9000000001')[0].phone).toBe('09000000001');
});

test("a name that is too long has the schema's error", () => {
  expect(parseRows(`Name,HC\n${'山'.repeat(41)},3`)[0].error).toEqual({
    field: 'name',
    code: 'tooLong',
    parameters: { max: 40 },
  });
});
