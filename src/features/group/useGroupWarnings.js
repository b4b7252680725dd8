import { useNavigation } from '@react-navigation/native';
import { useSelector, useStore } from 'react-redux';
import { useLocale } from '../../i18n/locale';
import { updateCompetition } from '../competition/competitionThunks';
import { getGroupName } from '../core/labels';
import { selectCompetition } from '../core/selectors';
import { evenOutGroups } from '../pairing/pairingThunks';
import { selectGroupWarnings } from './groupSelectors';
import { getStartRowParameters } from './startTimes/startTimeFields';

/** Returns `{ id, text, actionLabel, onPress }` for each warning; `onPress` leads to its repair. */
export const useGroupWarnings = () => {
  const { t, formatTime } = useLocale();
  const { navigate } = useNavigation();
  const store = useStore();

  const toStartRow = (group, text) => ({
    text,
    actionLabel: t('warning.change'),
    onPress: () => navigate('StartTimes', getStartRowParameters(store.getState(), group)),
  });

  const rowBuilders = {
    smallGroup: ({ record: group }) => ({
      text: t('warning.smallGroup', { group: getGroupName(t, group), count: group.memberCount }),
      actionLabel: t('pairing.evenOut'),
      onPress: () => store.dispatch(evenOutGroups()),
    }),
    ungroupedPlayers: ({ count }) => ({
      text: t('warning.ungroupedPlayers', { count }),
      actionLabel: t('warning.assign'),
      onPress: () => navigate('Groups'),
    }),
    brokenRule: ({ record: { kind, players } }) => ({
      text: t(`warning.brokenRules.${kind}`, { first: players[0].name, second: players[1].name }),
      actionLabel: t('warning.change'),
      onPress: () => navigate('Groups'),
    }),
    teeClash: ({ record: group }) =>
      toStartRow(
        group,
        t('warning.teeClash', {
          group: getGroupName(t, group),
          otherGroup: getGroupName(t, { number: group.otherNumber }),
          side: group.side,
          time: formatTime(group.startTime),
        }),
      ),
    crowdedHole: ({ record: group }) =>
      toStartRow(
        group,
        t('warning.crowdedHole', { group: getGroupName(t, group), hole: group.hole }),
      ),
    earlyStart: ({ record: group }) =>
      toStartRow(group, t('warning.earlyStart', { group: getGroupName(t, group) })),
    outdatedTimes: ({ record: group, firstTeeTime }) => ({
      text: t('warning.outdatedTimes', {
        firstTeeTime: formatTime(firstTeeTime),
        group: getGroupName(t, group),
        time: formatTime(group.startTime),
      }),
      actionLabel: t('competition.recalculate'),
      onPress: () =>
        store.dispatch(
          updateCompetition({
            values: selectCompetition(store.getState()),
            dependentKeys: ['groups'],
          }),
        ),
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
