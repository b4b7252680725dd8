import { object } from 'yup';
import { CURRENCIES } from '../../utils/currencies';
import { createAmountField } from '../fields/amountField';
import {
  createDateField,
  createEnumField,
  createIntegerField,
  createTextField,
  createTimeField,
  idField,
  REQUIRED,
  timestampField,
} from '../fields/fieldSchemas';
import { teeNamesField } from '../groups/teeNames';
import { PARTICIPANT_ORDERS } from '../participants/participantOrder';
import {
  MAX_AMOUNT,
  MAX_NOTE_LENGTH,
  MAX_RECORD_COUNT,
  MAX_TEE_INTERVAL_MIN,
  MAX_TITLE_LENGTH,
} from '../rules/limits';
import { SIDES } from './group';

export const START_FORMATS = ['one_tee', 'out_in', 'named_tees', 'shotgun'];

export const competitionSchema = object({
  name: createTextField(MAX_TITLE_LENGTH).required(REQUIRED),
  date: createDateField().required(REQUIRED),
  courseName: createTextField(),
  courseAddress: createTextField(),
  meetTime: createTimeField(),
  firstTeeTime: createTimeField(),
  teeIntervalMin: createIntegerField(1, MAX_TEE_INTERVAL_MIN).required(REQUIRED).default(8),
  startFormat: createEnumField(START_FORMATS),
  oneTeeSide: createEnumField(SIDES),
  teeNames: teeNamesField,
  currency: createEnumField(CURRENCIES),
  feeAmount: createAmountField(),
  // Null means feeAmount.
  golfOnlyFeeAmount: createAmountField(),
  partyOnlyFeeAmount: createAmountField(),
  playerLimit: createIntegerField(1, MAX_RECORD_COUNT),
  notes: createTextField(MAX_NOTE_LENGTH),
  replyDeadline: createDateField(),
  organizerName: createTextField(),
  organizerContact: createTextField(),
});

export const hasLateDeadline = ({ date, replyDeadline }) =>
  date !== null && replyDeadline !== null && replyDeadline > date;

/**
 * competitionSchema for a form, which refuses a reply deadline after the date. Stored data may have
 * one. A deadline that is still that of the edited `competition` passes with a new date, because it
 * then moves with that date.
 */
export const createCompetitionFormSchema = competition =>
  competitionSchema.shape({
    replyDeadline: createDateField().test(
      'deadline',
      { code: 'lateDeadline' },
      (replyDeadline, { parent }) =>
        !hasLateDeadline(parent) ||
        (replyDeadline === competition?.replyDeadline && parent.date !== competition.date),
    ),
  });

/** The field that Accounts writes. A negative value is a deficit. */
export const broughtForwardSchema = object({
  broughtForwardAmount: createAmountField(-MAX_AMOUNT).required(REQUIRED).default(0),
});

export const competitionTable = {
  name: 'competitions',
  key: 'id',
  order: ['date', 'createdAt'],
  schema: competitionSchema.concat(broughtForwardSchema).shape({
    id: idField,
    originId: idField,
    participantOrder: createEnumField(Object.keys(PARTICIPANT_ORDERS)),
    receptionOrder: createEnumField(['reading', 'start_time']),
    // The competition whose balance was brought forward. It may be deleted or on another phone.
    balanceSourceId: createTextField(),
    balanceSourceOriginId: createTextField(),
    // Its balance when last accepted or declined. That is in its currency, so it is never rescaled.
    acknowledgedSourceBalance: createIntegerField(Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER),
    createdAt: timestampField.required(),
    updatedAt: timestampField.required(),
  }),
};
