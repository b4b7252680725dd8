import { useCompetitionPhase } from '../core/useCompetitionPhase';

/**
 * Returns `getAwardStatus(status, winnerIds)`: the status of a prize after `winnerIds` are chosen.
 * From the competition's date, a prize with a winner has been handed out.
 */
export const useAwardStatus = () => {
  const isBeforeDate = useCompetitionPhase() === 'before';
  return (status, winnerIds) => (isBeforeDate || winnerIds.length === 0 ? status : 'handed_out');
};
