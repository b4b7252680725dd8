import { getVacancyBadge } from '../../components/board/getVacancyBadge';
import { getCarName, joinDetails } from '../core/labels';
import { toParticipantOption } from '../core/participantOptions';
import { selectCarsByParticipantId, selectCarViews } from '../core/selectors';
import { useMenus } from '../core/useMenus';
import { shareCarMessage } from '../message/messageThunks';
import { listPassengerOptions } from './carOptions';
import { deleteCar, markTravelsIndependently, moveToCar, returnToNoRide } from './carThunks';
import { createDriverMenus } from './createDriverMenus';

const createCarMenus = context => {
  const { store, locale, navigation, showMenu } = context;
  const { dispatch, getState } = store;
  const { t, formatTime } = locale;
  const { chooseDriver, ...driverMenus } = createDriverMenus(context);

  const movePlayer = (participantId, carId) => dispatch(moveToCar({ participantId, carId }));

  /** Returns the item that moves `player` between "No ride" and the independent travellers. */
  const getTravelChoiceItem = (player, car) =>
    player.travelsIndependently && !car
      ? { label: t('car.noRide'), onPress: () => dispatch(returnToNoRide(player.id)) }
      : {
          label: t('participant.travelsIndependently'),
          detail: t('participant.travelsIndependentlyHint'),
          onPress: () => dispatch(markTravelsIndependently({ ids: [player.id] })),
        };

  const showMoveMenu = player => {
    const currentCar = selectCarsByParticipantId(getState()).get(player.id);
    const carItems = selectCarViews(getState())
      .filter(car => car !== currentCar)
      .map(car => ({
        label: getCarName(t, car),
        detail: joinDetails(
          car.driver?.name ?? t('car.noDriver'),
          formatTime(car.departTime),
          car.departPlace,
        ),
        badge: getVacancyBadge(t, car.freeSeatCount),
        onPress: () => movePlayer(player.id, car.id),
      }));
    showMenu({
      title: t('car.moveTitle', { name: player.name }),
      emptyText: t('car.noOtherCar'),
      items: [!currentCar?.driver && getTravelChoiceItem(player, currentCar), ...carItems],
    });
  };

  const showIndependentMenu = players =>
    showMenu({
      title: t('car.independentTitle', { count: players.length }),
      items: players.map(player => ({
        ...toParticipantOption(getState(), player),
        onPress: () => showMoveMenu(player),
      })),
    });

  const getStopsItem = (car, field) => ({
    icon: 'map-marker-outline',
    label: t('car.stops'),
    onPress: () => navigation.navigate('CarStops', { id: car.id, field }),
  });

  const showPassengerMenu = (player, car) =>
    showMenu({
      title: player.name,
      items: [
        { icon: 'arrow-right', label: t('common.moveTo'), onPress: () => showMoveMenu(player) },
        getStopsItem(car, `stops.${car.passengers.indexOf(player)}.pickupPlace`),
        {
          icon: 'steering',
          label: t('car.makeDriver'),
          onPress: () => chooseDriver(car, player.id),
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

  const showCarMenu = car =>
    showMenu({
      title: getCarName(t, car),
      items: [
        {
          icon: 'pencil-outline',
          label: t('car.edit'),
          onPress: () => navigation.navigate('CarForm', { id: car.id }),
        },
        car.passengers.length > 0 && getStopsItem(car),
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
    ...driverMenus,
    showAddPassengerMenu,
    showCarMenu,
    showIndependentMenu,
    showMoveMenu,
    showPassengerMenu,
  };
};

export const useCarMenus = () => useMenus(createCarMenus);
