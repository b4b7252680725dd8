import { listChanges } from '../../../src/domain/competition/competitionData';

/** Performs a write on a result of seedCompetition, and returns the function that undoes it. */
export const writeWithUndo = (seed, writeName, parameters) => {
  const previousData = seed.getData();
  seed.write(writeName, parameters);
  const changes = listChanges(previousData, seed.getData());
  return () => seed.write('revertChanges', { changes });
};
