import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import ListRow from '../../../components/list/ListRow';
import { useOverlay } from '../../../components/overlay/overlayContext';
import { useLocale } from '../../../i18n/locale';
import { runQuery } from '../../core/runQuery';
import { showToast } from '../../core/toastSlice';
import { shareBackup } from '../backupThunks';

/** The "Back up all data" and "Restore" rows of Settings. */
const BackupRows = () => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { confirmAction } = useOverlay();

  const backUpCompetitions = async competitionIds => {
    const isConfirmed = await confirmAction({
      title: t('backup.backUpAll'),
      message: t('backup.privacyNotice'),
      confirmLabel: t('backup.shareFile'),
    });
    if (isConfirmed && (await dispatch(shareBackup(competitionIds))).isTooLarge) {
      navigation.navigate('PartialBackup');
    }
  };

  const handleBackUp = () => {
    const competitions = dispatch(runQuery('listCompetitions'));
    if (competitions?.length === 0) {
      dispatch(showToast(t('backup.nothingToBackUp')));
    } else if (competitions) {
      backUpCompetitions(competitions.map(({ id }) => id));
    }
  };

  return (
    <>
      <ListRow
        icon="tray-arrow-up"
        label={t('backup.backUpAll')}
        detail={t('backup.backUpAllHint')}
        onPress={handleBackUp}
      />
      <ListRow
        icon="tray-arrow-down"
        label={t('backup.restore')}
        detail={t('backup.restoreHint')}
        onPress={() => navigation.navigate('Restore')}
      />
    </>
  );
};

export default BackupRows;
