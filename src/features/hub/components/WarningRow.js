import Touchable from '../../../components/controls/Touchable';
import Icon from '../../../components/display/Icon';
import AppText from '../../../components/text/AppText';
import { useStyles } from '../../../theme/theme';
import { size, spacing } from '../../../theme/tokens';

const WarningRow = ({ text, actionLabel, onPress }) => {
  const styles = useStyles(buildStyles);
  return (
    <Touchable label={text} accessibilityHint={actionLabel} onPress={onPress} style={styles.row}>
      <Icon name="alert-outline" color="warning" />
      <AppText style={styles.text}>{text}</AppText>
      <AppText variant="labelStrong" color="warning" style={styles.action}>
        {actionLabel}
      </AppText>
    </Touchable>
  );
};

const buildStyles = colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.warningTint,
  },
  text: { flexGrow: 1, flexBasis: '50%' },
  action: { textDecorationLine: 'underline' },
});

export default WarningRow;
