const REPEAT_INTERVAL_MS = 300;
const REPEAT_DISTANCE = 24;

// One for the whole app: the second tap of a double tap often lands on another control.
let previousPress = null;
let systemPressTime = -Infinity;

/** Records the press that has just closed a system dialog. Its point is unknown, so it covers all. */
export const recordSystemPress = () => {
  systemPressTime = Date.now();
};

const isRepeatOf = (previous, press) =>
  Math.abs(press.time - previous.time) <= REPEAT_INTERVAL_MS &&
  Math.hypot(press.x - previous.x, press.y - previous.y) <= REPEAT_DISTANCE &&
  !(press.isRepeatable && previous.isRepeatable);

/**
 * Wraps a press handler, so that it ignores a press that closely follows any other at about the
 * same point. With `isRepeatable`, it may follow a press that is also repeatable.
 */
export const ignoreRepeatedPress =
  (onPress, isRepeatable = false) =>
  event => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // TalkBack, a keyboard and Android's Back button send no point. VoiceOver sends a touch, but each
    // takes a double tap of its own, so two are not this close.
    if (x === undefined) {
      return onPress();
    }
    // The time of the touch itself, because the first press can keep this thread busy for longer.
    const press = { x, y, time: event.timeStamp, isRepeatable };
    const isRepeat =
      Math.abs(Date.now() - systemPressTime) <= REPEAT_INTERVAL_MS ||
      (previousPress !== null && isRepeatOf(previousPress, press));
    previousPress = press;
    return isRepeat ? undefined : onPress();
  };
