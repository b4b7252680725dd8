import { readFileSync } from 'node:fs';
import path from 'node:path';
import { updateRecords } from '../../src/database/statements';
import { isAttending } from '../../src/domain/participants/attendance';
import { composeFromDatabase } from '../features/message/composeFromDatabase';
import { importBackupText } from '../support/backupFixtures';
import {
  createInMemoryRepository,
  openInMemoryConnection,
} from '../support/createInMemoryRepository';

const readFixture = name => readFileSync(path.join(__dirname, '../fixtures/v1', name));

const VERSION_1_VALUES = { needsPickup: true, travelsIndependently: true, pickupArea: 'Elm Road' };

const openDatabaseFixture = async () => {
  const connection = await openInMemoryConnection(readFixture('fairday.sqlite'));
  updateRecords(connection, 'participants', { attendance: 'attending' }, VERSION_1_VALUES);
  return createInMemoryRepository(connection.exportFile());
};

const openBackupFixture = async () => {
  const file = JSON.parse(readFixture('backup.fairday.json'));
  file.competitions
    .flatMap(data => data.participants.filter(isAttending))
    .forEach(participant => Object.assign(participant, VERSION_1_VALUES));
  const database = await createInMemoryRepository();
  importBackupText(database, JSON.stringify(file));
  return database;
};

describe.each([
  ['database', openDatabaseFixture],
  ['backup', openBackupFixture],
])('in a version 1 %s', (_name, openFixture) => {
  let data;

  beforeAll(async () => {
    const { repository } = await openFixture();
    const { id } = repository.listCompetitions().find(({ name }) => name === 'Spring Cup');
    data = repository.getCompetitionData({ competitionId: id });
  });

  test('Needs pickup wins over Travels independently', () => {
    expect(data.participants.find(isAttending)).toMatchObject({
      needsPickup: true,
      travelsIndependently: false,
    });
  });

  test.each(['final_details', 'change_notice'])(
    'no pickup area reaches the %s',
    async messageType => {
      const { text } = await composeFromDatabase({ getData: () => data }, messageType);

      expect(text).toContain('Passengers');
      expect(text).not.toContain('Elm Road');
    },
  );
});
