import { needsSeat } from '../../domain/cars/seatDemand';
import { selectUnseatedPlayers } from '../core/selectors';
import { markTravelsIndependently } from './carThunks';

/** Returns the menu item that takes everyone who needs no seat out of "No ride". */
export const getIndependentTravelItem = (t, { dispatch, getState }) => {
  const ids = selectUnseatedPlayers(getState())
    .filter(player => !needsSeat(player))
    .map(player => player.id);
  return {
    icon: 'walk',
    label: t('car.restTravelIndependently'),
    detail: t('car.restTravelIndependentlyDetail', { count: ids.length }),
    isDisabled: ids.length === 0,
    onPress: () => dispatch(markTravelsIndependently({ ids })),
  };
};
