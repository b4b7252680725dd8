import { selectGroups } from '../../core/selectors';

export const getStartTimeFieldName = index => `overrides.${index}.startTime`;

/** Returns the route parameters that open Start times at the row of `group`. */
export const getStartRowParameters = (state, group) => ({
  field: getStartTimeFieldName(selectGroups(state).findIndex(({ id }) => id === group.id)),
});
