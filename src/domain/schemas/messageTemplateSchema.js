import { object } from 'yup';
import { LANGUAGES } from '../../utils/languages';
import { MAX_NOTE_LENGTH } from '../limits';
import { createEnumField, createTextField } from './fields';

export const MESSAGE_TYPES = ['final_details', 'invitation', 'reminder', 'change_notice', 'thanks'];

/** The organiser's own opening and closing for one message type in one language. */
export const messageTemplateSchema = object({
  messageType: createEnumField(MESSAGE_TYPES),
  language: createEnumField(LANGUAGES),
  opening: createTextField(MAX_NOTE_LENGTH),
  closing: createTextField(MAX_NOTE_LENGTH),
});
