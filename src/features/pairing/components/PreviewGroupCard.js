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
import PreviewMember from './PreviewMember';

/** One group of a proposal. It shows the values of the `fields` that have a rule. */
const PreviewGroupCard = ({ group, fields }) => {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles(buildStyles);
  const { members, lockedIds, meanHandicap, handicapCount, repeatedPairs } = group;
  const shownFields = fields.filter(field => field.groupingRule !== 'none');
  const groupName = getGroupName(t, group);

  const describeRepeat = ({ playerIds, meetingCount }) => {
    const players = members.filter(member => playerIds.includes(member.id));
    return t('pairing.repeatedPair', { pair: getPairName(t, players), count: meetingCount });
  };

  const describeMean = () =>
    t(handicapCount === members.length ? 'pairing.meanHandicap' : 'pairing.partialMeanHandicap', {
      handicap: formatMeanHandicap(meanHandicap),
      handicapCount,
      playerCount: members.length,
    });

  return (
    <Card testID={`preview:${groupName}`} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="bodyStrong" role="heading">
          {groupName}
        </AppText>
        <AppText variant="bodyStrong" color="accentText">
          {describeGroupStart(locale, group)}
        </AppText>
      </View>
      <View style={styles.grid}>
        {members.map(player => (
          <PreviewMember
            key={player.id}
            player={player}
            fields={shownFields}
            isLocked={lockedIds.includes(player.id)}
          />
        ))}
      </View>
      {members.length === 0 && (
        <AppText variant="detail" color="secondaryText">
          {t('pairing.emptyGroup')}
        </AppText>
      )}

      {meanHandicap !== null && <IconText icon="scale-balance" text={describeMean()} />}
      {repeatedPairs.map(pair => (
        <IconText
          key={pair.playerIds.join()}
          icon="repeat"
          color="warning"
          text={describeRepeat(pair)}
        />
      ))}
    </Card>
  );
};

const buildStyles = colors => ({
  card: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, gap: spacing.xxs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingBottom: spacing.xxs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xxs },
});

export default memo(PreviewGroupCard);
