import { object } from 'yup';
import { idField, sortOrderField } from '../fields/fieldSchemas';

export const prizeWinnerTable = {
  name: 'prizeWinners',
  key: 'id',
  order: ['sortOrder'],
  schema: object({
    id: idField,
    prizeId: idField,
    participantId: idField,
    sortOrder: sortOrderField,
  }),
  links: { prizeId: 'prizes', participantId: 'participants' },
  uniqueKeys: [['prizeId', 'participantId']],
};
