import { View } from 'react-native';
import { useStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import Touchable from '../controls/Touchable';

/** An outlined surface. With `onPress` it is a control, and needs a `label`. */
const Card = ({ isPadded = true, style, ...containerProps }) => {
  const styles = useStyles(buildStyles);
  const Container = containerProps.onPress ? Touchable : View;
  return <Container style={[styles.card, isPadded && styles.padded, style]} {...containerProps} />;
};

const buildStyles = colors => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.md, gap: spacing.xs },
});

export default Card;
