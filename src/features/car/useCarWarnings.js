import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useOverlay } from '../../components/overlay/overlayContext';
import { useLocale } from '../../i18n/locale';
import { getCarName } from '../core/labels';
import { selectCarWarnings } from './carSelectors';
import { useCarMenus } from './useCarMenus';

/** Returns `{ id, text, actionLabel, onPress }` for each warning; `onPress` leads to its repair. */
export const useCarWarnings = () => {
  const { t } = useLocale();
  const { navigate } = useNavigation();

  const { showMenu } = useOverlay();
  const { showRepairMenu } = useCarMenus();

  const showSeatShortageMenu = title =>
    showMenu({
      title,
      items: [
        { icon: 'plus', label: t('car.add'), onPress: () => navigate('CarForm') },

        { icon: 'car-outline', label: t('warning.openCars'), onPress: () => navigate('Cars') },
      ],
    });

  const rowBuilders = {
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
    lostSeats: ({ count }) => ({
      text: t('warning.lostSeats', { count }),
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
      onPress: () => navigate('CarForm', { id: car.id, field: 'departTime' }),
    }),
    stopOutsideJourney: ({ record: car }) => ({
      text: t('warning.stopOutsideJourney', { car: getCarName(t, car) }),
      actionLabel: t('warning.change'),
      onPress: () => navigate('CarStops', { id: car.id }),
    }),
    untimedPickups: ({ record: car }) => ({
      text: t('warning.untimedPickups', { car: getCarName(t, car) }),
      actionLabel: t('warning.fix'),
      onPress: () => navigate('CarStops', { id: car.id }),
    }),
  };

  return useSelector(selectCarWarnings).map(warning => ({
    id: warning.id,
    ...rowBuilders[warning.type](warning),
  }));
};
