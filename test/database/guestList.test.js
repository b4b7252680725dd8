import { listFeeStatuses } from '../../src/domain/accounts/fees';
import { findPromotion } from '../../src/domain/participants/findPromotion';
import { listWaitingPeople } from '../../src/domain/participants/waitingList';
import { createWaitingPerson, seedCompetition } from '../support/seedCompetition';

const GUEST = { name: 'Pat', participation: 'party_only' };

const setValues = ({ write, getId }, name, values) =>
  write('setParticipantValues', { ids: [getId(name)], values });

describe('a party-only guest', () => {
  let database;

  beforeEach(async () => {
    database = await seedCompetition({ players: ['Ann', GUEST], groups: [['Ann']] });
  });

  test('cannot be moved to a group', () => {
    const parameters = { participantId: database.getId('Pat'), groupId: database.groupIds[0] };

    expect(() => database.write('moveToGroup', parameters)).toThrow('PARTY_ONLY');
  });

  test('cannot be swapped into a group', () => {
    const participantIds = ['Ann', 'Pat'].map(database.getId);

    expect(() => database.write('swapGroupMembers', { participantIds })).toThrow('PARTY_ONLY');
  });

  test('cannot be in an arrangement', () => {
    const arrangement = [{ number: 1, memberIds: ['Ann', 'Pat'].map(database.getId) }];

    expect(() => database.write('applyArrangement', { arrangement })).toThrow(
      'ARRANGEMENT_OUTDATED',
    );
  });

  test('is left out of Auto-fill', () => {
    database.write('autoFillGroups');

    expect(database.getGroupNames()).toEqual([['Ann']]);
  });

  test('is left out of a pasted group', () => {
    const updates = ['Ann', 'Pat'].map(name => ({
      id: database.getId(name),
      values: { groupNumber: 1 },
    }));

    database.write('importRoster', { additions: [], updates, groups: [{ number: 1 }] });

    expect(database.getGroupNames()).toEqual([['Ann']]);
  });

  test('plays after replacing a player', () => {
    database.write('replaceParticipant', {
      id: database.getId('Ann'),
      substituteId: database.getId('Pat'),
    });

    expect(database.getGroupNames()).toEqual([['Pat']]);
    expect(database.getData().participants[1].participation).toBe('golf_and_party');
  });
});

describe('a player who changes to party only', () => {
  let database;

  beforeEach(async () => {
    database = await seedCompetition({
      players: ['Ann', 'Ben', createWaitingPerson('Wes')],
      groups: [['Ann', 'Ben']],
      cars: [{ driver: 'Ben', passengers: ['Ann'] }],
    });
    setValues(database, 'Ann', { participation: 'party_only' });
  });

  const replaceAnn = () =>
    database.write('replaceParticipant', {
      id: database.getId('Ann'),
      substituteId: database.getId('Wes'),
    });

  test('leaves the group and keeps the seat', () => {
    expect(database.getGroupNames()).toEqual([['Ben']]);
    expect(database.getCarNames()).toEqual([{ driver: 'Ben', passengers: ['Ann'] }]);
  });

  test('hands only the slot to a substitute', () => {
    replaceAnn();

    expect(database.getGroupNames()).toEqual([['Wes', 'Ben']]);
    expect(database.getCarNames()).toEqual([{ driver: 'Ben', passengers: ['Ann'] }]);
  });

  test('hands over the slot and the seat after declining too', () => {
    setValues(database, 'Ann', { attendance: 'declined' });

    replaceAnn();

    expect(database.getGroupNames()).toEqual([['Wes', 'Ben']]);
    expect(database.getCarNames()).toEqual([{ driver: 'Ben', passengers: ['Wes'] }]);
  });
});

test.each([
  [{ golfOnlyFeeAmount: 7000, partyOnlyFeeAmount: 0 }, [10000, 7000, 0]],
  [{}, [10000, 10000, 10000]],
])('with the fees %j, the three participations pay %j', async (fees, expectedAmounts) => {
  const { getData } = await seedCompetition({
    details: { feeAmount: 10000, ...fees },
    players: ['Ann', { name: 'Gil', participation: 'golf_only' }, GUEST],
  });

  expect(listFeeStatuses(getData()).map(status => status.feeAmount)).toEqual(expectedAmounts);
});

describe('the waiting list', () => {
  let database;

  beforeEach(async () => {
    database = await seedCompetition({
      players: ['Ann', 'Ben', createWaitingPerson('Wes'), createWaitingPerson('Xia')],
      groups: [['Ann', 'Ben']],
    });
  });

  const listWaitingNames = () =>
    listWaitingPeople(database.getData().participants).map(({ name }) => name);
  const getNextName = () => findPromotion(database.getData())?.nextPerson.name;

  test('is joined at its end', () => {
    setValues(database, 'Ann', { attendance: 'undecided', isWaiting: true });

    expect(listWaitingNames()).toEqual(['Wes', 'Xia', 'Ann']);
  });

  test('keeps its order when a person on it is edited', () => {
    setValues(database, 'Wes', { handicap: 9, isWaiting: true });

    expect(listWaitingNames()).toEqual(['Wes', 'Xia']);
  });

  test('can be reordered', () => {
    database.write('moveToWaitingListFront', { id: database.getId('Xia') });

    expect(listWaitingNames()).toEqual(['Xia', 'Wes']);
  });

  test.each(['attending', 'declined'])('removes a person who becomes %s', attendance => {
    database.write('setAttendance', { ids: [database.getId('Wes')], attendance });

    expect(listWaitingNames()).toEqual(['Xia']);
  });

  test('promotes nobody when a player declines', () => {
    setValues(database, 'Ann', { attendance: 'declined' });

    expect(listWaitingNames()).toEqual(['Wes', 'Xia']);
  });

  test.each([
    [null, undefined],
    [2, undefined],
    [3, 'Wes'],
  ])('with two players and the limit %s, offers to promote %s', (playerLimit, expectedName) => {
    database.updateDetails({ playerLimit });

    expect(getNextName()).toBe(expectedName);
  });

  test('is offered a vacancy although a party-only guest brings the attendees to the limit', () => {
    database.updateDetails({ playerLimit: 3 });

    database.write('addParticipants', { valuesList: [{ ...GUEST, attendance: 'attending' }] });

    expect(getNextName()).toBe('Wes');
  });

  test('is offered a vacated slot when there is no limit', () => {
    setValues(database, 'Ann', { attendance: 'declined' });

    expect(getNextName()).toBe('Wes');
  });

  test('is not offered a vacated slot while a player has no group', () => {
    setValues(database, 'Ann', { attendance: 'declined' });

    database.write('addParticipants', { valuesList: [{ name: 'Cat', attendance: 'attending' }] });

    expect(getNextName()).toBeUndefined();
  });

  test('is not offered the slot of a player who is only undecided', () => {
    setValues(database, 'Ann', { attendance: 'undecided' });

    expect(getNextName()).toBeUndefined();
  });

  test('is empty in a duplicate', () => {
    const competitionId = database.write('duplicateCompetition', {
      values: { name: 'Autumn Cup', date: '2027-10-10' },
    });

    const { participants } = database.repository.getCompetitionData({ competitionId });
    expect(listWaitingPeople(participants)).toEqual([]);
  });
});
