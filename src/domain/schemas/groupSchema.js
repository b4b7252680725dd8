import { object } from 'yup';
import { createEnumField, createTimeField } from '../fields/fieldSchemas';

export const SIDES = ['OUT', 'IN'];

export const groupSchema = object({
  startTime: createTimeField(),
  side: createEnumField(SIDES),
});
