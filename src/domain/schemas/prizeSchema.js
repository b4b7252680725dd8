import { object } from 'yup';
import { createEnumField, createTextField, createYenField, REQUIRED } from '../fields/fieldSchemas';

export const PRIZE_STATUSES = ['not_started', 'ordered', 'ready', 'handed_out'];

export const prizeSchema = object({
  rankLabel: createTextField().required(REQUIRED),
  itemName: createTextField(),
  costYen: createYenField(),
  status: createEnumField(PRIZE_STATUSES),
  winnerParticipantId: createTextField(),
});
