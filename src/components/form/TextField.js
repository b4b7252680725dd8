import { useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useLocale } from '../../i18n/locale';
import FieldFrame from './FieldFrame';
import Input from './Input';

const INPUT_PROPS_BY_TYPE = {
  text: {},
  name: { autoCapitalize: 'words' },
  multiline: { multiline: true },
  integer: { keyboardType: 'number-pad' },
  decimal: { keyboardType: 'decimal-pad' },
  // The decimal keypads have no sign key.
  signedNumber: {
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', default: 'phone-pad' }),
  },
  phone: { keyboardType: 'phone-pad' },
  email: { keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false },
};

const NEXT_KEY_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};
const DONE_KEY_PROPS = { returnKeyType: 'done' };

/** Returns the props of Input that select the keyboard of `type` and its return key. */
export const getKeyboardProps = (t, type, isLast) => ({
  // iOS keypads have no return key. React Native adds a button, in English by default.
  inputAccessoryViewButtonLabel: isLast ? t('common.done') : t('common.next'),
  ...INPUT_PROPS_BY_TYPE[type],
  ...(type !== 'multiline' && (isLast ? DONE_KEY_PROPS : NEXT_KEY_PROPS)),
});

/**
 * `type` selects the keyboard. Return moves to the next field, or with `isLast` closes the
 * keyboard. `formatValue` turns a stored value into the initial text.
 */
const TextField = ({
  name,
  type = 'text',
  isLast = false,
  formatValue = String,
  placeholder,
  autoFocus,
  ...frameProps
}) => {
  const { t } = useLocale();
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame name={name} error={fieldState.error} {...frameProps}>
      <Input
        ref={field.ref}
        label={frameProps.label}
        initialText={
          typeof field.value === 'number' ? formatValue(field.value) : (field.value ?? '')
        }
        placeholder={placeholder}
        autoFocus={autoFocus}
        hasError={fieldState.invalid}
        onChangeText={text => field.onChange(text === '' ? null : text)}
        onBlur={field.onBlur}
        {...getKeyboardProps(t, type, isLast)}
      />
    </FieldFrame>
  );
};

export default TextField;
