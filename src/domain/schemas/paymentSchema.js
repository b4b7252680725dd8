import { object } from 'yup';
import {
  createBooleanField,
  createIntegerField,
  createTextField,
  createYenField,
  REQUIRED,
} from '../fields/fieldSchemas';
import { parseYen } from '../fields/fieldValues';
import { MAX_PERSON_NAME_LENGTH, MAX_YEN } from '../rules/limits';

/**
 * `amountYen` is the money held from one payer. `participantId` is null after the payer's deletion.
 * With `isKept`, the money of a payer who does not attend is income instead of a pending refund.
 */
export const paymentSchema = object({
  participantId: createTextField(),
  payerName: createTextField(MAX_PERSON_NAME_LENGTH).required(REQUIRED),
  amountYen: createYenField(1).required(REQUIRED),
  isKept: createBooleanField(),
});

/** The participant fields that Reception writes. A null `feeYen` means the competition's fee. */
export const participantReceptionSchema = object({
  feeYen: createYenField(),
  hasArrived: createBooleanField(),
});

/** The competition field that Accounts writes. A negative value is a deficit. */
export const broughtForwardSchema = object({
  broughtForwardYen: createYenField(-MAX_YEN).required(REQUIRED).default(0),
});

/** One participant's own fee and the total received from them. A null `paidYen` means none. */
export const feeAndPaymentSchema = participantReceptionSchema
  .pick(['feeYen'])
  .shape({ paidYen: createYenField() });

export const createRefundSchema = payment =>
  object({ refundYen: createIntegerField(0, payment.amountYen, parseYen).required(REQUIRED) });
