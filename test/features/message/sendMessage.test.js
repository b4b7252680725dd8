import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getControl, pressControls, renderTileScreen, restartApp } from '../../support/renderApp';

const ANN = { name: 'Ann', email: 'ann@example.com' };
const SUBJECT = 'Final details: Spring Cup, Sat 15 May';
const LONG_NOTES = 'あ'.repeat(1000);

const renderSummary = seed =>
  renderTileScreen('E-mail summary', { players: [ANN], groups: [['Ann']], ...seed });

const getMailFields = services =>
  Object.fromEntries(new URL(services.openUrl.mock.lastCall[0]).searchParams);

test('a section that is switched off is left out of the copied text', async () => {
  const { services } = await renderSummary({ details: { feeAmount: 5000 } });
  await pressControls('Groups', 'Copy');
  expect((await services.clipboard.readText()).match(/■.*/g)).toEqual(['■ Spring Cup', '■ Fee']);
});

test('Share passes the subject and text to the share dialog', async () => {
  const { services } = await renderSummary();
  await pressControls('Share');
  expect(services.sharing.shareText).toHaveBeenCalledWith({
    subject: SUBJECT,
    text: expect.stringContaining('Group 1 (08:00 OUT)\nAnn'),
  });
});

test('Open mail fills in the subject, the body and each attending address once as BCC', async () => {
  const { services } = await renderSummary({
    players: [
      ANN,
      { name: 'Ben', email: 'ANN@example.com' },
      { name: 'Cat', email: 'cat@example.com' },
      { name: 'Dan', email: 'dan@example.com', attendance: 'declined' },
    ],
  });
  await pressControls('Open mail');
  expect(getMailFields(services)).toEqual({
    bcc: 'ann@example.com,cat@example.com',
    subject: SUBJECT,
    body: expect.stringContaining('Group 1 (08:00 OUT)\r\nAnn'),
  });
});

test.each([
  [/^No e-mail address for Ben, Cat\./, { players: [ANN, 'Ben', 'Cat'] }],
  [/^No recipient has an e-mail address/, { players: ['Ann'] }],
  [/^The text is too long/, { details: { notes: LONG_NOTES } }],
])('the notice %s comes before the mail opens', async (notice, seed) => {
  const { services } = await renderSummary(seed);
  await pressControls('Open mail');
  expect(screen.getByText(notice)).toBeOnTheScreen();
  expect(services.openUrl).not.toHaveBeenCalled();
});

test('without any address the mail opens with no recipients', async () => {
  const { services } = await renderSummary({ players: ['Ann'] });
  await pressControls('Open mail', 'Continue');
  expect(Object.keys(getMailFields(services))).toEqual(['subject', 'body']);
});

test('a body too long for a mail URL goes whole to the clipboard instead', async () => {
  const { services } = await renderSummary({ details: { notes: LONG_NOTES } });
  await pressControls('Open mail', 'Continue');
  expect(getMailFields(services)).toEqual({ bcc: 'ann@example.com', subject: SUBJECT });
  expect(await services.clipboard.readText()).toContain(LONG_NOTES);
});

test('without a mail app, Open mail falls back to the share dialog', async () => {
  const { services } = await renderSummary();
  services.openUrl.mockResolvedValue(false);
  await pressControls('Open mail');
  expect(services.sharing.shareText).toHaveBeenCalledWith({
    subject: SUBJECT,
    text: expect.stringContaining('■ Spring Cup'),
  });
});

test.each([
  ['Open mail', 'Share', [ANN]],
  ['Share', 'Open mail', ['Ann']],
])('%s is the primary button and %s is not, for %j', async (primaryLabel, otherLabel, players) => {
  await renderSummary({ players });
  const { backgroundColor } = StyleSheet.flatten(getControl('Copy').props.style);
  expect(getControl(primaryLabel)).not.toHaveStyle({ backgroundColor });
  expect(getControl(otherLabel)).toHaveStyle({ backgroundColor });
});

test('a section that is switched off stays off after a restart', async () => {
  await renderSummary();
  await pressControls('Groups');
  await restartApp();
  await pressControls('Spring Cup', 'E-mail summary');
  expect(getControl('Groups')).not.toBeChecked();
});

test('a section that is switched off stays on in another type of message', async () => {
  await renderSummary({ details: { feeAmount: 5000 } });
  await pressControls('Fee', 'Message type', 'Invitation');
  expect(getControl('Fee')).toBeChecked();
});

test('a reminder with nobody undecided says so, and not that addresses are missing', async () => {
  await renderSummary();
  await pressControls('Message type', 'Reminder', 'Open mail');
  expect(screen.getByText(/^Nobody is undecided/)).toBeOnTheScreen();
  expect(screen.queryByText(/address/)).toBeNull();
});
