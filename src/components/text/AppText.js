import { Platform, StyleSheet, Text } from 'react-native';
import { useAppTheme } from '../../theme/theme';
import { fontFamily, fontWeight, getMaxFontScale, typography } from '../../theme/tokens';

const ANDROID_9_API_LEVEL = 28;

/** Below Android 9, a weight under 700 is drawn as regular. */
const getFontWeight = variant => {
  const weight = typography[variant].fontWeight;
  const lacksSemibold = Platform.OS === 'android' && Platform.Version < ANDROID_9_API_LEVEL;
  return weight === fontWeight.semibold && lacksSemibold ? fontWeight.bold : weight;
};

/** `variant` is a key of `typography`, and `color` is a key of the theme's colors. */
const AppText = ({ variant = 'body', color = 'text', align, style, ...textProps }) => {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], fontWeight: getFontWeight(variant), textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, fontFamily },
});

export default AppText;
