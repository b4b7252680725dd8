import { getVacancyBadge } from '../../components/board/getVacancyBadge';
import { getCarName, joinDetails } from '../core/labels';
import { selectCarsByParticipantId, selectCarViews } from '../core/selectors';
import { useMenus } from '../core/useMenus';
import { shareCarMessage } from '../message/messageThunks';
import { listDriverOptions, listPassengerOptions } from './carOptions';
import {
  deleteCar,
  markTravelsIndependently,
  moveToCar,
  releasePassengers,
  reseatPassengers,
  setDriver,
} from './carThunks';

const createCarMenus = ({ store: { dispatch, getState }, locale: { t }, navigation, showMenu }) => {
  const movePlayer = (participantId, carId) => dispatch(moveToCar({ participantId, carId }));

  const showMoveMenu = player => {
    const currentCar = selectCarsByParticipantId(getState()).get(player.id);
    const carItems = selectCarViews(getState())
      .filter(car => car !== currentCar)
      .map(car => ({
        label: getCarName(t, car),
        detail: joinDetails(car.driver?.name ?? t('car.noDriver'), car.departTime, car.departPlace),
        badge: getVacancyBadge(t, car.freeSeatCount),
        onPress: () => movePlayer(player.id, car.id),
      }));
    const independentItem = {
      label: t('participant.travelsIndependently'),
      detail: t('participant.travelsIndependentlyHint'),
      onPress: () => dispatch(markTravelsIndependently({ ids: [player.id] })),
    };
    showMenu({
      title: t('car.moveTitle', { name: player.name }),
      emptyText: t('car.noOtherCar'),
      items: [!currentCar && independentItem, ...carItems],
    });
  };

  const showPassengerMenu = (player, car) =>
    showMenu({
      title: player.name,
      items: [
        { icon: 'arrow-right', label: t('common.moveTo'), onPress: () => showMoveMenu(player) },
        {
          icon: 'steering',
          label: t('car.makeDriver'),
          onPress: () => dispatch(setDriver({ id: car.id, participantId: player.id })),
        },
        {
          icon: 'account-minus-outline',
          label: t('car.removeFromCar'),
          onPress: () => movePlayer(player.id, null),
        },
      ],
    });

  const showAddPassengerMenu = car =>
    showMenu({
      title: t('car.addPassengerTo', { car: getCarName(t, car) }),
      emptyText: t('car.nobodyToChoose'),
      items: listPassengerOptions(t, getState(), car.id).map(option => ({
        ...option,
        onPress: () => movePlayer(option.value, car.id),
      })),
    });

  const showChooseDriverMenu = car =>
    showMenu({
      title: t('car.driverOf', { car: getCarName(t, car) }),
      emptyText: t('car.nobodyToChoose'),
      items: listDriverOptions(t, getState(), car.id).map(option => ({
        ...option,
        isSelected: option.value === car.driverParticipantId,
        onPress: () => dispatch(setDriver({ id: car.id, participantId: option.value })),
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

  const showCarMenu = car =>
    showMenu({
      title: getCarName(t, car),
      items: [
        {
          icon: 'pencil-outline',
          label: t('car.edit'),
          onPress: () => navigation.navigate('CarForm', { id: car.id }),
        },
        {
          icon: 'share-variant-outline',
          label: t('common.share'),
          onPress: () => dispatch(shareCarMessage(car.id)),
        },
        {
          icon: 'trash-can-outline',
          label: t('car.delete'),
          isDestructive: true,
          onPress: () => dispatch(deleteCar({ id: car.id })),
        },
      ],
    });

  return {
    showAddPassengerMenu,
    showCarMenu,
    showChooseDriverMenu,
    showDriverMenu,
    showMoveMenu,
    showPassengerMenu,
    showRepairMenu,
  };
};

export const useCarMenus = () => useMenus(createCarMenus);
