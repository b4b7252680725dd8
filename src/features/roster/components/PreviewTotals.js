import { groupBy, sortBy } from 'es-toolkit/array';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/display/Badge';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { getDisplayedStatus, getStatusBadge } from '../rosterLabels';

const PreviewTotals = ({ items, missingCount }) => {
  const { t } = useLocale();
  const itemsByStatus = groupBy(sortBy(items, ['rank']), getDisplayedStatus);

  return (
    <View style={styles.totals}>
      {Object.entries(itemsByStatus).map(([status, statusItems]) => {
        const { label, tone } = getStatusBadge(t, status);
        return <Badge key={status} label={`${label} ${statusItems.length}`} tone={tone} />;
      })}
      {items.length > 0 && missingCount > 0 && (
        <Badge label={`${t('roster.missing')} ${missingCount}`} tone="neutral" />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});

export default PreviewTotals;
