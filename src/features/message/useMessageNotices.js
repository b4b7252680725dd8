import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useLocale } from '../../i18n/locale';
import { selectHasUnsentChanges } from './messageSelectors';

/** Returns the hub's rows about what has not been sent. */
export const useMessageNotices = () => {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const unsentChangesNotice = {
    id: 'unsentChanges',
    icon: 'email-alert-outline',
    label: t('hub.unsentChanges'),
    detail: t('hub.unsentChangesHint'),
    onPress: () => navigate('Message', { messageType: 'change_notice' }),
  };
  return useSelector(selectHasUnsentChanges) ? [unsentChangesNotice] : [];
};
