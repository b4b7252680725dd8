import { planUndo } from '../../domain/competition/planUndo';
import RefusalError from '../../domain/rules/RefusalError';
import { releaseAbsentParticipants } from '../assignmentRules';
import { requireCompetitionData } from '../records';
import { storeChanges } from '../storeChanges';

/**
 * Undoes a write, given its `changes` from listChanges, as far as later writes allow (see
 * planUndo). `currency` is the competition's after that write. Returns whether every change was
 * reverted.
 */
export const revertChanges = (connection, { competitionId, changes, currency }) => {
  const data = requireCompetitionData(connection, competitionId);
  // The amounts in `changes` would be read in another unit.
  if (currency !== data.competition.currency) {
    throw new RefusalError('UNDO_AFTER_CURRENCY_CHANGE');
  }
  const { nextData, isComplete } = planUndo(data, changes);
  storeChanges(connection, data, nextData);
  releaseAbsentParticipants(connection, competitionId);
  return isComplete;
};
