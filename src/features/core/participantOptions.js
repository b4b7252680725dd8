import { createSelector } from '@reduxjs/toolkit';
import { uniq } from 'es-toolkit/array';
import { useSelector } from 'react-redux';
import { getCustomValue } from '../../domain/participants/customValues';
import { describeNamesakes } from '../../domain/participants/namesakes';
import { getSearchText } from '../../domain/participants/personSearch';
import { describeHandicap, getStatusLabel, joinDetails } from './labels';
import { selectCustomFields, selectParticipants, selectWaitingPositions } from './selectors';

export const selectNamesakeDetails = createSelector([selectParticipants], describeNamesakes);

/** The text that tells participant `id` from others of that name, or undefined when there are none. */
export const selectNamesakeDetail = (state, id) => selectNamesakeDetails(state).get(id);

export const useNamesakeDetail = id => useSelector(state => selectNamesakeDetail(state, id));

/** selectNamesakeDetails, followed by the values of the custom fields that are shown on rows. */
export const selectRowDetails = createSelector(
  [selectParticipants, selectCustomFields, selectNamesakeDetails],
  (participants, customFields, namesakeDetails) => {
    const fields = customFields.filter(field => field.isShownOnRows);
    const getDetail = participant =>
      joinDetails(
        namesakeDetails.get(participant.id),
        ...fields.map(field => getCustomValue(participant, field)),
      );
    return fields.length === 0
      ? namesakeDetails
      : new Map(
          participants.map(participant => [participant.id, getDetail(participant) || undefined]),
        );
  },
);

export const useRowDetail = id => useSelector(state => selectRowDetails(state).get(id));

/** Returns the menu item or SelectField option for `participant`, with `details` under the name. */
export const toParticipantOption = (state, participant, ...details) => ({
  value: participant.id,
  label: participant.name,
  detail: joinDetails(...uniq([selectRowDetails(state).get(participant.id), ...details])),
  keywords: getSearchText(participant),
});

/** toParticipantOption for a list that also has participants who do not attend. */
export const toParticipantOptionWithAttendance = (t, state, participant) =>
  toParticipantOption(
    state,
    participant,
    getStatusLabel(t, participant, selectWaitingPositions(state).get(participant.id)),
    describeHandicap(t, participant),
  );
