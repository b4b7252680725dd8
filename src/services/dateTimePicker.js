import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

/** `mode` is "date" or "time", and `value` is a Date. */
export const dateTimePicker = {
  /** Android only. Resolves to the chosen Date, or to null when the dialog is dismissed. */
  openDialog: ({ mode, value, is24Hour }) =>
    new Promise((resolve, reject) => {
      DateTimePickerAndroid.open({
        mode,
        value,
        is24Hour,
        onValueChange: (_event, date) => resolve(date),
        onDismiss: () => resolve(null),
        onError: reject,
      });
    }),

  /** iOS only. The spinner is the one style that follows `locale`. */
  Spinner: ({ mode, value, locale, onChange }) => (
    <DateTimePicker
      display="spinner"
      mode={mode}
      value={value}
      locale={locale}
      onValueChange={(_event, date) => onChange(date)}
    />
  ),
};
