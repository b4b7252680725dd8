import { screen, within } from '@testing-library/react-native';
import {
  advanceTime,
  doubleTapControl,
  fillField,
  getControl,
  pickDateTime,
  pressControls,
  renderHub,
  returnToApp,
  swipeRow,
} from '../../support/renderApp';
import { listCardNames, renderRunSheet } from '../../support/renderLists';

const ITEMS = [
  { time: '10:20', title: 'Lunch' },
  { time: '07:00', title: 'Check-in' },
  { time: '07:30', title: 'Briefing' },
];

const renderCompetitionDay = (hour, minute, items = ITEMS) =>
  renderRunSheet(items, { now: new Date(2027, 4, 15, hour, minute) });

const listHighlightedTitles = () =>
  listCardNames().filter(title => within(getControl(title)).queryByText('Next'));

describe('editing', () => {
  test('entries are listed in time order', async () => {
    await renderRunSheet(ITEMS);
    expect(listCardNames()).toEqual(['Check-in', 'Briefing', 'Lunch']);
  });

  test('the first entry suggests the meeting time', async () => {
    await renderRunSheet([], { seed: { details: { meetTime: '07:20' } } });
    await pressControls('Add entry');
    expect(getControl('Time')).toHaveAccessibilityValue({ text: '07:20' });
  });

  test('a new entry is saved 15 minutes after the last one', async () => {
    const app = await renderRunSheet(ITEMS);
    await pressControls('Add entry');
    await fillField('Title', 'Photo');
    await fillField('Place', 'Terrace');
    await fillField('Person in charge', 'Ann');
    await fillField('Note', 'Tripod');
    await pressControls('Save');
    expect(app.getData().runSheetItems[3]).toMatchObject({
      time: '10:35',
      title: 'Photo',
      place: 'Terrace',
      ownerName: 'Ann',
      note: 'Tripod',
    });
  });

  test('an entry moves when its time changes', async () => {
    await renderRunSheet(ITEMS);
    await pressControls('Briefing');
    await pickDateTime('Time', '06:45');
    await pressControls('Save');
    expect(listCardNames()).toEqual(['Briefing', 'Check-in', 'Lunch']);
  });

  test('the form states the limit of a title', async () => {
    await renderRunSheet();
    await pressControls('Add entry');
    await fillField('Title', 'x'.repeat(61));
    await pressControls('Save');
    expect(screen.getByText('Use at most 60 characters')).toBeOnTheScreen();
  });

  test('the empty state adds a typical day around the first tee time', async () => {
    const app = await renderRunSheet([], { seed: { details: { firstTeeTime: '09:03' } } });
    await pressControls('Add a typical day');
    expect(app.getData().runSheetItems[4]).toMatchObject({ time: '09:03', title: 'Play starts' });
  });

  test('a double tap adds one typical day', async () => {
    const app = await renderRunSheet();
    await doubleTapControl('Add a typical day');
    expect(app.getData().runSheetItems).toHaveLength(8);
  });

  test.each([
    ['ja', '進行表', '標準の流れを追加', ['昼食（組ごと）']],
    ['en', 'Run sheet', 'Add a typical day', []],
    ['zh', '赛事流程', '添加常用流程', []],
  ])(
    'only the Japanese typical day has lunch: %s',
    async (language, tileLabel, buttonLabel, expected) => {
      const app = await renderHub({}, { settings: { language } });
      await pressControls(tileLabel, buttonLabel);
      const titles = app.getData().runSheetItems.map(item => item.title);
      expect(titles.filter(title => /Lunch|昼食|午餐/.test(title))).toEqual(expected);
    },
  );

  test('a swipe deletes an entry', async () => {
    await renderRunSheet(ITEMS);
    await swipeRow('Briefing');
    expect(listCardNames()).toEqual(['Check-in', 'Lunch']);
  });

  test('Undo restores an entry before a later one with the same time', async () => {
    await renderRunSheet([...ITEMS, { time: '07:30', title: 'Photo' }]);
    await swipeRow('Briefing');
    await pressControls('Undo');
    expect(listCardNames()).toEqual(['Check-in', 'Briefing', 'Photo', 'Lunch']);
  });
});

describe('Today', () => {
  test('opens on the date of the competition, with the next entry highlighted', async () => {
    await renderCompetitionDay(7, 10);
    expect(listHighlightedTitles()).toEqual(['Briefing']);
  });

  test('highlights each entry that shares the next time', async () => {
    await renderCompetitionDay(7, 10, [...ITEMS, { time: '07:30', title: 'Photo' }]);
    expect(listHighlightedTitles()).toEqual(['Briefing', 'Photo']);
  });

  test('highlights nothing on another date', async () => {
    await renderRunSheet(ITEMS, { now: new Date(2027, 4, 14, 7, 10) });
    await pressControls('Today');
    expect(listHighlightedTitles()).toEqual([]);
  });

  test('All removes the highlight', async () => {
    await renderCompetitionDay(7, 10);
    await pressControls('All');
    expect(listHighlightedTitles()).toEqual([]);
  });

  test('refreshes each minute', async () => {
    await renderCompetitionDay(7, 30);
    await advanceTime(60000);
    expect(listHighlightedTitles()).toEqual(['Lunch']);
  });

  test('refreshes on return to the app', async () => {
    await renderCompetitionDay(6, 0);
    jest.setSystemTime(new Date(2027, 4, 15, 9, 0));
    await returnToApp();
    expect(listHighlightedTitles()).toEqual(['Lunch']);
  });

  test.each([
    [7, 10, 'In 20 min: Briefing'],
    [7, 30, 'Now: Briefing'],
    [8, 15, 'In 2 h 5 min: Lunch'],
    [10, 21, 'No more entries today'],
  ])('at %i:%i says "%s"', async (hour, minute, expectedText) => {
    await renderCompetitionDay(hour, minute);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
