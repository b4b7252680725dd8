import { useNavigation } from '@react-navigation/native';
import { useSelector, useStore } from 'react-redux';
import { useOverlay } from '../../components/overlay/overlayContext';
import { useLocale } from '../../i18n/locale';
import { getIndependentTravelItem } from '../car/getIndependentTravelItem';
import { useCarMenus } from '../car/useCarMenus';
import { getCarName, getGroupName } from '../core/labels';
import { evenOutGroups } from '../pairing/pairingThunks';
import { selectWarnings } from './hubSelectors';

/** Returns `{ id, text, actionLabel, onPress }` for each warning; `onPress` leads to its repair. */
export const useWarningRows = () => {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const store = useStore();
  const { showMenu } = useOverlay();
  const { showRepairMenu } = useCarMenus();

  const showSeatShortageMenu = title =>
    showMenu({
      title,
      items: [
        { icon: 'plus', label: t('car.add'), onPress: () => navigate('CarForm') },
        getIndependentTravelItem(t, store),
        { icon: 'car-outline', label: t('warning.openCars'), onPress: () => navigate('Cars') },
      ],
    });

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
    driverlessCar: ({ record: car }) => ({
      text: t('car.driverless', { car: getCarName(t, car) }),
      actionLabel: t('warning.fix'),
      onPress: () => showRepairMenu(car),
    }),
    unseatedPickups: ({ count }) => ({
      text: t('warning.unseatedPickups', { count }),
      actionLabel: t('warning.assign'),
      onPress: () => navigate('Cars'),
    }),
    missingSeats: ({ count }) => ({
      text: t('warning.missingSeats', { count }),
      actionLabel: t('warning.fix'),
      onPress: () => showSeatShortageMenu(t('warning.missingSeats', { count })),
    }),
    lateDeparture: ({ record: car }) => ({
      text: t('warning.lateDeparture', { car: getCarName(t, car) }),
      actionLabel: t('warning.change'),
      onPress: () => navigate('CarForm', { id: car.id }),
    }),
    earlyStart: ({ record: group }) => ({
      text: t('warning.earlyStart', { group: getGroupName(t, group) }),
      actionLabel: t('warning.change'),
      onPress: () => navigate('GroupForm', { id: group.id }),
    }),
    lateMeeting: () => ({
      text: t('warning.lateMeeting'),
      actionLabel: t('warning.change'),
      onPress: () => navigate('EditCompetition'),
    }),
  };

  return useSelector(selectWarnings).map(warning => ({
    id: warning.id,
    ...rowBuilders[warning.type](warning),
  }));
};
