import { createSelector } from '@reduxjs/toolkit';
import { buildSnapshot } from '../../domain/sentSnapshot';
import { compareSnapshots } from '../../domain/snapshotChanges';
import { indexBy } from '../../utils/collections';
import {
  selectCarViews,
  selectCompetitionData,
  selectGroupViews,
  selectParticipants,
  selectPrizes,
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

const selectAwardedPrizes = createSelector(
  [selectPrizes, selectParticipants],
  (prizes, participants) => {
    const participantsById = indexBy(participants, 'id');
    return prizes
      .filter(prize => prize.winnerParticipantId !== null)
      .map(prize => ({ ...prize, winner: participantsById.get(prize.winnerParticipantId) }));
  },
);

/** Everything that messages and their recipients are derived from. */
export const selectMessageSource = createSelector(
  [
    selectCompetitionData,
    selectGroupViews,
    selectUngroupedPlayers,
    selectCarViews,
    selectUnseatedPlayers,
    selectAwardedPrizes,
    selectUnsentChanges,
  ],
  (data, groups, ungroupedPlayers, cars, unseatedPlayers, awardedPrizes, unsentChanges) => ({
    competition: data.competition,
    participants: data.participants,
    templates: data.messageTemplates,
    groups,
    ungroupedPlayers,
    cars,
    waitingPlayers: unseatedPlayers.filter(player => player.needsPickup),
    awardedPrizes,
    unsentChanges,
  }),
);
