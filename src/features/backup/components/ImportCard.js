import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import SegmentedControl from '../../../components/controls/SegmentedControl';
import Badge from '../../../components/display/Badge';
import Card from '../../../components/display/Card';
import AppText from '../../../components/text/AppText';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { joinDetails } from '../../core/labels';

const STATUS_TONES = { new: 'success', unchanged: 'neutral', different: 'warning' };
const RESOLUTIONS = ['keepMine', 'replace', 'keepBoth'];

/** One competition of a backup, with the choice of what to do when it differs from the phone's. */
const ImportCard = ({ data, status, resolution, onResolve }) => {
  const { t, formatDate } = useLocale();
  const { id, name, date } = data.competition;
  const options = RESOLUTIONS.map(value => {
    const label = t(`backup.resolutions.${value}`);
    return { value, label, accessibilityLabel: t('backup.resolutionFor', { name, label }) };
  });

  return (
    <Card>
      <View style={styles.summary}>
        <Badge label={t(`backup.statuses.${status}`)} tone={STATUS_TONES[status]} />
        <AppText variant="heading">{name}</AppText>
        <AppText variant="detail" color="secondaryText">
          {joinDetails(
            formatDate(date),
            t('backup.participantCount', { count: data.participants.length }),
          )}
        </AppText>
      </View>
      {status === 'different' && (
        <>
          <SegmentedControl
            options={options}
            value={resolution}
            onChange={value => onResolve(id, value)}
          />
          <AppText variant="detail" color={resolution === 'replace' ? 'error' : 'secondaryText'}>
            {t(`backup.resolutionHints.${resolution}`)}
          </AppText>
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start', gap: spacing.xxs },
});

export default memo(ImportCard);
