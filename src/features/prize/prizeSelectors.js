import { createSelector } from '@reduxjs/toolkit';
import { isAttending, owesReply, playsGolf } from '../../domain/participants/attendance';
import { buildPrizeViews } from '../../domain/prizes/prizes';
import { GROUP_CAPACITY } from '../../domain/rules/limits';
import { createListSelector } from '../core/createListSelector';
import { selectCompetitionData, selectParticipants, selectPrizes } from '../core/selectors';

const selectPrizeWinners = state => selectCompetitionData(state).prizeWinners;

export const selectPrizeViews = createListSelector(
  [selectPrizes, selectPrizeWinners, selectParticipants],
  (prizes, prizeWinners, participants) => buildPrizeViews({ prizes, prizeWinners, participants }),
);

/**
 * The numbers of people to plan prizes for. The organisers attend before anyone has replied, so
 * those who owe a reply count too until enough attend to fill a group.
 */
export const selectExpectedHeadCounts = createSelector([selectParticipants], participants => {
  const attendingCount = participants.filter(isAttending).length;
  const invitedCount = attendingCount < GROUP_CAPACITY ? participants.filter(owesReply).length : 0;
  return {
    playerCount: participants.filter(playsGolf).length + invitedCount,
    attendeeCount: attendingCount + invitedCount,
  };
});
