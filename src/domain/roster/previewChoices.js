// Choices in the preview that cancel an earlier, conflicting one.
import { NEW_PERSON } from './planRosterImport';

/** Merges `choice` into `rowChoices[id]`. A participant can be the answer of one row only. */
export const applyRowChoice = (rowChoices, id, choice) => {
  const nextChoices = { ...rowChoices };
  if (choice.answer !== undefined && choice.answer !== NEW_PERSON) {
    for (const [otherId, { answer, ...otherChoice }] of Object.entries(rowChoices)) {
      if (answer === choice.answer) {
        nextChoices[otherId] = otherChoice;
      }
    }
  }
  nextChoices[id] = { ...nextChoices[id], ...choice };
  return nextChoices;
};

/**
 * Returns the `columnMeanings` that give `meaning` to the column at `columnIndex`. The column that
 * had this meaning becomes unused, unless a row can hold several people.
 */
export const assignColumnMeaning = (columns, columnIndex, meaning) => {
  const nameColumnCount = columns.filter(column => column.meaning === 'name').length;
  const canRepeat = meaning === 'name' || nameColumnCount > 1;
  const replacedColumns = canRepeat ? [] : columns.filter(column => column.meaning === meaning);
  return {
    ...Object.fromEntries(replacedColumns.map(({ index }) => [index, 'ignored'])),
    [columnIndex]: meaning,
  };
};
