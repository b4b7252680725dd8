import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useOverlay } from '../../components/overlay/overlayContext';
import { useLocale } from '../../i18n/locale';
import { runQuery } from '../core/runQuery';
import { showToast } from '../core/toastSlice';
import { shareFullBackup } from './shareThunks';

/** Returns the function that asks for confirmation, and then shares a backup of all the data. */
export const useFullBackup = () => {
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
    if (isConfirmed && (await dispatch(shareFullBackup(competitionIds))) === 'tooLarge') {
      navigation.navigate('PartialBackup');
    }
  };

  return () => {
    const competitions = dispatch(runQuery('listCompetitions'));
    if (competitions?.length === 0) {
      dispatch(showToast(t('backup.nothingToBackUp')));
    } else if (competitions) {
      backUpCompetitions(competitions.map(({ id }) => id));
    }
  };
};
