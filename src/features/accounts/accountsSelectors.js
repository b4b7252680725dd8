import { createSelector } from '@reduxjs/toolkit';
import { calculateAccounts } from '../../domain/accounts/accounts';
import { listFeeStatuses } from '../../domain/accounts/fees';
import { indexBy } from '../../utils/collections';
import { createListSelector } from '../core/createListSelector';
import { selectCompetitionData } from '../core/selectors';

export const selectAccountEntries = state => selectCompetitionData(state).accountEntries;

/** Null when no competition is open. */
export const selectAccounts = createSelector([selectCompetitionData], data =>
  data.competition === null ? null : calculateAccounts(data),
);

export const selectFeeStatuses = createSelector([selectCompetitionData], listFeeStatuses);

export const selectFeeStatusesById = createSelector([selectFeeStatuses], statuses =>
  indexBy(statuses, 'id'),
);

export const selectFeeStatus = (state, id) => selectFeeStatusesById(state).get(id);

/** The fee statuses with money to refund, money kept or a cancellation fee. */
export const selectExceptionalStatuses = createListSelector([selectFeeStatuses], statuses =>
  statuses.filter(
    status => status.refundAmount + status.keptAmount + status.cancellationFeeAmount > 0,
  ),
);
