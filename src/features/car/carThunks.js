import { createDeleteThunk, createSaveThunk, createWriteThunk } from '../core/createWriteThunk';
import { getCarName, joinDetails } from '../core/labels';
import { selectCarView, selectParticipantsById } from '../core/selectors';

const describeSeating = ({ t, result: { seatedCount, missingSeatCount } }) =>
  joinDetails(
    seatedCount > 0 && t('car.seated', { count: seatedCount }),
    missingSeatCount > 0 && t('car.seatsMissing', { count: missingSeatCount }),
  ) || t('car.nobodyToSeat');

export const addCar = createSaveThunk('addCar', ({ t, result: id, state }) =>
  getCarName(t, selectCarView(state, id)),
);
export const updateCar = createSaveThunk('updateCar', ({ t, parameters, state }) =>
  getCarName(t, selectCarView(state, parameters.id)),
);
export const moveToCar = createWriteThunk('moveToCar');

export const setDriver = createWriteThunk('setDriver', {
  isUndoable: true,
  getMessage: ({ t, parameters: { id, participantId }, previousState }) => {
    const car = getCarName(t, selectCarView(previousState, id));
    const driver = selectParticipantsById(previousState).get(participantId);
    return driver ? t('car.driverSet', { name: driver.name, car }) : t('car.driverless', { car });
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

export const markTravelsIndependently = createWriteThunk('markTravelsIndependently', {
  isUndoable: true,
  getMessage: ({ t, parameters }) => t('car.markedIndependent', { count: parameters.ids.length }),
});
