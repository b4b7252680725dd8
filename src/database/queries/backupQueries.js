import { findDifferences, summarizeVersion } from '../../domain/backup/competitionCopies';
import { getCompetitionData, listStoredVersions } from './competitionQueries';

/**
 * Returns the one of a backup's `versions` of an event that `storedData` is compared with: that with
 * its id, else that with its content, else the first one whose own id is not in `storedIds`. With
 * two, Replace for one would delete what the other reports as kept.
 */
const findCounterpart = (storedData, versions, storedIds) =>
  versions.find(({ competition }) => competition.id === storedData.competition.id) ??
  versions.find(version => findDifferences(storedData, version) === null) ??
  versions.find(({ competition }) => !storedIds.includes(competition.id)) ??
  versions[0];

/**
 * Compares `data`, one of a backup's `competitions`, with the stored versions of the same event.
 * `status` is "new" without any, and "unchanged" when one has the same content. Otherwise it is
 * "different", with the `differences` from the `storedVersion` that Replace would delete.
 */
export const compareWithStored = (connection, { data, competitions }) => {
  const { id, originId } = data.competition;
  const versions = competitions.filter(({ competition }) => competition.originId === originId);
  const storedIds = listStoredVersions(connection, { id, originId }).map(stored => stored.id);
  const comparisons = storedIds
    .map(competitionId => getCompetitionData(connection, { competitionId }))
    .filter(storedData => findCounterpart(storedData, versions, storedIds).competition.id === id)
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
