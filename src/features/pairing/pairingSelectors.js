import { listSharedValues } from '../../domain/pairing/groupingRules';
import { getRulePair } from '../../domain/records/pairRule';
import { createListSelector } from '../core/createListSelector';
import {
  selectCompetitionData,
  selectCustomFields,
  selectParticipants,
  selectParticipantsById,
} from '../core/selectors';

export const selectPairRules = state => selectCompetitionData(state).pairRules;

/** The custom fields that can affect an arrangement, or that did when one was last applied. */
export const selectGroupingFields = createListSelector(
  [selectCustomFields, selectParticipants],
  (fields, participants) =>
    fields.filter(
      field => field.groupingRule !== 'none' || listSharedValues(participants, field).length > 0,
    ),
);

/** Each rule with its two `players`. */
export const selectPairRuleViews = createListSelector(
  [selectPairRules, selectParticipantsById],
  (rules, participantsById) =>
    rules.map(rule => ({
      ...rule,
      players: getRulePair(rule).map(id => participantsById.get(id)),
    })),
);
