import { screen } from '@testing-library/react-native';
import { buildPrizeViews } from '../../../src/domain/prizes/prizes';
import { fillField, pressControls, renderHub, swipeRow } from '../../support/renderApp';
import { listCardNames, renderPrizes } from '../../support/renderLists';

const CUP = { rankLabel: 'Cup' };
const THREE_PRIZES = [CUP, { rankLabel: 'Plate' }, { rankLabel: 'Spoon' }];
const seed = { players: ['Ann', 'Ben'] };

describe('adding', () => {
  test('the quick-add buttons create Winner, Runner-up and Booby', async () => {
    await renderPrizes();
    await pressControls('Add Winner', 'Add Runner-up', 'Add Booby');
    expect(listCardNames()).toEqual(['Winner', 'Runner-up', 'Booby (second to last)']);
  });

  test('the booby prize is only a label, with no winner', async () => {
    const app = await renderPrizes([], { seed });
    await pressControls('Add Booby');
    expect(buildPrizeViews(app.getData())).toMatchObject([
      { status: 'not_started', costAmount: null, winnerIds: [] },
    ]);
  });

  test('a quick-added prize is named in the current language', async () => {
    const app = await renderHub({}, { systemLanguageTag: 'ja' });
    await pressControls('賞品', 'ブービーを追加');
    expect(app.getData().prizes).toMatchObject([{ rankLabel: 'ブービー賞' }]);
  });

  test('the form saves every field', async () => {
    const app = await renderPrizes([], { seed });
    await pressControls('Add prize');
    await fillField('Prize', 'Cup');
    await fillField('Item', 'Wine');
    await fillField('Cost (yen)', '５，０００円');
    await pressControls('Ready', 'Won by', 'Ben', 'More details');
    await fillField('Quantity', '２');
    await fillField('Donor', 'Pro Shop');
    await pressControls('Save');
    expect(buildPrizeViews(app.getData())).toMatchObject([
      {
        rankLabel: 'Cup',
        itemName: 'Wine',
        costAmount: 5000,
        status: 'ready',
        quantity: 2,
        donorName: 'Pro Shop',
        winnerIds: [app.getId('Ben')],
      },
    ]);
  });

  test('the form states the limit of a cost', async () => {
    await renderPrizes([CUP]);
    await pressControls('Cup');
    await fillField('Cost (yen)', '100000000');
    await pressControls('Save');
    expect(screen.getByText('Enter a whole number from 0 to 99,999,999')).toBeOnTheScreen();
  });
});

describe('cost', () => {
  test('the cost is per item', async () => {
    await renderPrizes([{ ...CUP, costAmount: 500, quantity: 27 }]);
    expect(screen.getByText('¥500 × 27')).toBeOnTheScreen();
    expect(screen.getByText('¥13,500')).toBeOnTheScreen();
  });

  test.each([null, 3000])(
    'a donated prize with the cost %s names its donor and costs nothing',
    async costAmount => {
      await renderPrizes([{ ...CUP, costAmount, donorName: 'Pro Shop' }]);
      expect(screen.getByText('Donated by Pro Shop')).toBeOnTheScreen();
      expect(screen.getByText('¥0')).toBeOnTheScreen();
      expect(screen.queryByText(/not priced/)).not.toBeOnTheScreen();
    },
  );

  test.each([
    [{}, 0],
    [{ quantity: 2 }, 2],
    [{ donorName: 'Pro Shop' }, 2],
  ])('the form for %j shows %i of the fields Quantity and Donor', async (values, expectedCount) => {
    await renderPrizes([{ ...CUP, ...values }]);
    await pressControls('Cup');
    expect(screen.queryAllByLabelText(/^(Quantity|Donor)$/)).toHaveLength(expectedCount);
  });

  test('a cost of 0 shows as free', async () => {
    await renderPrizes([{ ...CUP, itemName: 'Wine', costAmount: 0 }]);
    expect(screen.getByText('Wine · Free')).toBeOnTheScreen();
  });

  test('the total counts blank costs as unknown, but not free ones', async () => {
    await renderPrizes([{ ...CUP, costAmount: 0 }, { rankLabel: 'Plate' }]);
    expect(screen.getByText('Total · 1 not priced')).toBeOnTheScreen();
  });
});

describe('status', () => {
  test.each([
    ['not_started', 'Mark ordered', 'Ordered'],
    ['ordered', 'Mark ready', 'Ready'],
    ['ready', 'Mark handed out', 'Handed out'],
  ])('one tap advances %s', async (status, buttonLabel, expectedBadge) => {
    await renderPrizes([{ ...CUP, status }]);
    await pressControls(`Cup: ${buttonLabel}`);
    expect(screen.getByText(expectedBadge)).toBeOnTheScreen();
  });

  test('the menu allows any change, and keeps the other fields', async () => {
    const app = await renderPrizes([{ ...CUP, costAmount: 0, status: 'handed_out' }]);
    await pressControls('Menu for Cup', 'Change status…', 'Not started');
    expect(app.getData().prizes).toMatchObject([{ costAmount: 0, status: 'not_started' }]);
  });
});

describe('winner', () => {
  test('one person can win several prizes', async () => {
    await renderPrizes(THREE_PRIZES, { seed });
    await pressControls(
      'Menu for Cup',
      'Choose winner',
      'Ann',
      'Menu for Plate',
      'Choose winner',
      'Ann',
    );
    expect(screen.getAllByText('Ann')).toHaveLength(2);
  });

  test('the menu clears a winner', async () => {
    await renderPrizes([CUP], { seed });
    await pressControls(
      'Menu for Cup',
      'Choose winner',
      'Ann',
      'Menu for Cup',
      'Choose winner',
      'Nobody yet',
    );
    expect(screen.queryByText('Ann')).not.toBeOnTheScreen();
  });
});

describe('order', () => {
  test('"Move to…" puts a prize at the chosen position', async () => {
    await renderPrizes(THREE_PRIZES);
    await pressControls('Menu for Spoon', 'Move to…', 'Position 1');
    expect(listCardNames()).toEqual(['Spoon', 'Cup', 'Plate']);
  });

  test('the header menu reverses the order', async () => {
    await renderPrizes(THREE_PRIZES);
    await pressControls('Menu', 'Reverse the order');
    expect(listCardNames()).toEqual(['Spoon', 'Plate', 'Cup']);
  });
});

describe('deleting', () => {
  test('a swipe deletes a prize', async () => {
    await renderPrizes(THREE_PRIZES);
    await swipeRow('Plate');
    expect(listCardNames()).toEqual(['Cup', 'Spoon']);
  });

  test('Undo restores the prize with its position and winner', async () => {
    const app = await renderPrizes(THREE_PRIZES, { seed });
    await pressControls('Plate', 'Won by', 'Ann', 'Save');
    const expectedData = app.getData();
    await swipeRow('Plate');
    await pressControls('Undo');
    expect(app.getData()).toEqual(expectedData);
  });
});

test('the header menu shares the prize list', async () => {
  const { services } = await renderPrizes([CUP]);
  await pressControls('Menu', 'Prize list (PDF)');
  expect(services.sharing.shareFile.mock.calls).toMatchObject([
    [{ baseName: 'Prize_list_Spring_Cup' }],
  ]);
});
