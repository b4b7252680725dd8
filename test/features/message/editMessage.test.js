import { screen } from '@testing-library/react-native';
import { fillField, pressControls, renderHub, restartApp } from '../../support/renderApp';

const renderWithOpening = async opening => {
  const app = await renderHub();
  await pressControls('E-mail summary', 'Edit opening and closing');
  await fillField('Opening', opening);
  await pressControls('Save');
  return app;
};

test('an edited opening is kept after a restart', async () => {
  await renderWithOpening('Morning, golfers!');
  await restartApp();
  await pressControls('Spring Cup', 'E-mail summary');
  expect(screen.getByText('Morning, golfers!')).toBeOnTheScreen();
});

test('an edited opening leaves the other message types unchanged', async () => {
  await renderWithOpening('Morning, golfers!');
  await pressControls('Message type', 'Invitation');
  expect(screen.getByText(/You are warmly invited/)).toBeOnTheScreen();
});

test('an emptied opening is left out of the message', async () => {
  const { services } = await renderWithOpening('');
  await pressControls('Copy');
  expect(await services.clipboard.readText()).toMatch(/^■ Spring Cup\n/);
});

test('an opening past the limit is refused inline', async () => {
  await renderWithOpening('a'.repeat(2001));
  expect(screen.getByText('Use at most 2,000 characters')).toBeOnTheScreen();
});

test('saving the restored default wording deletes the stored template', async () => {
  const { getData } = await renderWithOpening('Morning, golfers!');
  await pressControls('Edit opening and closing', 'Restore default wording', 'Save');
  expect(getData().messageTemplates).toEqual([]);
});

test('an invitation without deadline and organiser leads to those fields', async () => {
  await renderHub();
  await pressControls(
    'E-mail summary',
    'Message type',
    'Invitation',
    'Add reply deadline and organiser',
  );
  await fillField('Organiser’s name', 'Ken');
  await pressControls('Save');
  expect(screen.getByText('Organiser: Ken')).toBeOnTheScreen();
});

test('an invitation with deadline and organiser does not ask for them', async () => {
  await renderHub({ details: { replyDeadline: '2027-04-15', organizerName: 'Ken' } });
  await pressControls('E-mail summary', 'Message type', 'Invitation');
  expect(screen.queryByText('Add reply deadline and organiser')).toBeNull();
});

test('saving an edited opening names it in a toast', async () => {
  await renderWithOpening('Morning, golfers!');
  expect(screen.getByText('Saved the opening and closing of Final details')).toBeOnTheScreen();
});
