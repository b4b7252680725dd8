import { object } from 'yup';
import { createAmountField } from '../fields/amountField';
import {
  createEnumField,
  createTextField,
  idField,
  REQUIRED,
  sortOrderField,
} from '../fields/fieldSchemas';

export const PRIZE_STATUSES = ['not_started', 'ordered', 'ready', 'handed_out'];

export const prizeSchema = object({
  rankLabel: createTextField().required(REQUIRED),
  itemName: createTextField(),
  costAmount: createAmountField(),
  status: createEnumField(PRIZE_STATUSES),
  winnerParticipantId: createTextField(),
});

export const prizeTable = {
  name: 'prizes',
  key: 'id',
  order: ['sortOrder'],
  schema: prizeSchema.shape({ id: idField, sortOrder: sortOrderField }),
  links: { winnerParticipantId: 'participants' },
  duplicateRecord: prize => ({ ...prize, status: 'not_started', winnerParticipantId: null }),
};
