import { createSelector } from '@reduxjs/toolkit';
import { calculateAccounts } from '../../domain/accounts/accounts';
import { listAbsenteePayments, listFeeStatuses } from '../../domain/accounts/fees';
import { createListSelector } from '../core/createListSelector';
import { selectCompetitionData } from '../core/selectors';

export const selectAccountEntries = state => selectCompetitionData(state).accountEntries;

/** Null when no competition is open. */
export const selectAccounts = createSelector([selectCompetitionData], data =>
  data.competition === null ? null : calculateAccounts(data),
);

export const selectFeeStatuses = createSelector([selectCompetitionData], listFeeStatuses);

export const selectOverpaidStatuses = createListSelector([selectFeeStatuses], statuses =>
  statuses.filter(status => status.refundAmount > 0),
);

export const selectAbsenteePayments = createListSelector(
  [selectCompetitionData],
  listAbsenteePayments,
);
