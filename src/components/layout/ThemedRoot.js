import { useMemo } from 'react';
import { StatusBar, View } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { useAppTheme, useStyles } from '../../theme/theme';

/** Applies the theme to the app's background, the status bar and Paper's components. */
const ThemedRoot = ({ children }) => {
  const { isDark, colors } = useAppTheme();
  const styles = useStyles(buildStyles);
  const paperTheme = useMemo(() => {
    const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary: colors.accent, backdrop: colors.scrim },
    };
  }, [isDark, colors]);

  return (
    <PaperProvider theme={paperTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View style={styles.root}>{children}</View>
    </PaperProvider>
  );
};

const buildStyles = colors => ({
  root: { flex: 1, backgroundColor: colors.background },
});

export default ThemedRoot;
