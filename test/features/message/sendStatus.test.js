import { selectSendStatus } from '../../../src/features/message/messageSelectors';
import { seedCompetition } from '../../support/seedCompetition';
import { composeFromDatabase } from './composeFromDatabase';

let database;

const getStatus = () => selectSendStatus({ competitionData: database.getData() });
const listUninformedNames = () => getStatus().uninformedPlayers.map(({ name }) => name);
const composeNotice = () => composeFromDatabase(database, 'change_notice');
const sendNotice = () => database.write('saveSentSnapshot', { messageType: 'change_notice' });

const sendFinalDetails = (hiddenSections = []) => {
  database.write('setHiddenSections', { messageType: 'final_details', sections: hiddenSections });
  database.write('saveSentSnapshot');
};

const swapPlayers = (...names) =>
  database.write('swapGroupMembers', { participantIds: names.map(database.getId) });

beforeEach(async () => {
  database = await seedCompetition({
    details: { courseName: 'Lakeside', meetTime: '07:30' },
    players: ['Ann', 'Ben', 'Cat', 'Dan', { name: 'Eve', attendance: 'undecided' }],
    groups: [
      ['Ann', 'Ben'],
      ['Cat', 'Dan'],
    ],
  });
});

describe('after final details without groups and cars', () => {
  beforeEach(() => sendFinalDetails(['groups', 'cars']));

  test('a swap is no change', () => {
    swapPlayers('Ann', 'Cat');
    expect(getStatus().changes).toBeNull();
  });

  test('a change notice neither lists nor announces the groups', async () => {
    swapPlayers('Ann', 'Cat');
    database.updateDetails({ meetTime: '07:00' });
    const { body } = await composeNotice();
    sendNotice();
    expect(body).toEqual(['■ Changes to Spring Cup\nMeeting time: 07:30 → 07:00']);
    expect(getStatus().announcedSections).not.toContain('groups');
  });

  test('an earlier start of the first group changes the first tee time', async () => {
    database.overrideStart(1, { startTime: '07:52' });
    expect((await composeNotice()).text).toContain('First tee time: 08:00 → 07:52');
  });
});

test('a swap stays unsent when the details are sent again without the groups', () => {
  sendFinalDetails();
  swapPlayers('Ann', 'Cat');
  sendFinalDetails(['groups']);
  expect(getStatus().changes.groups).toHaveLength(2);
});

describe('a substitute', () => {
  const getPersonId = () => database.getData().participants.at(-1).personId;
  const sendPersonalDetails = () =>
    database.write('saveSentSnapshot', {
      messageType: 'personal_details',
      recipientPersonId: getPersonId(),
    });

  beforeEach(() => {
    const { write, getId, groupIds } = database;
    sendFinalDetails();
    write('setAttendance', { ids: [getId('Ben')], attendance: 'declined' });
    write('setAttendance', { ids: [getId('Eve')], attendance: 'attending' });
    write('moveToGroup', { participantId: getId('Eve'), groupId: groupIds[0] });
  });

  test('gets the full details, addressed to them alone', async () => {
    const { text, recipientNames } = await composeFromDatabase(
      database,
      'personal_details',
      'en',
      getPersonId(),
    );
    expect(recipientNames).toEqual(['Eve']);
    expect(text).toMatch(/^Dear Eve,.*Course: Lakeside\nMeeting time: 07:30.*Ann, Eve/s);
  });

  test('still needs the details after the others have had the change notice', () => {
    sendNotice();
    expect(listUninformedNames()).toEqual(['Eve']);
  });

  test('who has the details leaves the change notice unsent', async () => {
    sendPersonalDetails();
    expect(listUninformedNames()).toEqual([]);
    expect((await composeNotice()).recipientNames).toEqual(['Ann']);
  });

  test('gets later change notices like everyone else', async () => {
    sendPersonalDetails();
    sendNotice();
    database.updateDetails({ meetTime: '07:00' });
    expect((await composeNotice()).recipientNames).toEqual(['Ann', 'Cat', 'Dan', 'Eve']);
  });

  test('needs the details again when a time that only they were told is reverted', () => {
    database.updateDetails({ meetTime: '07:00' });
    sendPersonalDetails();
    database.updateDetails({ meetTime: '07:30' });
    expect(listUninformedNames()).toEqual(['Eve']);
  });
});
