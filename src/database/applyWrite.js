import { listChanges } from '../domain/competition/competitionData';
import { getCompetitionData } from './queries/competitionQueries';
import { runTransaction } from './runTransaction';

/** Returns the parameters of revertChanges for a write, or null when it cannot be undone. */
export const buildUndo = (previousData, nextData) => {
  const { id: competitionId, currency } = nextData.competition;
  const changes = listChanges(previousData, nextData);
  // Reverting a new currency would leave later amounts in the wrong unit.
  const isRevertible = changes.length > 0 && currency === previousData.competition.currency;
  return isRevertible ? { competitionId, changes, currency } : null;
};

/**
 * Runs `write()`, and returns its `result` with the `data` of the competition `competitionId`
 * afterwards, if one is given and still exists. With `isUndoable`, it also returns `undo`. All of it
 * is one transaction, so a write whose outcome cannot be read is rolled back.
 */
export const applyWrite = (connection, write, { competitionId, isUndoable }) =>
  runTransaction(connection, () => {
    const readData = () =>
      competitionId ? getCompetitionData(connection, { competitionId }) : null;
    // Not the store's copy: if that were ever stale, Undo would also revert another write.
    const previousData = isUndoable ? readData() : null;
    const result = write();
    const data = readData();
    return { result, data, undo: previousData && buildUndo(previousData, data) };
  });
