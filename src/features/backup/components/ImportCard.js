import { memo } from 'react';
import { View } from 'react-native';
import SegmentedControl from '../../../components/controls/SegmentedControl';
import Badge from '../../../components/display/Badge';
import Card from '../../../components/display/Card';
import AppText from '../../../components/text/AppText';
import { summarizeVersion } from '../../../domain/backup/competitionCopies';
import { useLocale } from '../../../i18n/locale';
import { useStyles } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { describeDifferences, describeVersion } from '../versionTexts';

const STATUS_TONES = { new: 'success', unchanged: 'neutral', different: 'warning' };
const RESOLUTIONS = ['keepMine', 'replace', 'keepBoth'];

/** One competition of a backup, with the choice of what to do when it differs from the phone's. */
const ImportCard = ({ entry, resolution, onResolve }) => {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles(buildStyles);
  const { id, data, status, storedVersion, differences } = entry;
  const { name } = data.competition;
  const options = RESOLUTIONS.map(value => {
    const label = t(`backup.resolutions.${value}`);
    return { value, label, accessibilityLabel: t('backup.resolutionFor', { name, label }) };
  });

  return (
    <Card>
      <View style={styles.summary}>
        <Badge label={t(`backup.statuses.${status}`)} tone={STATUS_TONES[status]} />
        {status === 'different' && (
          <AppText variant="labelStrong" color="secondaryText">
            {t('backup.fileVersion')}
          </AppText>
        )}
        <AppText variant="heading">{name}</AppText>
        <AppText variant="detail" color="secondaryText">
          {describeVersion(locale, summarizeVersion(data))}
        </AppText>
      </View>
      {status === 'different' && (
        <>
          <View style={styles.storedVersion}>
            <AppText variant="labelStrong" color="secondaryText">
              {t('backup.storedVersion')}
            </AppText>
            <AppText variant="bodyStrong">{storedVersion.name}</AppText>
            <AppText variant="detail" color="secondaryText">
              {describeVersion(locale, storedVersion)}
            </AppText>
            <AppText variant="detail">{describeDifferences(locale, differences)}</AppText>
          </View>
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

const buildStyles = colors => ({
  storedVersion: {
    gap: spacing.xxs,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  summary: { alignItems: 'flex-start', gap: spacing.xxs },
});

export default memo(ImportCard);
