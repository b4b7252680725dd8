import { uniq } from 'es-toolkit/array';
import { buildCarViews } from '../cars/carViews';
import { buildGroupViews } from '../groups/groupViews';
import { GROUP_CAPACITY } from '../rules/limits';
import { isPartyOnly, owesReply, playsGolf } from './attendance';
import { listWaitingPeople } from './waitingList';

/**
 * Returns the `group` and the `car` that a substitute for participant `id` would join: those that
 * the participant is in, or vacated if they still have room. Either can be undefined. A party-only
 * guest keeps their seat.
 */
export const findVacancy = (data, id) => {
  const participant = data.participants.find(candidate => candidate.id === id);
  const { vacatedGroupNumber, vacatedCarNumber } = participant;
  const includesParticipant = people => people.some(person => person.id === id);
  const cars = isPartyOnly(participant) ? [] : buildCarViews(data);

  return {
    group: buildGroupViews(data).find(
      ({ number, members }) =>
        includesParticipant(members) ||
        (number === vacatedGroupNumber && members.length < GROUP_CAPACITY),
    ),
    car: cars.find(
      ({ number, passengers, freeSeatCount }) =>
        includesParticipant(passengers) || (number === vacatedCarNumber && freeSeatCount > 0),
    ),
  };
};

/** Lists everyone else without a group: the waiting list, then the most available first. */
export const listSubstitutes = ({ participants, groupMembers }, id) => {
  const excludedIds = new Set([id, ...groupMembers.map(member => member.participantId)]);
  const candidates = participants.filter(participant => !excludedIds.has(participant.id));
  return uniq([
    ...listWaitingPeople(candidates),
    ...candidates.filter(playsGolf),
    ...candidates.filter(owesReply),
    ...candidates.filter(isPartyOnly),
    ...candidates,
  ]);
};
