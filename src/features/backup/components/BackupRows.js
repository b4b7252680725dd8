import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import LinkCard from '../../../components/list/LinkCard';
import { useLocale } from '../../../i18n/locale';
import { selectSettings } from '../../core/settingsSlice';
import { useFullBackup } from '../useFullBackup';

/** The "Back up all data" and "Restore" rows of Settings. */
const BackupRows = () => {
  const { t, formatDate } = useLocale();
  const handleBackUp = useFullBackup();
  const navigation = useNavigation();
  const { lastBackupDate } = useSelector(selectSettings);
  // The share dialog does not report whether the file was saved, so the text claims only the date.
  const backupDetail = lastBackupDate
    ? t('backup.lastShared', { date: formatDate(lastBackupDate) })
    : t('backup.backUpAllHint');

  return (
    <>
      <LinkCard
        icon="tray-arrow-up"
        label={t('backup.backUpAll')}
        detail={backupDetail}
        onPress={handleBackUp}
      />
      <LinkCard
        icon="tray-arrow-down"
        label={t('backup.restore')}
        detail={t('backup.restoreHint')}
        onPress={() => navigation.navigate('Restore')}
      />
    </>
  );
};

export default BackupRows;
