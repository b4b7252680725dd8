import { screen } from '@testing-library/react-native';
import { calculateAccounts } from '../../../src/domain/accounts/accounts';
import {
  fillField,
  getControl,
  pickDateTime,
  pressControls,
  renderApp,
} from '../../support/renderApp';
import { createPlayerNames, seedCompetition } from '../../support/seedCompetition';
import { getDependentValues, seedSchedule } from '../../support/seedSchedule';

const openDuplicateForm = async database => {
  await renderApp({ database });
  await pressControls('Spring Cup', 'Menu', 'Duplicate');
  await pickDateTime('Date', '2028-05-13');
};

const getDuplicate = ({ repository }) =>
  repository.getCompetitionData({
    competitionId: repository.listCompetitions().find(({ date }) => date === '2028-05-13').id,
  });

describe('shifts', () => {
  test('apply to the deadline, the tasks, the meeting time and the run sheet', async () => {
    const database = await seedSchedule();
    await openDuplicateForm(database);
    await pickDateTime('First tee time', '08:20');
    await pressControls('Save', 'Save changes');
    expect(getDependentValues(getDuplicate(database))).toMatchObject({
      replyDeadline: '2028-04-18',
      tasks: ['2028-04-29'],
      meetTime: '07:50',
      runSheet: ['07:50', '08:20'],
    });
  });

  test('show dates of different years on a line each', async () => {
    await openDuplicateForm(await seedSchedule());

    await pressControls('Save');

    expect(screen.getByText(/18 Apr 2028/).props.children).toBe(
      'Tue 20 Apr 2027\n→ Tue 18 Apr 2028',
    );
  });

  test('leave an unchecked deadline blank', async () => {
    const database = await seedSchedule();
    await openDuplicateForm(database);
    await pressControls('Save', 'Reply deadline', 'Save changes');
    expect(getDuplicate(database).competition.replyDeadline).toBeNull();
  });
});

describe('with a waived fee, a reduced fee and a cancellation fee', () => {
  let database;

  beforeEach(async () => {
    database = await seedCompetition({
      details: { feeAmount: 5000 },
      players: createPlayerNames(9),
    });
    const { write, getId } = database;
    write('setOwnFees', { ids: [getId('Player 1')], values: { amount: 0 } });
    write('setOwnFees', { ids: [getId('Player 2')], values: { amount: 2000 } });
    write('setAttendance', { ids: [getId('Player 3')], attendance: 'declined' });
    write('setCancellationFees', { ids: [getId('Player 3')], values: { amount: 3000 } });
    await openDuplicateForm(database);
    await fillField('Fee per person (yen)', '6000');
  });

  test.each([
    [[], 54000],
    [['Keep personal fees'], 44000],
  ])('checking %j gives %d to collect from everyone', async (labels, expected) => {
    await pressControls(...labels, 'Save');
    const data = getDuplicate(database);
    const participants = data.participants.map(person => ({ ...person, attendance: 'attending' }));
    expect(calculateAccounts({ ...data, participants }).uncollectedFees.amount).toBe(expected);
  });

  test('the offer names the personal fees', () => {
    expect(getControl('Keep personal fees')).toHaveTextContent(/Player 1: ¥0\sPlayer 2: ¥2,000$/);
  });

  test('keeping personal fees does not copy the cancellation fee', async () => {
    await pressControls('Keep personal fees', 'Save');
    expect(getDuplicate(database).payments).toEqual([]);
  });
});

test('an unchecked balance is not brought forward', async () => {
  const database = await seedCompetition();
  database.write('setBroughtForward', { values: { broughtForwardAmount: 800 } });
  await openDuplicateForm(database);
  await pressControls('Bring the balance of ¥800 forward', 'Save');
  expect(getDuplicate(database).competition.broughtForwardAmount).toBe(0);
});
