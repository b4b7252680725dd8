import { StyleSheet, Text } from 'react-native';
import { useAppTheme } from '../../theme/theme';
import { fontFamily, getMaxFontScale, typography } from '../../theme/tokens';

/** `variant` is a key of `typography`, and `color` is a key of the theme's colors. */
const AppText = ({ variant = 'body', color = 'text', align, style, ...textProps }) => {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[styles.text, typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, fontFamily },
});

export default AppText;
