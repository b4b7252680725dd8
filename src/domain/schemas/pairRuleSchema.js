import { object } from 'yup';
import { createEnumField, createTextField, REQUIRED } from '../fields/fieldSchemas';

export const PAIR_RULE_KINDS = ['together', 'apart'];

export const pairRuleSchema = object({
  kind: createEnumField(PAIR_RULE_KINDS),
  firstParticipantId: createTextField().required(REQUIRED),
  secondParticipantId: createTextField()
    .required(REQUIRED)
    .test(
      'distinct',
      { code: 'samePlayer' },
      (id, { parent }) => id === null || id !== parent.firstParticipantId,
    ),
});
