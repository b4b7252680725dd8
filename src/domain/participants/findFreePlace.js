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
 * Returns `{ nextPerson, withdrawnPlayer }` when someone waits and a place is free, or else null.
 * `withdrawnPlayer` is undefined unless there is a group slot to take over. Without a player limit,
 * only such a slot is a free place, and only while no player lacks a group.
 */
export const findFreePlace = data => {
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
