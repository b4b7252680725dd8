import { useStyles } from '../../theme/theme';
import { radius, size, spacing } from '../../theme/tokens';
import Touchable from '../controls/Touchable';
import IconText from '../text/IconText';

const EmptySlot = ({ text, label, onPress }) => {
  const styles = useStyles(buildStyles);
  return (
    <Touchable label={label} onPress={onPress} style={styles.slot}>
      <IconText icon="plus" text={text} />
    </Touchable>
  );
};

const buildStyles = colors => ({
  slot: {
    justifyContent: 'center',
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radius.md,
  },
});

export default EmptySlot;
