import { screen } from '@testing-library/react-native';
import { fillField, getControl, pressControls } from '../../support/renderApp';
import { listNames, renderReception } from './renderReception';

const renderNoShow = async seed => {
  const app = await renderReception({ payments: { Ann: 5000, Ben: 5000 }, ...seed });
  await pressControls('Ann', 'Did not come');
  return app;
};

test('the toast says what the no-show left', async () => {
  await renderNoShow({ groups: [['Ann', 'Ben']] });
  expect(screen.getByText('Ann was removed from Group 1')).toBeOnTheScreen();
});

test('a refunded no-show owes nothing', async () => {
  await renderNoShow();
  await pressControls('Record a refund of ¥5,000');
  expect(screen.getByLabelText('Collected: ¥5,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('To collect: ¥0')).toBeOnTheScreen();
});

test('their money can be kept', async () => {
  const app = await renderNoShow();
  await pressControls('Keep as income');
  expect(app.getAccounts().keptFees.amount).toBe(5000);
});

test('a cancellation fee leaves the rest to refund', async () => {
  await renderNoShow();
  await pressControls('Charge a cancellation fee');
  await fillField('Amount (yen)', '3000');
  await pressControls('Save');
  expect(getControl('Ann')).toHaveTextContent(/¥2,000 to refund Cancellation fee ¥3,000/);
});

test('an unpaid party-only guest can be charged nothing', async () => {
  const app = await renderNoShow({
    players: [{ name: 'Ann', participation: 'party_only' }, 'Ben'],
    payments: {},
  });
  await pressControls('Charge nothing');
  expect(app.getAccounts().uncollectedFees).toMatchObject({ amount: 5000, personCount: 1 });
});

test('without a fee there is no question about money', async () => {
  await renderNoShow({ details: { feeAmount: null }, payments: {} });
  expect(listNames()).toEqual(['Ben']);
});

test('Undo returns them to their group', async () => {
  const app = await renderNoShow({ groups: [['Ann', 'Ben']] });
  await pressControls('Decide later', 'Undo');
  expect(app.getGroupNames()).toEqual([['Ann', 'Ben']]);
});

test('Undo closes the question about their money', async () => {
  await renderNoShow();
  await pressControls('Undo');
  expect(screen.queryByText('Keep as income')).not.toBeOnTheScreen();
});
