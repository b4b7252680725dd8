import SelectionIcon from '../../../components/controls/SelectionIcon';
import Touchable from '../../../components/controls/Touchable';
import AppText from '../../../components/text/AppText';
import { useStyles } from '../../../theme/theme';
import { radius, size, spacing } from '../../../theme/tokens';

/** A check box that fills half a row. Screen readers announce `name` before `label`. */
const CheckButton = ({ name, label, isChecked, ...touchableProps }) => {
  const styles = useStyles(buildStyles);
  return (
    <Touchable
      role="checkbox"
      label={`${name}: ${label}`}
      aria-checked={isChecked}
      style={[styles.button, isChecked && styles.checked]}
      {...touchableProps}
    >
      <SelectionIcon type="checkbox" isSelected={isChecked} selectedColor="success" />
      <AppText variant="bodyStrong" color={isChecked ? 'success' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
};

const buildStyles = colors => ({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    // Yoga takes this percentage of the card, padding included. Two buttons must fit one row.
    minWidth: '44%',
    maxWidth: '100%',
    minHeight: size.input,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    backgroundColor: colors.raisedSurface,
  },
  checked: { borderColor: colors.success, backgroundColor: colors.successTint },
});

export default CheckButton;
