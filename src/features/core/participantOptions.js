import { createSelector } from '@reduxjs/toolkit';
import { uniq } from 'es-toolkit/array';
import { useSelector } from 'react-redux';
import { describeNamesakes } from '../../domain/participants/namesakes';
import { describeHandicap, getAttendanceLabel, joinDetails } from './labels';
import { selectParticipants } from './selectors';

export const selectNamesakeDetails = createSelector([selectParticipants], describeNamesakes);

/** The text that tells participant `id` from others of that name, or undefined when there are none. */
export const selectNamesakeDetail = (state, id) => selectNamesakeDetails(state).get(id);

export const useNamesakeDetail = id => useSelector(state => selectNamesakeDetail(state, id));

/** Returns the menu item or SelectField option for `participant`, with `details` under the name. */
export const toParticipantOption = (state, participant, ...details) => ({
  value: participant.id,
  label: participant.name,
  detail: joinDetails(...uniq([selectNamesakeDetail(state, participant.id), ...details])),
  keywords: participant.reading,
});

/** toParticipantOption for a list that also has participants who do not attend. */
export const toParticipantOptionWithAttendance = (t, state, participant) =>
  toParticipantOption(
    state,
    participant,
    getAttendanceLabel(t, participant.attendance),
    describeHandicap(t, participant),
  );
