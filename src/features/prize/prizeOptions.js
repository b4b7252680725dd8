import { isAttending } from '../../domain/participants/attendance';
import { PRIZE_STATUSES } from '../../domain/records/prize';
import { getAttendanceLabel } from '../core/labels';
import { toParticipantOption } from '../core/participantOptions';
import { selectParticipants } from '../core/selectors';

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

/** Returns a menu option for each participant; those attending come first. */
export const getWinnerOptions = (t, state) =>
  [...selectParticipants(state)]
    .sort((first, second) => isAttending(second) - isAttending(first))
    .map(participant =>
      toParticipantOption(
        state,
        participant,
        participant.reading,
        !isAttending(participant) && getAttendanceLabel(t, participant.attendance),
      ),
    );
