import { useNavigation } from '@react-navigation/native';
import { useSelector, useStore } from 'react-redux';
import { useLocale } from '../../i18n/locale';
import { getGroupName } from '../core/labels';
import { evenOutGroups } from '../pairing/pairingThunks';
import { selectGroupWarnings } from './groupSelectors';

/** Returns `{ id, text, actionLabel, onPress }` for each warning; `onPress` leads to its repair. */
export const useGroupWarnings = () => {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const store = useStore();

  const rowBuilders = {
    smallGroup: ({ record: group }) => ({
      text: t('warning.smallGroup', { group: getGroupName(t, group), count: group.members.length }),
      actionLabel: t('pairing.evenOut'),
      onPress: () => store.dispatch(evenOutGroups()),
    }),
    ungroupedPlayers: ({ count }) => ({
      text: t('warning.ungroupedPlayers', { count }),
      actionLabel: t('warning.assign'),
      onPress: () => navigate('Groups'),
    }),
    teeClash: ({ record: group }) => ({
      text: t('warning.teeClash', {
        group: getGroupName(t, group),
        otherGroup: getGroupName(t, { number: group.otherNumber }),
        side: group.side,
        time: group.startTime,
      }),
      actionLabel: t('warning.change'),
      onPress: () => navigate('GroupForm', { id: group.id }),
    }),
    earlyStart: ({ record: group }) => ({
      text: t('warning.earlyStart', { group: getGroupName(t, group) }),
      actionLabel: t('warning.change'),
      onPress: () => navigate('GroupForm', { id: group.id }),
    }),
    lateMeeting: () => ({
      text: t('warning.lateMeeting'),
      actionLabel: t('warning.change'),
      onPress: () => navigate('EditCompetition', { field: 'meetTime' }),
    }),
  };

  return useSelector(selectGroupWarnings).map(warning => ({
    id: warning.id,
    ...rowBuilders[warning.type](warning),
  }));
};
