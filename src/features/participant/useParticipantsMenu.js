import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useOverlay } from '../../components/overlay/overlayContext';
import { PARTICIPANT_ORDERS } from '../../domain/participants/participantOrder';
import { formatRosterTable } from '../../domain/roster/formatRosterTable';
import { ROSTER_FIELDS } from '../../domain/roster/parseFields';
import { useLocale } from '../../i18n/locale';
import { copyText } from '../core/deviceActions';
import { getAttendanceOptions } from './attendanceOptions';

const getTableLabels = t =>
  Object.fromEntries([
    ...ROSTER_FIELDS.map(field => [field, t(`roster.columnMeanings.${field}`)]),
    ...getAttendanceOptions(t).map(({ value, label }) => [value, label]),
  ]);

/** Returns the header menu of the list that shows `visibleParticipants` in `order`. */
export const useParticipantsMenu = ({ visibleParticipants, filter, order, onChangeOrder }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { showMenu } = useOverlay();

  const showOrders = () =>
    showMenu({
      title: t('participant.sort'),
      items: Object.keys(PARTICIPANT_ORDERS).map(value => ({
        label: t(`participant.orders.${value}`),
        isSelected: value === order,
        onPress: () => onChangeOrder(value),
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
      onPress: () => navigation.navigate('EarlierPeople'),
    },
    {
      icon: 'checkbox-multiple-marked-outline',
      label: t('participant.bulkAttendance'),
      onPress: () => navigation.navigate('BulkAttendance', { filter, order }),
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
      onPress: () => dispatch(copyText(formatRosterTable(visibleParticipants, getTableLabels(t)))),
    },
  ];
};
