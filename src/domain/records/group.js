import { range } from 'es-toolkit/math';
import { object } from 'yup';
import {
  createBooleanField,
  createIntegerField,
  createTextField,
  createTimeField,
  idField,
  recordNumberField,
  REQUIRED,
} from '../fields/fieldSchemas';
import { MAX_TEE_NAME_LENGTH } from '../groups/teeNames';

export const SIDES = ['OUT', 'IN'];
export const HOLE_COUNT = 18;
export const HOLES = range(1, HOLE_COUNT + 1);

export const groupSchema = object({
  startTime: createTimeField(),
  // One of SIDES, or one of the competition's tee names.
  side: createTextField(MAX_TEE_NAME_LENGTH).required(REQUIRED),
});

export const groupTable = {
  name: 'groups',
  key: 'id',
  order: ['number'],
  schema: groupSchema.shape({
    id: idField,
    number: recordNumberField.required(),
    // Null unless the start format is shotgun.
    hole: createIntegerField(1, HOLE_COUNT),
    isStartTimeOverridden: createBooleanField(),
    isTeeOverridden: createBooleanField(),
  }),
  uniqueKeys: [['number']],
};
