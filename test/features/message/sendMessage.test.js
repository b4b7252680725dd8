import { screen } from '@testing-library/react-native';
import { expectLoggedErrors } from '../../support/loggedErrors';
import { pressControls, renderTileScreen } from '../../support/renderApp';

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

test.each(['Copy', 'Share', 'Open mail'])(
  '%s takes the first snapshot, even with the groups switched off',
  async button => {
    const { getData } = await renderSummary();
    await pressControls('Groups', button);
    expect(getData().sentSnapshots).toHaveLength(1);
  },
);

test('a cancelled mail takes no snapshot', async () => {
  const { getData } = await renderSummary({ players: ['Ann'] });
  await pressControls('Open mail', 'Cancel');
  expect(getData().sentSnapshots).toEqual([]);
});

test('a share dialog that fails to open takes no snapshot', async () => {
  const { getData, services } = await renderSummary();
  services.sharing.shareText.mockRejectedValue(new Error('No activity'));
  await pressControls('Share');
  expect(getData().sentSnapshots).toEqual([]);
  expectLoggedErrors('shareText');
});

test('copying an invitation takes no snapshot', async () => {
  const { getData } = await renderSummary();
  await pressControls('Message type', 'Invitation', 'Copy');
  expect(getData().sentSnapshots).toEqual([]);
});
