import { hasMembers } from '../../domain/groups/groupViews';
import { isAttending } from '../../domain/participants/attendance';
import { PRIZE_STATUSES } from '../../domain/records/prize';
import { indexBy } from '../../utils/collections';
import { getAttendanceLabel, getGroupName } from '../core/labels';
import { toParticipantOption } from '../core/participantOptions';
import {
  selectAttendees,
  selectGroupsByParticipantId,
  selectGroupViews,
  selectParticipants,
} from '../core/selectors';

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

const toPersonChoice = ({ value, label, detail, keywords }) => ({
  id: value,
  ids: [value],
  label,
  detail,
  searchTexts: [keywords, detail],
});

/**
 * Lists the choices for a prize of `quantity` items, each of which selects the participants `ids`:
 * everyone if the items suffice, each group above its members, and then the people without a group.
 */
export const listWinnerChoices = (t, state, quantity) => {
  const personChoices = getWinnerOptions(t, state).map(toPersonChoice);
  const choicesById = indexBy(personChoices, 'id');
  const groupsByParticipantId = selectGroupsByParticipantId(state);
  const attendeeIds = selectAttendees(state).map(({ id }) => id);

  const listGroupChoices = group => {
    const label = getGroupName(t, group);
    const ids = group.members.map(({ id }) => id);
    const memberChoices = ids.map(id => ({ ...choicesById.get(id), isMember: true }));
    const searchTexts = [label, ...memberChoices.flatMap(choice => choice.searchTexts)];
    return [{ id: group.id, ids, label, searchTexts }, ...memberChoices];
  };

  const everyoneChoice = {
    id: 'everyone',
    ids: attendeeIds,
    label: t('prize.everyone'),
    searchTexts: [],
  };
  const hasItemForEveryone = attendeeIds.length > 1 && attendeeIds.length <= quantity;
  return [
    ...(hasItemForEveryone ? [everyoneChoice] : []),
    ...selectGroupViews(state).filter(hasMembers).flatMap(listGroupChoices),
    ...personChoices.filter(({ id }) => !groupsByParticipantId.has(id)),
  ];
};
