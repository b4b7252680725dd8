import { selectMessageSource } from '../../../src/features/message/messageSelectors';
import { listOfferedTypes } from '../../../src/features/message/messageTypes';
import { pressControls, renderApp } from '../../support/renderApp';
import { seedAccounts } from '../../support/seedAccounts';
import { composeFromDatabase } from './composeFromDatabase';

const seedDebtors = async () => {
  const database = await seedAccounts({
    players: ['Ann', 'Ben', 'Cho', 'Dan', 'Eve'].map(name => ({
      name,
      email: `${name.toLowerCase()}@example.com`,
    })),
    payments: { Ann: 5000, Ben: 3000 },
    declinedNames: ['Dan', 'Eve'],
  });
  database.write('setCancellationFees', { ids: [database.getId('Dan')], values: { amount: 2000 } });
  return database;
};

test('opens a mail to those who owe, in BCC', async () => {
  const { services } = await renderApp({ database: await seedDebtors() });
  await pressControls('Spring Cup', 'Accounts', 'Menu', 'Payment reminder', 'Open mail');
  expect(decodeURIComponent(services.openUrl.mock.lastCall[0])).toMatch(
    /^mailto:\?bcc=ben@example.com,cho@example.com,dan@example.com&/,
  );
});

test.each(['en', 'ja', 'zh'])('names nobody in %s', async language => {
  const { subject, text } = await composeFromDatabase(
    await seedDebtors(),
    'payment_reminder',
    language,
  );
  expect(subject + text).not.toMatch(/Ann|Ben|Cho|Dan|Eve/);
});

test('says why someone may owe less than the fee', async () => {
  const { body } = await composeFromDatabase(await seedDebtors(), 'payment_reminder');
  expect(body.at(-1)).toBe(
    'If you had to cancel, only your cancellation fee is due.\nIf you have paid part, only the rest is due.',
  );
});

test('has the notes, which say how to pay', async () => {
  const database = await seedAccounts({ details: { notes: 'How to pay: By bank transfer' } });
  const { text } = await composeFromDatabase(database, 'payment_reminder');

  expect(text).toContain('How to pay: By bank transfer');
});

test('is not offered while nobody owes', async () => {
  const { getData } = await seedAccounts({ payments: { Ann: 5000, Ben: 5000 } });
  expect(listOfferedTypes(selectMessageSource({ competitionData: getData() }))).not.toContain(
    'payment_reminder',
  );
});
