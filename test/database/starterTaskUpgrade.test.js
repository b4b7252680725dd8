import { identifyStarterTasks } from '../../src/domain/backup/migrations/identifyStarterTasks';
import { upgradeFromVersion1, VERSION_1_COMPETITION } from './support/upgradeFromVersion1';

const upgradeInDatabase = async tasks => {
  const data = await upgradeFromVersion1({
    tasks: tasks.map((task, index) => ({
      ...task,
      id: `task-${index}`,
      competitionId: 'cup',
      sortOrder: index,
    })),
  });
  return data.tasks;
};

const upgradeInBackup = tasks =>
  identifyStarterTasks({ competition: VERSION_1_COMPETITION, tasks }).tasks;

describe.each([
  ['database', upgradeInDatabase],
  ['backup', upgradeInBackup],
])('in a version 1 %s', (_name, upgradeTasks) => {
  test.each([
    ['Send the member list to the course', 'sendPlayerList'],
    ['開催案内を送る', 'sendInvitation'],
    ['准备奖品', 'orderPrizes'],
    ['Order the prizes online', null],
  ])('the task "%s" gets the starter key %s', async (title, starterKey) => {
    expect(await upgradeTasks([{ title }])).toMatchObject([
      { title, starterKey, dueDayOffset: null },
    ]);
  });

  test('starter tasks that share a late due date get their offsets', async () => {
    const dueDate = '2027-04-30';
    const titles = ['Set the date and book the course', 'Send the invitation', 'Pack flags'];

    expect(await upgradeTasks(titles.map(title => ({ title, dueDate })))).toMatchObject([
      { dueDate, dueDayOffset: -90 },
      { dueDate, dueDayOffset: -60 },
      { dueDate, dueDayOffset: null },
    ]);
  });

  test('a due date that the organiser may have chosen gets no offset', async () => {
    const tasks = [
      { title: 'Send the invitation', dueDate: '2027-04-20' },
      { title: 'Order the prizes', dueDate: '2027-04-20' },
    ];

    expect(await upgradeTasks(tasks)).toMatchObject([
      { dueDayOffset: null },
      { dueDayOffset: null },
    ]);
  });
});
