import { useStyles } from '../../theme/theme';
import { radius, size, spacing } from '../../theme/tokens';
import Touchable from '../controls/Touchable';
import IconText from '../text/IconText';
import BoardCell from './BoardCell';

const EmptySlot = ({ icon = 'plus', color, text, label, onPress }) => {
  const styles = useStyles(buildStyles);
  return (
    <BoardCell>
      <Touchable label={label} onPress={onPress} style={styles.target}>
        <IconText icon={icon} color={color} text={text} style={styles.outline} />
      </Touchable>
    </BoardCell>
  );
};

const buildStyles = colors => ({
  target: { minHeight: size.touchTarget, padding: spacing.xxs / 2 },
  outline: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radius.md,
  },
});

export default EmptySlot;
