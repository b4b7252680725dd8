import { groupBy } from 'es-toolkit/array';
import { hasSameContent } from '../../domain/backup/competitionCopies';
import { getCompetitionData } from './competitionQueries';

export const exportCompetitions = (connection, { competitionIds }) =>
  competitionIds.map(competitionId => getCompetitionData(connection, { competitionId }));

/**
 * Returns the status of each of a backup's `competitions`: "unchanged" when the database holds the
 * same content, "different" when it holds other content under the same id, and otherwise "new".
 */
export const listImportStatuses = (connection, { competitions }) => {
  const storedCompetitions = connection.executeSql('SELECT id, originId FROM competitions');
  const storedIds = new Set(storedCompetitions.map(stored => stored.id));
  const importedIds = new Set(competitions.map(data => data.competition.id));
  // After "Keep both", the content is under another id, where a repeated import must find it.
  const copiesByOriginId = groupBy(
    storedCompetitions.filter(stored => !importedIds.has(stored.id)),
    stored => stored.originId,
  );

  return competitions.map(data => {
    const { id, originId } = data.competition;
    const copyIds = (copiesByOriginId[originId] ?? []).map(stored => stored.id);
    const candidateIds = storedIds.has(id) ? [id, ...copyIds] : copyIds;
    const isUnchanged = candidateIds.some(competitionId =>
      hasSameContent(getCompetitionData(connection, { competitionId }), data),
    );
    if (isUnchanged) {
      return 'unchanged';
    }
    return storedIds.has(id) ? 'different' : 'new';
  });
};
