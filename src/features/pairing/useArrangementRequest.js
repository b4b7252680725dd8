import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { useOverlay } from '../../components/overlay/overlayContext';
import { useLocale } from '../../i18n/locale';
import { describeConflict } from './pairingLabels';
import { proposeArrangement } from './pairingThunks';

/**
 * Returns `requestArrangement(objective, rejectedArrangements?)`, which returns an arrangement, or
 * null after telling the organiser why there is none.
 */
export const useArrangementRequest = () => {
  const { t } = useLocale();
  const store = useStore();
  const navigation = useNavigation();
  const { confirmAction } = useOverlay();

  const reportConflict = async conflict => {
    const shouldEditRules = await confirmAction({
      title: t('pairing.conflictTitle'),
      message: describeConflict(t, store.getState(), conflict),
      confirmLabel: t('pairing.editRules'),
      cancelLabel: t('common.close'),
    });
    if (shouldEditRules) {
      navigation.navigate('PairRules');
    }
  };

  return (objective, rejectedArrangements) => {
    const proposal = store.dispatch(proposeArrangement(objective, rejectedArrangements));
    if (proposal?.conflict) {
      reportConflict(proposal.conflict);
    }
    return proposal?.arrangement ?? null;
  };
};
