import { screen } from '@testing-library/react-native';
import { fillField, getControl, pressControls, swipeRow } from '../../support/renderApp';
import { renderTasks } from '../../support/renderLists';

test('the menu adds the starter tasks to a list that has a task', async () => {
  const app = await renderTasks([{ title: 'Pack flags' }]);

  await pressControls('Menu', 'Add starter tasks');

  expect(app.getData().tasks).toHaveLength(9);
});

test('only a missing starter task is added again', async () => {
  const app = await renderTasks();
  await pressControls('Add starter tasks');
  await swipeRow('Order the prizes');

  await pressControls('Menu', 'Add starter tasks');

  expect(screen.getByText('Added 1 task')).toBeOnTheScreen();
  expect(app.getData().tasks.slice(7)).toMatchObject([{ title: 'Order the prizes' }]);
});

test('a renamed starter task is not missing', async () => {
  await renderTasks();
  await pressControls('Add starter tasks', 'Order the prizes');
  await fillField('Title', 'Order the trophy');

  await pressControls('Save', 'Menu');

  expect(getControl('Add starter tasks')).toBeDisabled();
});

test.each(['order the prizes', '賞品を手配する'])(
  'the typed task "%s" counts as its starter task',
  async title => {
    const app = await renderTasks([{ title }]);

    await pressControls('Menu', 'Add starter tasks');

    expect(app.getData().tasks).toHaveLength(8);
  },
);
