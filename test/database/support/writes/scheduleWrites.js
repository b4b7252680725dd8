import fc from 'fast-check';
import {
  allowNull,
  anyDate,
  anyFlag,
  anyText,
  anyTime,
  createList,
  selectOrAddRecord,
  selectRecord,
} from './parameters';

const runSheetItem = fc.record({ time: anyTime, title: anyText });

const task = fc.record({ title: anyText, dueDate: allowNull(anyDate) });

export const scheduleWrites = {
  addRunSheetItems: {
    getCase: ({ participants }) => ({
      valuesList: participants.map(({ name }) => ({ time: '15:00', title: `Speech by ${name}` })),
    }),
    arbitrary: fc.record({ valuesList: createList(runSheetItem) }),
  },
  saveRunSheetItem: {
    getCase: () => ({ values: { time: '12:00', title: 'Lunch' } }),
    arbitrary: selectOrAddRecord('runSheetItems', runSheetItem),
  },
  deleteRunSheetItem: {
    getCase: ({ runSheetItems }) => ({ id: runSheetItems[0].id }),
    arbitrary: selectRecord('runSheetItems'),
  },
  addTasks: {
    getCase: ({ participants }) => ({
      valuesList: participants.map(({ name }) => ({ title: `Call ${name}` })),
    }),
    arbitrary: fc.record({ valuesList: createList(task) }),
  },
  saveTask: {
    getCase: ({ tasks }) => ({ id: tasks[0].id, values: { title: 'Buy prizes' } }),
    arbitrary: selectOrAddRecord('tasks', task),
  },
  setTaskDone: {
    getCase: ({ tasks }) => ({ id: tasks[0].id, done: true }),
    arbitrary: selectRecord('tasks', { done: anyFlag }),
  },
  deleteTask: {
    getCase: ({ tasks }) => ({ id: tasks[0].id }),
    arbitrary: selectRecord('tasks'),
  },
};
