import { screen } from '@testing-library/react-native';
import { getControl, pressControls, renderApp, renderTileScreen } from '../../support/renderApp';
import { createPlayerNames, seedCompetition } from '../../support/seedCompetition';
import { addPairRule, listPartners } from '../../support/seedPairing';

const openProposal = async seed => {
  await renderApp({ database: seed });
  await pressControls('Spring Cup', 'Groups', 'Arrange');
  return seed;
};

const renderProposal = async seedOptions => openProposal(await seedCompetition(seedOptions));

const createRatedPlayers = (playerCount, handicaps) =>
  createPlayerNames(playerCount).map((name, index) => ({ name, handicap: handicaps[index] }));

describe('figures', () => {
  test('a first outing without data has no objective, figure or field option', async () => {
    await renderProposal({ players: createPlayerNames(8) });
    expect(screen.getByTestId('preview:Group 2')).toBeOnTheScreen();
    expect(screen.queryByText(/partners|handicap|average|repeated|by…|more group/i)).toBeNull();
  });

  test('one handicap among eleven players gives no average', async () => {
    await renderProposal({ players: createRatedPlayers(11, [5]) });
    expect(screen.queryByText(/average/i)).toBeNull();
  });

  test('an average of some players says of how many', async () => {
    await renderProposal({ players: createRatedPlayers(4, [5, 10]) });
    expect(screen.getByText('Average HCP 7.5 (2 of 4 players)')).toBeOnTheScreen();
  });

  test('handicaps without history are balanced without a choice', async () => {
    await renderProposal({ players: createRatedPlayers(6, [0, 1, 29, 5, 10, 15]) });
    expect(screen.getByText('Every group averages 10')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('counts the groups again when a new group is undone on this screen', async () => {
    await renderTileScreen('Groups', { players: createPlayerNames(8), groups: [[]] });
    await pressControls('Add group', 'Arrange', 'Undo');
    expect(screen.getByText(/^Needs 1 more group, 2 in all\./)).toBeOnTheScreen();
  });

  test('says when it needs more groups than exist', async () => {
    await renderProposal({ players: createPlayerNames(9), groups: [[], []] });
    expect(screen.getByText(/^Needs 1 more group, 3 in all\./)).toBeOnTheScreen();
  });
});

describe('custom fields', () => {
  const PLAYERS = [
    ...['Ann', 'Ben', 'Cat', 'Dan'].map(name => ({ name, customEntries: [['Team', 'Red']] })),
    ...['Eve', 'Fay', 'Gus', 'Hal'].map(name => ({ name, customEntries: [['Team', 'Blue']] })),
  ];
  const getGroupingRule = seed => seed.getData().customFields[0].groupingRule;

  test('keeping a field together puts each team in a group', async () => {
    const seed = await renderProposal({ players: PLAYERS });
    await pressControls('Keep together by…', 'Team', 'Apply');
    expect(listPartners(seed, 'Ann')).toEqual(['Ben', 'Cat', 'Dan']);
  });

  test('spreading a field out mixes its values, and the cards show them', async () => {
    await renderProposal({ players: PLAYERS });
    await pressControls('Spread out by…', 'Team');
    expect(screen.getByTestId('preview:Group 1')).toHaveTextContent(/Red.*Red.*Blue.*Blue/);
  });

  test('the cards omit the values of a field without a rule', async () => {
    await renderProposal({ players: PLAYERS });
    expect(screen.getByTestId('preview:Group 1')).not.toHaveTextContent(/Red|Blue/);
  });

  test('the choice is kept after opening the pair rules', async () => {
    await renderProposal({ players: PLAYERS });
    await pressControls('Spread out by…', 'Team', 'Keep together or apart', 'Back');
    expect(getControl('Spread out: Team')).toBeOnTheScreen();
  });

  test('the next proposal starts with the applied choice', async () => {
    await renderProposal({ players: PLAYERS });
    await pressControls('Keep together by…', 'Team', 'Apply', 'Arrange');
    expect(getControl('Together: Team')).toBeOnTheScreen();
  });

  test.each([
    ['Cancel', ['Cancel']],
    ['Undo', ['Apply', 'Undo']],
    ['None', ['Apply', 'Arrange', 'Together: Team', 'None', 'Apply']],
  ])('after %s the field has no rule', async (name, controlNames) => {
    const seed = await renderProposal({ players: PLAYERS });
    await pressControls('Keep together by…', 'Team', ...controlNames);
    expect(getGroupingRule(seed)).toBe('none');
  });

  test('names a team that a rule splits', async () => {
    const seed = await seedCompetition({ players: PLAYERS });
    addPairRule(seed, 'apart', 'Ann', 'Ben');
    await openProposal(seed);
    await pressControls('Keep together by…', 'Team');
    expect(screen.getByText('Split by a rule or lock: Red')).toBeOnTheScreen();
  });

  test('a field in which no two players agree is not offered', async () => {
    const players = createPlayerNames(4).map(name => ({ name, customEntries: [['Locker', name]] }));
    await renderProposal({ players });
    expect(screen.queryByText('Keep together by…')).toBeNull();
  });
});
