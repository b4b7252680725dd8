import { formatHandicap, parseHandicap, parseYen } from '../../src/domain/fields/fieldValues';

describe('parseYen', () => {
  test.each(['5000', '5,000', '５，０００', '5000円', '￥5,000', ' 5000 日元 ', 'JPY 5000'])(
    'reads %j as 5000',
    text => {
      expect(parseYen(text)).toBe(5000);
    },
  );

  test.each(['5.000', '50,00', '5千', '1e3', '円'])('rejects %j', text => {
    expect(parseYen(text)).toBeNaN();
  });
});

describe('parseHandicap', () => {
  test.each([
    ['12.5', 12.5],
    ['12,5', 12.5],
    ['１２．５', 12.5],
    ['+2.1', -2.1],
    ['＋２．１', -2.1],
    ['−2.1', -2.1],
    ['0', 0],
    ['+0', 0],
  ])('reads %j as %d', (text, expected) => {
    expect(parseHandicap(text)).toBe(expected);
  });

  test.each(['abc', '1.2.3', '10-15', '+'])('rejects %j', text => {
    expect(parseHandicap(text)).toBeNaN();
  });
});

describe('formatHandicap', () => {
  test.each([
    [-2.1, '+2.1'],
    [0, '0'],
    [18, '18'],
  ])('writes %d as %j', (handicap, expected) => {
    expect(formatHandicap(handicap)).toBe(expected);
  });
});
