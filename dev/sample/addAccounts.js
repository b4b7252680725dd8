const ENTRY_LABELS = {
  en: { sponsorship: 'Sponsorship', party: 'Party', sundries: 'Sundries' },
  ja: { sponsorship: '協賛金', party: 'パーティー代', sundries: '雑費' },
  zh: { sponsorship: '赞助款', party: '聚餐费', sundries: '杂费' },
};

const PREPAID_PLAYER_COUNT = 5;

/**
 * Adds a balance brought forward, one guest and three entries. With `isPast` everyone has arrived
 * and paid; otherwise a few players have paid in advance.
 */
export const addAccounts = (repository, language, competitionId, { isPast }) => {
  const labels = ENTRY_LABELS[language];
  const playerIds = repository
    .getCompetitionData({ competitionId })
    .participants.filter(participant => participant.attendance === 'attending')
    .map(participant => participant.id);

  repository.setBroughtForward({ competitionId, values: { broughtForwardAmount: 8400 } });
  repository.saveFeeAndPayment({
    competitionId,
    participantId: playerIds.at(-1),
    values: { feeAmount: 0 },
  });
  for (const values of [
    { kind: 'income', label: labels.sponsorship, unitAmount: 10000 },
    { kind: 'expense', label: labels.party, unitAmount: 2200, quantity: playerIds.length },
    { kind: 'expense', label: labels.sundries, unitAmount: 1800 },
  ]) {
    repository.saveAccountEntry({ competitionId, values });
  }
  for (const id of isPast ? playerIds : playerIds.slice(0, PREPAID_PLAYER_COUNT)) {
    repository.settleFee({ competitionId, participantId: id });
    repository.setArrival({ competitionId, id, hasArrived: isPast });
  }
};
