import { screen } from '@testing-library/react-native';
import { createBackupText, importBackupText } from '../../support/backupFixtures';
import { renderApp } from '../../support/renderApp';
import { seedCompetition } from '../../support/seedCompetition';

test('the competition list tells a kept copy from its original', async () => {
  const database = await seedCompetition({ players: ['Ann'] });
  const text = createBackupText(database);
  database.write('addParticipants', { valuesList: [{ name: 'Ben' }] });
  importBackupText(database, text, { [database.competitionId]: 'keepBoth' });

  await renderApp({ database });

  const [original, copy] = screen.getAllByRole('button', { name: 'Spring Cup' });
  expect(original).not.toHaveTextContent(/Imported copy/);
  expect(copy).toHaveTextContent(/1 of 1 attending.*Imported copy/);
});
