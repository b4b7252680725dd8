import { buildPrizeViews } from '../../domain/prizes/prizes';
import { createListSelector } from '../core/createListSelector';
import { selectParticipants, selectPrizes } from '../core/selectors';

export const selectPrizeViews = createListSelector(
  [selectPrizes, selectParticipants],
  (prizes, participants) => buildPrizeViews({ prizes, participants }),
);
