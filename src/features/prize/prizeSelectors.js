import { createSelector } from '@reduxjs/toolkit';
import { isAttending, owesReply, playsGolf } from '../../domain/participants/attendance';
import { buildPrizeViews } from '../../domain/prizes/prizes';
import { createListSelector } from '../core/createListSelector';
import { selectCompetitionData, selectParticipants, selectPrizes } from '../core/selectors';

const selectPrizeWinners = state => selectCompetitionData(state).prizeWinners;

export const selectPrizeViews = createListSelector(
  [selectPrizes, selectPrizeWinners, selectParticipants],
  (prizes, prizeWinners, participants) => buildPrizeViews({ prizes, prizeWinners, participants }),
);

/** The numbers of people to plan prizes for. Until someone attends, all who owe a reply count. */
export const selectFieldSize = createSelector([selectParticipants], participants => {
  const invitedCount = participants.filter(owesReply).length;
  return {
    playerCount: participants.filter(playsGolf).length || invitedCount,
    attendeeCount: participants.filter(isAttending).length || invitedCount,
  };
});
