import { validateEntry } from '../../src/domain/backup/validateFields';
import { DEPENDENT_KEYS, listDependents } from '../../src/domain/competition/dependents';
import { planDetailsChange } from '../../src/domain/competition/scheduleChange';
import version1Backup from '../fixtures/v1/backup.fairday.json';
import { seedCompetition } from '../support/seedCompetition';
import { getDependentValues, seedSchedule } from '../support/seedSchedule';

const TODAY = '2027-04-01';
const POSTPONEMENT = { date: '2027-05-22', firstTeeTime: '08:20' };

const POSTPONED_VALUES = {
  replyDeadline: '2027-04-27',
  tasks: ['2027-05-08'],
  groups: ['08:20'],
  meetTime: '07:50',
  runSheet: ['07:50', '08:20'],
  departures: ['06:20'],
  stops: ['06:35', null],
};

const applyChanges = ({ write, getData }, changes, dependentKeys = DEPENDENT_KEYS) => {
  const values = { ...getData().competition, ...changes };
  write('updateCompetition', { values, dependentKeys, today: TODAY });
  return getDependentValues(getData());
};

const listDependentKeys = ({ getData }, changes) =>
  listDependents(planDetailsChange(getData(), changes, TODAY)).map(({ key }) => key);

test.each([
  [{ name: 'May Medal' }, []],
  [{ date: '2027-05-22' }, ['replyDeadline', 'tasks']],
  [{ date: '2027-05-22', replyDeadline: '2027-05-10' }, ['tasks']],
  [{ firstTeeTime: '08:20' }, ['groups', 'meetTime', 'runSheet', 'departures', 'stops']],
  [{ firstTeeTime: '08:20', meetTime: null }, ['groups', 'runSheet', 'departures', 'stops']],
  [{ firstTeeTime: null }, ['groups']],
  [{ meetTime: '07:00' }, ['runSheet', 'departures', 'stops']],
])('the dependents of %j are %j', async (changes, expected) => {
  expect(listDependentKeys(await seedSchedule(), changes)).toEqual(expected);
});

test('a competition with only a date and a first tee time has no dependents', async () => {
  expect(listDependentKeys(await seedCompetition(), POSTPONEMENT)).toEqual([]);
});

test.each(Object.keys(POSTPONED_VALUES))('%s moves without the other dependents', async key => {
  const database = await seedSchedule();
  const expected = { ...getDependentValues(database.getData()), [key]: POSTPONED_VALUES[key] };
  expect(applyChanges(database, POSTPONEMENT, [key])).toEqual(expected);
});

test.each([{ replyDeadline: '2027-05-10' }, { replyDeadline: null }, { meetTime: '07:40' }])(
  '%j from the same form is not shifted',
  async edit => {
    expect(applyChanges(await seedSchedule(), { ...POSTPONEMENT, ...edit })).toMatchObject(edit);
  },
);

test('cars and check-in follow a meeting time from the same form', async () => {
  const values = applyChanges(await seedSchedule(), { firstTeeTime: '08:20', meetTime: '07:40' });
  expect(values).toMatchObject({
    runSheet: ['07:40', '08:20'],
    departures: ['06:10'],
    stops: ['06:25', null],
  });
});

test.each(['08:00', null])(
  'with the first tee time %s, cars and check-in follow a new meeting time alone',
  async firstTeeTime => {
    const values = applyChanges(await seedSchedule({ firstTeeTime }), { meetTime: '07:00' });

    expect(values).toMatchObject({
      runSheet: ['07:00', '08:00'],
      departures: ['05:30'],
      stops: ['05:45', null],
    });
  },
);

test('a run sheet item after the meeting does not end up before it', async () => {
  const database = await seedSchedule();
  database.write('addRunSheetItems', { valuesList: [{ time: '07:40', title: 'Briefing' }] });

  const values = applyChanges(database, { firstTeeTime: '08:10', meetTime: '08:00' });

  expect(values.runSheet).toEqual(['08:00', '08:00', '08:10']);
});

test.each([
  ['a postponement', '2027-05-22', false],
  ['a correction to today', TODAY, true],
])('after %s to %s, hasArrived is %s', async (_description, date, expected) => {
  const database = await seedSchedule({ date: '2027-03-31', replyDeadline: null });
  database.write('setArrival', { id: database.getId('Ann'), hasArrived: true });

  applyChanges(database, { date });

  expect(database.getData().participants[0].hasArrived).toBe(expected);
});

test('with a date in the past, the deadline and the tasks keep their distance', async () => {
  const values = applyChanges(await seedSchedule(), { date: '2026-05-15' });

  expect(values).toMatchObject({ replyDeadline: '2026-04-20', tasks: ['2026-05-01'] });
});

test('a time that would cross midnight stays', async () => {
  const values = applyChanges(await seedSchedule(), { firstTeeTime: '01:50' });
  expect(values).toMatchObject({ departures: ['06:00'], stops: ['00:05', null] });
});

test('a done task keeps its due date', async () => {
  const database = await seedSchedule();
  database.write('setTaskDone', { id: database.getData().tasks[0].id, done: true });
  expect(applyChanges(database, POSTPONEMENT).tasks).toEqual(['2027-05-01']);
});

test('an earlier date moves nothing into the past', async () => {
  const values = applyChanges(await seedSchedule(), { date: '2027-04-10' });
  expect(values).toMatchObject({ replyDeadline: TODAY, tasks: [TODAY] });
});

test('a stored deadline after the date moves to the new date at the latest', async () => {
  const database = await seedSchedule({ replyDeadline: '2027-06-01' });
  expect(applyChanges(database, POSTPONEMENT).replyDeadline).toBe('2027-05-22');
});

test('a version 1 backup with a deadline after the date is valid', () => {
  const [entry] = version1Backup.competitions;
  const competition = { ...entry.competition, date: '2027-10-03', replyDeadline: '2027-10-20' };
  expect(validateEntry({ ...entry, competition }, 0, 1).competition.replyDeadline).toBe(
    '2027-10-20',
  );
});
