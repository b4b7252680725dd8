import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  doubleTapControl,
  fillField,
  getControl,
  pickDateTime,
  pressControls,
  returnToApp,
  swipeRow,
} from '../../support/renderApp';
import { listCardNames, renderTasks } from '../../support/renderLists';

const TASKS = [{ title: 'Book', dueDate: '2027-04-01' }, { title: 'Invite' }];

describe('adding', () => {
  test('the empty state adds the eight starter tasks', async () => {
    await renderTasks();
    await pressControls('Add starter tasks');
    expect(listCardNames()).toEqual([
      'Set the date and book the course',
      'Send the invitation',
      'Confirm who is playing',
      'Order the prizes',
      'Arrange groups and cars',
      'Send the player list to the course',
      'Send the final details',
      'Settle up and send the accounts',
    ]);
  });

  test('a double tap adds the starter tasks once', async () => {
    const app = await renderTasks();
    await doubleTapControl('Add starter tasks');
    expect(app.getData().tasks).toHaveLength(8);
  });

  test('the form adds an open task with its due date', async () => {
    const app = await renderTasks();
    await pressControls('Add task');
    await fillField('Title', ' Pack flags ');
    await pickDateTime('Due date', '2027-05-14');
    await pressControls('Save');
    expect(app.getData().tasks).toMatchObject([
      { title: 'Pack flags', dueDate: '2027-05-14', done: false },
    ]);
  });

  test.each([
    ['blank', ' ', 'This is required'],
    ['long', 'x'.repeat(81), 'Use at most 80 characters'],
  ])('the form refuses a %s title', async (_description, title, expectedMessage) => {
    await renderTasks();
    await pressControls('Add task');
    await fillField('Title', title);
    await pressControls('Save');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('completing', () => {
  test('leaves a task where it is', async () => {
    await renderTasks(TASKS);
    await pressControls('Book: done');
    const texts = screen.getAllByText(/^(Open|Done|Book|Invite)$/).map(text => text.props.children);
    expect(texts).toEqual(['Open', 'Book', 'Invite']);
  });

  test('moves a task to Done once the screen is opened again', async () => {
    await renderTasks([{ title: 'Book' }, { title: 'Invite' }]);
    await pressControls('Book: done', 'Back', 'To-do');
    const texts = screen.getAllByText(/^(Open|Done|Book|Invite)$/).map(text => text.props.children);
    expect(texts).toEqual(['Open', 'Invite', 'Done', 'Book']);
  });

  test('updates the progress', async () => {
    await renderTasks(TASKS);
    await pressControls('Book: done');
    expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
  });

  test('records the completion time', async () => {
    const app = await renderTasks(TASKS, { now: new Date('2027-04-01T03:00:00Z') });
    await pressControls('Book: done');
    expect(app.getData().tasks[0].doneAt).toMatch(/^2027-04-01T03:00/);
  });

  test('a second press reopens the task', async () => {
    const app = await renderTasks(TASKS);
    await pressControls('Book: done', 'Book: done');
    expect(app.getData().tasks[0]).toMatchObject({ done: false, doneAt: null });
  });

  test('an edited task stays done', async () => {
    await renderTasks(TASKS);
    await pressControls('Book: done', 'Book');
    await fillField('Title', 'Reserve');
    await pressControls('Save');
    expect(getControl('Reserve: done')).toBeChecked();
  });
});

describe('overdue', () => {
  test.each([
    ['2027-03-31', 'Overdue · Wed 31 Mar'],
    ['2026-12-31', 'Overdue · Thu 31 Dec 2026'],
  ])('a task due on %s says "%s"', async (dueDate, expectedText) => {
    await renderTasks([{ title: 'Book', dueDate }]);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('begins at local midnight', async () => {
    await renderTasks(TASKS, { now: new Date(2027, 3, 1, 23, 59) });
    expect(screen.queryByText(/^Overdue/)).not.toBeOnTheScreen();
    await advanceTime(60000);
    expect(screen.getByText(/^Overdue/)).toBeOnTheScreen();
  });

  test('refreshes on return to the app', async () => {
    await renderTasks(TASKS);
    jest.setSystemTime(new Date(2027, 3, 2, 6, 0));
    await returnToApp();
    expect(screen.getByText(/^Overdue/)).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('a swipe deletes a task', async () => {
    await renderTasks(TASKS);
    await swipeRow('Book');
    expect(listCardNames()).toEqual(['Invite']);
  });

  test('Undo restores a done task as done', async () => {
    await renderTasks(TASKS);
    await pressControls('Book: done');
    await swipeRow('Book');
    await pressControls('Undo');
    expect(getControl('Book: done')).toBeChecked();
  });
});
