import { object } from 'yup';
import { createAmountField } from '../fields/amountField';
import { createTextField, idField, REQUIRED, sortOrderField } from '../fields/fieldSchemas';
import { MAX_PERSON_NAME_LENGTH } from '../rules/limits';

/** One participant's own fee and the total received from them. A null `paidAmount` means none. */
export const feeAndPaymentSchema = object({
  feeAmount: createAmountField(),
  paidAmount: createAmountField(),
});

/** One amount for each of several people. Each write defines what null means. */
export const amountPerPersonSchema = object({ amount: createAmountField() });

export const createRefundSchema = ({ keptAmount, refundAmount }) =>
  object({ refundAmount: createAmountField(0, keptAmount + refundAmount).required(REQUIRED) });

/** The account of one payer. calculateFeeStatus divides its `amount` into income and refund. */
export const paymentTable = {
  name: 'payments',
  key: 'id',
  order: ['sortOrder'],
  schema: object({
    id: idField,
    // Null after the payer's deletion.
    participantId: createTextField(),
    payerName: createTextField(MAX_PERSON_NAME_LENGTH).required(REQUIRED),
    // The money held. It is 0 while a cancellation fee is wholly unpaid.
    amount: createAmountField().required(REQUIRED),
    // How much of the money above the fee is income instead of a pending refund.
    keptAmount: createAmountField().required(REQUIRED).default(0),
    // Due only while the payer has declined.
    cancellationFeeAmount: createAmountField().required(REQUIRED).default(0),
    sortOrder: sortOrderField,
  }),
  links: { participantId: 'participants' },
  uniqueKeys: [['participantId']],
};
