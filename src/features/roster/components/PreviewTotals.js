import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/Badge';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { groupBy } from '../../../utils/collections';
import { getDisplayedStatus, getStatusBadge } from '../rosterLabels';

const PreviewTotals = ({ items }) => {
  const { t } = useLocale();
  return (
    <View style={styles.totals}>
      {Array.from(groupBy(items, getDisplayedStatus), ([status, statusItems]) => {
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
