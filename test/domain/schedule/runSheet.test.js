import {
  findNextItem,
  listTypicalDayItems,
  suggestItemTime,
} from '../../../src/domain/schedule/runSheet';

const toItems = times => times.map(time => ({ time }));

test.each([
  ['the meeting time for the first item', '07:30', '08:00', [], '07:30'],
  ['the first tee time without a meeting time', null, '08:00', [], '08:00'],
  ['nothing without either time', null, null, [], null],
  ['15 minutes after the last item', '07:30', '08:00', ['07:00', '09:50'], '10:05'],
  ['23:59 instead of wrapping', '07:30', '08:00', ['23:50'], '23:59'],
])('suggestItemTime gives %s', (_description, meetTime, firstTeeTime, times, expected) => {
  expect(suggestItemTime({ meetTime, firstTeeTime }, toItems(times))).toBe(expected);
});

const listTypicalTimes = (meetTime, firstTeeTime, hasLunchBreak) =>
  listTypicalDayItems({ meetTime, firstTeeTime }, { hasLunchBreak }).map(item => item.time);

test.each([
  ['opens check-in at the meeting time', '07:30', '09:03', '07:00 07:30 08:30 08:40 09:03'],
  ['fits into half an hour', '07:30', '08:00', '07:00 07:30 07:45 07:50 08:00'],
  ['stays in order within two minutes', '08:05', '08:07', '07:35 08:05 08:05 08:05 08:07'],
  ['starts play an hour after the meeting time', '09:30', null, '09:00 09:30 10:00 10:10 10:30'],
  ['opens check-in an hour before the first tee', null, '09:00', '07:30 08:00 08:30 08:40 09:00'],
  ['rounds a check-in time that it derives', null, '09:03', '07:30 08:00 08:30 08:40 09:03'],
  ['ignores a meeting time after the first tee', '10:00', '09:00', '07:30 08:00 08:30 08:40 09:00'],
  ['assumes 08:00 without either time', null, null, '06:30 07:00 07:30 07:40 08:00'],
])('the typical morning %s', (_description, meetTime, firstTeeTime, expected) => {
  expect(listTypicalTimes(meetTime, firstTeeTime, false).slice(0, 5).join(' ')).toBe(expected);
});

test.each([
  ['has lunch after nine holes', '09:03', true, '11:20 15:00 15:45 17:00'],
  ['ends an hour earlier without lunch', '09:03', false, '14:00 14:45 16:00'],
  ['omits items after 23:59', '18:00', true, '20:20'],
])('after the start, the typical day %s', (_description, firstTeeTime, hasLunchBreak, expected) => {
  expect(listTypicalTimes(null, firstTeeTime, hasLunchBreak).slice(5).join(' ')).toBe(expected);
});

test.each([
  ['06:00', '07:00'],
  ['07:00', '07:00'],
  ['07:01', '08:00'],
  ['08:01', undefined],
])('at %s the next item is at %s', (currentTime, expected) => {
  expect(findNextItem(toItems(['07:00', '08:00']), currentTime)?.time).toBe(expected);
});
