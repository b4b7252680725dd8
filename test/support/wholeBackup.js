// The app writes and reads a backup in steps. These functions run all the steps at once.
import { range } from 'es-toolkit/math';
import { createBackupReader, createBackupWriter } from '../../src/domain/backup/backupFile';

export const serializeBackup = ({ createdOn, competitions }) => {
  const writer = createBackupWriter(createdOn);
  competitions.forEach(writer.addCompetition);
  return writer.getBytes();
};

export const parseBackup = text => {
  const { createdOn, competitionCount, readCompetition } = createBackupReader(text);
  return { createdOn, competitions: range(competitionCount).map(readCompetition) };
};

/** Returns the data of `competitionIds`, or of every stored competition. */
export const readCompetitions = (
  repository,
  competitionIds = repository.listCompetitions().map(({ id }) => id),
) => competitionIds.map(competitionId => repository.getCompetitionData({ competitionId }));
