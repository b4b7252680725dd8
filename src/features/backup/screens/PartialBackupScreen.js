import Screen from '../../../components/layout/Screen';
import AppText from '../../../components/text/AppText';
import { MAX_BACKUP_MEGABYTES } from '../../../domain/backup/backupFile';
import { useLocale } from '../../../i18n/locale';
import CompetitionSelection from '../components/CompetitionSelection';
import { useStoredCompetitions } from '../useStoredCompetitions';

/** Opens in place of the share dialog when all the data does not fit in one file. */
const PartialBackupScreen = () => {
  const { t } = useLocale();
  const competitions = useStoredCompetitions();
  return (
    <Screen title={t('backup.partialTitle')}>
      <CompetitionSelection competitions={competitions} fileTitle={t('backup.fileTitles.partial')}>
        <AppText>{t('backup.partialMessage', { max: MAX_BACKUP_MEGABYTES })}</AppText>
      </CompetitionSelection>
    </Screen>
  );
};

export default PartialBackupScreen;
