import '../support/mockNativeModules';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { dateTimePicker } from '../../src/services/dateTimePicker';

const INITIAL_DATE = new Date(2027, 4, 15, 8, 0);
const PICKED_DATE = new Date(2027, 4, 15, 8, 8);

if (Platform.OS === 'android') {
  const { open } = NativeModules.RNCTimePicker;
  const openTimeDialog = () =>
    dateTimePicker.openDialog({ mode: 'time', value: INITIAL_DATE, is24Hour: true });

  test('the dialog resolves to the picked time', async () => {
    open.mockResolvedValueOnce({ action: 'timeSetAction', timestamp: PICKED_DATE.getTime() });

    expect(await openTimeDialog()).toEqual(PICKED_DATE);
  });

  test('a dismissed dialog resolves to null', async () => {
    open.mockResolvedValueOnce({ action: 'dismissedAction' });

    expect(await openTimeDialog()).toBeNull();
  });

  test('a dialog that cannot be presented rejects', async () => {
    open.mockRejectedValueOnce(new Error('E_NO_ACTIVITY'));

    await expect(openTimeDialog()).rejects.toThrow('E_NO_ACTIVITY');
  });
} else {
  const renderSpinner = onChange =>
    render(
      <dateTimePicker.Spinner
        mode="time"
        value={INITIAL_DATE}
        locale="ja-JP"
        onChange={onChange}
      />,
    );

  test("the picker is a spinner in the app's language", () => {
    renderSpinner(jest.fn());

    expect(screen.root.props).toMatchObject({ displayIOS: 'spinner', locale: 'ja-JP' });
  });

  test('the spinner reports the picked time as a Date', () => {
    const onChange = jest.fn();
    renderSpinner(onChange);

    fireEvent(screen.root, 'change', { nativeEvent: { timestamp: PICKED_DATE.getTime() } });

    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
  });
}
