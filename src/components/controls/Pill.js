import { useStyles } from '../../theme/theme';
import { radius, size, spacing } from '../../theme/tokens';
import Icon from '../display/Icon';
import AppText from '../text/AppText';
import Touchable from './Touchable';

/** A filter (`role="radio"`), a toggle (`role="checkbox"`) or, by default, a small button. */
const Pill = ({ label, count, icon, isSelected, isPrimary = isSelected, ...touchableProps }) => {
  const styles = useStyles(buildStyles);
  const color = isPrimary ? 'onAccent' : 'text';
  const text = count === undefined ? label : `${label} ${count}`;
  return (
    <Touchable
      label={text}
      aria-checked={isSelected}
      style={[styles.pill, isPrimary && styles.primary]}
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
    maxWidth: '100%',
    minHeight: size.touchTarget,
    minWidth: size.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  primary: { borderColor: colors.accent, backgroundColor: colors.accent },
});

export default Pill;
