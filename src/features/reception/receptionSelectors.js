import { createSelector } from '@reduxjs/toolkit';
import { sumBy } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';
import { sortByReading } from '../../domain/participants/participantOrder';
import { indexBy } from '../../utils/collections';
import { selectFeeStatuses } from '../accounts/accountsSelectors';
import { createListSelector } from '../core/createListSelector';
import {
  selectAttendees,
  selectCompetitionData,
  selectGroupsByParticipantId,
} from '../core/selectors';

/** Excludes the group's members, so that one player's arrival does not change their rows. */
const GROUP_FIELDS = ['number', 'startTime', 'side', 'holeLabel'];

const selectPlayerNames = createListSelector([selectAttendees], players =>
  players.map(({ id, name, reading, customValues }) => ({ id, name, reading, customValues })),
);

/** Depends on the searched texts alone, so a check-in neither sorts nor searches the list again. */
export const selectSortedPlayerNames = createSelector(
  [selectPlayerNames, (_state, language) => language],
  sortByReading,
);

/** Everyone attending, in the reading order of `language`, with their fee status and any `group`. */
export const selectReceptionRows = createListSelector(
  [selectSortedPlayerNames, selectAttendees, selectFeeStatuses, selectGroupsByParticipantId],
  (sortedNames, players, feeStatuses, groupsByParticipantId) => {
    const playersById = indexBy(players, 'id');
    const feeStatusesById = indexBy(feeStatuses, 'id');
    return sortedNames.map(({ id }) => {
      const group = groupsByParticipantId.get(id);
      return {
        id,
        player: playersById.get(id),
        feeStatus: feeStatusesById.get(id),
        group: group && pick(group, GROUP_FIELDS),
      };
    });
  },
);

/** `paidAmount` is the cash held, so it includes what is not yet refunded to those who declined. */
export const selectReceptionTotals = createSelector(
  [selectAttendees, selectFeeStatuses, selectCompetitionData],
  (players, feeStatuses, { payments }) => ({
    playerCount: players.length,
    arrivedCount: players.filter(player => player.hasArrived).length,
    unpaidCount: feeStatuses.filter(status => status.owedAmount > 0).length,
    paidAmount: sumBy(payments, payment => payment.amount),
    owedAmount: sumBy(feeStatuses, status => status.owedAmount),
  }),
);
