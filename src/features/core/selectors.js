import { createSelector } from '@reduxjs/toolkit';
import { buildCarViews, indexCarsByParticipantId } from '../../domain/cars/carViews';
import { listUnseatedPlayers } from '../../domain/cars/seatDemand';
import {
  buildGroupViews,
  indexGroupsByParticipantId,
  listUngroupedPlayers,
} from '../../domain/groups/groupViews';
import { countAttendees, isAttending, playsGolf } from '../../domain/participants/attendance';
import { listWaitingPeople } from '../../domain/participants/waitingList';
import { indexBy } from '../../utils/collections';
import { DEFAULT_CURRENCY } from '../../utils/currencies';
import { createListSelector } from './createListSelector';

export const selectCompetitionData = state => state.competitionData;
/** Null when no competition is open. */
export const selectCompetition = state => state.competitionData.competition;
export const selectCurrency = state => selectCompetition(state)?.currency ?? DEFAULT_CURRENCY;
export const selectParticipants = state => state.competitionData.participants;
export const selectCustomFields = state => state.competitionData.customFields;
export const selectHasCustomFields = state => selectCustomFields(state).length > 0;
export const selectGroups = state => state.competitionData.groups;
export const selectPrizes = state => state.competitionData.prizes;
export const selectRunSheetItems = state => state.competitionData.runSheetItems;
export const selectTasks = state => state.competitionData.tasks;
export const selectGroupMembers = state => state.competitionData.groupMembers;
const selectCars = state => state.competitionData.cars;
const selectCarPassengers = state => state.competitionData.carPassengers;

export const selectParticipantsById = createSelector([selectParticipants], participants =>
  indexBy(participants, 'id'),
);

export const selectParticipantName = (state, id) => selectParticipantsById(state).get(id).name;

export const selectAttendees = createListSelector([selectParticipants], participants =>
  participants.filter(isAttending),
);

export const selectHasAttendees = state => selectAttendees(state).length > 0;

export const selectPlayers = createListSelector([selectParticipants], participants =>
  participants.filter(playsGolf),
);

export const selectHeadCounts = createSelector([selectParticipants], countAttendees);

/** A Map from the id of each person on the waiting list to their position, from 1. */
export const selectWaitingPositions = createSelector(
  [selectParticipants],
  participants => new Map(listWaitingPeople(participants).map(({ id }, index) => [id, index + 1])),
);

export const selectGroupViews = createListSelector(
  [selectCompetition, selectParticipants, selectGroups, selectGroupMembers],
  (competition, participants, groups, groupMembers) =>
    buildGroupViews({ competition, participants, groups, groupMembers }),
);

export const selectCarViews = createListSelector(
  [selectParticipants, selectCars, selectCarPassengers],
  (participants, cars, carPassengers) => buildCarViews({ participants, cars, carPassengers }),
);

export const selectCarView = (state, carId) => selectCarViews(state).find(({ id }) => id === carId);

export const selectGroupsByParticipantId = createSelector(
  [selectGroupViews],
  indexGroupsByParticipantId,
);

export const selectCarsByParticipantId = createSelector([selectCarViews], indexCarsByParticipantId);

export const selectUngroupedPlayers = createListSelector(
  [selectParticipants, selectGroupMembers],
  (participants, groupMembers) => listUngroupedPlayers({ participants, groupMembers }),
);

export const selectUnseatedPlayers = createListSelector(
  [selectParticipants, selectCars, selectCarPassengers],
  (participants, cars, carPassengers) => listUnseatedPlayers({ participants, cars, carPassengers }),
);
