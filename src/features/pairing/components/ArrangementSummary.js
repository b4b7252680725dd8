import { sumBy } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/display/Badge';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { formatMeanHandicap } from '../pairingLabels';

const describeMeans = (t, means) => {
  const min = formatMeanHandicap(Math.min(...means));
  const max = formatMeanHandicap(Math.max(...means));
  return min === max
    ? t('pairing.equalMeans', { handicap: min })
    : t('pairing.meanRange', { min, max });
};

/** The figures by which the organiser compares one arrangement with the next. */
const ArrangementSummary = ({ arrangement }) => {
  const { t } = useLocale();
  const repeatCount = sumBy(arrangement, group => group.repeatedPairs.length);
  const means = arrangement.map(group => group.meanHandicap).filter(mean => mean !== null);
  return (
    <View aria-live="polite" style={styles.summary}>
      {repeatCount === 0 ? (
        <Badge tone="success" label={t('pairing.noRepeats')} />
      ) : (
        <Badge tone="warning" label={t('pairing.repeatCount', { count: repeatCount })} />
      )}
      {means.length > 1 && <Badge label={describeMeans(t, means)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});

export default ArrangementSummary;
