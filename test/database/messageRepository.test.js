import { sentSnapshotContentSchema } from '../../src/domain/records/sentSnapshot';
import { seedCompetition } from '../support/seedCompetition';

const SEED = {
  players: ['Ann', 'Ben', { name: 'Cat', attendance: 'declined' }],
  groups: [['Ann'], []],
  cars: [{ driver: 'Ben', passengers: ['Ann'], departTime: '06:00' }],
};

const saveSnapshot = async () => {
  const { write, getData } = await seedCompetition(SEED);
  write('saveSentSnapshot');
  const { participants, sentSnapshots } = getData();
  return { participants, content: JSON.parse(sentSnapshots[0].content) };
};

test('the snapshot refers to people by personId, and to groups and cars by number', async () => {
  const { participants, content } = await saveSnapshot();
  const [ann, ben] = participants;
  expect(content).toEqual({
    details: {
      date: '2027-05-15',
      courseName: null,
      courseAddress: null,
      meetTime: null,
      firstTeeTime: '08:00',
      feeAmount: null,
      golfOnlyFeeAmount: null,
      partyOnlyFeeAmount: null,
      currency: 'JPY',
      organizerContact: null,
      notes: null,
    },
    players: [
      {
        personId: ann.personId,
        name: 'Ann',
        participation: 'golf_and_party',
        groupNumber: 1,
        carNumber: 1,
        isDriver: false,
        pickupPlace: null,
        pickupTime: null,
      },
      {
        personId: ben.personId,
        name: 'Ben',
        participation: 'golf_and_party',
        groupNumber: null,
        carNumber: 1,
        isDriver: true,
        pickupPlace: null,
        pickupTime: null,
      },
    ],
    groups: [{ number: 1, startTime: '08:00', side: 'OUT', holeLabel: null }],
    cars: [{ number: 1, label: null, departPlace: null, departTime: '06:00', pickupNote: null }],
    sections: ['details', 'groups', 'headCounts', 'cars', 'fee', 'notes', 'signature'],
    newcomerIds: [],
  });
});

test('the schema passes a stored snapshot unchanged', async () => {
  const { content } = await saveSnapshot();
  expect(sentSnapshotContentSchema.validateSync(content, { stripUnknown: true })).toEqual(content);
});

test.each(['details', 'players', 'groups', 'cars'])(
  'the schema rejects a snapshot without %s',
  async field => {
    const { content } = await saveSnapshot();
    expect(sentSnapshotContentSchema.isValidSync({ ...content, [field]: undefined })).toBe(false);
  },
);

test('a version that is marked as sent deletes the versions that it replaces', async () => {
  const { write, getData, updateDetails } = await seedCompetition(SEED);
  write('saveSentSnapshot');
  write('saveUnconfirmedSnapshot', { messageType: 'final_details', channel: 'copy' });
  updateDetails({ meetTime: '07:00' });
  const { id } = write('saveUnconfirmedSnapshot', {
    messageType: 'final_details',
    channel: 'mail',
  });
  write('confirmSnapshot', { id });
  expect(getData().sentSnapshots).toMatchObject([{ id, isConfirmed: true }]);
});

test('one text that is copied and then mailed is one version', async () => {
  const { write, getData } = await seedCompetition(SEED);
  write('saveUnconfirmedSnapshot', { messageType: 'final_details', channel: 'copy' });
  write('saveUnconfirmedSnapshot', { messageType: 'final_details', channel: 'mail' });
  expect(getData().sentSnapshots).toMatchObject([{ channel: 'mail', isConfirmed: false }]);
});

test('saving a template again replaces the earlier wording', async () => {
  const { write, getData } = await seedCompetition();
  write('saveMessageTemplate', {
    values: { messageType: 'thanks', language: 'en', opening: 'Hi' },
  });
  write('saveMessageTemplate', {
    values: { messageType: 'thanks', language: 'en', opening: 'Hello' },
  });
  expect(getData().messageTemplates.map(template => template.opening)).toEqual(['Hello']);
});
