import { listCarWarnings } from '../../domain/cars/carWarnings';
import { listIndependentPlayers } from '../../domain/cars/seatDemand';
import { createListSelector } from '../core/createListSelector';
import {
  selectCarViews,
  selectCompetition,
  selectCompetitionData,
  selectUnseatedPlayers,
} from '../core/selectors';

const selectMeetTime = state => selectCompetition(state)?.meetTime ?? null;

export const selectCarWarnings = createListSelector(
  [selectCarViews, selectUnseatedPlayers, selectMeetTime],
  listCarWarnings,
);

export const selectIndependentPlayers = createListSelector(
  [selectCompetitionData],
  listIndependentPlayers,
);
