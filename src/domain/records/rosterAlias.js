import { object } from 'yup';
import { createTextField, idField, REQUIRED, sortOrderField } from '../fields/fieldSchemas';

/** A pasted name that the organiser has said is a participant, such as a chat nickname. */
export const rosterAliasTable = {
  name: 'rosterAliases',
  key: 'id',
  order: ['sortOrder'],
  schema: object({
    id: idField,
    name: createTextField().required(REQUIRED),
    participantId: idField,
    sortOrder: sortOrderField,
  }),
  links: { participantId: 'participants' },
  duplicateRecord: alias => alias,
};
