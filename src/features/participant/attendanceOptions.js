import { getAttendanceLabel } from '../core/labels';

export const ATTENDANCE_TONES = { attending: 'success', undecided: 'warning', declined: 'error' };

/** Returns `{ value, label, tone }` for each attendance status, in display order. */
export const getAttendanceOptions = t =>
  Object.entries(ATTENDANCE_TONES).map(([value, tone]) => ({
    value,
    tone,
    label: getAttendanceLabel(t, value),
  }));
