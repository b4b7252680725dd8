// Controls for these features are out of sight until the competition uses them.
import { selectCompetition, selectHeadCounts, selectWaitingPositions } from '../core/selectors';

export const selectUsesWaitingList = state =>
  selectCompetition(state).playerLimit !== null || selectWaitingPositions(state).size > 0;

export const selectUsesParticipation = state => {
  const { golfOnlyFeeAmount, partyOnlyFeeAmount } = selectCompetition(state);
  return [golfOnlyFeeAmount, partyOnlyFeeAmount, selectHeadCounts(state).partyCount].some(
    value => value !== null,
  );
};
