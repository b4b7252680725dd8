// Choices in the preview that cancel an earlier, conflicting one.
import { mapValues } from 'es-toolkit/object/mapValues';
import { omit } from 'es-toolkit/object/omit';
import { NEW_PERSON } from './matchParticipants';

/** Merges `choice` into `rowChoices[id]`. A participant can be the answer of one row only. */
export const applyRowChoice = (rowChoices, id, choice) => {
  const takesParticipant = choice.answer !== undefined && choice.answer !== NEW_PERSON;
  return {
    ...mapValues(rowChoices, otherChoice =>
      takesParticipant && otherChoice.answer === choice.answer
        ? omit(otherChoice, ['answer'])
        : otherChoice,
    ),
    [id]: { ...rowChoices[id], ...choice },
  };
};

/**
 * Returns the `columnMeanings` that give `meaning` to the column at `columnIndex`. The column that
 * had this meaning becomes unused, unless the meaning can repeat.
 */
export const assignColumnMeaning = (columns, columnIndex, meaning) => {
  const nameColumnCount = columns.filter(column => column.meaning === 'name').length;
  const canRepeat = ['name', 'custom', 'ignored'].includes(meaning) || nameColumnCount > 1;
  const replacedColumns = canRepeat ? [] : columns.filter(column => column.meaning === meaning);
  return {
    ...Object.fromEntries(replacedColumns.map(({ index }) => [index, 'ignored'])),
    [columnIndex]: meaning,
  };
};
