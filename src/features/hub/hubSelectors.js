import { createSelector } from '@reduxjs/toolkit';
import { listDriverlessPassengers, needsSeat } from '../../domain/cars/seatDemand';
import { isPrizeReady } from '../../domain/prizes/prizes';
import { isTaskOverdue } from '../../domain/schedule/tasks';
import {
  selectAttendees,
  selectCarViews,
  selectCompetitionData,
  selectUngroupedPlayers,
  selectUnseatedPlayers,
} from '../core/selectors';

/** Until a car exists, only those who need a seat count as waiting for one. */
const countPlayersWithoutRide = (carViews, unseatedPlayers) =>
  carViews.length === 0
    ? unseatedPlayers.filter(needsSeat).length
    : unseatedPlayers.length + listDriverlessPassengers(carViews).length;

export const selectHubCounts = createSelector(
  [
    selectCompetitionData,
    selectAttendees,
    selectUngroupedPlayers,
    selectCarViews,
    selectUnseatedPlayers,
    (_state, today) => today,
  ],
  (data, attendees, ungroupedPlayers, carViews, unseatedPlayers, today) => ({
    participantCount: data.participants.length,
    attendingCount: attendees.length,
    groupCount: data.groups.length,
    ungroupedCount: today > data.competition?.date ? 0 : ungroupedPlayers.length,
    carCount: carViews.length,
    noRideCount:
      today > data.competition?.date ? 0 : countPlayersWithoutRide(carViews, unseatedPlayers),
    prizeCount: data.prizes.length,
    readyPrizeCount: data.prizes.filter(isPrizeReady).length,
    runSheetItemCount: data.runSheetItems.length,
    openTaskCount: data.tasks.filter(task => !task.done).length,
    overdueTaskCount: data.tasks.filter(task => isTaskOverdue(task, today)).length,
  }),
);
