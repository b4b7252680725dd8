import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { indexBy } from '../../utils/collections';
import { isAttending } from '../participants/attendance';
import { PRIZE_STATUSES } from '../records/prize';
import { GROUP_CAPACITY } from '../rules/limits';

/** The largest number of winners that a presenter announces one by one. */
const MAX_ANNOUNCED_WINNER_COUNT = 12;

export const isPrizeReady = ({ status }) => status === 'ready' || status === 'handed_out';

export const isDonated = prize => prize.donorName !== null;

/** A donated prize costs nothing. A null cost is unknown, and adds nothing either. */
export const sumPrizeCosts = prizes =>
  sumBy(prizes, prize => (isDonated(prize) ? 0 : (prize.costAmount ?? 0) * prize.quantity));

export const countUnpricedPrizes = prizes =>
  prizes.filter(prize => prize.costAmount === null && !isDonated(prize)).length;

/** Returns null for the last status. */
export const getNextPrizeStatus = status =>
  PRIZE_STATUSES[PRIZE_STATUSES.indexOf(status) + 1] ?? null;

export const hasMoreWinnersThanItems = ({ prizes, prizeWinners }) => {
  const winnersByPrizeId = groupBy(prizeWinners, winner => winner.prizeId);
  return prizes.some(({ id, quantity }) => winnersByPrizeId[id]?.length > quantity);
};

/**
 * Returns each prize, in presentation order, with:
 *
 * - `winners`, which are participants, and their `winnerIds`.
 * - `isGift`: whether it has so many items that it is handed out without names.
 * - `isWonByEveryone`: whether "everyone" describes its winners better than their names.
 */
export const buildPrizeViews = ({ prizes, prizeWinners, participants }) => {
  const participantsById = indexBy(participants, 'id');
  const winnersByPrizeId = groupBy(prizeWinners, winner => winner.prizeId);
  const attendeeCount = participants.filter(isAttending).length;
  const coversEveryone = count => attendeeCount > GROUP_CAPACITY && count >= attendeeCount;

  return prizes.map(prize => {
    const winnerIds = (winnersByPrizeId[prize.id] ?? []).map(winner => winner.participantId);
    const winners = winnerIds.map(id => participantsById.get(id));
    return {
      ...prize,
      winnerIds,
      winners,
      isGift: prize.quantity > MAX_ANNOUNCED_WINNER_COUNT || coversEveryone(prize.quantity),
      isWonByEveryone: coversEveryone(winners.filter(isAttending).length),
    };
  });
};
