import {
  hasDeclined,
  isAttending,
  isWaiting,
  owesReply,
} from '../../domain/participants/attendance';

export const ATTENDANCE_FILTERS = {
  all: () => true,
  attending: isAttending,
  undecided: owesReply,
  declined: hasDeclined,
  waiting: isWaiting,
};

export const WAITING_VALUES = { attendance: 'undecided', isWaiting: true };

/** The values with which a person starts who is added while a filter is selected. */
export const VALUES_BY_FILTER = {
  attending: { attendance: 'attending' },
  declined: { attendance: 'declined' },
  waiting: WAITING_VALUES,
};

export const filterByAttendance = (participants, filter) =>
  participants.filter(ATTENDANCE_FILTERS[filter]);
