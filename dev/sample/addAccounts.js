import { isPlayer } from './createPeople';

const PREPAID_PLAYER_COUNT = 5;

/**
 * Adds `broughtForwardAmount`, one player without a fee and the sample's entries, and returns the
 * balance. With `isPast` everyone has arrived and paid; otherwise a few have paid in advance.
 */
export const addAccounts = (
  repository,
  sample,
  competitionId,
  { isPast, broughtForwardAmount },
) => {
  const { participants } = repository.getCompetitionData({ competitionId });
  const attendees = participants.filter(({ attendance }) => attendance === 'attending');
  const players = participants.filter(isPlayer);
  const quantities = { competition: 1, player: players.length, attendee: attendees.length };

  repository.setBroughtForward({ competitionId, values: { broughtForwardAmount } });
  repository.saveFeeAndPayment({
    competitionId,
    participantId: players.at(-1).id,
    values: { feeAmount: 0 },
  });
  for (const { countedPer = 'competition', ...entry } of sample.accountEntries) {
    const values = { ...entry, quantity: quantities[countedPer] };
    repository.saveAccountEntry({ competitionId, values });
  }
  for (const { id } of isPast ? attendees : attendees.slice(0, PREPAID_PLAYER_COUNT)) {
    repository.settleFee({ competitionId, participantId: id });
    repository.setArrival({ competitionId, id, hasArrived: isPast });
  }
  return repository.findBalanceSource({ id: competitionId, originId: competitionId }).balanceAmount;
};
