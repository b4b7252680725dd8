import { useNavigation } from '@react-navigation/native';
import LinkCard from '../../../components/list/LinkCard';
import { useLocale } from '../../../i18n/locale';
import { useFullBackup } from '../useFullBackup';

/** The "Back up all data" and "Restore" rows of Settings. */
const BackupRows = () => {
  const { t } = useLocale();
  const handleBackUp = useFullBackup();
  const navigation = useNavigation();

  return (
    <>
      <LinkCard
        icon="tray-arrow-up"
        label={t('backup.backUpAll')}
        detail={t('backup.backUpAllHint')}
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
