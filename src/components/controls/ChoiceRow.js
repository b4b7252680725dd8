import { useStyles } from '../../theme/theme';
import { size, spacing } from '../../theme/tokens';
import LabelWithDetail from '../text/LabelWithDetail';
import SelectionIcon from './SelectionIcon';
import Touchable from './Touchable';

/** One option of a single (`role="radio"`) or multiple (`role="checkbox"`) choice. */
const ChoiceRow = ({ label, detail, role = 'radio', isSelected, onPress }) => {
  const styles = useStyles(buildStyles);
  return (
    <Touchable
      role={role}
      label={label}
      accessibilityHint={detail}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <SelectionIcon type={role} isSelected={isSelected} />
      <LabelWithDetail label={label} detail={detail} />
    </Touchable>
  );
};

const buildStyles = colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.row,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  selected: { backgroundColor: colors.accentTint },
});

export default ChoiceRow;
