import { parseTypedTime } from '../../../src/domain/groups/parseTypedTime';

describe.each([true, false])('with uses24HourClock %s', uses24HourClock => {
  test.each(['0807', '807', '8:07', '8.07', ' ０８０７ ', '8時07分'])('"%s" is 08:07', text => {
    expect(parseTypedTime(text, { uses24HourClock })).toBe('08:07');
  });

  test.each([
    ['1730', '17:30'],
    ['0030', '00:30'],
    ['8:07 PM', '20:07'],
    ['4:45 a.m.', '04:45'],
    ['12:05 AM', '00:05'],
    ['12:05pm', '12:05'],
  ])('"%s" is %s', (text, expectedTime) => {
    expect(parseTypedTime(text, { uses24HourClock })).toBe(expectedTime);
  });

  test.each(['', '8', '0867', '2400', 'noon'])('"%s" is not a time', text => {
    expect(parseTypedTime(text, { uses24HourClock })).toBeNull();
  });
});

test('a 24-hour clock takes the hour as typed', () => {
  expect(parseTypedTime('130', { uses24HourClock: true })).toBe('01:30');
});

test.each([
  ['130', null, '13:30'],
  ['0130', '07:00', '13:30'],
  ['1204', '11:56', '12:04'],
  ['538', null, '05:38'],
  ['538', '17:30', '17:38'],
  ['453', '04:45', '04:53'],
  ['900', '13:00', '09:00'],
])('on a 12-hour clock, "%s" with firstTeeTime %s is %s', (text, firstTeeTime, expectedTime) => {
  expect(parseTypedTime(text, { uses24HourClock: false, firstTeeTime })).toBe(expectedTime);
});
