import { difference } from 'es-toolkit/array';
import { getCustomValue } from '../../domain/participants/customValues';
import { getPrintedLength } from '../../utils/printedLength';
import { joinDetails } from '../core/labels';
import { describeCustomValues } from '../customField/customFieldLabels';

const CELL_PADDING_LENGTH = 2;

const getColumnLength = (field, participants) => {
  const values = participants.map(participant => getCustomValue(participant, field) ?? '');
  return Math.max(...[field.name, ...values].map(getPrintedLength)) + CELL_PADDING_LENGTH;
};

/**
 * Returns how a table with a row per participant prints the custom `fields`. A field has a column
 * if that fits in what is left of `availableLength` half-width characters, and is otherwise in the
 * row's note.
 */
export const getCustomFieldLayout = (t, { fields, participants, availableLength }) => {
  const columnFields = [];
  let usedLength = 0;
  for (const field of fields) {
    const columnLength = getColumnLength(field, participants);
    if (usedLength + columnLength <= availableLength) {
      columnFields.push(field);
      usedLength += columnLength;
    }
  }
  const noteFields = difference(fields, columnFields);
  return {
    columns: columnFields.map(field => ({ label: field.name })),
    listCells: participant => columnFields.map(field => getCustomValue(participant, field)),
    getNote: participant =>
      joinDetails(...describeCustomValues(t, participant, noteFields).split('\n')),
  };
};
