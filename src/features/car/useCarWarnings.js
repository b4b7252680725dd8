import { useNavigation } from '@react-navigation/native';
import { useSelector, useStore } from 'react-redux';
import { useOverlay } from '../../components/overlay/overlayContext';
import { listCarWarnings } from '../../domain/cars/carWarnings';
import { useLocale } from '../../i18n/locale';
import { createListSelector } from '../core/createListSelector';
import { getCarName } from '../core/labels';
import { selectCompetitionData } from '../core/selectors';
import { getIndependentTravelItem } from './getIndependentTravelItem';
import { useCarMenus } from './useCarMenus';

const selectCarWarnings = createListSelector([selectCompetitionData], listCarWarnings);

/** Returns `{ id, text, actionLabel, onPress }` for each warning; `onPress` leads to its repair. */
export const useCarWarnings = () => {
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
      onPress: () => navigate('CarForm', { id: car.id, field: 'departTime' }),
    }),
  };

  return useSelector(selectCarWarnings).map(warning => ({
    id: warning.id,
    ...rowBuilders[warning.type](warning),
  }));
};
