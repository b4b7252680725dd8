// Renders the real <App> over in-memory SQLite and fake services, and drives it as an organiser
// would. Time is faked: it starts at NOW and moves only through advanceTime.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import App from '../../App';
import { isTimeString, toDateObject } from '../../src/utils/dateTime';
import { createFakeServices } from './createFakeServices';
import { createInMemoryRepository } from './createInMemoryRepository';
import { seedCompetition } from './seedCompetition';

const NOW = new Date(2027, 3, 1, 10, 0);
const SETTLE_MS = 50;

let currentServices;
let lastTapTime = 0;

export const advanceTime = milliseconds => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Runs `action`, then the promises and short timers that it starts. */
export const runAction = async action => {
  await act(async () => action());
  await advanceTime(SETTLE_MS);
};

/** Mounts <App> with `services`, which the other functions of this file then use. */
export const mountApp = async (services, now = NOW) => {
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'performance', 'hrtime'] });
  currentServices = services;
  // React Native's Jest preset reports a font scale of 2.
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
  render(<App services={services} />);
  await runAction(() => {});
};

/**
 * Starts the app on the competition list. `database` is a result of seedCompetition, and defaults
 * to an empty one. The other options are `now` and those of createFakeServices.
 */
export const renderApp = async ({ database, now, ...serviceOptions } = {}) => {
  const openedDatabase = database ?? (await createInMemoryRepository());
  const services = createFakeServices(openedDatabase.connection, serviceOptions);
  await mountApp(services, now);
  return { ...openedDatabase, services };
};

export const restartApp = () => {
  screen.unmount();
  return mountApp(currentServices, new Date());
};

export const getControl = name => screen.getByRole(/^(button|radio|checkbox)$/, { name });

/** Presses the buttons, radios or check boxes `names` one after another. */
export const pressControls = async (...names) => {
  for (const name of names) {
    const control = getControl(name);
    // The handler's promise is not awaited: it may be waiting for the answer to a dialog.
    await runAction(() => {
      fireEvent.press(control);
    });
  }
};

/** Seeds a competition (see seedCompetition), starts the app and opens the competition's hub. */
export const renderHub = async (seed, options) => {
  const database = await seedCompetition(seed);
  const app = await renderApp({ ...options, database });
  await pressControls(database.getData().competition.name);
  return app;
};

/** renderHub, followed by a press on the hub's tile `tileLabel`. */
export const renderTileScreen = async (tileLabel, seed) => {
  const app = await renderHub(seed);
  await pressControls(tileLabel);
  return app;
};

export const fillField = (label, text) => {
  const input = screen.getByLabelText(label);
  return runAction(() => fireEvent.changeText(input, text));
};

/** `value` is YYYY-MM-DD or HH:mm. */
export const pickDateTime = async (label, value) => {
  const date = isTimeString(value) ? toDateObject('2001-01-10', value) : toDateObject(value);
  if (Platform.OS === 'android') {
    currentServices.dateTimePicker.openDialog.mockResolvedValueOnce(date);
    await pressControls(label);
    return;
  }
  await pressControls(label);
  await runAction(() => fireEvent(screen.getByTestId('spinner'), 'change', date));
  await pressControls(/^(Done|完了|完成)$/);
};

export const swipeRow = (name, translationX = -200) =>
  runAction(() =>
    fireGestureHandler(getByGestureTestId(`swipe:${name}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );

export const returnToApp = () =>
  runAction(() =>
    AppState.addEventListener.mock.calls
      .filter(
        (_call, index) =>
          AppState.addEventListener.mock.results[index].value.remove.mock.calls.length === 0,
      )
      .forEach(([, listener]) => listener('active')),
  );

/** Presses the control `name` twice, at one point and 120 ms apart, before the screen renders again. */
export const doubleTapControl = name => {
  const control = getControl(name);
  const nativeEvent = { pageX: 100, pageY: 100 };
  lastTapTime += 1000;
  return runAction(() => {
    fireEvent.press(control, { nativeEvent, timeStamp: lastTapTime - 120 });
    fireEvent.press(control, { nativeEvent, timeStamp: lastTapTime });
  });
};

/** Passes the file at `url` to the running app, as the system does. */
export const openFile = url => {
  const [onOpen] = currentServices.subscribeToOpenedFiles.mock.lastCall;
  return runAction(() => onOpen(url));
};
