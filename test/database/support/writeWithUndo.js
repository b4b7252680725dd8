/** Performs a write on a result of seedCompetition, and returns the function that undoes it. */
export const writeWithUndo = ({ repository, competitionId }, writeName, parameters) => {
  const { undo } = repository.applyWrite(
    writeName,
    { competitionId, ...parameters },
    { competitionId, isUndoable: true },
  );
  return () => repository.revertChanges(undo);
};
