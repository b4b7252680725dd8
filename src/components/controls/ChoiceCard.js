import { useStyles } from '../../theme/theme';
import { size, spacing } from '../../theme/tokens';
import Card from '../display/Card';
import LabelWithDetail from '../text/LabelWithDetail';
import SelectionIcon from './SelectionIcon';

/** One option of a single (`role="radio"`) or multiple (`role="checkbox"`) choice. */
const ChoiceCard = ({ label, detail, role = 'radio', isSelected, onPress }) => {
  const styles = useStyles(buildStyles);
  return (
    <Card
      role={role}
      label={label}
      accessibilityHint={detail}
      aria-checked={isSelected}
      isPadded={false}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <SelectionIcon type={role} isSelected={isSelected} />
      <LabelWithDetail label={label} detail={detail} />
    </Card>
  );
};

const buildStyles = colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.button,
    padding: spacing.sm,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});

export default ChoiceCard;
