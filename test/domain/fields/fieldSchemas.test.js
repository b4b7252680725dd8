import { competitionSchema } from '../../../src/domain/records/competition';
import { participantSchema } from '../../../src/domain/records/participant';

const getMessage = (schema, field, value) => {
  try {
    schema.fields[field].validateSync(value, { context: { currency: 'JPY' } });
    return null;
  } catch (error) {
    return error.message;
  }
};

test.each([
  ['name', '  Ann　', 'Ann'],
  ['name', '神田', '神田'],
  ['name', '𠮷'.repeat(40), '𠮷'.repeat(40)],
  ['phone', ' ', null],
  ['email', 'ａｎｎ＠example.com', 'ann@example.com'],
  ['handicap', '+2.1', -2.1],
  ['handicap', '0', 0],
  ['handicap', '', null],
  ['attendance', undefined, 'undecided'],
])('the participant field %s casts %j to %j', (field, input, expected) => {
  expect(participantSchema.fields[field].validateSync(input)).toBe(expected);
});

test.each([
  ['name', ' ', { code: 'required' }],
  ['name', 'a'.repeat(41), { code: 'tooLong', parameters: { max: 40 } }],
  ['reading', 'a'.repeat(201), { code: 'tooLong', parameters: { max: 200 } }],
  ['note', 'a'.repeat(2001), { code: 'tooLong', parameters: { max: 2000 } }],
  ['email', 'ann@example.com, ben@example.com', { code: 'email' }],
  ['handicap', '54.1', { code: 'handicap', parameters: { min: '+10', max: 54 } }],
  ['handicap', '+10.1', { code: 'handicap', parameters: { min: '+10', max: 54 } }],
])('the participant field %s rejects case %#', (field, input, expected) => {
  expect(getMessage(participantSchema, field, input)).toEqual(expected);
});

test.each([
  ['name', 'a'.repeat(61), { code: 'tooLong', parameters: { max: 60 } }],
  ['date', '2027-02-30', { code: 'invalid' }],
  ['meetTime', '24:00', { code: 'invalid' }],
  ['teeIntervalMin', '', { code: 'required' }],
  ['teeIntervalMin', '31', { code: 'integer', parameters: { min: 1, max: 30 } }],
  ['feeAmount', '-1', { code: 'integer', parameters: { min: '0', max: '99,999,999' } }],
  ['feeAmount', '100000000', { code: 'integer', parameters: { min: '0', max: '99,999,999' } }],
])('the competition field %s rejects case %#', (field, input, expected) => {
  expect(getMessage(competitionSchema, field, input)).toEqual(expected);
});
