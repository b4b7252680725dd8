import { screen } from '@testing-library/react-native';
import { getControl, pressControls, renderApp } from '../../support/renderApp';
import { createPlayerNames, seedCompetition } from '../../support/seedCompetition';
import {
  addPairRule,
  listGroupSizes,
  listPartners,
  lockPlayers,
  seedOtherRound,
} from '../../support/seedPairing';

// Only Ann, Cat and Fay against Ben, Dan and Eve gives equal means.
const PLAYERS = [
  { name: 'Ann', handicap: 1 },
  { name: 'Ben', handicap: 4 },
  { name: 'Cat', handicap: 9 },
  { name: 'Dan', handicap: 16 },
  { name: 'Eve', handicap: 20 },
  { name: 'Fay', handicap: 30 },
];
const FOUR_AND_TWO = [
  ['Ann', 'Ben', 'Cat', 'Dan'],
  ['Eve', 'Fay'],
];

const openGroups = async database => {
  await renderApp({ database });
  await pressControls('Spring Cup', 'Groups');
  return database;
};

const renderGroups = async seedOptions => openGroups(await seedCompetition(seedOptions));

describe('Arrange', () => {
  test('"Both" is the default choice', async () => {
    const seed = await seedCompetition({ players: PLAYERS });
    await seedOtherRound(seed, FOUR_AND_TWO);
    await openGroups(seed);
    await pressControls('Arrange');
    expect(getControl('Both')).toBeChecked();
  });

  test('Apply puts nine players into three threes', async () => {
    const seed = await renderGroups({ players: createPlayerNames(9) });
    await pressControls('Arrange', 'Apply');
    expect(listGroupSizes(seed)).toEqual([3, 3, 3]);
    expect(screen.getByText('Unassigned attending (0)')).toBeOnTheScreen();
  });

  test('"Balanced handicaps" gives equal means, whoever has met', async () => {
    const seed = await seedCompetition({ players: PLAYERS });
    await seedOtherRound(seed, [
      ['Ann', 'Cat', 'Fay'],
      ['Ben', 'Dan', 'Eve'],
    ]);
    await openGroups(seed);
    await pressControls('Arrange', 'Balanced handicaps', 'Apply');
    expect(listPartners(seed, 'Ann')).toEqual(['Cat', 'Fay']);
  });

  test('"New partners" avoids the partners of earlier competitions', async () => {
    const seed = await seedCompetition({ players: PLAYERS });
    for (const partner of ['Cat', 'Eve', 'Fay']) {
      await seedOtherRound(seed, [['Ann', partner]]);
    }
    await openGroups(seed);
    await pressControls('Arrange', 'New partners', 'Apply');
    expect(listPartners(seed, 'Ann')).toEqual(['Ben', 'Dan']);
  });

  test("the preview shows a group's start, members, mean handicap and repeated pairs", async () => {
    const seed = await seedCompetition({ players: PLAYERS.slice(0, 3) });
    await seedOtherRound(seed, [['Ann', 'Cat']]);
    await openGroups(seed);
    await pressControls('Arrange');
    expect(screen.getByTestId('preview:Group 1')).toHaveTextContent(
      /08:00 · OUT.*Ann.*Ben.*Cat.*Average HCP 4\.7.*Ann and Cat have played together once$/,
    );
  });

  test('the preview of 144 players mounts only its first cards', async () => {
    await renderGroups({ players: createPlayerNames(144) });
    await pressControls('Arrange');
    expect(screen.getAllByTestId(/^preview:/)).toHaveLength(4);
  });

  test('cancelling the preview changes nothing', async () => {
    const seed = await renderGroups({ players: PLAYERS, groups: FOUR_AND_TWO });
    await pressControls('Arrange', 'Cancel');
    expect(seed.getGroupNames()).toEqual(FOUR_AND_TWO);
  });

  test('Undo restores the earlier groups and removes the new one', async () => {
    const seed = await renderGroups({ players: PLAYERS, groups: [['Ann', 'Ben']] });
    await pressControls('Arrange', 'Apply', 'Undo');
    expect(seed.getGroupNames()).toEqual([['Ann', 'Ben']]);
  });

  test('"Try another" proposes the next best arrangement', async () => {
    const seed = await renderGroups({ players: PLAYERS });
    await pressControls('Arrange', 'Try another', 'Apply');
    expect(listPartners(seed, 'Ann')).toEqual(['Dan', 'Eve']);
  });

  test('"Try another" does not read the history again', async () => {
    const { connection } = await renderGroups({ players: PLAYERS });
    await pressControls('Arrange');
    const executeSql = jest.spyOn(connection, 'executeSql');

    await pressControls('Try another');

    expect(executeSql).not.toHaveBeenCalled();
  });

  test('"Try another" says when there is no other arrangement', async () => {
    await renderGroups({ players: createPlayerNames(4) });
    await pressControls('Arrange', 'Try another');
    expect(screen.getByText('No other arrangement was found')).toBeOnTheScreen();
  });

  test('a start after 23:59 is refused in place of the proposal', async () => {
    await renderGroups({ details: { firstTeeTime: '23:55' }, players: PLAYERS });
    await pressControls('Arrange');
    expect(screen.getByText(/^Group 2 would start on the next day/)).toBeOnTheScreen();
    expect(getControl('Apply')).toBeDisabled();
  });

  test('a conflict names only the rules and locks involved', async () => {
    const seed = await seedCompetition({ players: PLAYERS, groups: FOUR_AND_TWO });
    addPairRule(seed, 'together', 'Ann', 'Eve');
    addPairRule(seed, 'apart', 'Ben', 'Cat');
    lockPlayers(seed, 'Ann', 'Eve');
    await openGroups(seed);
    await pressControls('Arrange');
    expect(
      screen.getByText(
        /them\. Keep together: Ann and Eve Locked in Group 1: Ann Locked in Group 2: Eve$/,
      ),
    ).toBeOnTheScreen();
  });

  test('"Edit rules" leads from a conflict to the rules', async () => {
    const seed = await seedCompetition({ players: PLAYERS });
    ['Ben', 'Cat', 'Dan', 'Eve'].forEach(name => addPairRule(seed, 'together', 'Ann', name));
    await openGroups(seed);
    await pressControls('Arrange', 'Edit rules');
    expect(getControl('Ann and Eve')).toBeOnTheScreen();
  });
});

describe('Even out', () => {
  test('says who moved where', async () => {
    const seed = await seedCompetition({ players: PLAYERS, groups: FOUR_AND_TWO });
    lockPlayers(seed, 'Ann', 'Ben', 'Dan');
    await openGroups(seed);
    await pressControls('Even out');
    expect(screen.getByText('Moved Cat to Group 2')).toBeOnTheScreen();
  });

  test('counts the moves that do not fit in the toast', async () => {
    const names = createPlayerNames(8);
    await renderGroups({ players: names, groups: names.map(name => [name]) });
    await pressControls('Even out');
    expect(screen.getByText(/^Moved (Player \d to Group \d, ){4}and 2 more$/)).toBeOnTheScreen();
  });

  test('Undo reverts the moves', async () => {
    const seed = await renderGroups({ players: PLAYERS, groups: FOUR_AND_TWO });
    await pressControls('Even out', 'Undo');
    expect(seed.getGroupNames()).toEqual(FOUR_AND_TWO);
  });

  test('is not offered when it can repair nothing', async () => {
    await renderGroups({
      players: PLAYERS,
      groups: [
        ['Ann', 'Ben', 'Cat'],
        ['Dan', 'Eve'],
      ],
    });
    expect(screen.queryByText('Even out')).toBeNull();
  });
});
