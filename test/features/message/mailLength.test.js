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
