import { memo } from 'react';
import { View } from 'react-native';
import Card from '../../../components/display/Card';
import AppText from '../../../components/text/AppText';
import IconText from '../../../components/text/IconText';
import { useLocale } from '../../../i18n/locale';
import { useStyles } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { describeGroupStart, getGroupName } from '../../core/labels';
import { formatMeanHandicap, getPairName } from '../pairingLabels';
import MemberDetails from './MemberDetails';

/** One group of an arrangement that has not been applied yet. */
const PreviewGroupCard = ({ group }) => {
  const { t } = useLocale();
  const styles = useStyles(buildStyles);
  const { members, lockedIds, meanHandicap, repeatedPairs } = group;
  const groupName = getGroupName(t, group);

  const describeRepeat = ({ playerIds, meetingCount }) => {
    const players = members.filter(member => playerIds.includes(member.id));
    return t('pairing.repeatedPair', { pair: getPairName(t, players), count: meetingCount });
  };

  return (
    <Card testID={`preview:${groupName}`}>
      <View style={styles.header}>
        <AppText variant="bodyStrong" role="heading">
          {groupName}
        </AppText>
        <AppText variant="bodyStrong" color="accentText">
          {describeGroupStart(t, group)}
        </AppText>
      </View>
      {members.map(player => (
        <View key={player.id} style={styles.member}>
          <AppText style={styles.name}>{player.name}</AppText>
          <MemberDetails player={player} isLocked={lockedIds.includes(player.id)} />
        </View>
      ))}
      {members.length === 0 && (
        <AppText variant="detail" color="secondaryText">
          {t('pairing.emptyGroup')}
        </AppText>
      )}
      {(meanHandicap !== null || repeatedPairs.length > 0) && (
        <View style={styles.figures}>
          {meanHandicap !== null && (
            <IconText
              icon="scale-balance"
              color="text"
              text={t('pairing.meanHandicap', { handicap: formatMeanHandicap(meanHandicap) })}
            />
          )}
          {repeatedPairs.map(pair => (
            <IconText
              key={pair.playerIds.join()}
              icon="repeat"
              color="warning"
              text={describeRepeat(pair)}
            />
          ))}
        </View>
      )}
    </Card>
  );
};

const buildStyles = colors => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  member: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1 },
  figures: {
    gap: spacing.xxs,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});

export default memo(PreviewGroupCard);
