import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { prepareMail } from '../../../src/features/message/prepareMail';
import { pressControls, renderHub } from '../../support/renderApp';

test('a long body that fits in a mail URL of 8,000 characters is passed whole', async () => {
  // Each of these characters takes nine in the URL.
  const notes = 'あ'.repeat(750);
  const { services } = await renderHub({
    details: { notes },
    players: [{ name: 'Ann', email: 'ann@example.com' }],
  });

  await pressControls('E-mail summary', 'Open mail');

  expect(decodeURIComponent(services.openUrl.mock.lastCall[0])).toContain(notes);
});

describe('addresses that alone are too long for a mail URL', () => {
  const emails = range(200).map(index => `player.number.${index}@a-long-company-name.example.com`);
  const prepareLongMail = text =>
    prepareMail({ subject: 'Cup', text, recipients: emails.map(email => ({ email })) });

  test('go to the clipboard, while the mail keeps its body', () => {
    expect(prepareLongMail('Hello')).toEqual({
      url: 'mailto:?subject=Cup&body=Hello',
      omittedPart: 'addresses',
      clipboardText: emails.join(', '),
    });
  });

  test('are copied by Open mail, after a notice', async () => {
    const { services } = await renderHub({
      players: emails.map((email, index) => ({ name: `P${index}`, email })),
    });

    await pressControls('E-mail summary', 'Open mail');
    expect(screen.getByText(/Paste them into Bcc/)).toBeOnTheScreen();
    await pressControls('Continue');

    expect(await services.clipboard.readText()).toBe(emails.join(', '));
  });

  test('go to the clipboard first when the body is too long as well', () => {
    expect(prepareLongMail('あ'.repeat(1000))).toEqual({
      url: 'mailto:?subject=Cup',
      omittedPart: 'both',
      clipboardText: emails.join(', '),
    });
  });
});
