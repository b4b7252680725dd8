import { sumBy } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/display/Badge';
import IconText from '../../../components/text/IconText';
import { hasMembers } from '../../../domain/groups/groupViews';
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

/** What to know before applying a proposal, and the figures by which to compare it with the next. */
const ArrangementSummary = ({ proposal: { arrangement, splitTeamNames, hasHistory } }) => {
  const { t, formatList } = useLocale();
  const occupiedGroups = arrangement.filter(hasMembers);
  const newGroupCount = arrangement.filter(group => group.isNew).length;
  const hasExistingGroups = newGroupCount < arrangement.length;
  const repeatCount = sumBy(arrangement, group => group.repeatedPairs.length);
  const means = occupiedGroups.map(group => group.meanHandicap);

  return (
    <View aria-live="polite" style={styles.summary}>
      {hasExistingGroups && newGroupCount > 0 && (
        <IconText
          icon="alert-outline"
          color="warning"
          text={t('pairing.needsMoreGroups', { count: newGroupCount, total: arrangement.length })}
        />
      )}
      {splitTeamNames.length > 0 && (
        <IconText
          icon="alert-outline"
          color="warning"
          text={t('pairing.splitTeams', { names: formatList(splitTeamNames) })}
        />
      )}
      {hasHistory && repeatCount === 0 && <Badge tone="success" label={t('pairing.noRepeats')} />}
      {repeatCount > 0 && (
        <Badge tone="warning" label={t('pairing.repeatCount', { count: repeatCount })} />
      )}
      {means.length > 1 && !means.includes(null) && <Badge label={describeMeans(t, means)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});

export default ArrangementSummary;
