import { object } from 'yup';
import { createEnumField, idField } from '../fields/fieldSchemas';
import { MESSAGE_TYPES } from './messageTemplate';

export const OPTIONAL_SECTIONS = ['details', 'groups', 'headCounts', 'cars', 'fee', 'notes'];

/** A section that the organiser has switched off in one type of message. */
export const hiddenSectionSchema = object({
  messageType: createEnumField(MESSAGE_TYPES),
  section: createEnumField(OPTIONAL_SECTIONS),
});

export const hiddenSectionTable = {
  name: 'hiddenSections',
  key: 'id',
  order: ['messageType', 'section'],
  schema: hiddenSectionSchema.shape({ id: idField }),
  uniqueKeys: [['messageType', 'section']],
};

export const listHiddenSections = ({ hiddenSections }, messageType) =>
  hiddenSections.filter(record => record.messageType === messageType).map(({ section }) => section);
