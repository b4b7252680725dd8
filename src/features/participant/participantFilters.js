import { filterByQuery } from '../../utils/search';

export const ATTENDANCE_FILTERS = {
  all: () => true,
  attending: ({ attendance }) => attendance === 'attending',
  undecided: ({ attendance }) => attendance === 'undecided',
  declined: ({ attendance }) => attendance === 'declined',
};

export const filterByAttendance = (participants, filter) =>
  participants.filter(ATTENDANCE_FILTERS[filter]);

export const filterByName = (people, query) =>
  filterByQuery(people, query, ({ name, reading }) => [name, reading]);
