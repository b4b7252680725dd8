import { object } from 'yup';
import {
  createEnumField,
  createTextField,
  idField,
  REQUIRED,
  sortOrderField,
} from '../fields/fieldSchemas';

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

export const getRulePair = rule => [rule.firstParticipantId, rule.secondParticipantId];

export const pairRuleTable = {
  name: 'pairRules',
  key: 'id',
  order: ['sortOrder'],
  schema: pairRuleSchema.shape({ id: idField, sortOrder: sortOrderField }),
  links: { firstParticipantId: 'participants', secondParticipantId: 'participants' },
  duplicateRecord: rule => rule,
};
