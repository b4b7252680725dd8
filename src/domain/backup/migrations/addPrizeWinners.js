import { upgradeRecords } from './upgradeRecords';

const listWinners = prizes =>
  prizes
    .filter(prize => prize?.winnerParticipantId)
    .map(({ id, winnerParticipantId, sortOrder }) => ({
      id,
      prizeId: id,
      participantId: winnerParticipantId,
      sortOrder,
    }));

/** A format 1 prize has at most one winner, whose record takes the id of the prize. */
export const addPrizeWinners = data => ({
  ...data,
  prizes: upgradeRecords(data.prizes, prize => ({ ...prize, entryOrder: prize.sortOrder })),
  prizeWinners: Array.isArray(data.prizes) ? listWinners(data.prizes) : [],
});
