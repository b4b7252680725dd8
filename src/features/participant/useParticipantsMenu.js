import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { useOverlay } from '../../components/overlay/overlayContext';
import { canSortByReading, PARTICIPANT_ORDERS } from '../../domain/participants/participantOrder';
import { useLocale } from '../../i18n/locale';
import { selectCompetition } from '../core/selectors';
import { copyRosterTable } from './copyRosterTable';
import { VALUES_BY_FILTER } from './participantFilters';
import { setParticipantOrder } from './participantThunks';

/** Returns the header menu of the list that shows `visibleParticipants` under `filter`. */
export const useParticipantsMenu = ({ visibleParticipants, filter }) => {
  const { t, language } = useLocale();
  const order = useSelector(selectCompetition).participantOrder;
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { showMenu } = useOverlay();

  const showOrders = () =>
    showMenu({
      title: t('participant.sort'),
      items: Object.keys(PARTICIPANT_ORDERS).map(value => ({
        label: t(`participant.orders.${value}`),
        detail:
          value === 'reading' &&
          !canSortByReading(visibleParticipants, language) &&
          t('participant.missingReadings'),
        isSelected: value === order,
        onPress: () => dispatch(setParticipantOrder({ participantOrder: value })),
      })),
    });

  return [
    {
      icon: 'content-paste',
      label: t('roster.paste'),
      onPress: () => navigation.navigate('PasteRoster'),
    },
    {
      icon: 'history',
      label: t('roster.addFromPast'),
      onPress: () =>
        navigation.navigate('EarlierPeople', { initialValues: VALUES_BY_FILTER[filter] }),
    },
    {
      icon: 'checkbox-multiple-marked-outline',
      label: t('participant.editSeveral'),
      detail: t('participant.editSeveralHint'),
      onPress: () => navigation.navigate('ParticipantSelection', { filter }),
    },
    {
      icon: 'table-column',
      label: t('customField.title'),
      detail: t('customField.hint'),
      onPress: () => navigation.navigate('CustomFields'),
    },
    {
      icon: 'sort',
      label: t('participant.sort'),
      detail: t(`participant.orders.${order}`),
      onPress: showOrders,
    },
    {
      icon: 'table',
      label: t('participant.copyTable'),
      detail: t('participant.copyTableHint', { count: visibleParticipants.length }),
      isDisabled: visibleParticipants.length === 0,
      onPress: () => dispatch(copyRosterTable(t, visibleParticipants)),
    },
  ];
};
