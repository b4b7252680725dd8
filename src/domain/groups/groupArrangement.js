// Applies the planners in pairing/ to competition data. Their player ids are participant ids.
// An "arrangement" is a list of groups, each with its `number` and `memberIds`.
import { groupBy } from 'es-toolkit/array';
import { indexBy } from '../../utils/collections';
import { filterPairs } from '../pairing/pairs';
import { planEvenOut } from '../pairing/planEvenOut';
import { planGroups } from '../pairing/planGroups';
import { summarizeGroups } from '../pairing/summarizeGroups';
import { playsGolf } from '../participants/attendance';
import { getRulePair } from '../records/pairRule';
import { buildGroupViews } from './groupViews';
import { planNewGroups } from './startTimes';

const listMemberIds = ({ groups, groupMembers }) => {
  const membersByGroupId = groupBy(groupMembers, member => member.groupId);
  return groups.map(({ id }) => (membersByGroupId[id] ?? []).map(member => member.participantId));
};

const listConstraints = ({ pairRules, groupMembers }) => ({
  requiredPairs: pairRules.filter(rule => rule.kind === 'together').map(getRulePair),
  forbiddenPairs: pairRules.filter(rule => rule.kind === 'apart').map(getRulePair),
  lockedPlayerIds: groupMembers
    .filter(member => member.isLocked)
    .map(member => member.participantId),
});

/**
 * Returns the moves, `{ participantId, fromGroup, toGroup }` with group records, that repair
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

/** Returns every existing and new group in number order, with its members in `plan` (planGroups). */
const toArrangement = (data, plan) => {
  const memberIdsByIndex = new Map(
    plan.existingGroupIndexes.map((groupIndex, index) => [groupIndex, plan.groups[index]]),
  );
  const existingGroups = data.groups.map((group, groupIndex) => ({
    ...group,
    memberIds: memberIdsByIndex.get(groupIndex) ?? [],
  }));
  const newMemberIds = plan.groups.filter((_, index) => plan.existingGroupIndexes[index] === null);
  const newGroups = planNewGroups(data, newMemberIds.length).map((group, index) => ({
    ...group,
    id: `new:${group.number}`,
    memberIds: newMemberIds[index],
  }));
  return [...existingGroups, ...newGroups].sort((first, second) => first.number - second.number);
};

/**
 * Plans groups for everyone attending, without changing `data`. The options are those of
 * planGroups. Existing groups keep their number and start, which are booked with the course, even
 * when no player is left for them.
 *
 * @returns {{ arrangement: ?object[], conflict: ?object }} One of them is null. Each group of
 *   `arrangement` also has the fields of buildGroupViews and summarizeGroups.
 */
export const planArrangement = (data, { pastGroups, objective, seed, rejectedArrangements }) => {
  const players = data.participants.filter(playsGolf);
  const constraints = listConstraints(data);
  const plan = planGroups({
    players,
    pastGroups,
    objective,
    seed,
    rejectedArrangements,
    existingGroups: listMemberIds(data),
    ...constraints,
  });
  if (plan.conflict) {
    return { arrangement: null, conflict: plan.conflict };
  }

  const groups = toArrangement(data, plan);
  const lockedIds = new Set(constraints.lockedPlayerIds);
  const groupMembers = groups.flatMap(({ id: groupId, memberIds }) =>
    memberIds.map(id => ({ groupId, participantId: id, isLocked: lockedIds.has(id) })),
  );
  const summaries = summarizeGroups({
    groups: groups.map(group => group.memberIds),
    players,
    pastGroups,
  });
  // A pair that is kept together meets again on purpose, so it is not reported as a repeat.
  const isRequiredPair = ({ playerIds }) =>
    constraints.requiredPairs.some(pair => pair.every(id => playerIds.includes(id)));
  const arrangement = buildGroupViews({ ...data, groups, groupMembers }).map((view, index) => ({
    ...view,
    meanHandicap: summaries[index].meanHandicap,
    repeatedPairs: summaries[index].repeatedPairs.filter(pair => !isRequiredPair(pair)),
  }));
  return { arrangement, conflict: null };
};

/** Whether `arrangement` has each attending player once, and breaks no pair rule or lock. */
export const isValidArrangement = (data, arrangement) => {
  const entries = arrangement.flatMap(({ number, memberIds }) => memberIds.map(id => [id, number]));
  const numbersById = new Map(entries);
  const players = data.participants.filter(playsGolf);
  const groupsById = indexBy(data.groups, 'id');
  const { requiredPairs, forbiddenPairs } = listConstraints(data);
  const isTogether = ([firstId, secondId]) =>
    numbersById.get(firstId) === numbersById.get(secondId);
  const keepsGroup = ({ participantId, groupId }) =>
    numbersById.get(participantId) === groupsById.get(groupId).number;

  return (
    entries.length === players.length &&
    players.every(player => numbersById.has(player.id)) &&
    filterPairs(requiredPairs, numbersById).every(isTogether) &&
    !filterPairs(forbiddenPairs, numbersById).some(isTogether) &&
    data.groupMembers.filter(member => member.isLocked).every(keepsGroup)
  );
};
