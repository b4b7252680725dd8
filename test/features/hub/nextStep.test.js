import { screen, within } from '@testing-library/react-native';
import { pressControls, renderApp, renderHub } from '../../support/renderApp';
import { seedCompetition } from '../../support/seedCompetition';

const GROUPED = { players: ['Ann', 'Ben', 'Cat'], groups: [['Ann', 'Ben', 'Cat']] };
const UNEVEN = { players: ['Ann', 'Ben', 'Cat'], groups: [['Ann', 'Ben'], ['Cat']] };
const THE_DAY = new Date(2027, 4, 15, 6);
const THE_DAY_AFTER = new Date(2027, 4, 16, 6);

const listNotices = () =>
  within(screen.getByTestId('notices'))
    .getAllByRole('button')
    .map(row => row.props.accessibilityLabel);

const renderSentHub = async (seed, options) => {
  const database = await seedCompetition(seed);
  database.write('saveSentSnapshot');
  await renderApp({ database, ...options });
  await pressControls('Spring Cup');
};

test.each([
  ['Add participants', {}],
  ['Send the invitation', { players: [{ name: 'Ann', attendance: 'undecided' }] }],
  ['Arrange groups', { players: ['Ann'] }],
  [
    'Send the invitation',
    {
      players: [
        'Ann',
        { name: 'Ben', attendance: 'undecided' },
        { name: 'Cat', attendance: 'undecided' },
      ],
    },
  ],
  ['Send the final details', GROUPED],
])('the next step is "%s"', async (expectedStep, seed) => {
  await renderHub(seed);

  expect(listNotices()).toEqual([expectedStep]);
});

test('after the final details, the next step is the starter tasks', async () => {
  await renderSentHub(GROUPED);

  expect(listNotices()).toEqual(['Add starter tasks']);
});

test('with tasks, the next step is the earliest open one', async () => {
  await renderSentHub(GROUPED);

  await pressControls('Add starter tasks');

  expect(listNotices()).toEqual(['Set the date and book the course']);
});

test('on the day, the next step is check-in', async () => {
  await renderHub(GROUPED, { now: THE_DAY });

  expect(listNotices()).toEqual(['Check people in']);
});

test('after the day, the closing steps replace the warnings', async () => {
  await renderHub(UNEVEN, { now: THE_DAY_AFTER });

  expect(listNotices()).toEqual(['Send thanks', 'Settle the accounts', 'Back up your data']);
});

test('after the day, Groups does not offer Even out', async () => {
  await renderHub(UNEVEN, { now: THE_DAY_AFTER });

  await pressControls('Groups');

  expect(screen.queryByText('Even out')).toBeNull();
});

test('Print lists every sheet', async () => {
  await renderHub();

  await pressControls('Print');

  expect(screen.getAllByRole('button', { name: /\(PDF\)$/ })).toHaveLength(7);
});
