import { planStarterTask, STARTER_KEYS } from '../../src/domain/schedule/tasks';
import { countDaysBetween } from '../../src/utils/dateTime';
import { seedCompetition } from '../support/seedCompetition';

/** Spring Cup, on 2027-05-15, with the first three starter tasks added on `today`. */
const seedStarterTasks = async today => {
  const database = await seedCompetition();
  database.write('addTasks', {
    valuesList: STARTER_KEYS.slice(0, 3).map(starterKey => ({
      ...planStarterTask(starterKey, '2027-05-15', today),
      title: starterKey,
    })),
  });
  return database;
};

const createDuplicate = ({ repository, competitionId }, date) => ({
  repository,
  competitionId: repository.duplicateCompetition({
    competitionId,
    values: { name: 'Next Cup', date },
    today: '2027-06-01',
  }),
});

const listDaysBefore = ({ repository, competitionId }) => {
  const { competition, tasks } = repository.getCompetitionData({ competitionId });
  return tasks.map(({ dueDate }) => dueDate && countDaysBetween(dueDate, competition.date));
};

const editFirstTask = ({ write, getData }, changes) => {
  const [task] = getData().tasks;
  write('saveTask', { id: task.id, values: { ...task, ...changes } });
};

test('in a duplicate seven weeks away, a task that would be overdue is due today', async () => {
  const database = await seedStarterTasks('2027-01-01');

  expect(listDaysBefore(createDuplicate(database, '2027-07-20'))).toEqual([49, 49, 30]);
});

test.each(['2027-04-30', '2027-05-20'])(
  'starter tasks added on %s have their usual distance next year',
  async today => {
    const database = await seedStarterTasks(today);

    expect(listDaysBefore(createDuplicate(database, '2028-05-13'))).toEqual([90, 60, 30]);
  },
);

test("an organiser's own task regains its day offset after a duplicate at short notice", async () => {
  const database = await seedCompetition();
  database.write('saveTask', { values: { title: 'Find sponsors', dueDate: '2027-03-06' } });

  const shortNoticeDuplicate = createDuplicate(database, '2027-06-15');

  expect(listDaysBefore(createDuplicate(shortNoticeDuplicate, '2028-05-13'))).toEqual([70]);
});

test.each([
  [{ title: 'Call Lakeside' }, 90],
  [{ dueDate: '2027-05-05' }, 10],
  [{ dueDate: null }, null],
])(
  'a starter task edited with %j is due %s days before the duplicate',
  async (changes, expected) => {
    const database = await seedStarterTasks('2027-04-30');

    editFirstTask(database, changes);

    expect(listDaysBefore(createDuplicate(database, '2028-05-13'))[0]).toBe(expected);
  },
);
