import { useStyles } from '../../theme/theme';
import { radius, size, spacing } from '../../theme/tokens';
import Icon from '../display/Icon';
import AppText from '../text/AppText';
import Touchable from './Touchable';

/** A filter (`role="radio"`), a toggle (`role="checkbox"`) or, by default, a small button. */
const Pill = ({ label, count, icon, isSelected, ...touchableProps }) => {
  const styles = useStyles(buildStyles);
  const color = isSelected ? 'onAccent' : 'text';
  const text = count === undefined ? label : `${label} ${count}`;
  return (
    <Touchable
      label={text}
      aria-checked={isSelected}
      style={[styles.pill, isSelected && styles.selected]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={size.iconSmall} color={color} />}
      <AppText variant="labelStrong" color={color}>
        {text}
      </AppText>
    </Touchable>
  );
};

const buildStyles = colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
});

export default Pill;
