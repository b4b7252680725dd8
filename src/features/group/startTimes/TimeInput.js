import { useState } from 'react';
import Input from '../../../components/form/Input';
import { getKeyboardProps } from '../../../components/form/TextField';
import { parseTypedTime } from '../../../domain/groups/parseTypedTime';
import { useLocale } from '../../../i18n/locale';
import { isTimeString } from '../../../utils/dateTime';

/**
 * Types a time into `field`, a result of useController. Its value is HH:mm, null when the input is
 * empty, or else the unreadable text. `firstTeeTime` is that of parseTypedTime.
 */
const TimeInput = ({ field, firstTeeTime, isLast = false, ...inputProps }) => {
  const { t, formatTime, uses24HourClock } = useLocale();
  // Input is uncontrolled, so it remounts on blur to show "130" as it was read: "1:30 PM".
  const [valueAtBlur, setValueAtBlur] = useState(field.value);

  const [typedValue, setTypedValue] = useState(field.value);
  const [replacementCount, setReplacementCount] = useState(0);
  // It also remounts when a menu has replaced the value.
  if (field.value !== typedValue) {
    setTypedValue(field.value);
    setReplacementCount(replacementCount + 1);
  }

  const handleChangeText = text => {
    const value = parseTypedTime(text, { uses24HourClock, firstTeeTime }) ?? (text || null);
    setTypedValue(value);
    field.onChange(value);
  };

  return (
    <Input
      key={`${replacementCount} ${valueAtBlur}`}
      initialText={isTimeString(field.value) ? formatTime(field.value) : (field.value ?? '')}
      selectTextOnFocus
      onChangeText={handleChangeText}
      onBlur={() => setValueAtBlur(field.value)}
      {...getKeyboardProps(t, 'integer', isLast)}
      {...inputProps}
    />
  );
};

export default TimeInput;
