import {
  isTaskOverdue,
  listDoneTasks,
  listOpenTasks,
  planStarterTask,
  STARTER_KEYS,
} from '../../../src/domain/schedule/tasks';

const listDueDates = tasks => tasks.map(task => task.dueDate);

const planStarterTasks = (competitionDate, today) =>
  STARTER_KEYS.map(starterKey => planStarterTask(starterKey, competitionDate, today));

test.each([
  ['2027-03-31', false, true],
  ['2027-03-31', true, false],
  ['2027-04-01', false, false],
  [null, false, false],
])('on 2027-04-01, dueDate %s with done %s gives overdue %s', (dueDate, done, expected) => {
  expect(isTaskOverdue({ dueDate, done }, '2027-04-01')).toBe(expected);
});

test('starter due dates count from the date of the competition', () => {
  expect(listDueDates(planStarterTasks('2027-05-15', '2027-01-01'))).toEqual([
    '2027-02-14',
    '2027-03-16',
    '2027-04-15',
    '2027-05-01',
    '2027-05-05',
    '2027-05-08',
    '2027-05-10',
    '2027-05-22',
  ]);
});

test('a starter due date that has passed becomes today', () => {
  expect(listDueDates(planStarterTasks('2027-05-15', '2027-04-01')).slice(0, 3)).toEqual([
    '2027-04-01',
    '2027-04-01',
    '2027-04-15',
  ]);
});

test('open tasks are in due date order, with undated ones last', () => {
  const tasks = [null, '2027-05-02', '2027-05-01'].map(dueDate => ({ dueDate, done: false }));
  expect(listDueDates(listOpenTasks(tasks))).toEqual(['2027-05-01', '2027-05-02', null]);
});

test('the most recently completed task is the first done one', () => {
  const tasks = [
    { title: 'Book', done: true, doneAt: '2027-04-01T01:00:00.000Z' },
    { title: 'Invite', done: true, doneAt: '2027-04-02T01:00:00.000Z' },
  ];
  expect(listDoneTasks(tasks).map(task => task.title)).toEqual(['Invite', 'Book']);
});
