import { getCarName } from '../core/labels';
import { listDriverOptions } from './carOptions';
import { releasePassengers, reseatPassengers, setDriver } from './carThunks';

/** The fields of a car that may describe its former driver. */
const DRIVER_DEPENDENT_FIELDS = ['departPlace', 'departTime', 'pickupNote', 'label'];

/** The part of useCarMenus that changes who drives. */
export const createDriverMenus = ({
  store: { dispatch, getState },
  locale: { t, formatTime },
  navigation,
  showMenu,
}) => {
  const showDetailsCheckMenu = car => {
    const fieldItems = DRIVER_DEPENDENT_FIELDS.filter(field => car[field]).map(field => ({
      icon: 'pencil-outline',
      label: t(`car.${field}`),
      detail: field === 'departTime' ? formatTime(car.departTime) : car[field],
      onPress: () => navigation.navigate('CarForm', { id: car.id, field }),
    }));
    if (fieldItems.length > 0) {
      showMenu({
        title: t('car.checkDetails'),
        items: [...fieldItems, { icon: 'check', label: t('car.keepDetails'), onPress: () => {} }],
      });
    }
  };

  const chooseDriver = (car, participantId) => {
    if (participantId === car.driverParticipantId) {
      return;
    }
    if (dispatch(setDriver({ id: car.id, participantId })).isSaved) {
      showDetailsCheckMenu(car);
    }
  };

  const showChooseDriverMenu = car =>
    showMenu({
      title: t('car.driverOf', { car: getCarName(t, car) }),
      emptyText: t('car.nobodyToChoose'),
      items: listDriverOptions(t, getState(), car.id).map(option => ({
        ...option,
        isSelected: option.value === car.driverParticipantId,
        onPress: () => chooseDriver(car, option.value),
      })),
    });

  const showDriverMenu = car =>
    showMenu({
      title: car.driver.name,
      items: [
        {
          icon: 'steering',
          label: t('car.changeDriver'),
          onPress: () => showChooseDriverMenu(car),
        },
        {
          icon: 'account-minus-outline',
          label: t('car.removeFromCar'),
          onPress: () => dispatch(setDriver({ id: car.id, participantId: null })),
        },
      ],
    });

  /** The repairs for a driverless `car` that has passengers. */
  const showRepairMenu = car =>
    showMenu({
      title: t('car.driverless', { car: getCarName(t, car) }),
      items: [
        {
          icon: 'steering',
          label: t('car.chooseDriver'),
          onPress: () => showChooseDriverMenu(car),
        },
        {
          icon: 'seat-passenger',
          label: t('car.reseat'),
          detail: t('car.reseatDetail'),
          onPress: () => dispatch(reseatPassengers({ id: car.id })),
        },
        {
          icon: 'account-multiple-minus-outline',
          label: t('car.release'),
          detail: t('car.releaseDetail'),
          onPress: () => dispatch(releasePassengers({ id: car.id })),
        },
      ],
    });

  return { chooseDriver, showChooseDriverMenu, showDriverMenu, showRepairMenu };
};
