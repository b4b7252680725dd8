import { range } from 'es-toolkit/math';
import { recalculateStarts } from '../../../src/domain/groups/startTimes';
import { findRuleViolation } from '../../../src/domain/rules/findRuleViolation';
import { seedFullCompetition } from '../../support/backupFixtures';
import { createPlayerNames, seedCompetition } from '../../support/seedCompetition';

const findViolationAfter = async editData => {
  const data = (await seedFullCompetition()).getData();
  editData(data);
  return findRuleViolation(data);
};

test('a competition that the repository wrote breaks no rule', async () => {
  expect(findRuleViolation((await seedFullCompetition()).getData())).toBeNull();
});

test.each([
  [500, null],
  [501, 'tooManyRecords'],
])('%i tasks give %s', async (taskCount, expected) => {
  const violation = await findViolationAfter(data => {
    data.tasks = range(taskCount).map(index => ({ ...data.tasks[0], id: `task-${index}` }));
  });

  expect(violation).toBe(expected);
});

test.each([
  ['tasks', 'competitionId'],
  ['groupMembers', 'participantId'],
  ['groupMembers', 'groupId'],
  ['pairRules', 'firstParticipantId'],
  ['pairRules', 'secondParticipantId'],
  ['cars', 'driverParticipantId'],
  ['carPassengers', 'participantId'],
  ['carPassengers', 'carId'],
  ['prizeWinners', 'prizeId'],
  ['prizeWinners', 'participantId'],
  ['payments', 'participantId'],
])('%s.%s must name a record of the same competition', async (collection, field) => {
  const violation = await findViolationAfter(data => {
    data[collection][0][field] = 'unknown-id';
  });

  expect(violation).toBe('brokenLink');
});

test.each([
  ['group member', { groups: [['Ann']] }],
  ['driver', { cars: [{ driver: 'Ann' }] }],
  ['passenger', { cars: [{ passengers: ['Ann'] }] }],
])('a %s must be attending', async (_role, seed) => {
  const data = (await seedCompetition({ players: ['Ann'], ...seed })).getData();
  data.participants[0].attendance = 'undecided';

  expect(findRuleViolation(data)).toBe('notAttending');
});

test('nobody is in two groups', async () => {
  const { getData, groupIds } = await seedCompetition({ players: ['Ann'], groups: [['Ann'], []] });
  const data = getData();
  data.groupMembers.push({ ...data.groupMembers[0], groupId: groupIds[1] });

  expect(findRuleViolation(data)).toBe('inTwoGroups');
});

test('a driver is not also a passenger', async () => {
  const violation = await findViolationAfter(data => {
    data.carPassengers[0].participantId = data.cars[0].driverParticipantId;
  });

  expect(violation).toBe('inTwoCars');
});

test('a group holds at most four players', async () => {
  const players = createPlayerNames(5);
  const { getData, getId } = await seedCompetition({ players, groups: [players.slice(0, 4)] });
  const data = getData();
  data.groupMembers.push({ ...data.groupMembers[0], participantId: getId('Player 5'), slot: 5 });

  expect(findRuleViolation(data)).toBe('groupOverCapacity');
});

test.each([
  [2, null],
  [1, 'carOverCapacity'],
])('one passenger in a driverless car of capacity %i gives %s', async (capacity, expected) => {
  const data = (
    await seedCompetition({ players: ['Ann'], cars: [{ passengers: ['Ann'] }] })
  ).getData();
  data.cars[0].capacity = capacity;

  expect(findRuleViolation(data)).toBe(expected);
});

test.each([
  ['shotgun', 36, null],
  ['shotgun', 37, 'tooManyShotgunGroups'],
  ['one_tee', 37, null],
])('a %s start with group %i gives %s', async (startFormat, number, expected) => {
  const violation = await findViolationAfter(data => {
    data.competition.startFormat = startFormat;
    data.groups[1].number = number;
    data.groups = recalculateStarts(data);
  });

  expect(violation).toBe(expected);
});

test.each([
  ['tasks', {}],
  ['sentSnapshots', {}],
  ['participants', { id: 'copy' }],
  ['groups', { id: 'copy' }],
  ['cars', { id: 'copy', driverParticipantId: null }],
  ['pairRules', { id: 'copy', kind: 'together' }],
  ['messageTemplates', { id: 'copy' }],
  ['payments', { id: 'copy' }],
])('a second record of %s that differs only in %j is a duplicate', async (collection, changes) => {
  const violation = await findViolationAfter(data => {
    data[collection].push({ ...data[collection][0], ...changes });
  });

  expect(violation).toBe('duplicateRecord');
});
