import { screen } from '@testing-library/react-native';
import { pressControls } from '../support/renderApp';
import { renderTasks } from '../support/renderLists';

const RED = { color: '#C62828' };

test('check 8: a task due yesterday is red until it is checked', async () => {
  await renderTasks([
    { title: 'Book', dueDate: '2027-03-31' },
    { title: 'Invite', dueDate: '2027-04-01' },
  ]);
  expect(screen.getByText('Book')).toHaveStyle(RED);
  expect(screen.getByText('Invite')).not.toHaveStyle(RED);

  await pressControls('Book: done');

  expect(screen.getByText('Book')).not.toHaveStyle(RED);
});
