import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { useStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';

/** `fraction` is from 0 to 1. The other props go to the bar's container. */
const ProgressBar = ({ fraction, ...viewProps }) => {
  const styles = useStyles(buildStyles);
  return (
    <View {...viewProps}>
      <PaperProgressBar progress={fraction} animatedValue={fraction} style={styles.track} />
    </View>
  );
};

const buildStyles = colors => ({
  track: { height: spacing.xs, borderRadius: radius.full, backgroundColor: colors.border },
});

export default ProgressBar;
