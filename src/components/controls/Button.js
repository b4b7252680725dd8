import { useStyles } from '../../theme/theme';
import { radius, size, spacing } from '../../theme/tokens';
import Icon from '../display/Icon';
import AppText from '../text/AppText';
import Touchable from './Touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'onDanger',
  text: 'accentText',
};

const Button = ({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  style,
  ...touchableProps
}) => {
  const styles = useStyles(buildStyles);
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={label}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={color} />}
      <AppText variant={isCompact ? 'labelStrong' : 'bodyStrong'} color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
};

const buildStyles = colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: size.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.lg,
  },
  compact: { minHeight: size.touchTarget, paddingHorizontal: spacing.sm },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.inputBorder },
  danger: { backgroundColor: colors.danger },
  text: { paddingHorizontal: spacing.xs },
});

export default Button;
