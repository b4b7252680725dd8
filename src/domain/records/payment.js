import { object } from 'yup';
import { createAmountField } from '../fields/amountField';
import {
  createBooleanField,
  createTextField,
  idField,
  REQUIRED,
  sortOrderField,
} from '../fields/fieldSchemas';
import { MAX_PERSON_NAME_LENGTH } from '../rules/limits';

/** One participant's own fee and the total received from them. A null `paidAmount` means none. */
export const feeAndPaymentSchema = object({
  feeAmount: createAmountField(),
  paidAmount: createAmountField(),
});

export const createRefundSchema = payment =>
  object({ refundAmount: createAmountField(0, payment.amount).required(REQUIRED) });

/**
 * `amount` is the money held from one payer. `participantId` is null after the payer's deletion.
 * With `isKept`, the money of a payer who does not attend is income instead of a pending refund.
 */
export const paymentTable = {
  name: 'payments',
  key: 'id',
  order: ['sortOrder'],
  schema: object({
    id: idField,
    participantId: createTextField(),
    payerName: createTextField(MAX_PERSON_NAME_LENGTH).required(REQUIRED),
    amount: createAmountField(1).required(REQUIRED),
    isKept: createBooleanField(),
    sortOrder: sortOrderField,
  }),
  links: { participantId: 'participants' },
  uniqueKeys: [['participantId']],
};
