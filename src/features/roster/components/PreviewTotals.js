import { groupBy } from 'es-toolkit/array';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/display/Badge';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { getDisplayedStatus, getStatusBadge } from '../rosterLabels';

const PreviewTotals = ({ items }) => {
  const { t } = useLocale();
  return (
    <View style={styles.totals}>
      {Object.entries(groupBy(items, getDisplayedStatus)).map(([status, statusItems]) => {
        const { label, tone } = getStatusBadge(t, status);
        return <Badge key={status} label={`${label} ${statusItems.length}`} tone={tone} />;
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});

export default PreviewTotals;
