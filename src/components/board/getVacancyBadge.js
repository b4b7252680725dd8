/** Returns the badge of a card with `freeCount` empty slots, for a "Move to…" menu. */
export const getVacancyBadge = (t, freeCount) =>
  freeCount === 0
    ? { label: t('common.full') }
    : { label: t('common.freeCount', { count: freeCount }), tone: 'success' };
