import { range } from 'es-toolkit/math';
import { carSchema } from '../../src/domain/records/car';
import { competitionSchema } from '../../src/domain/records/competition';
import { prizeSchema } from '../../src/domain/records/prize';
import { runSheetItemSchema } from '../../src/domain/records/runSheetItem';
import { seedCompetition } from '../support/seedCompetition';

test.each([
  ['addGroup', undefined],
  ['addCar', {}],
  ['savePrize', { rankLabel: 'Winner' }],
  ['saveTask', { title: 'Book' }],
])('%s refuses record 501 and states the limit', async (writeName, values) => {
  const { write } = await seedCompetition({ details: { firstTeeTime: null } });
  range(500).forEach(() => write(writeName, { values }));
  expect(() => write(writeName, { values })).toThrow(
    expect.objectContaining({ code: 'TOO_MANY_RECORDS', parameters: { max: 500 } }),
  );
});

describe.each([
  ['notes', 2000, competitionSchema],
  ['courseName', 200, competitionSchema],
  ['courseAddress', 200, competitionSchema],
  ['pickupNote', 2000, carSchema],
  ['label', 200, carSchema],
  ['departPlace', 200, carSchema],
  ['itemName', 200, prizeSchema],
  ['note', 2000, runSheetItemSchema],
  ['place', 200, runSheetItemSchema],
  ['ownerName', 200, runSheetItemSchema],
])('the field %s, limited to %i characters,', (field, max, schema) => {
  const validateLength = length => schema.fields[field].validateSync('a'.repeat(length));

  test('accepts that many', () => {
    expect(validateLength(max)).toHaveLength(max);
  });

  test('refuses one more and states the limit', () => {
    expect(() => validateLength(max + 1)).toThrow(
      expect.objectContaining({ errors: [{ code: 'tooLong', parameters: { max } }] }),
    );
  });
});
