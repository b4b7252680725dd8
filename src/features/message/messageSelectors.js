import { createSelector } from '@reduxjs/toolkit';
import { listFeeStatuses } from '../../domain/accounts/fees';
import { listPlayersNeedingSeat } from '../../domain/cars/seatDemand';
import { buildSnapshot } from '../../domain/messages/sentSnapshot';
import { compareSnapshots } from '../../domain/messages/snapshotChanges';
import { buildPrizeViews } from '../../domain/prizes/prizes';
import { indexBy } from '../../utils/collections';
import {
  selectCarViews,
  selectCompetitionData,
  selectGroupViews,
  selectUngroupedPlayers,
  selectUnseatedPlayers,
} from '../core/selectors';

export const selectMessageTemplates = state => selectCompetitionData(state).messageTemplates;

const selectSentSnapshotRecord = state => selectCompetitionData(state).sentSnapshots[0] ?? null;

export const selectHasSentSnapshot = state => selectSentSnapshotRecord(state) !== null;

const selectSentSnapshot = createSelector(
  [selectSentSnapshotRecord],
  record => record && JSON.parse(record.content),
);

/** The result of compareSnapshots. Null when nothing has been sent, or nothing has changed since. */
export const selectUnsentChanges = createSelector(
  [selectSentSnapshot, selectCompetitionData],
  (sentSnapshot, data) => sentSnapshot && compareSnapshots(sentSnapshot, buildSnapshot(data)),
);

export const selectHasUnsentChanges = state => selectUnsentChanges(state) !== null;

/** Everything that messages and their recipients are derived from. */
export const selectMessageSource = createSelector(
  [
    selectCompetitionData,
    selectGroupViews,
    selectUngroupedPlayers,
    selectCarViews,
    selectUnseatedPlayers,
    selectUnsentChanges,
  ],
  (data, groups, ungroupedPlayers, cars, unseatedPlayers, unsentChanges) => ({
    competition: data.competition,
    participants: data.participants,
    templates: data.messageTemplates,
    groups,
    ungroupedPlayers,
    cars,
    waitingPlayers: listPlayersNeedingSeat(cars, unseatedPlayers),
    prizes: buildPrizeViews(data),
    feeStatusesById: indexBy(listFeeStatuses(data), 'id'),
    unsentChanges,
  }),
);
