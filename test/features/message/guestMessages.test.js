import { MESSAGE_TYPES } from '../../../src/domain/records/messageTemplate';
import { seedCompetition } from '../../support/seedCompetition';
import { composeFromDatabase } from './composeFromDatabase';

const HEADING = '■ Changes to Spring Cup';

let database;

beforeEach(async () => {
  database = await seedCompetition({
    details: { feeAmount: 10000, partyOnlyFeeAmount: 4000 },
    players: [
      { name: 'Ann', customEntries: [['Birth date', '1961-04-12']] },
      'Ben',
      'Cat',
      { name: 'Pat', participation: 'party_only' },
      { name: 'Una', attendance: 'undecided' },
      { name: 'Wes', attendance: 'undecided', isWaiting: true },
    ],
    groups: [['Ann', 'Ben'], ['Cat']],
    cars: [{ driver: 'Cat', passengers: ['Ann', 'Pat'] }],
  });
  database.write('saveSentSnapshot');
});

const setValues = (name, values) =>
  database.write('setParticipantValues', { ids: [database.getId(name)], values });

test('a new party-only guest gets the full details, with their fee', async () => {
  setValues('Una', { attendance: 'attending', participation: 'party_only' });
  const { text, recipientNames } = await composeFromDatabase(database, 'personal_details');

  expect(recipientNames).toEqual(['Una']);
  expect(text).toContain('Fee for party only: ¥4,000');
});

test('the final details go to a party-only guest too', async () => {
  const { recipientNames } = await composeFromDatabase(database, 'final_details');

  expect(recipientNames).toEqual(['Ann', 'Ben', 'Cat', 'Pat']);
});

test('the final details count the players and the party', async () => {
  const { body, text } = await composeFromDatabase(database, 'final_details');

  expect(body).toContain('■ Numbers\n3 playing, 4 at the party\nParty only: Pat');
  expect(text).not.toContain('Not yet in a group');
});

test('the invitation has each fee that is set', async () => {
  const { body } = await composeFromDatabase(database, 'invitation');

  expect(body).toContain('■ Fee\n¥10,000 per person\nFee for party only: ¥4,000');
});

test('the reminder skips the waiting list', async () => {
  expect((await composeFromDatabase(database, 'reminder')).recipientNames).toEqual(['Una']);
});

test.each(MESSAGE_TYPES)('%s has no custom value', async messageType => {
  const [{ id, name }] = database.getData().customFields;
  database.write('saveCustomField', {
    id,
    values: { name, isShownOnRows: true, isOnPairingSheet: true },
  });
  setValues('Ann', { participation: 'golf_only' });

  expect((await composeFromDatabase(database, messageType)).text).not.toContain('1961');
});

test.each([
  {
    change: 'a player who changes to party only',
    applyChange: () => setValues('Ann', { participation: 'party_only' }),
    body: [
      `${HEADING}\nNow joining the party only: Ann\nFee for party only: ¥4,000\n2 playing, 4 at the party`,
      '■ Group 1\nPlayers before: Ann, Ben\nPlayers now: Ben',
    ],
    recipientNames: ['Ann', 'Ben'],
  },
  {
    change: 'a guest who now plays',
    applyChange: () => setValues('Pat', { participation: 'golf_and_party' }),
    body: [`${HEADING}\nNow joining both golf and party: Pat\nFee: ¥10,000`],
    recipientNames: ['Pat'],
  },

  {
    change: 'a guest who declines',
    applyChange: () => setValues('Pat', { attendance: 'declined' }),
    body: [
      `${HEADING}\nNo longer coming to the party: Pat`,
      '■ Car 1\nPassengers before: Ann, Pat\nPassengers now: Ann',
    ],
    recipientNames: ['Ann', 'Cat'],
  },
  {
    change: 'a party fee that returns to the usual fee',
    applyChange: () => database.updateDetails({ partyOnlyFeeAmount: null }),
    body: [`${HEADING}\nFee for party only: ¥4,000 → ¥10,000`],
    recipientNames: ['Ann', 'Ben', 'Cat', 'Pat'],
  },
])('the change notice reports $change', async ({ applyChange, body, recipientNames }) => {
  applyChange();

  expect(await composeFromDatabase(database, 'change_notice')).toMatchObject({
    body,
    recipientNames,
  });
});
