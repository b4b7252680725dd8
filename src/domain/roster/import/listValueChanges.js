import { without } from 'es-toolkit/array';
import { collapseWhitespace } from '../../../utils/text';
import { isWaiting } from '../../participants/attendance';
import { toPhoneKey } from '../../participants/contactDetails';
import { findFieldByName, getCustomValue } from '../../participants/customValues';
import { participantSchema } from '../../records/participant';

// The stored spelling of a name stays.
const UPDATED_FIELDS = [...without(Object.keys(participantSchema.fields), 'name'), 'isWaiting'];

const toComparable = (field, value) => {
  if (typeof value !== 'string') {
    return value;
  }
  return field === 'phone' ? toPhoneKey(value) : collapseWhitespace(value);
};

/**
 * Lists what pasted `values` would change in `participant`, as `{ field, oldValue, newValue }`. A
 * custom value has its `fieldName` instead of `field`. A blank never erases a value.
 */
export const listValueChanges = (values, participant, customFields) => {
  const storedValues = { ...participant, isWaiting: isWaiting(participant) };
  const fieldChanges = UPDATED_FIELDS.filter(field => values[field] !== undefined).map(field => ({
    field,
    oldValue: storedValues[field] ?? null,
    newValue: values[field],
  }));
  const customChanges = (values.customEntries ?? []).map(([fieldName, newValue]) => {
    const field = findFieldByName(customFields, fieldName);
    return { fieldName, oldValue: field ? getCustomValue(participant, field) : null, newValue };
  });
  return [...fieldChanges, ...customChanges].filter(
    ({ field, oldValue, newValue }) =>
      oldValue !== newValue && toComparable(field, oldValue) !== toComparable(field, newValue),
  );
};
