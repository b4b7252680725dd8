import { createSelector } from '@reduxjs/toolkit';
import { sumBy } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object/pick';
import { isPartPaid, isUnpaid } from '../../domain/accounts/fees';
import { isAttending } from '../../domain/participants/attendance';
import { sortByReading } from '../../domain/participants/participantOrder';
import { indexBy } from '../../utils/collections';
import { selectFeeStatuses, selectFeeStatusesById } from '../accounts/accountsSelectors';
import { createListSelector } from '../core/createListSelector';
import { selectAttendees, selectGroupsByParticipantId } from '../core/selectors';

/** Excludes the group's members, so that one player's arrival does not change their rows. */
const GROUP_FIELDS = ['number', 'startTime', 'side', 'holeLabel'];

const selectPlayerNames = createListSelector([selectAttendees], players =>
  players.map(({ id, name, reading }) => ({ id, name, reading })),
);

/** Depends on the names alone, so a check-in does not collate them again. */
const selectSortedPlayerNames = createSelector(
  [selectPlayerNames, (_state, language) => language],
  sortByReading,
);

/** Everyone attending, in the reading order of `language`, with their fee status and any `group`. */
export const selectReceptionRows = createListSelector(
  [selectSortedPlayerNames, selectAttendees, selectFeeStatusesById, selectGroupsByParticipantId],
  (sortedNames, players, feeStatusesById, groupsByParticipantId) => {
    const playersById = indexBy(players, 'id');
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

/**
 * A row for everyone who does not attend, including deleted payers. Its `id` differs from that of
 * their row as a walk-in, so that a filter shows the latter as new.
 */
export const selectAbsenteeRows = createListSelector([selectFeeStatuses], feeStatuses =>
  feeStatuses
    .filter(status => !isAttending(status))
    .map(feeStatus => ({ id: `absent:${feeStatus.id}`, feeStatus })),
);

/** `paidAmount` is the cash held, so it includes what is not yet refunded to those who declined. */
export const selectReceptionTotals = createSelector(
  [selectAttendees, selectFeeStatuses],
  (players, feeStatuses) => ({
    playerCount: players.length,
    arrivedCount: players.filter(player => player.hasArrived).length,
    unpaidCount: feeStatuses.filter(isUnpaid).length,
    partPaidCount: feeStatuses.filter(isPartPaid).length,
    paidAmount: sumBy(feeStatuses, status => status.paidAmount),
    owedAmount: sumBy(feeStatuses, status => status.owedAmount),
  }),
);
