import { MIGRATIONS } from '../../../src/database/migrations/migrations';
import { prepareDatabase } from '../../../src/database/prepareDatabase';
import { getCompetitionData } from '../../../src/database/queries/competitionQueries';
import { insertRecords } from '../../../src/database/statements';
import { openInMemoryConnection } from '../../support/createInMemoryRepository';

export const VERSION_1_COMPETITION = {
  id: 'cup',
  originId: 'cup',
  name: 'Spring Cup',
  date: '2027-05-15',
  teeIntervalMin: 8,
  startFormat: 'one_tee',
  createdAt: '2027-04-30T00:00:00.000Z',
  updatedAt: '2027-04-30T00:00:00.000Z',
};

/** Stores `recordsByTable` in a version 1 database, migrates it, and returns the competition data. */
export const upgradeFromVersion1 = async recordsByTable => {
  const connection = await openInMemoryConnection();
  prepareDatabase(connection, MIGRATIONS.slice(0, 1));
  Object.entries({ competitions: [VERSION_1_COMPETITION], ...recordsByTable }).forEach(
    ([table, records]) => insertRecords(connection, table, records),
  );
  prepareDatabase(connection);
  return getCompetitionData(connection, { competitionId: VERSION_1_COMPETITION.id });
};
