import { screen } from '@testing-library/react-native';
import { selectReceptionRows } from '../../../src/features/reception/receptionSelectors';
import { fillField, getControl, pressControls } from '../../support/renderApp';
import { seedAccounts } from '../../support/seedAccounts';
import { listNames, renderReception } from './renderReception';

const TWELVE_HOUR_OPTIONS = { regionalFormats: { region: 'US', uses24HourClock: false } };

test('lists attending players in reading order', async () => {
  await renderReception({
    players: [
      { name: '渡辺', reading: 'わたなべ' },
      { name: '青柳', reading: 'アオヤギ' },
      { name: '加藤', attendance: 'declined' },
    ],
  });
  expect(listNames()).toEqual(['青柳', '渡辺']);
});

test('a row shows the group and tee time', async () => {
  await renderReception({ groups: [['Ann']] });
  expect(screen.getByText('Group 1 · 08:00')).toBeOnTheScreen();
});

test.each([
  [{ startFormat: 'named_tees', teeNames: 'East, West' }, 'Group 1 · 08:00 · East'],
  [{ startFormat: 'shotgun' }, 'Group 1 · 08:00 · Hole 1'],
])('a row shows the tee with %j', async (details, expectedText) => {
  await renderReception({ details, groups: [['Ann']] });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('search matches the reading', async () => {
  await renderReception({ players: [{ name: '青柳', reading: 'アオヤギ' }, 'Ben'] });
  await fillField('Search', 'あお');
  expect(listNames()).toEqual(['青柳']);
});

test('a row follows the 12-hour setting', async () => {
  await renderReception({ groups: [['Ann']] }, TWELVE_HOUR_OPTIONS);
  expect(getControl('Ann')).toHaveTextContent(/Group 1 · 8:00\sAM/);
});

test('search finds an attendee whom the filter hides', async () => {
  await renderReception({ payments: { Ann: 5000 } });
  await pressControls('Unpaid 1');
  await fillField('Search', 'An');
  expect(listNames()).toEqual(['Ann']);
});

test('the Paid box of a partial payment does not offer Did not come', async () => {
  await renderReception({ payments: { Ann: 3000 } });
  await pressControls('Ann: Paid');
  expect(screen.queryByText('Did not come')).not.toBeOnTheScreen();
});

test('one tap marks an arrival', async () => {
  await renderReception();
  await pressControls('Ann: Arrived');
  expect(screen.getByLabelText('Arrived: 1 of 2')).toBeOnTheScreen();
});

test('a second tap clears an arrival', async () => {
  await renderReception();
  await pressControls('Ann: Arrived', 'Ann: Arrived');
  expect(getControl('Ann: Arrived')).not.toBeChecked();
});

test('one tap collects the fee', async () => {
  await renderReception();
  await pressControls('Ann: Paid');
  expect(screen.getByLabelText('Collected: ¥5,000')).toBeOnTheScreen();
});

test('the cash total keeps the money of a payer who has declined', async () => {
  await renderReception({ payments: { Ann: 5000, Ben: 3000 }, declinedNames: ['Ben'] });
  expect(screen.getByLabelText('Collected: ¥8,000')).toBeOnTheScreen();
});

test('no Undo button appears where the next tap on Paid could land', async () => {
  await renderReception();
  await pressControls('Ann: Paid');
  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});

test('collecting the remainder completes a partial payment', async () => {
  const app = await renderReception({ payments: { Ann: 3000 } });
  await pressControls('Ann: Paid', 'Collect the remaining ¥2,000');
  expect(app.getPaidAmounts()).toEqual([5000]);
});

test('Undo after collecting the remainder restores the partial payment', async () => {
  const app = await renderReception({ payments: { Ann: 3000 } });
  await pressControls('Ann: Paid', 'Collect the remaining ¥2,000', 'Undo');
  expect(app.getPaidAmounts()).toEqual([3000]);
});

test('a second tap on Paid does not erase the payment', async () => {
  const app = await renderReception();
  await pressControls('Ann: Paid', 'Ann: Paid');
  expect(app.getPaidAmounts()).toEqual([5000]);
});

test('Mark as unpaid removes the payment', async () => {
  const app = await renderReception({ payments: { Ann: 5000 } });
  await pressControls('Ann: Paid', 'Mark as unpaid');
  expect(app.getPaidAmounts()).toEqual([]);
});

test('Undo restores a removed payment to its payer', async () => {
  await renderReception({ payments: { Ann: 5000 } });
  await pressControls('Ann: Paid', 'Mark as unpaid', 'Undo');
  expect(getControl('Ann: Paid')).toBeChecked();
});

test('a partial payment shows what is still owed', async () => {
  await renderReception();
  await pressControls('Ann', 'Change fee or amount received');
  await fillField('Amount received (yen)', '３，０００円');
  await pressControls('Save');
  expect(screen.getByText('¥2,000 left')).toBeOnTheScreen();
});

test('the Paid box of a partial payment is partly checked', async () => {
  await renderReception({ payments: { Ann: 3000 } });
  expect(getControl('Ann: Paid')).toBePartiallyChecked();
});

test.each([
  ['Unpaid 1', ['Ben']],
  ['Part paid 1', ['Ann']],
])('the filter %s lists %j', async (filter, expectedNames) => {
  await renderReception({ payments: { Ann: 3000 } });
  await pressControls(filter);
  expect(listNames()).toEqual(expectedNames);
});

test('there is no Part paid filter until someone has paid part', async () => {
  await renderReception();
  expect(screen.queryByText('Part paid')).not.toBeOnTheScreen();
});

test('the money of someone who has declined has a row', async () => {
  await renderReception({ payments: { Ben: 3000 }, declinedNames: ['Ben'] });
  expect(getControl('Ben')).toHaveTextContent(/Declined · ¥3,000 to refund¥3,000/);
});

test('by start time, the groups come first and party-only guests last', async () => {
  const app = await renderReception({
    players: [{ name: 'Ann', participation: 'party_only' }, 'Ben', 'Cy', 'Dee', 'Eve'],
    groups: [['Eve', 'Dee'], ['Cy']],
  });
  await pressControls('Menu', 'Sort by start time');
  expect(listNames()).toEqual(['Dee', 'Eve', 'Cy', 'Ben', 'Ann']);
  expect(app.getData().competition.receptionOrder).toBe('start_time');
});

test('a guest with a fee of 0 is not listed as unpaid', async () => {
  await renderReception();
  await pressControls('Ann', 'Change fee or amount received');
  await fillField('This person’s fee (yen)', '0');
  await pressControls('Save', 'Unpaid 1');
  expect(listNames()).toEqual(['Ben']);
});

test('Paid asks for the amount when no fee is set', async () => {
  await renderReception({ details: { feeAmount: null } });
  await pressControls('Ann: Paid');
  expect(screen.getByLabelText('Amount received (yen)')).toBeOnTheScreen();
});

test('a checked-in row keeps its index under a filter', async () => {
  await renderReception();
  await pressControls('Not arrived 2', 'Ann: Arrived');
  expect(listNames()).toEqual(['Ann', 'Ben']);
});

test('selecting the filter again removes those who have arrived', async () => {
  await renderReception();
  await pressControls('Not arrived 2', 'Ann: Arrived', 'Not arrived 1');
  expect(listNames()).toEqual(['Ben']);
});

test('someone who has not arrived can be called', async () => {
  const app = await renderReception({ players: [{ name: 'Ann', phone: '090-0000-0001' }] });
  await pressControls('Not arrived 1', 'Call Ann');
  expect(app.services.openUrl).toHaveBeenCalledWith('tel:09000000001');
});

test('the hub shows the running totals', async () => {
  await renderReception({ payments: { Ann: 5000 } });
  await pressControls('Ann: Arrived', 'Back');
  expect(screen.getByText('1 of 2 arrived · 1 unpaid')).toBeOnTheScreen();
});

test('a check-in changes the props of that row only', async () => {
  const { write, getId, getData } = await seedAccounts({ groups: [['Ann', 'Ben']] });
  const previousRows = selectReceptionRows({ competitionData: getData() });
  write('setArrival', { id: getId('Ann'), hasArrived: true });
  const changedRows = selectReceptionRows({ competitionData: getData() }).filter(
    row => !previousRows.includes(row),
  );
  expect(changedRows).toMatchObject([{ player: { name: 'Ann' } }]);
});

describe('the reception list', () => {
  const exportHtml = async (seed, options) => {
    const app = await renderReception(seed, options);
    await pressControls('Menu', 'Check-in list (PDF)');
    return app.services.createPdf.mock.calls[0][0];
  };

  test('has two boxes for each player', async () => {
    expect((await exportHtml()).match(/class="checkbox"/g)).toHaveLength(4);
  });

  test('says why nothing is due from someone with a fee of 0', async () => {
    expect(await exportHtml({ details: { feeAmount: 0 } })).toContain('No fee');
  });

  test('follows the 12-hour setting', async () => {
    expect(await exportHtml({ groups: [['Ann']] }, TWELVE_HOUR_OPTIONS)).toMatch(/8:00\sAM/);
  });

  test('asks only for what is still owed', async () => {
    expect(await exportHtml({ payments: { Ann: 3000 } })).toContain('¥7,000 to collect');
  });
});
