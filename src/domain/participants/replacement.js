import { buildCarViews } from '../cars/carViews';
import { buildGroupViews } from '../groups/groupViews';
import { GROUP_CAPACITY } from '../rules/limits';

/**
 * Returns the `group` and the `car` that a substitute for participant `id` would join: those that
 * the participant is in, or vacated if they still have room. Either can be undefined.
 */
export const findVacancy = (data, id) => {
  const { vacatedGroupNumber, vacatedCarNumber } = data.participants.find(
    participant => participant.id === id,
  );
  const includesParticipant = participants =>
    participants.some(participant => participant.id === id);
  return {
    group: buildGroupViews(data).find(
      ({ number, members }) =>
        includesParticipant(members) ||
        (number === vacatedGroupNumber && members.length < GROUP_CAPACITY),
    ),
    car: buildCarViews(data).find(
      ({ number, passengers, freeSeatCount }) =>
        includesParticipant(passengers) || (number === vacatedCarNumber && freeSeatCount > 0),
    ),
  };
};

const SUBSTITUTE_ORDER = ['attending', 'undecided', 'declined'];

/** Lists everyone else without a group, the most available first. */
export const listSubstitutes = ({ participants, groupMembers }, id) => {
  const excludedIds = new Set([id, ...groupMembers.map(member => member.participantId)]);
  return SUBSTITUTE_ORDER.flatMap(attendance =>
    participants.filter(
      participant => participant.attendance === attendance && !excludedIds.has(participant.id),
    ),
  );
};
