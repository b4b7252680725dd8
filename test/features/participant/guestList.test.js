import { screen } from '@testing-library/react-native';
import {
  fillField,
  getControl,
  pressControls,
  renderHub,
  restartApp,
} from '../../support/renderApp';
import { createWaitingPerson } from '../../support/seedCompetition';
import { renderParticipants } from './renderParticipants';

const listShownNames = () =>
  screen.getAllByText(/^(Ann|Ben|Wes|Xia)$/).map(text => text.props.children);

test("a plain outing's form asks about neither the party nor the waiting list", async () => {
  await renderParticipants({ players: ['Ann'] });

  await pressControls('Ann');
  expect(screen.queryByText('Party only')).toBeNull();

  await pressControls('Undecided');
  expect(screen.queryByText('On the waiting list')).toBeNull();
});

describe('changing to Party only', () => {
  let app;

  beforeEach(async () => {
    app = await renderParticipants({
      players: ['Ann', 'Ben'],
      groups: [['Ann', 'Ben']],
      cars: [{ driver: 'Ann' }],
    });
    await pressControls('Ann', 'More details', 'Party only', 'Save');
  });

  test('names the group that was left, and not the car', () => {
    expect(screen.getByText('Ann was removed from Group 1')).toBeOnTheScreen();
  });

  test('has Undo', async () => {
    await pressControls('Undo');

    expect(app.getGroupNames()).toEqual([['Ann', 'Ben']]);
  });

  test('leaves nobody unassigned on the hub', async () => {
    await pressControls('Back');

    expect(screen.getByText('1 playing, 2 at the party')).toBeOnTheScreen();
    expect(screen.queryByText(/unassigned/)).toBeNull();
  });
});

test('the hub shows the player limit, and warns above it', async () => {
  await renderHub({ details: { playerLimit: 2 }, players: ['Ann', 'Ben', 'Cat'] });

  expect(screen.getByText('3 of 2 places')).toBeOnTheScreen();
  expect(getControl('1 player over the limit')).toBeOnTheScreen();
});

test('one tap on the hub promotes the first person on the waiting list', async () => {
  const app = await renderHub({
    details: { playerLimit: 2 },
    players: ['Ann', ...['Wes', 'Xia'].map(createWaitingPerson)],
  });

  await pressControls('A place is free, and Wes is next');

  expect(app.getData().participants.map(({ attendance }) => attendance)).toEqual([
    'attending',
    'attending',
    'undecided',
  ]);
});

test('the waiting list comes first in "Replace with…"', async () => {
  await renderParticipants({
    players: ['Cat', 'Ben', createWaitingPerson('Wes')],
    groups: [['Cat']],
  });

  await pressControls('Menu for Cat', 'Replace with…');

  expect(listShownNames()).toEqual(['Wes', 'Ben']);
});

test('several people join the waiting list in the order of their selection', async () => {
  await renderParticipants({ players: ['Ann', 'Ben'] });

  await pressControls('Menu', 'Change several people', 'Ben', 'Ann', 'More actions…');
  await pressControls('Put on the waiting list', 'Waiting 2');

  expect(listShownNames()).toEqual(['Ben', 'Ann']);
});

test('Undo returns someone who was declined to their position on the waiting list', async () => {
  const app = await renderParticipants({ players: ['Wes', 'Xia'].map(createWaitingPerson) });

  await pressControls('Wes: Declined', 'Undo');

  expect(app.getData().participants.map(({ waitingOrder }) => waitingOrder)).toEqual([1, 2]);
});

test('a promoted row keeps its index under the Waiting filter', async () => {
  await renderParticipants({ players: ['Wes', 'Xia'].map(createWaitingPerson) });

  await pressControls('Waiting 2', 'Wes: Attending');

  expect(listShownNames()).toEqual(['Wes', 'Xia']);
});

test.each([
  ['Attending 0', { attendance: 'attending' }],
  ['Declined 0', { attendance: 'declined' }],
  ['Waiting 1', { attendance: 'undecided', waitingOrder: 2 }],
])('someone added under the filter "%s" starts as %j', async (filter, expectedValues) => {
  const app = await renderParticipants({ players: [createWaitingPerson('Wes')] });

  await pressControls(filter, 'Add participant');
  await fillField('Name', 'Ben');
  await pressControls('Save');

  expect(app.getData().participants[1]).toMatchObject(expectedValues);
});

describe('a name that is already listed', () => {
  const ZOE = { name: 'Zoë Hall', attendance: 'declined', handicap: 12, note: 'Nut allergy' };
  let app;

  beforeEach(async () => {
    app = await renderParticipants({ players: [ZOE, 'Ann'], groups: [['Ann']] });
  });

  const saveZoe = async () => {
    await fillField('Name', 'zoe hall');
    await fillField('Phone', '555');
    await pressControls('Save');
  };

  test('can update that person, who keeps their other details', async () => {
    await pressControls('Add participant');
    await saveZoe();
    await pressControls('Use this person');

    expect(app.getData().participants).toMatchObject([{ ...ZOE, phone: '555' }, { name: 'Ann' }]);
  });

  test('can be added as someone else', async () => {
    await pressControls('Add participant');
    await saveZoe();
    await pressControls('Add as someone else');

    expect(app.getData().participants).toHaveLength(3);
  });

  test('can make that person the substitute', async () => {
    await pressControls('Menu for Ann', 'Replace with…', 'Someone new');
    await saveZoe();
    await pressControls('Use this person');

    expect(app.getGroupNames()).toEqual([['Zoë Hall']]);
  });
});

test('the chosen order survives a restart', async () => {
  await renderParticipants({ players: ['Ben', 'Ann'] });

  await pressControls('Menu', 'Sort', 'Name or reading');
  await restartApp();
  await pressControls('Spring Cup', 'Participants');

  expect(listShownNames()).toEqual(['Ann', 'Ben']);
});

test('a row says that it has a note', async () => {
  await renderParticipants({ players: [{ name: 'Ann', note: 'Nut allergy' }] });

  expect(getControl('Ann')).toHaveProp('accessibilityHint', 'Attending · Has a note');
});
