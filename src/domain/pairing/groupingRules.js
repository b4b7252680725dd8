// Reads what the organiser asked of the groups from competition data: pair rules and custom fields.
import { indexBy } from '../../utils/collections';
import { playsGolf } from '../participants/attendance';
import { groupByCustomValue } from '../participants/customValues';
import { getRulePair } from '../records/pairRule';

/** Returns `{ value, playerIds }` for each value of `field` that two or more players have. */
export const listSharedValues = (participants, field) =>
  groupByCustomValue(participants.filter(playsGolf), field)
    .map(({ value, participants: players }) => ({ value, playerIds: players.map(({ id }) => id) }))
    .filter(({ playerIds }) => playerIds.length > 1);

/** Lists the shared values of the field that is kept together. A player has at most one team. */
export const listTeams = ({ participants, customFields }) => {
  const teamField = customFields.find(field => field.groupingRule === 'together');
  return teamField ? listSharedValues(participants, teamField) : [];
};

/** Lists the shared values of every field that is spread out. */
export const listCategories = ({ participants, customFields }) =>
  customFields
    .filter(field => field.groupingRule === 'spread')
    .flatMap(field => listSharedValues(participants, field));

/** Returns `customFields` with `groupingRule` on exactly those whose id is in `fieldIds`. */
export const assignGroupingRule = (customFields, groupingRule, fieldIds) =>
  customFields.map(field => {
    if (fieldIds.includes(field.id)) {
      return { ...field, groupingRule };
    }
    return field.groupingRule === groupingRule ? { ...field, groupingRule: 'none' } : field;
  });

/** Lists the `pairRules` that `groupMembers` break. Both players must have a group. */
export const listBrokenPairRules = ({ pairRules, groupMembers }) => {
  const membersById = indexBy(groupMembers, 'participantId');
  return pairRules.filter(rule => {
    const [first, second] = getRulePair(rule).map(id => membersById.get(id));
    if (!first || !second) {
      return false;
    }
    const isTogether = first.groupId === second.groupId;
    return rule.kind === 'together' ? !isTogether : isTogether;
  });
};
