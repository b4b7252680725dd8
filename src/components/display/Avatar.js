import { View } from 'react-native';
import { useStyles } from '../../theme/theme';
import { radius } from '../../theme/tokens';
import AppText from '../text/AppText';

const DIAMETER = 40;
const SMALL_DIAMETER = 30;

const Avatar = ({ name, isSmall = false }) => {
  const styles = useStyles(buildStyles);
  return (
    <View aria-hidden style={[styles.circle, isSmall && styles.small]}>
      <AppText
        variant={isSmall ? 'labelStrong' : 'bodyStrong'}
        color="accentText"
        allowFontScaling={false}
      >
        {String.fromCodePoint(name.codePointAt(0)).toUpperCase()}
      </AppText>
    </View>
  );
};

const buildStyles = colors => ({
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accentTint,
  },
  small: { width: SMALL_DIAMETER, height: SMALL_DIAMETER },
});

export default Avatar;
