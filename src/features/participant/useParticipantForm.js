import { uniq } from 'es-toolkit/array';
import { pickBy } from 'es-toolkit/object/pickBy';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { array } from 'yup';
import { useRecordForm } from '../../components/form/useRecordForm';
import { createBooleanField } from '../../domain/fields/fieldSchemas';
import { isWaiting } from '../../domain/participants/attendance';
import { getCurrentFieldName, getCustomValue } from '../../domain/participants/customValues';
import { customValueField } from '../../domain/records/customField';
import { participantSchema } from '../../domain/records/participant';
import { joinLines } from '../../utils/plainText';
import { selectCustomFields } from '../core/selectors';

const formSchema = participantSchema.shape({
  isWaiting: createBooleanField(),
  customTexts: array(customValueField),
});

/**
 * Creates the form for `participant`, which for a new one holds only initial values. Returns the
 * `form`, the `customFields` that it edits, and `toValues`, which turns its values into a write's.
 */
export const useParticipantForm = (participant = {}) => {
  const currentFields = useSelector(selectCustomFields);
  // `customTexts` is indexed like this list, so an Undo must not change it under the open form.
  const [customFields] = useState(currentFields);
  const form = useRecordForm(formSchema, {
    isWaiting: isWaiting(participant),
    ...participant,
    customTexts: customFields.map(field => getCustomValue(participant, field)),
  });

  const toValues = ({ customTexts, ...values }) => ({
    ...values,
    customEntries: customFields.map((field, index) => [
      getCurrentFieldName(currentFields, field),
      customTexts[index],
    ]),
  });

  return { form, customFields, toValues };
};

/** Returns the part of a new participant's `values` that adds to the record of `participant`. */
export const toAddedValues = (values, participant) => {
  const defaults = formSchema.getDefault();
  return {
    ...pickBy(values, (value, field) => value !== defaults[field]),
    name: participant.name,
    note: joinLines(...uniq([participant.note, values.note])),
    customEntries: values.customEntries.filter(([, value]) => value !== null),
    // Undecided is the default, so it counts as typed only for the waiting list.
    ...(values.isWaiting && { attendance: values.attendance }),
  };
};
