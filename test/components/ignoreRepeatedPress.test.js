import {
  ignoreRepeatedPress,
  recordSystemPress,
} from '../../src/components/controls/ignoreRepeatedPress';

let startTime = 0;

beforeEach(() => {
  startTime += 10000;
});

/** Returns whether a press at `y`, `elapsedMs` into the test, reaches its handler. */
const isHandled = ({ elapsedMs = 0, y = 100, isRepeatable }) => {
  const event = { timeStamp: startTime + elapsedMs, nativeEvent: { pageX: 50, pageY: y } };
  return ignoreRepeatedPress(() => true, isRepeatable)(event) === true;
};

test.each([
  ['at the same point after 300 ms', {}, { elapsedMs: 300 }, false],
  ['10 dp away', {}, { elapsedMs: 120, y: 110 }, false],
  ['at the same point after 301 ms', {}, { elapsedMs: 301 }, true],
  ['on the next row', {}, { elapsedMs: 120, y: 144 }, true],
  ['on Back after Back', { isRepeatable: true }, { elapsedMs: 120, isRepeatable: true }, true],
  ['on Back after Cancel', {}, { elapsedMs: 120, isRepeatable: true }, false],
  ['on Cancel after Back', { isRepeatable: true }, { elapsedMs: 120 }, false],
])('a second press %s', (_description, firstPress, secondPress, expected) => {
  isHandled(firstPress);

  expect(isHandled(secondPress)).toBe(expected);
});

test("a screen reader's presses, which have no point, are all handled", () => {
  const onPress = jest.fn();

  ignoreRepeatedPress(onPress)({ timeStamp: startTime, nativeEvent: {} });
  ignoreRepeatedPress(onPress)({ timeStamp: startTime, nativeEvent: {} });

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a press just after a system dialog has closed is ignored', () => {
  recordSystemPress();

  expect(isHandled({})).toBe(false);
});
