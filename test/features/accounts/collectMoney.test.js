import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  fillField,
  getControl,
  pressControls,
  renderApp,
  runAction,
} from '../../support/renderApp';
import { seedAccounts } from '../../support/seedAccounts';

const renderAccounts = async seed => {
  const app = await renderApp({ database: await seedAccounts(seed) });
  await pressControls('Spring Cup', 'Accounts');
  return app;
};

const saveForEveryone = async (action, amountText) => {
  await pressControls('Menu', 'Payments and fees for several', 'Select all', action);
  await fillField('Amount per person (yen)', amountText);
  await pressControls('Save');
};

test('a payment for several people says what was received', async () => {
  await renderAccounts();
  await saveForEveryone('Record a payment', '３，０００円');
  expect(screen.getByText('Received ¥6,000 from 2 people')).toBeOnTheScreen();
});

test('a payment above a fee says what is to refund', async () => {
  await renderAccounts({ payments: { Ann: 5000 } });
  await saveForEveryone('Record a payment', '3000');
  expect(screen.getByText('Received ¥6,000 from 2 people ¥3,000 to refund')).toBeOnTheScreen();
});

test('one Undo reverts the payments of everyone', async () => {
  const app = await renderAccounts({ payments: { Ann: 1000 } });
  await saveForEveryone('Record a payment', '3000');
  await pressControls('Undo');
  expect(app.getPaidAmounts()).toEqual([1000]);
});

test('a fee for several people changes what they owe', async () => {
  await renderAccounts();
  await saveForEveryone('Set the fee', '4000');
  expect(screen.getByLabelText('To collect: ¥8,000')).toBeOnTheScreen();
});

test('a selection with someone who cannot pay says who', async () => {
  await renderAccounts({ declinedNames: ['Ben'] });
  await pressControls('Menu', 'Payments and fees for several', 'All 2', 'Select all');
  expect(getControl('Record a payment')).toBeDisabled();
  expect(screen.getByText('Ben is not marked as attending')).toBeOnTheScreen();
});

test('someone who declined earlier can be charged a cancellation fee, and pay it', async () => {
  await renderAccounts({ declinedNames: ['Ben'] });
  await pressControls('Menu', 'Charge a cancellation fee', 'Ben');
  await fillField('Amount (yen)', '2000');
  await pressControls('Save', 'Ben', 'Collect ¥2,000');
  expect(screen.getByLabelText('Cancellation fees received')).toHaveTextContent(/¥2,000 × 1/);
});

test('an overpayment can be kept as income', async () => {
  await renderAccounts({ payments: { Ann: 6000 } });
  await pressControls('Ann', 'Keep as income');
  expect(screen.getByLabelText('Expected balance: ¥11,000')).toBeOnTheScreen();
});

test('a balance of 0 can be brought forward when the accounts are in use', async () => {
  await renderApp({
    database: await seedAccounts({ payments: { Ann: 5000 }, prizeCosts: [5000] }),
  });
  await pressControls('Spring Cup', 'Menu', 'Duplicate');
  expect(getControl('Bring the balance of ¥0 forward')).toBeOnTheScreen();
});

test('the balance card stacks amounts that are too long for one row', async () => {
  await renderAccounts({ details: { feeAmount: 25000000 }, prizeCosts: [10000000] });
  await runAction(() => Dimensions.set({ window: { ...Dimensions.get('window'), width: 360 } }));
  expect(screen.getByLabelText('Expenses: ¥10,000,000')).toHaveStyle({ flexDirection: 'row' });
});

describe('after a late fee in the competition whose balance was brought forward', () => {
  const renderDuplicate = async () => {
    const database = await seedAccounts({ payments: { Ann: 5000 } });
    database.write('duplicateCompetition', {
      values: { name: 'Autumn Cup', date: '2027-10-16' },
      shouldCarryBalance: true,
    });
    database.write('settleFee', { participantId: database.getId('Ben') });
    await renderApp({ database });
    await pressControls('Autumn Cup');
  };

  test('the hub says that the balance has changed', async () => {
    await renderDuplicate();
    expect(getControl('Accounts')).toHaveTextContent(/The previous balance has changed/);
  });

  test.each([
    ['Update to ¥10,000', '¥10,000'],
    ['Keep ¥5,000', '¥5,000'],
  ])('%s ends the offer', async (choice, expectedAmount) => {
    await renderDuplicate();
    await pressControls('Accounts', choice);
    expect(screen.getByLabelText(`Expected balance: ${expectedAmount}`)).toBeOnTheScreen();
    expect(screen.queryByText('The previous balance has changed')).not.toBeOnTheScreen();
  });
});
