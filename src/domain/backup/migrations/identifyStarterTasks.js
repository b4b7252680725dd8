import { countDaysBetween } from '../../../utils/dateTime';
import { upgradeRecords } from './upgradeRecords';

/** The starter tasks of Fairday 1.0.0, with their titles in each language. */
export const VERSION_1_STARTER_TASKS = [
  [
    'bookCourse',
    -90,
    'Set the date and book the course',
    '日程を決めてゴルフ場を予約する',
    '确定日期并预订球场',
  ],
  ['sendInvitation', -60, 'Send the invitation', '開催案内を送る', '发送比赛邀请'],
  ['confirmPlayers', -30, 'Confirm who is playing', '出欠を締め切る', '确认参赛名单'],
  ['orderPrizes', -14, 'Order the prizes', '賞品を手配する', '准备奖品'],
  ['arrangeGroups', -10, 'Arrange groups and cars', '組み合わせと配車を決める', '安排分组和车辆'],
  [
    'sendPlayerList',
    -7,
    'Send the member list to the course',
    'ゴルフ場にメンバー表を送る',
    '向球场提交球员名单',
  ],
  ['sendFinalDetails', -5, 'Send the final details', '最終案内を送る', '发送赛前通知'],
  [
    'settleAccounts',
    7,
    'Settle up and send the accounts',
    '精算して会計報告を送る',
    '结算并公布收支明细',
  ],
].map(([starterKey, dayOffset, ...titles]) => ({ starterKey, dayOffset, titles }));

const findStarter = task =>
  VERSION_1_STARTER_TASKS.find(({ titles }) => titles.includes(task?.title));

/**
 * A format 1 starter task is known by its title. Starter tasks that were added late all became due
 * on that day, so those that share a late due date get their offset. A single late date may be the
 * organiser's choice.
 */
export const identifyStarterTasks = data => {
  const isLateStarter = task => {
    const starter = findStarter(task);
    return (
      starter !== undefined &&
      countDaysBetween(data.competition.date, task.dueDate) > starter.dayOffset
    );
  };
  const wasAddedLate = task =>
    isLateStarter(task) &&
    data.tasks.some(
      other => other !== task && other?.dueDate === task.dueDate && isLateStarter(other),
    );

  return {
    ...data,
    tasks: upgradeRecords(data.tasks, task => ({
      ...task,
      starterKey: findStarter(task)?.starterKey ?? null,
      dueDayOffset: wasAddedLate(task) ? findStarter(task).dayOffset : null,
    })),
  };
};
