import { screen } from '@testing-library/react-native';
import { chunk } from 'es-toolkit/array';
import { buildGroupViews, indexGroupsByParticipantId } from '../../../src/domain/groups/groupViews';
import { formatRosterTable } from '../../../src/domain/roster/table/formatRosterTable';
import { selectUnsentChanges } from '../../../src/features/message/messageSelectors';
import { getTableLabels } from '../../../src/features/participant/copyRosterTable';
import { createI18n } from '../../../src/i18n/createI18n';
import {
  fillField,
  pressControls,
  renderApp,
  renderHub,
  renderTileScreen,
} from '../../support/renderApp';
import { createPlayerNames, seedCompetition } from '../../support/seedCompetition';
import { composeFromDatabase } from '../message/composeFromDatabase';
import { pasteRoster } from '../roster/pasteRoster';

const OUT_IN = { startFormat: 'out_in' };

const createSeed = (groupCount, details) => {
  const players = createPlayerNames(groupCount * 3);
  return { details, players, groups: chunk(players, 3) };
};

const renderStartTimes = async (groupCount, details) => {
  const app = await renderTileScreen('Groups', { details, groups: Array(groupCount).fill([]) });
  await pressControls('Menu', 'Start times');
  return app;
};

const getTimeInput = number => screen.getByLabelText(`Start time of Group ${number}`);

describe('rows', () => {
  test('a time and a tee are edited in place', async () => {
    await renderStartTimes(1);
    await fillField('Start time of Group 1', '0803');
    await pressControls('Tee of Group 1', 'IN', 'Save');
    expect(screen.getByText('08:03 · IN')).toBeOnTheScreen();
  });

  test('show the result of a setting before it is saved', async () => {
    await renderStartTimes(2);
    await fillField('First tee time', '907');
    expect(getTimeInput(2)).toHaveProp('placeholder', '09:15');
  });

  test('a shotgun hole can be changed', async () => {
    await renderStartTimes(1, { startFormat: 'shotgun' });
    await pressControls('Tee of Group 1', 'Hole 7', 'Save');
    expect(screen.getByText('08:00 · Hole 7')).toBeOnTheScreen();
  });

  test.each([
    ['Reset the time', 'Tee by hand', '1 08:00 IN'],
    ['Reset the tee', 'Time by hand', '1 08:03 OUT'],
  ])('"%s" leaves the other override', async (menuLabel, expectedMark, expectedStart) => {
    const app = await renderStartTimes(1);
    await fillField('Start time of Group 1', '0803');
    await pressControls('Tee of Group 1', 'IN', 'Menu for Group 1', menuLabel);
    expect(screen.getByText(expectedMark)).toBeOnTheScreen();
    await pressControls('Save');
    expect(app.getGroupStarts()).toEqual([expectedStart]);
  });

  test('an impossible time is refused beside its row', async () => {
    await renderStartTimes(1);
    await fillField('Start time of Group 1', '0867');
    await pressControls('Save');
    expect(screen.getByText('Enter a time such as 0807 or 8:07')).toBeOnTheScreen();
  });

  test('belong to the right groups after a deletion is undone on this screen', async () => {
    const app = await renderTileScreen('Groups', { groups: [[], []] });
    await pressControls(/^Menu for Group 1/, 'Delete group', 'Menu', 'Start times', 'Undo');
    await fillField('Start time of Group 1', '0750');
    await pressControls('Save');
    expect(app.getGroupStarts()).toEqual(['1 07:50 OUT', '2 08:08 OUT']);
  });

  test('Undo reverts the format and the starts together', async () => {
    const app = await renderStartTimes(2);
    await pressControls('Shotgun', 'Save', 'Undo');
    expect(app.getGroupStarts()).toEqual(['1 08:00 OUT', '2 08:08 OUT']);
  });
});

describe('"Shift this and later groups"', () => {
  const enterShift = async (number, minutes) => {
    await pressControls(`Menu for Group ${number}`, 'Shift this and later groups');
    await fillField('Minutes', minutes);
  };

  test('leaves the earlier groups', async () => {
    const app = await renderStartTimes(3);
    await enterShift(2, '15');
    await pressControls('Later', 'Save');
    expect(app.getGroupStarts()).toEqual(['1 08:00 OUT', '2 08:23 OUT', '3 08:31 OUT']);
  });

  test('can be limited to one tee', async () => {
    const app = await renderStartTimes(3, OUT_IN);
    await enterShift(1, '5');
    await pressControls('OUT only', 'Earlier', 'Save');
    expect(app.getGroupStarts()).toEqual(['1 07:55 OUT', '2 08:00 IN', '3 08:03 OUT']);
  });

  test('from the first group also delays a group that is added afterwards', async () => {
    const app = await renderStartTimes(1);
    await enterShift(1, '30');
    await pressControls('Later', 'Save', 'Add group');
    expect(app.getGroupStarts()).toEqual(['1 08:30 OUT', '2 08:38 OUT']);
  });

  test('refuses to leave the day', async () => {
    await renderStartTimes(1);
    await enterShift(1, '600');
    await pressControls('Earlier');
    expect(screen.getByText('A start would move to another day')).toBeOnTheScreen();
  });
});

describe('"Swap starts with…"', () => {
  const EXPECTED_STARTS = ['1 08:00 OUT', '2 08:08 OUT', '3 08:00 IN'];

  test('in a row exchanges the time and the tee', async () => {
    const app = await renderStartTimes(3, OUT_IN);
    await pressControls('Menu for Group 2', 'Swap starts with…', 'Group 3', 'Save');
    expect(app.getGroupStarts()).toEqual(EXPECTED_STARTS);
  });

  test('on a card exchanges the time and the tee', async () => {
    const app = await renderTileScreen('Groups', createSeed(3, OUT_IN));
    await pressControls('Menu for Group 2', 'Swap starts with…', 'Group 3');
    expect(app.getGroupStarts()).toEqual(EXPECTED_STARTS);
  });
});

describe('"Renumber groups" under OUT and IN', () => {
  let app;

  beforeEach(async () => {
    const database = await seedCompetition({ details: OUT_IN, groups: [[], [], []] });
    database.write('deleteGroup', { id: database.groupIds[0] });
    app = await renderApp({ database });
    await pressControls('Spring Cup', 'Groups', 'Menu', 'Renumber groups');
  });

  test('says that tees change', () => {
    expect(screen.getByText(/2 groups will start from a different tee/)).toBeOnTheScreen();
  });

  test('has Undo', async () => {
    await pressControls('Renumber', 'Undo');
    expect(app.getGroupStarts()).toEqual(['2 08:00 IN', '3 08:08 OUT']);
  });
});

test('a recalculation from the competition form has Undo', async () => {
  const app = await renderHub(createSeed(2));
  await pressControls('Edit details');
  await fillField('Tee interval (minutes)', '10');
  await pressControls('Save', 'Save changes', 'Undo');
  expect(app.getGroupStarts()).toEqual(['1 08:00 OUT', '2 08:08 OUT']);
});

describe('after the first tee moves and the times are kept', () => {
  let database;

  beforeEach(async () => {
    database = await seedCompetition(createSeed(1));
    database.write('saveSentSnapshot');
    database.updateDetails({ firstTeeTime: '08:20' }, false);
  });

  test('the hub warning recalculates', async () => {
    await renderApp({ database });
    await pressControls('Spring Cup', 'The first tee time is 08:20, but Group 1 starts at 08:00');
    expect(database.getGroupStarts()).toEqual(['1 08:20 OUT']);
  });

  test('the final details state the time of the first group', async () => {
    const { text } = await composeFromDatabase(database, 'final_details');
    expect(text).toContain('First tee time: 08:00');
  });

  test('there is no change to announce', () => {
    expect(selectUnsentChanges({ competitionData: database.getData() })).toBeNull();
  });
});

test('a change notice names the tees', async () => {
  const database = await seedCompetition(createSeed(1));
  database.write('saveSentSnapshot');
  database.updateDetails({ startFormat: 'named_tees', teeNames: '北→西' });
  const { text } = await composeFromDatabase(database, 'change_notice');
  expect(text).toContain('08:00 OUT → 08:00 北→西');
});

test.each([
  [{ startFormat: 'named_tees', teeNames: '東, 北→西' }, '北→西'],
  [{ startFormat: 'shotgun' }, 10],
])('a copied table keeps the tees of %j in a new competition', async (details, tee) => {
  const source = await seedCompetition(createSeed(2, details));
  source.overrideStart(2, { tee });
  const data = source.getData();
  const groupsByParticipantId = indexGroupsByParticipantId(buildGroupViews(data));
  const labels = getTableLabels(createI18n().getFixedT('en'));

  const app = await pasteRoster(formatRosterTable({ ...data, groupsByParticipantId }, labels));
  await pressControls('Import 6 people');

  expect(app.getGroupStarts()).toEqual(source.getGroupStarts());
});
