import { PARTICIPATIONS } from '../../domain/records/participant';
import { formatRosterTable } from '../../domain/roster/table/formatRosterTable';
import { COLUMN_MEANINGS } from '../../domain/roster/table/headers';
import { copyText } from '../core/deviceActions';
import { getParticipationLabel } from '../core/labels';
import { selectCompetitionData, selectGroupsByParticipantId } from '../core/selectors';
import { getAttendanceOptions } from './attendanceOptions';

/** Returns the `labels` of formatRosterTable. */
export const getTableLabels = t => ({
  ...Object.fromEntries([
    ...COLUMN_MEANINGS.map(meaning => [meaning, t(`roster.columnMeanings.${meaning}`)]),
    ...PARTICIPATIONS.map(value => [value, getParticipationLabel(t, value)]),
    ...getAttendanceOptions(t).map(({ value, label }) => [value, label]),
  ]),
  needsPickup: t('participant.needsPickup'),
  travelsIndependently: t('participant.travelsIndependently'),
});

export const copyRosterTable = (t, participants) => (dispatch, getState) => {
  const { customFields } = selectCompetitionData(getState());
  const groupsByParticipantId = selectGroupsByParticipantId(getState());
  const data = { participants, customFields, groupsByParticipantId };
  return dispatch(copyText(formatRosterTable(data, getTableLabels(t))));
};
