import { pick } from 'es-toolkit/object';
import fs from 'fs';
import path from 'path';
import expectedRosters from '../../fixtures/rosters/expected.json';
import { parseValues } from './parsedValues';

// The people are invented, and the expected values are model-labelled.
const DIRECTORY = path.join(__dirname, '../../fixtures/rosters');
const FIELDS = ['name', 'reading', 'phone', 'email', 'handicap', 'attendance', 'questions'];

test.each(Object.entries(expectedRosters))(
  'reads %s with no question on a row',
  (fileName, expected) => {
    const text = fs.readFileSync(path.join(DIRECTORY, fileName), 'utf8');

    expect(parseValues(text).map(values => pick(values, FIELDS))).toEqual(expected);
  },
);
