import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { joinDetails } from '../../core/labels';
import { useToday } from '../../core/useClock';
import { selectHubCounts } from '../hubSelectors';
import Tile from './Tile';

const HubTiles = () => {
  const { t } = useLocale();
  const today = useToday();
  const counts = useSelector(state => selectHubCounts(state, today), shallowEqual);

  /** The Tile props for a `total` followed, when `remainingCount` is not zero, by what is left. */
  const describeProgress = (total, remainingKey, remainingCount) => ({
    summary: joinDetails(total, remainingCount > 0 && t(remainingKey, { count: remainingCount })),
    needsAttention: remainingCount > 0,
  });

  return (
    <View testID="tiles" style={styles.grid}>
      <Tile
        routeName="Participants"
        icon="account-group-outline"
        label={t('hub.participants')}
        summary={t('competition.attendingCount', counts)}
      />
      <Tile
        routeName="Groups"
        icon="golf"
        label={t('hub.groups')}
        {...describeProgress(
          t('hub.groupCount', { count: counts.groupCount }),
          'hub.ungroupedCount',
          counts.ungroupedCount,
        )}
      />
      <Tile
        routeName="Cars"
        icon="car-outline"
        label={t('hub.cars')}
        {...describeProgress(
          t('hub.carCount', { count: counts.carCount }),
          'hub.noRideCount',
          counts.noRideCount,
        )}
      />
      <Tile
        routeName="Prizes"
        icon="trophy-outline"
        label={t('hub.prizes')}
        summary={t('hub.readyPrizeCount', counts)}
      />
      <Tile
        routeName="RunSheet"
        icon="timeline-clock-outline"
        label={t('hub.runSheet')}
        summary={t('hub.entryCount', { count: counts.runSheetItemCount })}
      />
      <Tile
        routeName="Message"
        icon="email-outline"
        label={t('hub.message')}
        summary={t('hub.recipientCount', { count: counts.attendingCount })}
      />
      <Tile
        routeName="Tasks"
        icon="checkbox-marked-outline"
        label={t('hub.tasks')}
        {...describeProgress(
          t('hub.openTaskCount', { count: counts.openTaskCount }),
          'hub.overdueCount',
          counts.overdueTaskCount,
        )}
      />
      <Tile
        routeName="EditCompetition"
        icon="pencil-outline"
        label={t('competition.editTitle')}
        summary={t('hub.editHint')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

export default HubTiles;
