import { joinLines } from '../../../src/utils/plainText';
import { seedCompetition } from '../../support/seedCompetition';
import { composeFromDatabase } from './composeFromDatabase';

const FORMAT = 'Format: Stableford';
const DRESS_CODE = 'Dress code: Jacket';

test.each([
  [
    'an edited line',
    [FORMAT, 'Dress code: Casual'],
    `Notes before: ${DRESS_CODE}\nNotes now: Dress code: Casual`,
  ],
  ['an added line', [FORMAT, DRESS_CODE, '', 'No buggies'], 'New note: No buggies'],
  ['a removed line', [FORMAT], `No longer applies: ${DRESS_CODE}`],
  ['emptied notes', [], `No longer applies: ${FORMAT}\nNo longer applies: ${DRESS_CODE}`],
  [
    'reordered lines',
    [DRESS_CODE, FORMAT],
    `Notes before: ${FORMAT}\n${DRESS_CODE}\nNotes now: ${DRESS_CODE}\n${FORMAT}`,
  ],
])('the change notice for %s has only what differs', async (_change, lines, expectedText) => {
  const database = await seedCompetition({
    details: { notes: joinLines(FORMAT, DRESS_CODE) },
    players: ['Ann'],
  });
  database.write('saveSentSnapshot');
  database.updateDetails({ notes: lines.join('\n') || null });

  const { body } = await composeFromDatabase(database, 'change_notice');

  expect(body).toEqual([`■ Changes to Spring Cup\n${expectedText}`]);
});
