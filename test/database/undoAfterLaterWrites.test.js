import { seedAccounts } from '../support/seedAccounts';
import { seedCompetition } from '../support/seedCompetition';
import { writeWithUndo } from './support/writeWithUndo';

const listNames = seed => seed.getData().participants.map(participant => participant.name);

test('keeps an imported player who has paid since', async () => {
  const seed = await seedAccounts({ players: [] });
  const undoImport = writeWithUndo(seed, 'importRoster', {
    additions: [{ name: 'Ann', attendance: 'attending' }, { name: 'Ben' }],
    updates: [],
  });
  seed.write('settleFee', { participantId: seed.getId('Ann') });

  expect(undoImport()).toBe(false);
  expect(listNames(seed)).toEqual(['Ann']);
});

test('keeps an auto-filled group that another player has joined since', async () => {
  const seed = await seedCompetition({ players: ['Ann'] });
  const undoAutoFill = writeWithUndo(seed, 'autoFillGroups');
  const [participantId] = seed.write('addParticipants', {
    valuesList: [{ name: 'Ben', attendance: 'attending' }],
  });
  seed.write('moveToGroup', { participantId, groupId: seed.getData().groups[0].id });

  expect(undoAutoFill()).toBe(false);
  expect(seed.getGroupNames()).toEqual([['Ben']]);
});

test('keeps the attendance of a player who has been grouped since', async () => {
  const seed = await seedCompetition({ players: [{ name: 'Ann', attendance: 'undecided' }] });
  const undoAttendance = writeWithUndo(seed, 'setAttendance', {
    ids: [seed.getId('Ann')],
    attendance: 'attending',
  });
  seed.write('autoFillGroups');

  expect(undoAttendance()).toBe(false);
  expect(seed.getGroupNames()).toEqual([['Ann']]);
});

test('leaves a moved player in the new group when the old one has been deleted', async () => {
  const seed = await seedCompetition({ players: ['Ann'], groups: [[], ['Ann']] });
  const undoMove = writeWithUndo(seed, 'moveToGroup', {
    participantId: seed.getId('Ann'),
    groupId: seed.groupIds[0],
  });
  seed.write('deleteGroup', { id: seed.groupIds[1] });

  expect(undoMove()).toBe(false);
  expect(seed.getGroupNames()).toEqual([['Ann']]);
});

test('returns a declined player to their group after the groups were renumbered', async () => {
  const seed = await seedCompetition({ players: ['Ann'], groups: [['Ann']] });
  const undoDecline = writeWithUndo(seed, 'setAttendance', {
    ids: [seed.getId('Ann')],
    attendance: 'declined',
  });
  seed.write('renumberGroups');

  expect(undoDecline()).toBe(true);
  expect(seed.getGroupNames()).toEqual([['Ann']]);
});

test('does not count a fee twice when a deleted payment has been entered again', async () => {
  const seed = await seedAccounts({ payments: { Ann: 5000 } });
  const undoDeletion = writeWithUndo(seed, 'deletePayment', { id: seed.getData().payments[0].id });
  seed.write('settleFee', { participantId: seed.getId('Ann') });

  expect(undoDeletion()).toBe(false);
  expect(seed.getPaidAmounts()).toEqual([5000]);
});

test('restores a payment whose payer has been deleted since', async () => {
  const seed = await seedAccounts({ payments: { Ann: 5000 } });
  const undoDeletion = writeWithUndo(seed, 'deletePayment', { id: seed.getData().payments[0].id });
  seed.write('deleteParticipant', { id: seed.getId('Ann') });

  expect(undoDeletion()).toBe(false);
  expect(seed.getData().payments).toMatchObject([{ payerName: 'Ann', amount: 5000 }]);
});

test('restores a record at the end of its list when its sortOrder has been taken', async () => {
  const seed = await seedCompetition({ players: ['Ann'] });
  const undoDeletion = writeWithUndo(seed, 'deleteParticipant', { id: seed.getId('Ann') });
  seed.write('addParticipants', { valuesList: [{ name: 'Ben' }] });

  expect(undoDeletion()).toBe(true);
  expect(seed.getData().participants).toMatchObject([
    { name: 'Ben', sortOrder: 1 },
    { name: 'Ann', sortOrder: 2 },
  ]);
});

test('keeps the whole edit when one of its fields has been edited again', async () => {
  const seed = await seedCompetition({ players: [{ name: 'Ann', handicap: 20 }] });
  const id = seed.getId('Ann');
  const undoEdit = writeWithUndo(seed, 'updateParticipant', {
    id,
    values: { name: 'Anne', handicap: 18 },
  });
  seed.write('updateParticipant', { id, values: { handicap: 9 } });

  expect(undoEdit()).toBe(false);
  expect(seed.getData().participants).toMatchObject([{ name: 'Anne', handicap: 9 }]);
});
