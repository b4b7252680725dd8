// Drives the board's real drag gesture. Jest has no layout, so Reanimated's native `measure` is
// replaced by one that stacks the cards and the tray. Import this file before renderApp.
import { fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { measure } from 'react-native-reanimated';
import { advanceTime, getControl, runAction } from './renderApp';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: jest.fn(),
}));

const BOARD_PAGE_Y = 150;
const TARGET_HEIGHT = 250;
const RETURN_ANIMATION_MS = 300;

/** Scrolls the cards to offset `y`. As on a busy phone, `measure` still reports the old positions. */
export const scrollBoard = y =>
  runAction(() =>
    fireEvent.scroll(screen.getByTestId('cards'), {
      nativeEvent: {
        contentOffset: { x: 0, y },
        contentSize: { height: y + TARGET_HEIGHT },
        layoutMeasurement: { height: TARGET_HEIGHT },
      },
    }),
  );

const listTargetTestIds = () =>
  screen.getAllByTestId(/^(card:.*|tray)$/).map(target => target.props.testID);

const measureStackedView = viewRef => {
  const { testID } = viewRef.current.props;
  if (testID === 'contentOrigin') {
    return { pageY: BOARD_PAGE_Y, height: 0 };
  }
  const testIds = listTargetTestIds();
  return testID === 'board'
    ? { pageY: BOARD_PAGE_Y, height: testIds.length * TARGET_HEIGHT }
    : { pageY: BOARD_PAGE_Y + testIds.indexOf(testID) * TARGET_HEIGHT, height: TARGET_HEIGHT };
};

const getTargetCenter = testId => ({
  x: 100,
  y: (listTargetTestIds().indexOf(testId) + 0.5) * TARGET_HEIGHT,
});

/** Long-presses the control `name`. A target's `testId` is "card:<title>" or "tray". */
export const liftPlayer = async name => {
  measure.mockImplementation(measureStackedView);
  // Reanimated times its animations with performance.now, which renderApp leaves real.
  jest.spyOn(performance, 'now').mockImplementation(() => Date.now());
  const gesture = createGestureController('drag');
  const control = getControl(name);
  await runAction(() => {
    gesture.begin();
    fireEvent(control, 'touchStart');
  });
  await runAction(() => gesture.activate());

  const finishGesture = async action => {
    await runAction(action);
    await advanceTime(RETURN_ANIMATION_MS);
  };
  return {
    moveOver: testId => runAction(() => gesture.update(getTargetCenter(testId))),
    dropOn: testId => finishGesture(() => gesture.end(getTargetCenter(testId))),
    cancelOver: testId => finishGesture(() => gesture.cancel(getTargetCenter(testId))),
  };
};

export const dragPlayer = async (name, testId) => {
  const drag = await liftPlayer(name);
  await drag.moveOver(testId);
  await drag.dropOn(testId);
};
