import './support/mockNativeModules';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { nativeSqlite, resetNativeSqlite } from './support/nativeSqlite';
import { fillField, pressControls, runAction } from './support/renderApp';

const selectRecords = sql => nativeSqlite.execute('fairday.sqlite', sql).results;

const startEntryPoint = async () => {
  await resetNativeSqlite();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'Fairday');
  const RootComponent = getRootComponent();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'performance', 'hrtime'] });
  render(<RootComponent />);
  await runAction(() => {});
};

const pickDate = async date => {
  const timestamp = new Date(`${date}T12:00`).getTime();
  if (Platform.OS === 'android') {
    NativeModules.RNCDatePicker.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp });
    await pressControls('Date');
    return;
  }
  await pressControls('Date');
  const nativePicker = screen.UNSAFE_getByType('RNDateTimePicker');
  await runAction(() => fireEvent(nativePicker, 'change', { nativeEvent: { timestamp } }));
  await pressControls('Done');
};

test("the phone's entry point creates a competition, and deletes it with its records", async () => {
  await startEntryPoint();

  await pressControls('Create competition');
  await fillField('Name', 'May Medal');
  await pickDate('2027-05-15');
  await pressControls('Save', 'To-do', 'Add starter tasks', 'Back');
  expect(selectRecords('SELECT name, date FROM competitions')).toEqual([
    { name: 'May Medal', date: '2027-05-15' },
  ]);
  expect(selectRecords('SELECT id FROM tasks')).toHaveLength(8);

  await pressControls('Menu', 'Delete', 'Delete');
  expect(screen.getByText('No competitions yet')).toBeOnTheScreen();
  expect(selectRecords('SELECT id FROM tasks')).toEqual([]);
});
