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

test.each([
  ['is timed from the first tee', '09:03', '07:30 08:00 08:30 08:40 09:03 11:20 15:00 15:45 17:00'],
  ['assumes 08:00 without one', null, '06:30 07:00 07:30 07:40 08:00 10:20 14:00 14:45 16:00'],
  ['omits items after 23:59', '18:00', '16:30 17:00 17:30 17:40 18:00 20:20'],
])('the typical day %s', (_description, firstTeeTime, expected) => {
  const times = listTypicalDayItems({ firstTeeTime }).map(item => item.time);
  expect(times.join(' ')).toBe(expected);
});

test.each([
  ['06:00', '07:00'],
  ['07:00', '07:00'],
  ['07:01', '08:00'],
  ['08:01', undefined],
])('at %s the next item is at %s', (currentTime, expected) => {
  expect(findNextItem(toItems(['07:00', '08:00']), currentTime)?.time).toBe(expected);
});
