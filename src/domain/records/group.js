import { object } from 'yup';
import {
  createBooleanField,
  createEnumField,
  createTimeField,
  idField,
  recordNumberField,
} from '../fields/fieldSchemas';

export const SIDES = ['OUT', 'IN'];

export const groupSchema = object({
  startTime: createTimeField(),
  side: createEnumField(SIDES),
});

export const groupTable = {
  name: 'groups',
  key: 'id',
  order: ['number'],
  schema: groupSchema.shape({
    id: idField,
    number: recordNumberField.required(),
    isStartTimeOverridden: createBooleanField(),
  }),
  uniqueKeys: [['number']],
};
