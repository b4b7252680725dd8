import { StyleSheet, View } from 'react-native';
import Touchable from '../../../components/controls/Touchable';
import Badge from '../../../components/display/Badge';
import AppText from '../../../components/text/AppText';
import { useLocale } from '../../../i18n/locale';
import { fontWeight, size } from '../../../theme/tokens';
import { getStatusBadge } from '../prizeOptions';

const MIN_WIDTH = 104;

/** The status of the prize `name`, over its next `action`, which is `{ label, onPress }` or null. */
const StatusButton = ({ name, status, action }) => {
  const { t } = useLocale();
  const badge = <Badge {...getStatusBadge(t, status)} />;
  if (action === null) {
    return <View style={styles.column}>{badge}</View>;
  }
  return (
    <Touchable label={`${name}: ${action.label}`} onPress={action.onPress} style={styles.column}>
      {badge}
      <AppText variant="caption" color="secondaryText" style={styles.action}>
        {action.label}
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
