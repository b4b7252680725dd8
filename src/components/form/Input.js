import { useState } from 'react';
import { TextInput } from 'react-native';
import { useAppTheme, useStyles } from '../../theme/theme';
import { fontFamily, getMaxFontScale, radius, size, spacing, typography } from '../../theme/tokens';

/**
 * An uncontrolled text input: writing text back while it is typed interrupts Japanese and Chinese
 * composition. Pass the current text as `initialText`; it is read on mount and on a change of theme.
 * To replace the text, remount the input with a new `key`.
 */
const Input = ({ label, initialText = '', hasError = false, style, ...inputProps }) => {
  const { colors } = useAppTheme();
  const styles = useStyles(buildInputStyles);
  const [defaults, setDefaults] = useState({ colors, text: initialText });
  // Fabric resets the native text to defaultValue when the text color changes.
  if (defaults.colors !== colors) {
    setDefaults({ colors, text: initialText });
  }
  return (
    <TextInput
      aria-label={label}
      defaultValue={defaults.text}
      maxFontSizeMultiplier={getMaxFontScale('body')}
      placeholderTextColor={colors.tertiaryText}
      cursorColor={colors.accentText}
      style={[
        styles.box,
        styles.text,
        inputProps.multiline && styles.multiline,
        hasError && styles.error,
        style,
      ]}
      {...inputProps}
    />
  );
};

export const buildInputStyles = colors => ({
  box: {
    minWidth: 0,
    minHeight: size.input,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  text: { color: colors.text, fontFamily, fontSize: typography.body.fontSize },
  multiline: { minHeight: 2 * size.input, paddingTop: spacing.sm, textAlignVertical: 'top' },
  error: { borderColor: colors.error },
});

export default Input;
