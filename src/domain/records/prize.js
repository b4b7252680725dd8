import { array, object } from 'yup';
import { createAmountField } from '../fields/amountField';
import {
  createEnumField,
  createIntegerField,
  createTextField,
  idField,
  REQUIRED,
  sortOrderField,
} from '../fields/fieldSchemas';
import { MAX_RECORD_COUNT } from '../rules/limits';

export const PRIZE_STATUSES = ['not_started', 'ordered', 'ready', 'handed_out'];

/** `costAmount` is the cost of one of the `quantity` items. */
export const prizeSchema = object({
  rankLabel: createTextField().required(REQUIRED),
  itemName: createTextField(),
  costAmount: createAmountField(),
  quantity: createIntegerField(1, MAX_RECORD_COUNT).required(REQUIRED).default(1),
  donorName: createTextField(),
  status: createEnumField(PRIZE_STATUSES),
});

export const prizeWithWinnersSchema = prizeSchema.shape({
  winnerIds: array(idField)
    .default([])
    .test(
      'winnerCount',
      { code: 'moreWinnersThanItems' },
      (winnerIds, { parent }) => !parent.quantity || winnerIds.length <= parent.quantity,
    ),
});

export const prizeItemsSchema = object({
  items: array(prizeSchema.pick(['itemName', 'costAmount']).shape({ id: idField })).default([]),
});

/** `sortOrder` is the presentation order. `entryOrder` never changes; see sortByRank. */
export const prizeTable = {
  name: 'prizes',
  key: 'id',
  order: ['sortOrder'],
  schema: prizeSchema.shape({ id: idField, entryOrder: sortOrderField, sortOrder: sortOrderField }),
  // A donation is for one competition, so the duplicate must not thank its donor again.
  duplicateRecord: prize => ({ ...prize, status: 'not_started', donorName: null }),
};
