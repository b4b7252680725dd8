import { filterByQuery } from '../../utils/search';

/** `filter` is an attendance status or "all". */
export const filterByAttendance = (participants, filter) =>
  filter === 'all' ? participants : participants.filter(({ attendance }) => attendance === filter);

export const filterByName = (people, query) =>
  filterByQuery(people, query, ({ name, reading }) => [name, reading]);
