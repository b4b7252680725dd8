// Converts competition data for the planners in pairing/. Their player ids are participant ids.
import { groupBy } from 'es-toolkit/array';
import { getRulePair } from '../records/pairRule';

export const getPlayerIds = sharedValue => sharedValue.playerIds;

export const listMemberIds = ({ groups, groupMembers }) => {
  const membersByGroupId = groupBy(groupMembers, member => member.groupId);
  return groups.map(({ id }) => (membersByGroupId[id] ?? []).map(member => member.participantId));
};

export const listConstraints = ({ pairRules, groupMembers }) => ({
  requiredPairs: pairRules.filter(rule => rule.kind === 'together').map(getRulePair),
  forbiddenPairs: pairRules.filter(rule => rule.kind === 'apart').map(getRulePair),
  lockedPlayerIds: groupMembers
    .filter(member => member.isLocked)
    .map(member => member.participantId),
});
