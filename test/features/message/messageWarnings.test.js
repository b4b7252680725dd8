import { screen } from '@testing-library/react-native';
import { listUnfilledLines } from '../../../src/features/core/noteStarters';
import { createI18n } from '../../../src/i18n/createI18n';
import {
  fillField,
  getControl,
  pickDateTime,
  pressControls,
  renderTileScreen,
} from '../../support/renderApp';

const renderInvitation = async details => {
  const app = await renderTileScreen('E-mail summary', { details, players: ['Ann'] });
  await pressControls('Message type', 'Invitation');
  return app;
};

describe('a reply deadline that has passed', () => {
  const details = { replyDeadline: '2027-03-31' };

  test('needs confirmation before sending', async () => {
    const { services } = await renderInvitation(details);
    await pressControls('Share');
    expect(screen.getByText('The reply deadline, Wed 31 Mar, has passed.')).toBeOnTheScreen();
    expect(services.sharing.shareText).not.toHaveBeenCalled();
  });

  test('can be replaced from the prompt', async () => {
    const { services } = await renderInvitation(details);
    await pressControls('Copy', 'Set a new deadline');
    await pickDateTime('Reply by', '2027-04-15');
    await pressControls('Save', 'Copy');
    expect(await services.clipboard.readText()).toContain('Thu 15 Apr 2027');
  });

  test('can be sent anyway', async () => {
    const { services } = await renderInvitation(details);
    await pressControls('Copy', 'Continue anyway');
    expect(await services.clipboard.readText()).toContain('Wed 31 Mar 2027');
  });
});

test('a reply deadline of today needs no confirmation', async () => {
  const { services } = await renderInvitation({ replyDeadline: '2027-04-01' });
  await pressControls('Share');
  expect(services.sharing.shareText).toHaveBeenCalled();
});

test('final details without any time lead to the meeting time', async () => {
  await renderTileScreen('E-mail summary', { details: { firstTeeTime: null }, players: ['Ann'] });
  await pressControls('Add a meeting time or tee time');
  expect(getControl('Meeting time')).toBeOnTheScreen();
});

describe('a chip under Notes', () => {
  const saveNotes = async (...chips) => {
    const { getData } = await renderTileScreen('Edit details', {
      details: { notes: 'Lunch included.' },
    });
    await pressControls(...chips, 'Save');
    return getData().competition.notes;
  };

  test('adds its starter line after the notes', async () => {
    expect(await saveNotes('Format', 'Dress code')).toBe('Lunch included.\nFormat: \nDress code:');
  });

  test('removes its unfilled line on a second tap', async () => {
    expect(await saveNotes('Format', 'Format')).toBe('Lunch included.');
  });

  test('cannot remove a line that is filled in', async () => {
    await renderTileScreen('Edit details');
    await fillField('Notes', 'Format: Stableford');
    expect(getControl('Format')).toBeDisabled();
  });
});

test('an unfilled starter line needs confirmation before sending', async () => {
  const { services } = await renderInvitation({ notes: 'Format: Stableford\nDress code:' });
  await pressControls('Share');
  expect(screen.getByText('Still blank in the notes:\nDress code:')).toBeOnTheScreen();
  expect(services.sharing.shareText).not.toHaveBeenCalled();
});

test('an unfilled starter line needs no confirmation in a message without the notes', async () => {
  const { services } = await renderInvitation({ notes: 'Dress code:' });
  await pressControls('Notes', 'Share');
  expect(services.sharing.shareText).toHaveBeenCalled();
});

test.each([
  ['Format: \nDress code: Jacket', ['Format:']],
  ['Dress code:\nA jacket in the clubhouse', []],
  ['服装：\n\nLunch included.', ['服装：']],
])('the unfilled lines of %j are %j', (notes, expectedLines) => {
  expect(listUnfilledLines(createI18n().getFixedT('en'), notes)).toEqual(expectedLines);
});
