import { range } from 'es-toolkit/math';
import {
  findFieldByName,
  listCustomEntries,
  listCustomValues,
} from '../../src/domain/participants/customValues';
import { createBackupText, importBackupText } from '../support/backupFixtures';
import { seedCompetition } from '../support/seedCompetition';
import { writeWithUndo } from './support/writeWithUndo';

const ANN = {
  name: 'Ann',
  customEntries: [
    ['Company', 'Acme'],
    ['Diet', 'Vegan'],
  ],
};

let database;

beforeEach(async () => {
  database = await seedCompetition({ players: [ANN] });
});

const listEntries = ({ participants, customFields } = database.getData()) =>
  listCustomEntries(participants[0], customFields);

const getFieldId = name => findFieldByName(database.getData().customFields, name).id;

const setEntries = customEntries =>
  database.write('setParticipantValues', {
    ids: [database.getId('Ann')],
    values: { customEntries },
  });

const createEntries = count => range(count).map(index => [`Field ${index}`, 'x']);

test('a value is matched to its field in any letter case, and leaves the other values', () => {
  setEntries([[' COMPANY', ' Initech ']]);

  expect(listEntries()).toEqual([
    ['Company', 'Initech'],
    ['Diet', 'Vegan'],
  ]);
});

test.each([null, ' '])('the value %j clears a value and creates no field', value => {
  setEntries([
    ['Diet', value],
    ['Team', value],
  ]);

  expect(listEntries()).toEqual([['Company', 'Acme']]);
  expect(database.getData().customFields).toHaveLength(2);
});

test('a renamed field keeps its values', () => {
  database.write('saveCustomField', { id: getFieldId('Diet'), values: { name: 'Meal' } });

  expect(listEntries()).toContainEqual(['Meal', 'Vegan']);
});

test('a second field with the same name is refused', () => {
  expect(() => database.write('saveCustomField', { values: { name: 'diet' } })).toThrow(
    'CUSTOM_FIELD_EXISTS',
  );
});

test('the 21st field is refused', () => {
  setEntries(createEntries(18));

  expect(() => setEntries([['Team', 'Red']])).toThrow('TOO_MANY_CUSTOM_FIELDS {"max":20}');
});

describe.each(['clearCustomField', 'deleteCustomField'])('%s', writeName => {
  test("removes only that field's values", () => {
    database.write(writeName, { id: getFieldId('Diet') });

    expect(listCustomValues(database.getData().participants[0])).toEqual(['Acme']);
  });

  test('is reverted by Undo', () => {
    const previousData = database.getData();
    const undoWrite = writeWithUndo(database, writeName, { id: getFieldId('Diet') });

    undoWrite();

    expect(database.getData()).toEqual(previousData);
  });
});

test('Undo restores a deleted participant without the value of a field deleted since', () => {
  const undoDeletion = writeWithUndo(database, 'deleteParticipant', { id: database.getId('Ann') });
  database.write('deleteCustomField', { id: getFieldId('Diet') });

  undoDeletion();

  expect(listCustomValues(database.getData().participants[0])).toEqual(['Acme']);
});

test('Duplicate keeps the fields and values', () => {
  const competitionId = database.write('duplicateCompetition', {
    values: { name: 'Autumn Cup', date: '2027-10-10' },
  });

  expect(listEntries(database.repository.getCompetitionData({ competitionId }))).toEqual(
    ANN.customEntries,
  );
});

describe('a person from another competition', () => {
  const addToCompetition = async fieldNames => {
    const { write, getData } = await seedCompetition({ database, details: { date: '2027-10-10' } });
    fieldNames.forEach(name => write('saveCustomField', { values: { name } }));
    write('addParticipants', { valuesList: write('listEarlierPeople') });
    return getData();
  };

  test('has their values copied, matched by field name', async () => {
    expect(listEntries(await addToCompetition(['DIET']))).toEqual([
      ['DIET', 'Vegan'],
      ['Company', 'Acme'],
    ]);
  });

  test('has only the fields within the limit copied', async () => {
    const fieldNames = createEntries(19).map(([name]) => name);

    expect(listEntries(await addToCompetition(fieldNames))).toEqual([['Company', 'Acme']]);
  });
});

test.each(['{', '"text"', '["text"]', '{"unknown":"text"}', '{"KEY":1}', '{"KEY":{}}'])(
  'a backup with the values %s is refused',
  customValues => {
    const text = createBackupText(database, ({ competitions: [data] }) => {
      data.participants[0].customValues = customValues.replace(
        'KEY',
        data.customFields[0].valueKey,
      );
    });

    expect(() => importBackupText(database, text)).toThrow(/^BACKUP_/);
  },
);
