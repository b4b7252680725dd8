// Applies the planners in pairing/ to competition data. Their player ids are participant ids.
import { groupBy } from '../utils/collections';
import { planEvenOut } from './pairing/planEvenOut';

const listMemberIds = ({ groups, groupMembers }) => {
  const membersByGroupId = groupBy(groupMembers, member => member.groupId);
  return groups.map(({ id }) =>
    (membersByGroupId.get(id) ?? []).map(member => member.participantId),
  );
};

export const getRulePair = rule => [rule.firstParticipantId, rule.secondParticipantId];

const listConstraints = ({ pairRules, groupMembers }) => ({
  requiredPairs: pairRules.filter(rule => rule.kind === 'together').map(getRulePair),
  forbiddenPairs: pairRules.filter(rule => rule.kind === 'apart').map(getRulePair),
  lockedPlayerIds: groupMembers
    .filter(member => member.isLocked)
    .map(member => member.participantId),
});

/**
 * Returns the fewest moves, `{ participantId, fromGroup, toGroup }` with group records, that repair
 * the groups of one or two players. The list is empty when nothing can be repaired.
 */
export const planCompetitionEvenOut = ({ groups, groupMembers, pairRules }) =>
  planEvenOut({
    groups: listMemberIds({ groups, groupMembers }),
    ...listConstraints({ pairRules, groupMembers }),
  }).map(({ playerId, fromGroupIndex, toGroupIndex }) => ({
    participantId: playerId,
    fromGroup: groups[fromGroupIndex],
    toGroup: groups[toGroupIndex],
  }));
