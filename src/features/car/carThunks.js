import { joinLines } from '../../utils/plainText';
import { createDeleteThunk, createSaveThunk, createWriteThunk } from '../core/createWriteThunk';
import { getCarName, joinDetails } from '../core/labels';
import {
  selectCarsByParticipantId,
  selectCarView,
  selectParticipantName,
  selectUnseatedPlayers,
} from '../core/selectors';

const describeSeating = ({ t, state, result: { seatedCount, missingSeatCount } }) =>
  joinDetails(
    seatedCount > 0 && t('car.seated', { count: seatedCount }),
    missingSeatCount > 0 && t('car.seatsMissing', { count: missingSeatCount }),
  ) || (selectUnseatedPlayers(state).length > 0 ? t('car.noFreeSeats') : t('car.nobodyToSeat'));

/** Says where the former driver of car `parameters.id` is now, or returns null if there is none. */
const describeFormerDriver = ({ t, parameters: { id }, previousState, state }) => {
  const { driver } = selectCarView(previousState, id);
  if (driver === null || driver.id === selectCarView(state, id).driverParticipantId) {
    return null;
  }
  const car = selectCarsByParticipantId(state).get(driver.id);
  if (!car) {
    return t('car.movedToNoRide', { name: driver.name });
  }
  return car.id === id
    ? t('car.nowPassenger', { name: driver.name })
    : t('car.nowPassengerIn', { name: driver.name, car: getCarName(t, car) });
};

export const addCar = createSaveThunk('addCar', ({ t, result: id, state }) =>
  getCarName(t, selectCarView(state, id)),
);
export const updateCar = createWriteThunk('updateCar', {
  isForNextScreen: true,
  getMessage: context => {
    const { t, parameters, state } = context;
    const name = getCarName(t, selectCarView(state, parameters.id));
    return joinLines(t('common.saved', { name }), describeFormerDriver(context));
  },
});

export const updateStops = createSaveThunk('updateStops', ({ t, parameters, state }) =>
  getCarName(t, selectCarView(state, parameters.id)),
);
/** The board shows the move, so it has a toast only when it clears a pickupTime. */
export const moveToCar = createWriteThunk('moveToCar', {
  isUndoable: true,
  getMessage: ({ t, formatTime, parameters: { participantId, carId }, previousState }) => {
    const previousCar = selectCarsByParticipantId(previousState).get(participantId);
    const passenger = previousCar?.passengers.find(({ id }) => id === participantId);
    return passenger?.pickupTime && previousCar.id !== carId
      ? t('car.pickupTimeCleared', { name: passenger.name, time: formatTime(passenger.pickupTime) })
      : null;
  },
});

export const setDriver = createWriteThunk('setDriver', {
  isUndoable: true,
  getMessage: context => {
    const { t, parameters, state } = context;
    const carView = selectCarView(state, parameters.id);
    const car = getCarName(t, carView);
    if (!carView.driver) {
      return t('car.driverless', { car });
    }
    const { name } = carView.driver;
    const formerDriverText = describeFormerDriver(context);
    return formerDriverText
      ? joinLines(t('car.nowDriver', { name }), formerDriverText)
      : t('car.driverSet', { name, car });
  },
});

export const deleteCar = createDeleteThunk('deleteCar', (car, t) => getCarName(t, car));

export const releasePassengers = createWriteThunk('releasePassengers', {
  isUndoable: true,
  getMessage: ({ t, parameters, previousState }) =>
    t('car.released', { count: selectCarView(previousState, parameters.id).passengers.length }),
});

export const reseatPassengers = createWriteThunk('reseatPassengers', {
  isUndoable: true,
  getMessage: describeSeating,
});

export const arrangeCars = createWriteThunk('arrangeCars', {
  isUndoable: true,
  getMessage: describeSeating,
});

const setRideValues = createWriteThunk('updateParticipant', {
  isUndoable: true,
  getMessage: ({ t, parameters, state }) =>
    t('car.movedToNoRide', { name: selectParticipantName(state, parameters.id) }),
});

export const returnToNoRide = id => setRideValues({ id, values: { travelsIndependently: false } });

export const markTravelsIndependently = createWriteThunk('markTravelsIndependently', {
  isUndoable: true,
  getMessage: ({ t, parameters }) => t('car.markedIndependent', { count: parameters.ids.length }),
});
