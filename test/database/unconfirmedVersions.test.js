import { getSendStatus } from '../../src/domain/messages/sendStatus';
import { buildSnapshot } from '../../src/domain/messages/sentSnapshot';
import { parseVersion } from '../../src/domain/messages/sentVersions';
import { seedCompetition } from '../support/seedCompetition';

let database;

const getStatus = () => {
  const data = database.getData();
  return getSendStatus(data.sentSnapshots.map(parseVersion), buildSnapshot(data));
};

const copyFinalDetails = () =>
  database.write('saveUnconfirmedSnapshot', { messageType: 'final_details', channel: 'copy' });

beforeEach(async () => {
  database = await seedCompetition({
    details: { meetTime: '07:30' },
    players: ['Ann'],
    groups: [['Ann']],
  });
});

test('an unconfirmed version announces no section', () => {
  copyFinalDetails();

  expect(getStatus().announcedSections).toEqual([]);
});

test('a later unconfirmed version does not supersede the one that is confirmed', () => {
  const { id } = copyFinalDetails();
  database.updateDetails({ meetTime: '07:00' });
  copyFinalDetails();

  database.write('confirmSnapshot', { id });

  expect(getStatus().changes.details.changedFields).toEqual(['meetTime']);
});

test('deleteUnconfirmedSnapshot keeps a version that has been confirmed since', () => {
  const { id } = copyFinalDetails();
  database.write('confirmSnapshot', { id });

  database.write('deleteUnconfirmedSnapshot', { id });

  expect(database.getData().sentSnapshots).toMatchObject([{ id, isConfirmed: true }]);
});
