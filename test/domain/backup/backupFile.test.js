import { createBackupReader } from '../../../src/domain/backup/backupFile';
import { createBackupText, seedFullCompetition } from '../../support/backupFixtures';
import { parseBackup, serializeBackup } from '../../support/wholeBackup';

let database;

beforeAll(async () => {
  database = await seedFullCompetition();
});

const parseEditedBackup = editFile => parseBackup(createBackupText(database, editFile));

test.each([
  ['a byte order mark', text => `\uFEFF${text}`],
  ['indentation and line breaks', text => `\r\n${JSON.stringify(JSON.parse(text), null, 2)}\r\n`],
])('a file with %s gives the same backup', (_description, convertText) => {
  expect(parseBackup(convertText(createBackupText(database)))).toEqual({
    createdOn: '2027-03-31',
    competitions: [database.getData()],
  });
});

describe('a file as the app writes it', () => {
  let backup;
  let text;

  beforeAll(async () => {
    const other = await seedFullCompetition({ details: { notes: 'One\n]}\n{"competition":' } });
    backup = { createdOn: '2027-03-31', competitions: [database.getData(), other.getData()] };
    text = Buffer.from(serializeBackup(backup)).toString();
  });

  test('is one JSON document', () => {
    expect(JSON.parse(text).competitions).toHaveLength(2);
  });

  test.each([
    ['no change', original => original],
    ['Windows line endings', original => original.replaceAll('\n', '\r\n')],
    ['its line breaks removed', original => original.replaceAll('\n', '')],
    ['two competitions on one line', original => original.replace('},\n', '},')],
    ['a line break inside a competition', original => original.replace('"groups":', '\n"groups":')],
  ])('is read back with %s', (_description, convertText) => {
    expect(parseBackup(convertText(text))).toEqual(backup);
  });

  test('is parsed one competition at a time', () => {
    const reader = createBackupReader(text.replace(/.{9}\n]}$/, '\n]}'));

    expect(reader.readCompetition(0)).toEqual(database.getData());
    expect(() => reader.readCompetition(1)).toThrow('BACKUP_TRUNCATED');
  });

  test('is refused when it ends after a whole competition', () => {
    expect(() => parseBackup(text.split('\n').slice(0, 2).join('\n'))).toThrow('BACKUP_TRUNCATED');
  });
});

test.each(['nickname', 'constructor', 'competitionId'])('the extra field %s is ignored', field => {
  const backup = parseEditedBackup(file => {
    file.competitions[0].participants[0][field] = 'extra';
  });

  expect(backup.competitions).toEqual([database.getData()]);
});

test.each([
  [' \n', 'BACKUP_EMPTY'],
  ['Ann, Ben', 'BACKUP_FOREIGN'],
  ['null', 'BACKUP_FOREIGN'],
  ['[]', 'BACKUP_FOREIGN'],
  ['{"format":"other","version":3}', 'BACKUP_FOREIGN'],
  ['{"format":"fairday-backup","version":1,"competitions":[{"comp', 'BACKUP_TRUNCATED'],
  ['{"format":"fairday-backup","version":3}', 'BACKUP_TOO_NEW'],
])('the text %j is refused with %s', (text, code) => {
  expect(() => parseBackup(text)).toThrow(code);
});

test.each([
  ['version', undefined],
  ['createdOn', 'yesterday'],
  ['competitions', {}],
])('a file whose %s is %j is refused with that path', (field, value) => {
  expect(() => parseEditedBackup(file => Object.assign(file, { [field]: value }))).toThrow(
    `BACKUP_INVALID_VALUE {"path":"${field}"}`,
  );
});

test.each([
  ['tasks', undefined, 'tasks'],
  ['tasks', [null], 'tasks[0]'],
  ['competition', null, 'competition'],
])('a competition whose %s is %j is refused', (field, value, path) => {
  expect(() =>
    parseEditedBackup(file => Object.assign(file.competitions[0], { [field]: value })),
  ).toThrow(`BACKUP_INVALID_VALUE {"path":"competitions[0].${path}`);
});

test.each([
  ['participants', 'name', 'x'.repeat(41)],
  ['participants', 'name', { first: 'Ann' }],
  ['participants', 'email', 'ann'],
  ['participants', 'handicap', 55],
  ['participants', 'attendance', 'maybe'],
  ['participants', 'personId', null],
  ['groups', 'startTime', '24:00'],
  ['groupMembers', 'slot', 5],
  ['cars', 'capacity', 10],
  ['tasks', 'dueDate', '2027-02-30'],
  ['tasks', 'doneAt', '2027-13-01T00:00:00.000Z'],
  ['sentSnapshots', 'content', '{"details":'],
  ['sentSnapshots', 'content', '{"players":[],"groups":[],"cars":[]}'],
  ['payments', 'amount', -1],
])('a record of %s whose %s is %j is refused with its path', (collection, field, value) => {
  expect(() =>
    parseEditedBackup(file =>
      Object.assign(file.competitions[0][collection][0], { [field]: value }),
    ),
  ).toThrow(`BACKUP_INVALID_VALUE {"path":"competitions[0].${collection}[0].${field}"}`);
});

test("a form's rule across two fields applies to a file too", () => {
  expect(() =>
    parseEditedBackup(file =>
      Object.assign(file.competitions[0].accountEntries[0], { unitAmount: 99999999, quantity: 2 }),
    ),
  ).toThrow('competitions[0].accountEntries[0].quantity');
});

test('a competition that breaks a rule is refused with its name and the rule', () => {
  expect(() =>
    parseEditedBackup(file => Object.assign(file.competitions[0].cars[0], { capacity: 1 })),
  ).toThrow('BACKUP_INCONSISTENT {"name":"Spring Cup","violation":"carOverCapacity"}');
});

test('a file that holds one competition twice is refused', () => {
  expect(() => parseEditedBackup(file => file.competitions.push(file.competitions[0]))).toThrow(
    'duplicateRecord',
  );
});

describe('the size limit', () => {
  const serializeWithSize = byteCount => {
    const data = database.getData();
    const backup = { createdOn: '2027-03-31', competitions: [data] };
    data.competition.padding = '';
    data.competition.padding = 'x'.repeat(byteCount - serializeBackup(backup).length);
    return serializeBackup(backup);
  };

  test('a file of exactly 20 MB is written and read', () => {
    const text = Buffer.from(serializeWithSize(20000000)).toString();

    expect(parseBackup(text).competitions).toHaveLength(1);
  });

  test('a file one byte larger is not written', () => {
    expect(() => serializeWithSize(20000001)).toThrow('BACKUP_TOO_LARGE');
  });

  test('text is measured in bytes, not characters', () => {
    expect(() => parseBackup('あ'.repeat(7000000))).toThrow('BACKUP_TOO_LARGE {"max":20}');
  });
});
