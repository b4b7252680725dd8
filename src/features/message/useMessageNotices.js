import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array';
import { useSelector } from 'react-redux';
import { useLocale } from '../../i18n/locale';
import {
  selectHasUnannouncedGroups,
  selectHasUnsentChanges,
  selectSendStatus,
  selectUnsentChanges,
} from './messageSelectors';
import { useAnnounceSections } from './useAnnounceSections';

/** Returns the hub's rows about what has not been sent. */
export const useMessageNotices = () => {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const announceSections = useAnnounceSections();
  const hasUnsentChanges = useSelector(selectHasUnsentChanges);
  const hasChangeNotice = useSelector(state => selectUnsentChanges(state) !== null);
  const hasUnannouncedGroups = useSelector(selectHasUnannouncedGroups);
  const name = useSelector(state => selectSendStatus(state).uninformedPlayers[0]?.name);

  return compact([
    hasUnsentChanges && {
      id: 'unsentChanges',
      icon: 'email-alert-outline',
      label: t('hub.unsentChanges'),
      detail: hasChangeNotice ? t('hub.unsentChangesHint') : t('message.newcomer.send', { name }),
      onPress: () =>
        navigate('Message', {
          messageType: hasChangeNotice ? 'change_notice' : 'personal_details',
        }),
    },
    hasUnannouncedGroups && {
      id: 'unannouncedGroups',
      icon: 'email-outline',
      label: t('hub.unannouncedGroups'),
      detail: t('hub.unannouncedGroupsHint'),
      onPress: () => announceSections(['groups']),
    },
  ]);
};
