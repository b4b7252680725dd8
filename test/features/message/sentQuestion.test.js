import { screen } from '@testing-library/react-native';
import { expectLoggedErrors } from '../../support/loggedErrors';
import { pickDateTime, pressControls, renderTileScreen, restartApp } from '../../support/renderApp';

const QUESTION = 'Did you send the final details?';
const OPEN_CHANGE_NOTICE = ['Message type', 'Change notice'];

const renderSummary = () =>
  renderTileScreen('E-mail summary', {
    details: { meetTime: '07:00' },
    players: [{ name: 'Ann', email: 'ann@example.com' }],
    groups: [['Ann']],
  });

/** Starts on the message screen, and ends on the hub. */
const setMeetingTime = async time => {
  await pressControls('Back', 'Edit details');
  await pickDateTime('Meeting time', time);
  await pressControls('Save');
};

test.each(['Copy', 'Share', 'Open mail'])('%s is followed by the question', async button => {
  await renderSummary();
  await pressControls(button);
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test('the version is stored while the share dialog is still open', async () => {
  const { getData, services } = await renderSummary();
  services.sharing.shareText.mockReturnValue(new Promise(() => {}));
  await pressControls('Share');
  expect(getData().sentSnapshots).toMatchObject([{ channel: 'share', isConfirmed: false }]);
});

test('a share dialog that fails to open leaves no version', async () => {
  const { getData, services } = await renderSummary();
  services.sharing.shareText.mockRejectedValue(new Error('No activity'));
  await pressControls('Share');
  expect(getData().sentSnapshots).toEqual([]);
  expectLoggedErrors('shareText');
});

test('a share dialog that fails to open keeps the question about an earlier copy', async () => {
  const { services } = await renderSummary();
  services.sharing.shareText.mockRejectedValue(new Error('No activity'));
  await pressControls('Copy', 'Share');
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  expectLoggedErrors('shareText');
});

test('a mail that is cancelled before it opens leaves no version', async () => {
  const { getData } = await renderTileScreen('E-mail summary', { players: ['Ann'] });
  await pressControls('Open mail', 'Cancel');
  expect(getData().sentSnapshots).toEqual([]);
});

test('copying an invitation leaves no version', async () => {
  const { getData } = await renderSummary();
  await pressControls('Message type', 'Invitation', 'Copy');
  expect(getData().sentSnapshots).toEqual([]);
});

test('after a restart, the hub has the question in place of the next step', async () => {
  await renderSummary();
  await pressControls('Copy');
  await restartApp();
  await pressControls('Spring Cup');
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  expect(screen.queryByText('Next step')).toBeNull();
});

test('after Not sent, the next step is to send the final details', async () => {
  await renderSummary();
  await pressControls('Copy', 'Back', 'Not sent');
  expect(screen.getByText('Send the final details')).toBeOnTheScreen();
});

test.each(['Mark as sent', 'Not sent'])('undoing %s asks again', async answer => {
  await renderSummary();
  await pressControls('Copy', answer, 'Undo');
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test('an answer cannot be undone once another message has left the app', async () => {
  await renderSummary();
  await pressControls('Copy', 'Mark as sent', 'Copy');
  expect(screen.queryByText('Undo')).toBeNull();
});

test('Mark as sent records the version that was copied, and not the current data', async () => {
  await renderSummary();
  await pressControls('Copy');
  await setMeetingTime('07:20');
  await pressControls('Mark as sent', 'Unsent changes');
  expect(screen.getByText(/Meeting time: 07:00 → 07:20/)).toBeOnTheScreen();
});

test('Not sent moves on to the version before', async () => {
  await renderSummary();
  await pressControls('Open mail');
  await setMeetingTime('07:20');
  await pressControls('E-mail summary', 'Copy', 'Not sent');
  expect(screen.getByText(/^Mail opened .*edited since$/)).toBeOnTheScreen();
});

test('the change notice waits for the answer about a differing version', async () => {
  await renderSummary();
  await pressControls('Copy', 'Mark as sent');
  await setMeetingTime('07:20');
  await pressControls('E-mail summary', 'Copy');
  await setMeetingTime('07:00');
  await pressControls('E-mail summary', ...OPEN_CHANGE_NOTICE);
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  expect(screen.queryByText('No unsent changes')).toBeNull();
});

test('groups that were switched off are not yet announced', async () => {
  await renderSummary();
  await pressControls('Groups', 'Copy', 'Mark as sent', ...OPEN_CHANGE_NOTICE);
  expect(screen.getByText('Not yet announced: Groups')).toBeOnTheScreen();
});

test('the hub leads to final details with the unannounced groups', async () => {
  await renderSummary();
  await pressControls('Groups', 'Copy', 'Mark as sent', 'Back', 'Groups not yet announced');
  expect(screen.getByText(/Group 1 \(08:00 OUT\)/)).toBeOnTheScreen();
});
