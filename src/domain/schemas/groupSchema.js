import { object } from 'yup';
import { createEnumField, createTimeField } from './fields';

export const SIDES = ['OUT', 'IN'];

export const groupSchema = object({
  startTime: createTimeField(),
  side: createEnumField(SIDES),
});
