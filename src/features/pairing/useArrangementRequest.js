import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { useOverlay } from '../../components/overlay/overlayContext';
import { useLocale } from '../../i18n/locale';
import { describeConflict } from './pairingLabels';
import { proposeArrangement } from './pairingThunks';

/**
 * Returns a function that takes the options of proposeArrangement. It returns `{ arrangement,
 * pastGroups }`, or null after telling the organiser why there is no arrangement.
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

  return options => {
    const proposal = store.dispatch(proposeArrangement(options));
    if (proposal?.conflict) {
      reportConflict(proposal.conflict);
      return null;
    }
    return proposal;
  };
};
