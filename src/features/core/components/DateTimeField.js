import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../../components/controls/Button';
import { recordSystemPress } from '../../../components/controls/ignoreRepeatedPress';
import PickerField from '../../../components/form/PickerField';
import BottomPanel from '../../../components/overlay/BottomPanel';
import { useLocale } from '../../../i18n/locale';
import { toDateObject, toDateString, toTimeString } from '../../../utils/dateTime';
import { callService } from '../callService';
import { useServices } from '../services';

/** A time picker needs a date. No time zone changes its clocks on this one. */
const TIME_PICKER_DATE = '2001-01-10';

const MODES = {
  date: {
    icon: 'calendar-blank-outline',
    toPickerValue: date => toDateObject(date ?? toDateString(new Date())),
    toFieldValue: toDateString,
  },
  time: {
    icon: 'clock-outline',
    toPickerValue: time => toDateObject(TIME_PICKER_DATE, time ?? '08:00'),
    toFieldValue: toTimeString,
  },
};

/** `mode` is "date" or "time". While the field is empty, the picker opens at `suggestedValue`. */
const DateTimeField = ({ name, mode, suggestedValue, ...pickerProps }) => {
  const { t, languageTag, uses24HourClock, formatDate, formatTime } = useLocale();
  const { dateTimePicker } = useServices();
  const dispatch = useDispatch();
  const { field, fieldState } = useController({ name });
  // The spinner's Date while its panel is open, otherwise null.
  const [draft, setDraft] = useState(null);
  const { icon, toPickerValue, toFieldValue } = MODES[mode];

  const openAndroidDialog = async value => {
    Keyboard.dismiss();
    const { result: pickedValue } = await dispatch(
      callService('openDateTimePicker', 'common.pickerUnavailable', () =>
        dateTimePicker.openDialog({ mode, value, is24Hour: uses24HourClock }),
      ),
    );
    recordSystemPress();
    if (pickedValue) {
      field.onChange(toFieldValue(pickedValue));
    }
  };

  const handlePress = () => {
    const openPicker = Platform.OS === 'android' ? openAndroidDialog : setDraft;
    openPicker(toPickerValue(field.value ?? suggestedValue));
  };

  const handleDone = () => {
    field.onChange(toFieldValue(draft));
    setDraft(null);
  };

  return (
    <>
      <PickerField
        name={name}
        icon={icon}
        valueText={field.value && (mode === 'date' ? formatDate : formatTime)(field.value)}
        error={fieldState.error}
        onPress={handlePress}
        onClear={pickerProps.isRequired ? undefined : () => field.onChange(null)}
        {...pickerProps}
      />
      {draft && (
        <BottomPanel
          title={pickerProps.label}
          footer={<Button label={t('common.done')} onPress={handleDone} />}
          onDismiss={() => setDraft(null)}
        >
          <View style={styles.spinner}>
            <dateTimePicker.Spinner
              mode={mode}
              value={draft}
              locale={languageTag}
              onChange={setDraft}
            />
          </View>
        </BottomPanel>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  spinner: { alignItems: 'center' },
});

export default DateTimeField;
