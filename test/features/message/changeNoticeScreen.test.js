import { screen } from '@testing-library/react-native';
import { pressControls, renderApp, renderHub } from '../../support/renderApp';
import { seedCompetition } from '../../support/seedCompetition';

const OPEN_CHANGE_NOTICE = ['Message type', 'Change notice'];

/** Opens Final details, which were sent before `cancelledName` declined. */
const renderAfterCancellation = async (cancelledName, applyFurtherChange) => {
  const database = await seedCompetition({
    players: [
      { name: 'Ann', phone: '090-1111-2222', email: 'ann@example.com' },
      'Ben',
      { name: 'Cat', email: 'cat@example.com' },
      { name: 'Dan', attendance: 'undecided', email: 'dan@example.com' },
    ],
    groups: [['Ann', 'Ben'], ['Cat']],
  });
  database.write('saveSentSnapshot');
  database.write('setAttendance', { ids: [database.getId(cancelledName)], attendance: 'declined' });
  applyFurtherChange?.(database);
  const app = await renderApp({ database });
  await pressControls('Spring Cup', 'E-mail summary');
  return app;
};

test('before anything is sent, the change notice asks for the final details', async () => {
  await renderHub();
  await pressControls('E-mail summary', ...OPEN_CHANGE_NOTICE);
  expect(screen.getByText('Send the final details first')).toBeOnTheScreen();
});

test('Final details lead to the change notice while changes are unsent', async () => {
  await renderAfterCancellation('Ben');
  await pressControls('Open the change notice');
  expect(screen.getByText('Changes: Spring Cup, Sat 15 May')).toBeOnTheScreen();
});

test('the change notice is mailed to the people affected only', async () => {
  const { services } = await renderAfterCancellation('Ben');
  await pressControls(...OPEN_CHANGE_NOTICE, 'Open mail');
  expect(services.openUrl.mock.lastCall[0]).toMatch(/^mailto:\?bcc=ann@example\.com&/);
});

test('an affected player can be called from the list', async () => {
  const { services } = await renderAfterCancellation('Ben');
  await pressControls(...OPEN_CHANGE_NOTICE, 'People affected (1)', 'Call Ann');
  expect(services.openUrl).toHaveBeenCalledWith('tel:09011112222');
});

describe('the full details for a substitute', () => {
  const addSubstitute = ({ write, getId }) => {
    write('setAttendance', { ids: [getId('Dan')], attendance: 'attending' });
    write('autoFillGroups');
  };

  test('open from the change notice', async () => {
    await renderAfterCancellation('Ben', addSubstitute);
    await pressControls(...OPEN_CHANGE_NOTICE, 'Send Dan the full details');
    expect(screen.getByText('Dear Dan,')).toBeOnTheScreen();
  });

  test('are mailed with the address in To', async () => {
    const { services } = await renderAfterCancellation('Ben', addSubstitute);
    await pressControls('Message type', 'Details for Dan', 'Open mail');
    expect(services.openUrl.mock.lastCall[0]).toMatch(/^mailto:dan@example\.com\?subject=/);
  });
});

test.each([
  ['Final details', ['Copy', ...OPEN_CHANGE_NOTICE]],
  ['the change notice', [...OPEN_CHANGE_NOTICE, 'Copy']],
])('copying %s leaves the changes unsent', async (_message, controls) => {
  await renderAfterCancellation('Ben');
  await pressControls(...controls);
  expect(screen.getByText(/No longer playing: Ben/)).toBeOnTheScreen();
});

test('Mark as sent clears the changes', async () => {
  await renderAfterCancellation('Ben');
  await pressControls(...OPEN_CHANGE_NOTICE, 'Mark as sent');
  expect(screen.getByText('No unsent changes')).toBeOnTheScreen();
});

test('Mark as sent works when nobody is left to tell', async () => {
  await renderAfterCancellation('Cat');
  await pressControls(...OPEN_CHANGE_NOTICE, 'People affected (0)', 'Mark as sent');
  expect(screen.getByText('No unsent changes')).toBeOnTheScreen();
});

test('undoing Mark as sent restores the changes', async () => {
  await renderAfterCancellation('Ben');
  await pressControls(...OPEN_CHANGE_NOTICE, 'Mark as sent', 'Undo');
  expect(screen.getByText(/No longer playing: Ben/)).toBeOnTheScreen();
});
