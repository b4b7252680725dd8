import { createDeleteThunk, createWriteThunk } from '../core/createWriteThunk';

export const saveCustomField = createWriteThunk('saveCustomField', {
  isUndoable: true,
  isForNextScreen: true,
  getMessage: ({ t, parameters }) => t('common.saved', { name: parameters.values.name }),
});

export const clearCustomField = createWriteThunk('clearCustomField', {
  isUndoable: true,
  getMessage: ({ t, result: field }) => t('customField.cleared', { name: field.name }),
});

export const deleteCustomField = createDeleteThunk('deleteCustomField', field => field.name);
