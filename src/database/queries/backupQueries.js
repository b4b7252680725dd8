import { findDifferences, summarizeVersion } from '../../domain/backup/competitionCopies';
import { getCompetitionData, listStoredVersions } from './competitionQueries';

export const exportCompetitions = (connection, { competitionIds }) =>
  competitionIds.map(competitionId => getCompetitionData(connection, { competitionId }));

/**
 * Compares `data`, one of a backup's `competitions`, with the stored versions of the same event.
 * `status` is "new" without any, and "unchanged" when one has the same content. Otherwise it is
 * "different", with the `differences` from the `storedVersion` that Replace would delete.
 */
export const compareWithStored = (connection, { data, competitions }) => {
  const { id, originId } = data.competition;
  // A stored copy that has its own entry in the backup is compared with that entry.
  const hasOtherEntry = stored =>
    stored.id !== id && competitions.some(other => other.competition.id === stored.id);
  const comparisons = listStoredVersions(connection, { id, originId })
    .filter(stored => !hasOtherEntry(stored))
    .map(stored => getCompetitionData(connection, { competitionId: stored.id }))
    .map(storedData => ({
      storedVersion: summarizeVersion(storedData),
      differences: findDifferences(storedData, data),
    }));

  if (comparisons.length === 0) {
    return { status: 'new' };
  }
  return comparisons.some(({ differences }) => differences === null)
    ? { status: 'unchanged' }
    : { status: 'different', ...comparisons[0] };
};
