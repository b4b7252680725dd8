import { StyleSheet, View } from 'react-native';
import Touchable from '../../../components/controls/Touchable';
import Badge from '../../../components/display/Badge';
import AppText from '../../../components/text/AppText';
import { getNextPrizeStatus } from '../../../domain/prizes/prizes';
import { useLocale } from '../../../i18n/locale';
import { fontWeight, size } from '../../../theme/tokens';
import { getStatusBadge } from '../prizeOptions';

const MIN_WIDTH = 104;

/** The status of the prize `name`, over the action that advances it. */
const StatusButton = ({ name, status, onChange }) => {
  const { t } = useLocale();
  const nextStatus = getNextPrizeStatus(status);
  const badge = <Badge {...getStatusBadge(t, status)} />;
  if (nextStatus === null) {
    return <View style={styles.column}>{badge}</View>;
  }
  const actionLabel = t(`prize.markAs.${nextStatus}`);
  return (
    <Touchable
      label={`${name}: ${actionLabel}`}
      onPress={() => onChange(nextStatus)}
      style={styles.column}
    >
      {badge}
      <AppText variant="caption" color="secondaryText" style={styles.action}>
        {actionLabel}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  column: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: MIN_WIDTH,
    minHeight: size.touchTarget,
  },
  action: { fontWeight: fontWeight.regular, textDecorationLine: 'underline' },
});

export default StatusButton;
