import { createPlayerNames, seedCompetition } from '../../support/seedCompetition';
import { composeFromDatabase } from './composeFromDatabase';

const MIXED_PLAYERS = [
  'Ann',
  { name: 'Ben', attendance: 'undecided' },
  { name: 'Cat', attendance: 'declined' },
];

const composeFromSeed = async (seed, messageType = 'final_details', language = 'en') =>
  composeFromDatabase(await seedCompetition(seed), messageType, language);

const listGroupLines = async (startFormat, groupCount) => {
  const players = createPlayerNames(groupCount);
  const { text } = await composeFromSeed({
    details: { startFormat },
    players,
    groups: players.map(name => [name]),
  });
  return text.match(/^Group \d.*/gm);
};

describe('Final details', () => {
  test('have details, groups, cars, fee and notes, in that order', async () => {
    const { body } = await composeFromSeed({
      details: {
        courseName: 'Lakeside',
        courseAddress: '1 Lake Road',
        meetTime: '07:30',
        feeAmount: 5000,
        notes: 'Bring a jacket.',
      },
      players: ['Ann', 'Ben'],
      groups: [['Ann', 'Ben']],
      cars: [
        {
          driver: 'Ann',
          passengers: ['Ben'],
          departTime: '06:00',
          departPlace: 'Station',
          pickupNote: 'East exit',
        },
      ],
    });
    expect(body).toEqual([
      '■ Spring Cup\nDate: Sat 15 May 2027\nCourse: Lakeside\nAddress: 1 Lake Road\nMeeting time: 07:30\nFirst tee time: 08:00',
      '■ Groups\nGroup 1 (08:00 OUT)\nAnn, Ben',
      '■ Cars\nCar 1\nDriver: Ann\nPassengers: Ben\nDeparture: 06:00 Station\nPickup note: East exit',
      '■ Fee\n¥5,000 per person',
      '■ Notes\nBring a jacket.',
    ]);
  });

  test('skip empty fields and sections', async () => {
    const { body } = await composeFromSeed({ details: { firstTeeTime: null } });
    expect(body).toEqual(['■ Spring Cup\nDate: Sat 15 May 2027']);
  });

  test.each([
    ['en', '■ Fee\n¥0 per person'],
    ['ja', '■ 会費\nお一人 0円'],
    ['zh', '■ 报名费\n每人0日元'],
  ])('state a fee of 0 in %s', async (language, expectedParagraph) => {
    const { body } = await composeFromSeed(
      { details: { feeAmount: 0 } },
      'final_details',
      language,
    );
    expect(body).toContain(expectedParagraph);
  });

  test('omit empty groups and cars', async () => {
    const { body } = await composeFromSeed({ players: ['Ann'], groups: [[], ['Ann']], cars: [{}] });
    expect(body.slice(1)).toEqual(['■ Groups\nGroup 2 (08:08 OUT)\nAnn']);
  });

  test('list only attending players as unassigned', async () => {
    const { body } = await composeFromSeed({
      players: [...MIXED_PLAYERS, 'Dan'],
      groups: [['Dan']],
    });
    expect(body).toContain('Not yet in a group: Ann');
  });

  test('list players who need a pickup and have no seat', async () => {
    const { body } = await composeFromSeed({
      players: ['Ann', 'Ben', { name: 'Cat', needsPickup: true }],
      cars: [{ driver: 'Ann' }],
    });
    expect(body).toContain('Ride still to be arranged: Cat');
  });

  test('say that a car’s driver is to be confirmed', async () => {
    const { body } = await composeFromSeed({ players: ['Ann'], cars: [{ passengers: ['Ann'] }] });
    expect(body).toContain('■ Cars\nCar 1\nDriver: to be confirmed\nPassengers: Ann');
  });

  test('order groups on one tee by start time', async () => {
    const database = await seedCompetition({ players: ['Ann', 'Ben'], groups: [['Ann'], ['Ben']] });
    database.overrideStart(1, { startTime: '09:00' });
    const { text } = await composeFromDatabase(database, 'final_details');
    expect(text.match(/^Group \d.*/gm)).toEqual(['Group 2 (08:08 OUT)', 'Group 1 (09:00 OUT)']);
  });

  test('list the OUT groups before the IN groups', async () => {
    expect(await listGroupLines('out_in', 4)).toEqual([
      'Group 1 (08:00 OUT)',
      'Group 3 (08:08 OUT)',
      'Group 2 (08:00 IN)',
      'Group 4 (08:08 IN)',
    ]);
  });

  test('list shotgun groups by hole', async () => {
    expect((await listGroupLines('shotgun', 19)).slice(0, 3)).toEqual([
      'Group 1 (08:00 Hole 1A)',
      'Group 19 (08:00 Hole 1B)',
      'Group 2 (08:00 Hole 2)',
    ]);
  });

  test('end with the organiser’s name and contact', async () => {
    const { paragraphs } = await composeFromSeed({
      details: { organizerName: 'Ken', organizerContact: '090-0000-0000' },
    });
    expect(paragraphs.at(-1)).toBe('Organiser: Ken\nContact: 090-0000-0000');
  });

  test('keep a name that looks like a placeholder or markup', async () => {
    const name = '{{label}} <b>&$t(x)';
    const { body } = await composeFromSeed({ players: [name] });
    expect(body).toContain('■ Groups\nNot yet in a group: {{label}} <b>&$t(x)');
  });
});

test.each([
  ['final_details', ['Ann']],
  ['invitation', ['Ann', 'Ben']],
  ['reminder', ['Ben']],
  ['thanks', ['Ann']],
])('%s goes to %j', async (messageType, expectedNames) => {
  const { recipientNames } = await composeFromSeed({ players: MIXED_PLAYERS }, messageType);
  expect(recipientNames).toEqual(expectedNames);
});

test.each([
  ['final_details', 'en', 'Final details: Spring Cup, Sat 15 May'],
  ['final_details', 'ja', '【最終案内】5月15日（土）Spring Cup'],
  ['final_details', 'zh', '【赛前通知】5月15日（周六）Spring Cup'],
  ['invitation', 'en', 'Invitation: Spring Cup, Sat 15 May'],
  ['reminder', 'en', 'Can you play? Spring Cup, Sat 15 May'],
  ['thanks', 'en', 'Thank you: Spring Cup, Sat 15 May'],
])('%s in %s has the subject %s', async (messageType, language, expectedSubject) => {
  expect((await composeFromSeed({}, messageType, language)).subject).toBe(expectedSubject);
});

test('the subject of an invitation states the reply deadline', async () => {
  const { subject } = await composeFromSeed(
    { details: { replyDeadline: '2027-04-15' } },
    'invitation',
    'ja',
  );
  expect(subject).toBe('【4月15日（木）までにご返信ください】Spring Cupのご案内');
});

test.each(['invitation', 'reminder'])(
  '%s has the reply deadline instead of the groups',
  async messageType => {
    const { body } = await composeFromSeed(
      { details: { replyDeadline: '2027-04-15' }, players: ['Ann'], groups: [['Ann']] },
      messageType,
    );
    expect(body.slice(1)).toEqual(['■ Please reply by\nThu 15 Apr 2027']);
  },
);

test('thanks list the prizes that have a winner', async () => {
  const database = await seedCompetition({ players: ['Ann', 'Ben'] });
  [
    { rankLabel: 'Winner', winnerIds: [database.getId('Ben')], costAmount: 3000 },
    { rankLabel: 'Runner-up' },
    { rankLabel: 'Longest drive', winnerIds: [database.getId('Ann')] },
  ].forEach(values => database.write('savePrize', { values }));
  const { body } = await composeFromDatabase(database, 'thanks');
  expect(body).toContain('■ Prize winners\nWinner: Ben\nLongest drive: Ann');
});

describe.each(['final_details', 'invitation', 'reminder', 'change_notice', 'thanks'])(
  '%s',
  messageType => {
    let database;

    beforeEach(async () => {
      database = await seedCompetition({
        players: [
          'Ann',
          {
            name: 'Ben',
            phone: '090-1111-2222',
            email: 'ben@example.com',
            note: 'Slow player',
            pickupArea: 'Elm Street',
          },
        ],
        groups: [['Ann', 'Ben']],
        cars: [{ driver: 'Ben', passengers: ['Ann'] }],
      });
      database.write('saveSentSnapshot');
      database.write('setAttendance', { ids: [database.getId('Ann')], attendance: 'undecided' });
    });

    test('has no private note or contact detail of a participant', async () => {
      const { text } = await composeFromDatabase(database, messageType);
      expect(text).not.toMatch(/090-1111-2222|ben@example|Slow player|Elm Street/);
    });

    test.each(['en', 'ja', 'zh'])('aligns nothing with spaces in %s', async language => {
      const { text } = await composeFromDatabase(database, messageType, language);
      expect(text).not.toMatch(/ {2}|\t|\u3000|^ /m);
    });
  },
);

test('an opening edited in one language is not used in another', async () => {
  const database = await seedCompetition();
  database.write('saveMessageTemplate', {
    values: { messageType: 'thanks', language: 'en', opening: 'Cheers!' },
  });
  const { text } = await composeFromDatabase(database, 'thanks', 'ja');
  expect(text).toMatch(/^参加者の皆様\n/);
});
