import { screen } from '@testing-library/react-native';
import { chunk } from 'es-toolkit/array';
import { selectSmallGroupWarnings } from '../../../src/features/group/groupSelectors';
import { pressControls, renderApp } from '../../support/renderApp';
import { createPlayerNames, seedCompetition } from '../../support/seedCompetition';

const NAMES = createPlayerNames(6);
const TWO_GROUPS = { players: NAMES, groups: chunk(NAMES, 3) };

test.each([
  ['together', 'Player 4', 'Player 1 and Player 4 should be in the same group'],
  ['apart', 'Player 2', 'Player 1 and Player 2 should be in different groups'],
])('a broken "%s" rule is a hub warning', async (kind, secondName, expectedText) => {
  const database = await seedCompetition(TWO_GROUPS);
  const [firstParticipantId, secondParticipantId] = ['Player 1', secondName].map(database.getId);
  database.write('savePairRule', { values: { kind, firstParticipantId, secondParticipantId } });

  await renderApp({ database });
  await pressControls('Spring Cup');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['a completed task', ['To-do', 'Book: done']],
  ['a reply from outside the groups', ['Participants', 'Gus: Declined']],
])('%s does not plan Even out again', async (_description, controlNames) => {
  const database = await seedCompetition({
    ...TWO_GROUPS,
    players: [{ name: 'Gus', attendance: 'undecided' }, ...NAMES],
  });
  database.write('saveTask', { values: { title: 'Book' } });
  await renderApp({ database });
  await pressControls('Spring Cup');
  selectSmallGroupWarnings.resetRecomputations();

  await pressControls(...controlNames, 'Back');

  expect(selectSmallGroupWarnings.recomputations()).toBe(0);
});
