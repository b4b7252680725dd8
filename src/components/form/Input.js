import { clamp, sumBy } from 'es-toolkit/math';
import { useState } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';
import { useAppTheme, useStyles } from '../../theme/theme';
import { fontFamily, getMaxFontScale, radius, size, spacing, typography } from '../../theme/tokens';

const MIN_LINE_COUNT = 3;
const MAX_LINE_COUNT = 12;
/** An estimate between Japanese and English text. An input that is too short scrolls. */
const CHARACTERS_PER_LINE = 28;

/** On iOS, an uncontrolled multiline input that starts empty does not grow by itself. */
const getMultilineHeight = (text, fontScale) => {
  const countWrappedLines = line => Math.ceil((line.length * fontScale) / CHARACTERS_PER_LINE) || 1;
  const lineCount = clamp(
    sumBy(text.split('\n'), countWrappedLines),
    MIN_LINE_COUNT,
    MAX_LINE_COUNT,
  );
  const lineHeight = typography.body.lineHeight * Math.min(fontScale, getMaxFontScale('body'));
  return lineCount * lineHeight + spacing.xl;
};

/**
 * An uncontrolled text input: writing text back while it is typed interrupts Japanese and Chinese
 * composition. Pass the current text as `initialText`; it is read on mount and on a change of
 * theme or font scale. To replace the text, remount the input with a new `key`.
 */
const Input = ({ label, initialText = '', hasError = false, style, ...inputProps }) => {
  const { colors } = useAppTheme();
  const styles = useStyles(buildInputStyles);
  const { fontScale } = useWindowDimensions();
  const [defaults, setDefaults] = useState({ colors, fontScale, text: initialText });
  // Fabric resets the native text to defaultValue when the text's color or size changes.
  if (defaults.colors !== colors || defaults.fontScale !== fontScale) {
    setDefaults({ colors, fontScale, text: initialText });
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
        inputProps.multiline && [
          styles.multiline,
          { minHeight: getMultilineHeight(initialText, fontScale) },
        ],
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
  multiline: { paddingTop: spacing.sm, textAlignVertical: 'top' },
  error: { borderColor: colors.error },
});

export default Input;
