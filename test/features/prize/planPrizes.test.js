import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { fillField, getControl, pressControls } from '../../support/renderApp';
import { renderPrizes } from '../../support/renderLists';
import { createPlayerNames } from '../../support/seedCompetition';

const seed = { players: createPlayerNames(8) };
const PLANNED_PRIZES = ['Cup', 'Plate', 'Bowl', 'Spoon'].map(rankLabel => ({ rankLabel }));

const listLabels = app => app.getData().prizes.map(prize => prize.rankLabel);

describe('the checklist', () => {
  test('preselects the usual prizes that are not in the list yet', async () => {
    const app = await renderPrizes([{ rankLabel: 'Winner' }], { seed });
    await pressControls('More', 'Add 3 prizes');
    expect(listLabels(app)).toEqual(['Winner', 'Runner-up', 'Closest to the pin', 'Longest drive']);
  });

  test('recognises a listed prize in another letter case', async () => {
    await renderPrizes([{ rankLabel: 'LONGEST DRIVE' }], { seed });

    await pressControls('More');

    expect(getControl('Longest drive')).not.toBeChecked();
  });

  test('adds a prize for each chosen hole, in hole order', async () => {
    const app = await renderPrizes(PLANNED_PRIZES, { seed });
    await pressControls(
      'More',
      'Longest drive',
      'Longest drive, hole 14',
      'Longest drive, hole 5',
      'Add 2 prizes',
    );
    expect(listLabels(app).slice(4)).toEqual(['Longest drive, hole 5', 'Longest drive, hole 14']);
  });

  test('names the nine of each chosen hole on a 27-hole course', async () => {
    const details = {
      startFormat: 'named_tees',
      teeNames: 'East → West, West → South, South → East',
    };
    const app = await renderPrizes(PLANNED_PRIZES, { seed: { ...seed, details } });

    await pressControls('More', 'Longest drive', 'Longest drive, East hole 5');
    await pressControls('Longest drive: South', 'Longest drive, South hole 5', 'Add 2 prizes');

    expect(listLabels(app).slice(4)).toEqual([
      'Longest drive, East hole 5',
      'Longest drive, South hole 5',
    ]);
  });

  test.each([
    ['those who attend', [...Array(4).fill('attending'), 'undecided', 'declined'], 4],
    ['the undecided too while only one attends', ['attending', 'undecided', 'undecided'], 3],
    ['the undecided while nobody attends', ['undecided', 'undecided', 'undecided', 'declined'], 3],
  ])('counts %s for the participation gift', async (_name, attendances, expectedQuantity) => {
    const players = attendances.map(attendance => ({ name: 'Ann', attendance }));
    const app = await renderPrizes(PLANNED_PRIZES, { seed: { players } });
    await pressControls('More', 'Participation gift', 'Add 1 prize');
    expect(app.getData().prizes.at(-1).quantity).toBe(expectedQuantity);
  });

  test('Undo removes the added prizes and their fields', async () => {
    const app = await renderPrizes([{ rankLabel: 'Cup' }], { seed });
    await pressControls('More', 'Add 4 prizes');
    await fillField('Cup: Item', 'Wine');
    await pressControls('Undo');
    expect(screen.queryByLabelText('Winner: Item')).not.toBeOnTheScreen();
    await pressControls('Save');
    expect(app.getData().prizes).toMatchObject([{ rankLabel: 'Cup', itemName: 'Wine' }]);
  });
});

describe('items and costs', () => {
  const renderItems = async (prizes, options) => {
    const app = await renderPrizes(prizes, options);
    await pressControls('Menu', 'Items and costs');
    return app;
  };

  test("costs are read in the competition's currency", async () => {
    const app = await renderItems([{ rankLabel: 'Cup' }, { rankLabel: 'Plate', costAmount: 999 }], {
      seed: { details: { currency: 'GBP' } },
    });
    await fillField(/^Cup: Cost/, '£12.50');
    await pressControls('Save');
    expect(app.getData().prizes.map(prize => prize.costAmount)).toEqual([1250, 999]);
  });

  test('an invalid cost shows its error and saves nothing', async () => {
    const app = await renderItems(PLANNED_PRIZES);
    await fillField('Cup: Item', 'Wine');
    await fillField('Plate: Cost (yen)', 'lots');
    await pressControls('Save');
    expect(screen.getByText('Enter a whole number from 0 to 99,999,999')).toBeOnTheScreen();
    expect(app.getData().prizes[0].itemName).toBeNull();
  });

  test('Return on a cost moves to the next field', async () => {
    await renderItems(PLANNED_PRIZES);
    fireEvent(screen.getByLabelText('Cup: Cost (yen)'), 'submitEditing');
    expect(KeyboardController.setFocusTo).toHaveBeenLastCalledWith('next');
  });

  test('a donated prize has no cost field', async () => {
    await renderItems([{ rankLabel: 'Cup', donorName: 'Pro Shop' }]);
    expect(screen.getByLabelText('Cup: Item')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Cup: Cost (yen)')).not.toBeOnTheScreen();
  });
});
