import { listGroupWarnings } from '../../domain/groups/groupWarnings';
import { createListSelector } from '../core/createListSelector';
import { selectCompetitionData } from '../core/selectors';

export const selectGroupWarnings = createListSelector([selectCompetitionData], data =>
  data.competition === null ? [] : listGroupWarnings(data),
);

/** The id of the first group that Even out would repair, if any. */
export const selectFirstSmallGroupId = state =>
  selectGroupWarnings(state).find(warning => warning.type === 'smallGroup')?.record.id;
