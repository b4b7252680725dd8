// The only code that reads or builds `participants.customValues`. An "entry" is `[fieldName, value]`.
import { difference } from 'es-toolkit/array';
import { groupByText } from '../../utils/collections';
import { toSearchKey } from '../../utils/text';

const parseCustomValues = text => new Map(Object.entries(JSON.parse(text ?? '{}')));

// A reload keeps the object of an unchanged participant, so their text is parsed once.
const valuesByParticipant = new WeakMap();

const getValuesByKey = participant => {
  if (!valuesByParticipant.has(participant)) {
    valuesByParticipant.set(participant, parseCustomValues(participant.customValues));
  }
  return valuesByParticipant.get(participant);
};

/** Returns the text that `participant` has in the custom `field`, or null. */
export const getCustomValue = (participant, field) =>
  getValuesByKey(participant).get(field.valueKey) ?? null;

/** Lists an entry for each of `fields` in which `participant` has a value. */
export const listCustomEntries = (participant, fields) =>
  fields
    .map(field => [field.name, getCustomValue(participant, field)])
    .filter(([, value]) => value !== null);

export const listCustomValues = participant => [...getValuesByKey(participant).values()];

/** Returns the text `customValues` after `changes`, each `[valueKey, value]`. Null clears a value. */
export const changeCustomValues = (customValues, changes) => {
  const values = [...new Map([...parseCustomValues(customValues), ...changes])].filter(
    ([, value]) => value !== null,
  );
  return values.length > 0 ? JSON.stringify(Object.fromEntries(values)) : null;
};

/** Lists the keys of the values of `participant` that belong to none of `fields`. */
export const listUnknownValueKeys = (participant, fields) =>
  difference(
    [...getValuesByKey(participant).keys()],
    fields.map(field => field.valueKey),
  );

export const omitCustomValues = (participant, valueKeys) => ({
  ...participant,
  customValues: changeCustomValues(
    participant.customValues,
    valueKeys.map(valueKey => [valueKey, null]),
  ),
});

export const findFieldByName = (fields, name) =>
  fields.find(field => toSearchKey(field.name) === toSearchKey(name));

/** Returns the name that `field` now has in `fields`, because an Undo can rename it under a form. */
export const getCurrentFieldName = (fields, field) =>
  (fields.find(({ id }) => id === field.id) ?? field).name;

/**
 * Returns `{ value, participants }` for each value of `field`, the most frequent first. Values with
 * the same toSearchKey are one, in their first spelling.
 */
export const groupByCustomValue = (participants, field) => {
  const getValue = participant => getCustomValue(participant, field);
  const groups = groupByText(participants.filter(getValue), participant =>
    toSearchKey(getValue(participant)),
  );
  return Array.from(groups.values(), group => ({
    value: getValue(group[0]),
    participants: group,
  })).sort((first, second) => second.participants.length - first.participants.length);
};

const MAX_UNSHARED_CATEGORY_COUNT = 6;
// Below 1, because two of 144 people often have the same birth date.
const MIN_UNSHARED_RATIO = 0.9;

/** Whether `groups`, from groupByCustomValue, are many and unshared, as birth dates are. */
export const areIndividualValues = groups =>
  groups.filter(group => group.participants.length === 1).length >
  Math.max(MAX_UNSHARED_CATEGORY_COUNT, groups.length * MIN_UNSHARED_RATIO);
