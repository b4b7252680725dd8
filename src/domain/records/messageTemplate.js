import { object } from 'yup';
import { LANGUAGES } from '../../utils/languages';
import { createEnumField, createTextField, idField } from '../fields/fieldSchemas';
import { MAX_NOTE_LENGTH } from '../rules/limits';

export const MESSAGE_TYPES = [
  'final_details',
  'invitation',
  'reminder',
  'payment_reminder',
  'change_notice',
  'thanks',
];

/** The organiser's own opening and closing for one message type in one language. */
export const messageTemplateSchema = object({
  messageType: createEnumField(MESSAGE_TYPES),
  language: createEnumField(LANGUAGES),
  opening: createTextField(MAX_NOTE_LENGTH),
  closing: createTextField(MAX_NOTE_LENGTH),
});

export const messageTemplateTable = {
  name: 'messageTemplates',
  key: 'id',
  order: ['messageType', 'language'],
  schema: messageTemplateSchema.shape({ id: idField }),
  uniqueKeys: [['messageType', 'language']],
  duplicateRecord: template => template,
};
