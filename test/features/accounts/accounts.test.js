import { screen } from '@testing-library/react-native';
import {
  fillField,
  pickDateTime,
  pressControls,
  renderApp,
  swipeRow,
} from '../../support/renderApp';
import { seedAccounts } from '../../support/seedAccounts';

const COMPETITION_DAY = new Date(2027, 4, 15, 7, 0);
const PREVIOUS_DAY = new Date(2027, 4, 14, 23, 0);
const DECLINED_PAYER = { payments: { Ann: 5000 }, declinedNames: ['Ann'] };

const renderAccounts = async (seed, now = COMPETITION_DAY) => {
  const app = await renderApp({ database: await seedAccounts(seed), now });
  await pressControls('Spring Cup', 'Accounts');
  return app;
};

test('before the day the expected balance is the one figure left for prizes', async () => {
  await renderAccounts({ prizeCosts: [3000] }, PREVIOUS_DAY);
  expect(screen.getByLabelText('Expected balance: ¥7,000')).toBeOnTheScreen();
  expect(screen.getByText(/for prizes|Prize budget/)).toHaveTextContent(
    'Left for prizes once everyone has paid',
  );
});

test('prizes without a cost are noted on the balance and on their line', async () => {
  await renderAccounts({ prizeCosts: [3000, null, null] });
  expect(screen.getByText('Not in the balance: 2 prizes not priced')).toBeOnTheScreen();
  expect(screen.getByText('2 not priced')).toBeOnTheScreen();
});

test('saving the amount brought forward names it in a toast', async () => {
  await renderAccounts();
  await pressControls('Brought forward');
  await fillField('Amount (yen)', '8400');
  await pressControls('Save');
  expect(screen.getByText('Saved ¥8,400 as brought forward')).toBeOnTheScreen();
});

test('from the day it shows the actual balance apart from uncollected fees', async () => {
  await renderAccounts({ prizeCosts: [3000] });
  expect(screen.getByLabelText('Balance: −¥3,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('To collect: ¥10,000')).toBeOnTheScreen();
});

test('a deficit can be brought forward', async () => {
  await renderAccounts();
  await pressControls('Brought forward');
  await fillField('Amount (yen)', '－1,200');
  await pressControls('Save');
  expect(screen.getByLabelText('Balance: −¥1,200')).toBeOnTheScreen();
});

describe('entries', () => {
  const addExpense = async (amount, quantity) => {
    await pressControls('Add entry');
    await fillField('Item', 'Party');
    await fillField('Amount (yen)', amount);
    await fillField('Quantity', quantity);
    await pressControls('Save');
  };

  test('an entry adds its amount multiplied by its quantity', async () => {
    await renderAccounts();
    await addExpense('2,200', '22');
    expect(screen.getByLabelText('Expenses: ¥48,400')).toBeOnTheScreen();
  });

  test('an entry above the limit is refused inline', async () => {
    await renderAccounts();
    await addExpense('50,000,000', '2');
    expect(screen.getByText('Amount × quantity can be at most 99,999,999')).toBeOnTheScreen();
  });

  test('editing an entry replaces it', async () => {
    const app = await renderAccounts({ entries: [{ label: 'Party', unitAmount: 2200 }] });
    await pressControls('Party');
    await fillField('Amount (yen)', '2500');
    await pressControls('Save');
    expect(app.getData().accountEntries).toMatchObject([{ unitAmount: 2500 }]);
  });

  test('Undo restores a deleted entry', async () => {
    await renderAccounts({ entries: [{ label: 'Party', unitAmount: 2200 }] });
    await swipeRow('Party');
    await pressControls('Undo');
    expect(screen.getByLabelText('Expenses: ¥2,200')).toBeOnTheScreen();
  });
});

describe('refunds', () => {
  test('the hub shows money to refund beside the balance', async () => {
    await renderAccounts(DECLINED_PAYER);
    await pressControls('Back');
    expect(screen.getByText('Balance ¥0 · ¥5,000 to refund')).toBeOnTheScreen();
  });

  test('a full refund removes the payment', async () => {
    const app = await renderAccounts(DECLINED_PAYER);
    await pressControls('Ann', 'Record a refund of ¥5,000');
    expect(app.getPaidAmounts()).toEqual([]);
  });

  test('a partial refund keeps the rest as income', async () => {
    await renderAccounts(DECLINED_PAYER);
    await pressControls('Ann', 'Refund part, keep the rest');
    await fillField('Amount refunded (yen)', '2000');
    await pressControls('Save');
    expect(screen.getByLabelText('Balance: ¥3,000')).toBeOnTheScreen();
  });

  test('kept money can be marked as to refund again', async () => {
    await renderAccounts(DECLINED_PAYER);
    await pressControls('Ann', 'Keep as income', 'Ann', 'Mark for refund');
    expect(screen.getByText('Not in the balance: ¥5,000 to refund to 1 person')).toBeOnTheScreen();
  });

  test('refunding an overpayment leaves the fee', async () => {
    const app = await renderAccounts({ payments: { Ann: 6000 } });
    await pressControls('Ann', 'Record a refund of ¥1,000');
    expect(app.getPaidAmounts()).toEqual([5000]);
  });

  test('a deleted payer is still listed by name', async () => {
    await renderAccounts({ payments: { Ann: 5000 } });
    await pressControls('Back', 'Participants');
    await swipeRow('Ann');
    await pressControls('Back', 'Accounts');
    expect(screen.getByRole('button', { name: 'Ann' })).toHaveTextContent(
      /Deleted from participants¥5,000/,
    );
  });
});

describe('the report', () => {
  const REPORT_SEED = {
    details: { organizerName: 'Kengo' },
    players: ['Ann', 'Ben', 'Cho', 'Dan', 'Eve'],
    payments: { Ann: 5000, Ben: 5000, Cho: 3000, Dan: 5000 },
    declinedNames: ['Dan'],
    broughtForwardAmount: 8400,
    prizeCosts: [6000],
    entries: [{ label: 'Party', unitAmount: 2200, quantity: 4 }],
  };

  test('the text itemises income, expenses and what the balance excludes', async () => {
    const app = await renderAccounts(REPORT_SEED);
    await pressControls('Accounts report', 'Copy');
    expect(await app.services.clipboard.readText()).toBe(`Spring Cup: accounts report
Sat 15 May 2027

■ Income
Brought forward: ¥8,400
Fees received: ¥13,000 (¥5,000 × 2, ¥3,000 × 1)
Total income: ¥21,400

■ Expenses
Prizes: ¥6,000
Party: ¥8,800 (¥2,200 × 4)
Total expenses: ¥14,800

■ Balance carried forward: ¥6,600
Not in the balance: ¥7,000 to collect from 2 people
Not in the balance: ¥5,000 to refund to 1 person

Please ask if anything is unclear.
Sat 15 May 2027
Organiser: Kengo`);
  });

  const copyReport = async (seed, now) => {
    const app = await renderAccounts(seed, now);
    await pressControls('Accounts report', 'Copy');
    return app.services.clipboard.readText();
  };

  test('before the day it has the expected balance, marked provisional', async () => {
    expect(await copyReport({ prizeCosts: [3000] }, PREVIOUS_DAY))
      .toBe(`Spring Cup: accounts report (provisional)
Sat 15 May 2027

■ Income
Fees to collect: ¥10,000 (¥5,000 × 2)
Expected income: ¥10,000

■ Expenses
Prizes: ¥3,000
Total expenses: ¥3,000

■ Expected balance (provisional): ¥7,000

Please ask if anything is unclear.
Fri 14 May 2027`);
  });

  test('it lists the prizes when none has a cost', async () => {
    expect(await copyReport({ prizeCosts: [null, null] })).toContain('Prizes: ¥0 (2 not priced)');
  });

  test('the PDF gives the uncollected total without names', async () => {
    const app = await renderAccounts(REPORT_SEED);
    await pressControls('Accounts report', 'PDF');
    const [html] = app.services.createPdf.mock.calls[0];
    expect(html).toContain('¥7,000 to collect from 2 people');
    expect(html).not.toMatch(/\b(Ann|Ben|Cho|Dan|Eve)\b/);
  });
});

describe('Duplicate', () => {
  const openDuplicateForm = async () => {
    await renderAccounts({ payments: { Ann: 5000, Ben: 3000 }, declinedNames: ['Ben'] });
    await pressControls('Back', 'Menu', 'Duplicate');
  };

  test('brings the closing balance forward by default', async () => {
    await openDuplicateForm();
    await pickDateTime('Date', '2027-10-16');
    await pressControls('Save');
    expect(screen.getByText('Expected balance ¥5,000')).toBeOnTheScreen();
  });

  test('says that the balance excludes money to refund', async () => {
    await openDuplicateForm();
    expect(screen.getByText('Not in the balance: ¥3,000 to refund to 1 person')).toBeOnTheScreen();
  });
});
