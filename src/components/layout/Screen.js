import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../theme/theme';
import Header from './Header';

/** The frame of every screen. Lists and footers apply the bottom inset themselves. */
const Screen = ({ children, ...headerProps }) => {
  const styles = useStyles(buildStyles);
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <Header {...headerProps} />
      {children}
    </View>
  );
};

const buildStyles = colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
});

export default Screen;
