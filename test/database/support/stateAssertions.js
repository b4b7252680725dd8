// Assertions on the state that a step or a sequence of runSequences leaves.
import { COLLECTIONS, listLinks } from '../../../src/domain/records/tables';
import { findRuleViolation } from '../../../src/domain/rules/findRuleViolation';
import { createBackupText, dumpTables, importBackupText } from '../../support/backupFixtures';
import { readCompetitions } from '../../support/wholeBackup';
import { listCompetitionIds } from './runSequences';

// tableDefinitions.test.js compares these with the database's foreign keys.
const LINKS = COLLECTIONS.flatMap(table => listLinks(table).map(link => [table, ...link]));

/** States the rules without the app's own code, so that a mistake there cannot hide itself. */
const listBrokenRules = data => {
  const countRecords = (collection, field, value) =>
    data[collection].filter(record => record[field] === value).length;
  const countGroups = ({ id }) => countRecords('groupMembers', 'participantId', id);
  const countCars = ({ id }) =>
    countRecords('carPassengers', 'participantId', id) +
    countRecords('cars', 'driverParticipantId', id);

  const rules = {
    'no group exceeds four': data.groups.every(
      ({ id }) => countRecords('groupMembers', 'groupId', id) <= 4,
    ),
    'every group starts from a tee of the start format': data.groups.every(({ hole, side }) =>
      data.competition.startFormat === 'shotgun'
        ? hole !== null
        : hole === null && (data.competition.teeNames ?? 'OUT, IN').split(', ').includes(side),
    ),
    'no car exceeds its capacity': data.cars.every(
      ({ id, capacity }) => countRecords('carPassengers', 'carId', id) + 1 <= capacity,
    ),
    'no prize has more winners than items': data.prizes.every(
      ({ id, quantity }) => countRecords('prizeWinners', 'prizeId', id) <= quantity,
    ),
    'nobody is assigned twice': data.participants.every(
      player => countGroups(player) <= 1 && countCars(player) <= 1,
    ),
    'nobody is assigned without attending': data.participants.every(
      player => player.attendance === 'attending' || countGroups(player) + countCars(player) === 0,
    ),
    'no party-only guest is in a group': data.participants.every(
      person => person.participation !== 'party_only' || countGroups(person) === 0,
    ),
    'nobody who travels independently needs a seat': data.participants.every(
      person => !person.travelsIndependently || !(person.needsPickup || person.hasLostSeat),
    ),
    'only undecided people wait': data.participants.every(
      person => person.waitingOrder === null || person.attendance === 'undecided',
    ),
    'at most 20 custom fields exist': data.customFields.length <= 20,
    'no two custom fields share a name': data.customFields.every(
      ({ name }) => countRecords('customFields', 'name', name) === 1,
    ),
    'every custom value has its field': data.participants
      .flatMap(person => Object.keys(JSON.parse(person.customValues) ?? {}))
      .every(valueKey => countRecords('customFields', 'valueKey', valueKey) === 1),
    'no link leaves the competition': LINKS.every(([collection, field, target]) =>
      data[collection].every(
        record => record[field] === null || countRecords(target, 'id', record[field]) === 1,
      ),
    ),
  };
  return Object.keys(rules).filter(rule => !rules[rule]);
};

/** Duplicate and import write to a competition other than the step's own. */
const listWrittenCompetitions = ({ writeName, nextData }, database) =>
  ['duplicateCompetition', 'importCompetitions'].includes(writeName)
    ? readCompetitions(database.repository, listCompetitionIds(database))
    : [nextData].filter(Boolean);

export const expectRulesToHold = (step, database) => {
  for (const data of listWrittenCompetitions(step, database)) {
    expect(listBrokenRules(data)).toEqual([]);
    expect(findRuleViolation(data)).toBeNull();
  }
};

export const expectOtherCompetitionUnchanged = ({ foreignData }, database) =>
  expect(readCompetitions(database.repository, [foreignData.competition.id])).toEqual([
    foreignData,
  ]);

export const expectBackupToRestoreEqualData = database => {
  const expectedTables = dumpTables(database);
  const text = createBackupText(database);
  database.repository.deleteAllCompetitions();
  importBackupText(database, text);
  expect(dumpTables(database)).toEqual(expectedTables);
};
