import { sumBy } from 'es-toolkit/math';
import { indexBy } from '../../utils/collections';
import { PRIZE_STATUSES } from '../records/prize';

export const isPrizeReady = ({ status }) => status === 'ready' || status === 'handed_out';

/** A null cost is unknown, and adds nothing. */
export const sumPrizeCosts = prizes => sumBy(prizes, prize => prize.costAmount ?? 0);

/** Returns null for the last status. */
export const getNextPrizeStatus = status =>
  PRIZE_STATUSES[PRIZE_STATUSES.indexOf(status) + 1] ?? null;

/** Returns each prize with `winnerName`, which is null while it has no winner. */
export const buildPrizeViews = ({ prizes, participants }) => {
  const participantsById = indexBy(participants, 'id');
  return prizes.map(prize => ({
    ...prize,
    winnerName: participantsById.get(prize.winnerParticipantId)?.name ?? null,
  }));
};
