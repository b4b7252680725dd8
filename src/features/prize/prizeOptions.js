import { isAttending } from '../../domain/participants/attendance';
import { PRIZE_STATUSES } from '../../domain/records/prize';
import { getAttendanceLabel, joinDetails } from '../core/labels';

const STATUS_TONES = {
  not_started: 'neutral',
  ordered: 'warning',
  ready: 'success',
  handed_out: 'accent',
};

export const getStatusBadge = (t, status) => ({
  label: t(`prize.statuses.${status}`),
  tone: STATUS_TONES[status],
});

export const getStatusOptions = t =>
  PRIZE_STATUSES.map(status => ({ value: status, ...getStatusBadge(t, status) }));

/** Returns a menu option for each of `participants`; those attending come first. */
export const getWinnerOptions = (t, participants) =>
  [...participants]
    .sort((first, second) => isAttending(second) - isAttending(first))
    .map(participant => ({
      value: participant.id,
      label: participant.name,
      detail: joinDetails(
        participant.reading,
        !isAttending(participant) && getAttendanceLabel(t, participant.attendance),
      ),
    }));
