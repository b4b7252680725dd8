import { formatHandicap, parseHandicap } from '../../../src/domain/fields/fieldValues';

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
