// How groups, cars and players are named on every screen, in messages and on sheets.
import { formatHandicap } from '../../domain/fields/fieldValues';
import { isWaiting, joinsOnePart } from '../../domain/participants/attendance';

/** Joins the non-empty `parts` of one line of metadata. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

export const formatNames = ({ formatList }, people) => formatList(people.map(({ name }) => name));

export const getGroupName = (t, group) => t('common.groupName', { number: group.number });

export const getCarName = (t, car) => car.label ?? t('common.carName', { number: car.number });

/** Returns "OUT", "IN", a tee name or, in a shotgun start, the hole. */
export const getTeeName = (t, { holeLabel, side }) =>
  holeLabel ? t('common.hole', { hole: holeLabel }) : side;

export const describeGroupStart = ({ t, formatTime }, groupView) =>
  joinDetails(formatTime(groupView.startTime) ?? t('common.timeNotSet'), getTeeName(t, groupView));

/** Returns the `label` and `detail` of a menu item that stands for `groupView`. */
export const toGroupOption = (locale, groupView) => ({
  label: getGroupName(locale.t, groupView),
  detail: joinDetails(
    describeGroupStart(locale, groupView),
    formatNames(locale, groupView.members),
  ),
});

/** Returns null for a participant without a handicap. */
export const describeHandicap = (t, { handicap }) =>
  handicap === null ? null : t('common.handicapValue', { handicap: formatHandicap(handicap) });

export const getAttendanceLabel = (t, attendance) =>
  t(`participant.attendanceStatuses.${attendance}`);

export const getParticipationLabel = (t, participation) =>
  t(`participant.participations.${participation}`);

/** Returns the most specific words for a reply: "Waiting #2", "Party only", "Attending" and so on. */
export const getStatusLabel = (t, participant, waitingPosition) => {
  if (isWaiting(participant)) {
    return t('participant.waitingPosition', { position: waitingPosition });
  }
  return joinsOnePart(participant)
    ? getParticipationLabel(t, participant.participation)
    : getAttendanceLabel(t, participant.attendance);
};

/** Returns "27 playing, 30 at the party" for a result of countAttendees, or null for one number. */
export const describeHeadCounts = (t, counts) =>
  counts.partyCount === null ? null : t('participant.headCounts', counts);
