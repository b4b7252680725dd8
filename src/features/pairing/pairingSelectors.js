import { getRulePair } from '../../domain/records/pairRule';
import { createListSelector } from '../core/createListSelector';
import { selectCompetitionData, selectParticipantsById } from '../core/selectors';

export const selectPairRules = state => selectCompetitionData(state).pairRules;

/** Each rule with its two `players`. */
export const selectPairRuleViews = createListSelector(
  [selectPairRules, selectParticipantsById],
  (rules, participantsById) =>
    rules.map(rule => ({
      ...rule,
      players: getRulePair(rule).map(id => participantsById.get(id)),
    })),
);
