import { listUngroupedPlayers } from '../groups/groupViews';
import { playsGolf } from './attendance';
import { findVacancy } from './replacement';
import { listWaitingPeople } from './waitingList';

/** Returns someone who has withdrawn from the golf, and whose former group still has room. */
const findWithdrawnPlayer = data =>
  data.participants.find(
    ({ id, attendance, vacatedGroupNumber }) =>
      attendance !== 'undecided' && vacatedGroupNumber !== null && findVacancy(data, id).group,
  );

/**
 * Returns `{ nextPerson, withdrawnPlayer }` when there is a vacancy for the first person on the
 * waiting list, or else null. `withdrawnPlayer` is undefined unless they vacated a group slot.
 * Without a playerLimit, only such a slot is a vacancy, and only while no player lacks a group.
 */
export const findPromotion = data => {
  const [nextPerson] = listWaitingPeople(data.participants);
  if (!nextPerson) {
    return null;
  }

  const { playerLimit } = data.competition;
  const withdrawnPlayer = findWithdrawnPlayer(data);
  const isFree =
    playerLimit === null
      ? withdrawnPlayer && listUngroupedPlayers(data).length === 0
      : data.participants.filter(playsGolf).length < playerLimit;
  return isFree ? { nextPerson, withdrawnPlayer } : null;
};
