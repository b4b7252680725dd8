// A "dependent" is a kind of value that can follow a schedule change (see scheduleChange.js).
import { partition } from 'es-toolkit/array';
import {
  addMinutesToTime,
  countDaysBetween,
  isLaterTime,
  toMinuteOfDay,
} from '../../utils/dateTime';
import { assertStartsAllowed, hasNewSchedule, recalculateStarts } from '../groups/startTimes';
import { rescheduleDueDate, rescheduleTask } from '../schedule/tasks';
import { listRecords } from './competitionData';

const isEdited = ({ initialValues, data }, field) =>
  data.competition[field] !== initialValues[field];

/** Returns 0 when the competition's time `field` was empty or becomes empty. */
const countShiftMinutes = ({ previous, data }, field) =>
  previous[field] === null || data.competition[field] === null
    ? 0
    : toMinuteOfDay(data.competition[field]) - toMinuteOfDay(previous[field]);

const hasNewDate = ({ previous, data }) => data.competition.date !== previous.date;

const hasNewFirstTeeTime = change => countShiftMinutes(change, 'firstTeeTime') !== 0;

const hasNewTime = change =>
  hasNewFirstTeeTime(change) || countShiftMinutes(change, 'meetTime') !== 0;

const shiftWithFirstTee = (time, change) =>
  time && addMinutesToTime(time, countShiftMinutes(change, 'firstTeeTime'));

/** Follows the meeting time if the form changed it, and otherwise the first tee time. */
const shiftWithMeeting = (time, change) => {
  const minuteCount = countShiftMinutes(change, 'meetTime');
  return minuteCount === 0
    ? shiftWithFirstTee(time, change)
    : time && addMinutesToTime(time, minuteCount);
};

/** Items up to the meeting follow it. Later ones follow the first tee, but never precede the meeting. */
const shiftRunSheetTime = (time, change) => {
  const { meetTime, firstTeeTime } = change.previous;
  const isDuringPlay = firstTeeTime !== null && time >= firstTeeTime;
  const shiftedTime = shiftWithFirstTee(time, change);
  if (isDuringPlay || countShiftMinutes(change, 'meetTime') === 0) {
    return shiftedTime;
  }
  if (time <= meetTime) {
    return shiftWithMeeting(time, change);
  }
  const nextMeetTime = change.data.competition.meetTime;
  return isLaterTime(nextMeetTime, shiftedTime) ? nextMeetTime : shiftedTime;
};

/** Keeps the deadline's distance from the date. One after the date moves to the date itself. */
const shiftReplyDeadline = ({ previous, data, today }) => {
  const dayOffset = Math.min(countDaysBetween(previous.date, previous.replyDeadline), 0);
  return rescheduleDueDate(dayOffset, data.competition.date, today);
};

/**
 * Each dependent is the `field` of the records of `table`. `shiftFields(record, change)` returns
 * the record's new values, in which a time outside the day is null. Such a time is not applied,
 * unless the dependent has `canBecomeNull`.
 */
const DEPENDENTS = {
  replyDeadline: {
    table: 'competitions',
    field: 'replyDeadline',
    isAffected: change =>
      hasNewDate(change) &&
      change.previous.replyDeadline !== null &&
      !isEdited(change, 'replyDeadline'),
    shiftFields: (_competition, change) => ({ replyDeadline: shiftReplyDeadline(change) }),
  },
  tasks: {
    table: 'tasks',
    field: 'dueDate',
    isAffected: hasNewDate,
    shiftFields: (task, { previous, data, today }) =>
      task.done
        ? task
        : rescheduleTask(task, {
            previousDate: previous.date,
            nextDate: data.competition.date,
            today,
          }),
  },
  arrivals: {
    table: 'participants',
    field: 'hasArrived',
    // A date up to today is a correction, and not a postponement.
    isAffected: change => hasNewDate(change) && change.data.competition.date > change.today,
    shiftFields: () => ({ hasArrived: false }),
  },
  groups: {
    table: 'groups',
    field: 'startTime',
    canBecomeNull: true,
    isAffected: ({ previous, data }) => hasNewSchedule(previous, data.competition),
    shiftFields: (group, { data }) =>
      recalculateStarts({ competition: data.competition, groups: [group] })[0],
  },
  meetTime: {
    table: 'competitions',
    field: 'meetTime',
    isAffected: change => hasNewFirstTeeTime(change) && !isEdited(change, 'meetTime'),
    shiftFields: ({ meetTime }, change) => ({ meetTime: shiftWithFirstTee(meetTime, change) }),
  },
  runSheet: {
    table: 'runSheetItems',
    field: 'time',
    isAffected: hasNewTime,
    shiftFields: ({ time }, change) => ({ time: shiftRunSheetTime(time, change) }),
  },
  departures: {
    table: 'cars',
    field: 'departTime',
    isAffected: hasNewTime,
    shiftFields: ({ departTime }, change) => ({ departTime: shiftWithMeeting(departTime, change) }),
  },
  stops: {
    table: 'carPassengers',
    field: 'pickupTime',
    isAffected: hasNewTime,
    shiftFields: ({ pickupTime }, change) => ({ pickupTime: shiftWithMeeting(pickupTime, change) }),
  },
};

export const DEPENDENT_KEYS = Object.keys(DEPENDENTS);

const canApply = ({ canBecomeNull = false }, value) => value !== null || canBecomeNull;

const describeDependent = (key, change) => {
  const dependent = DEPENDENTS[key];
  const { table, field, shiftFields } = dependent;
  const [shifts, skippedShifts] = partition(
    listRecords({ ...change.data, competition: change.previous }, table)
      .map(record => ({ record, before: record[field], after: shiftFields(record, change)[field] }))
      .filter(({ before, after }) => before !== after),
    shift => canApply(dependent, shift.after),
  );
  return { key, shifts, skippedShifts };
};

/**
 * Returns `{ key, shifts, skippedShifts }` for each dependent that `change` outdates. A shift is
 * `{ record, before, after }`. The skipped ones would leave the day.
 */
export const listDependents = change =>
  DEPENDENT_KEYS.filter(key => DEPENDENTS[key].isAffected(change))
    .map(key => describeDependent(key, change))
    .filter(({ shifts, skippedShifts }) => shifts.length + skippedShifts.length > 0);

/** Whether `change` would have moved a group's start time, had the organiser not set it by hand. */
export const hasKeptStartTimes = change =>
  DEPENDENTS.groups.isAffected(change) &&
  change.data.groups.some(group => group.isStartTimeOverridden);

/**
 * Returns the competition data after `change`, in which the dependents `dependentKeys` have
 * followed it. Start times that were kept earlier can be recalculated without a change. Refuses
 * what assertStartsAllowed does.
 */
export const applyDependents = (change, dependentKeys = []) => {
  const data = { ...change.data };
  const appliedKeys = dependentKeys.filter(
    key => key === 'groups' || DEPENDENTS[key].isAffected(change),
  );
  for (const key of appliedKeys) {
    const dependent = DEPENDENTS[key];
    const shiftRecord = record => {
      const fields = dependent.shiftFields(record, change);
      return canApply(dependent, fields[dependent.field]) ? { ...record, ...fields } : record;
    };
    if (dependent.table === 'competitions') {
      data.competition = shiftRecord(data.competition);
    } else {
      data[dependent.table] = data[dependent.table].map(shiftRecord);
    }
  }
  assertStartsAllowed(data.competition, data.groups);
  return data;
};
