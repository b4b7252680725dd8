// Applies planGroups to competition data.
// An "arrangement" is a list of groups, each with its `number` and `memberIds`.
import { difference, sortBy, uniq, zip } from 'es-toolkit/array';
import { indexBy } from '../../utils/collections';
import { listBrokenPairRules, listCategories, listTeams } from '../pairing/groupingRules';
import { planGroups } from '../pairing/planGroups';
import { listHandicaps } from '../pairing/playerTables';
import { summarizeGroups } from '../pairing/summarizeGroups';
import { mapGroupIndexes } from '../pairing/units';
import { playsGolf } from '../participants/attendance';
import { GROUP_CAPACITY } from '../rules/limits';
import { buildGroupViews } from './groupViews';
import { getPlayerIds, listConstraints, listMemberIds } from './plannerInputs';
import { sortByTeeAndTime } from './startingOrder';
import { planNewGroups } from './startTimes';

/** Returns the existing groups, and a new one for each other of `groupNumbers`, in number order. */
const listPlannedGroups = (data, groupNumbers) => {
  const newNumbers = difference(
    groupNumbers,
    data.groups.map(group => group.number),
  );
  const newGroups = planNewGroups(data, newNumbers.length).map(group => ({
    ...group,
    id: `new:${group.number}`,
    isNew: true,
  }));
  return sortBy([...data.groups, ...newGroups], ['number']);
};

/** For numberGroups. Any two groups on one tee are closer than groups on different tees. */
const mapStartPositions = (data, groupNumbers) => {
  const views = buildGroupViews({ ...data, groups: listPlannedGroups(data, groupNumbers) });
  return new Map(
    sortByTeeAndTime(views).map((view, index) => [
      view.number,
      view.teeIndex * views.length + index,
    ]),
  );
};

/** Returns a view of every existing and new group in number order, with its members in `plan`. */
const buildPlannedViews = (data, plan, lockedPlayerIds) => {
  const memberIdsByNumber = new Map(zip(plan.groupNumbers, plan.groups));
  const groups = listPlannedGroups(data, plan.groupNumbers).map(group => ({
    ...group,
    memberIds: memberIdsByNumber.get(group.number) ?? [],
  }));
  const lockedIds = new Set(lockedPlayerIds);
  const groupMembers = groups.flatMap(({ id: groupId, memberIds }) =>
    memberIds.map(id => ({ groupId, participantId: id, isLocked: lockedIds.has(id) })),
  );
  return buildGroupViews({ ...data, groups, groupMembers });
};

/** Players within one of `togetherLists` meet again on purpose, so they are not a repeat. */
const addSummaries = (views, pastGroups, togetherLists) => {
  const isIntended = ({ playerIds }) =>
    togetherLists.some(ids => playerIds.every(id => ids.includes(id)));
  return summarizeGroups(
    views.map(view => view.members),
    pastGroups,
  ).map((summary, index) => ({
    ...views[index],
    ...summary,
    repeatedPairs: summary.repeatedPairs.filter(pair => !isIntended(pair)),
  }));
};

/** Lists the values of the `teams` that are in more of `groups` than their size requires. */
const listSplitTeamNames = (teams, groups) => {
  const groupIndexById = mapGroupIndexes(groups);
  const countGroups = playerIds => uniq(playerIds.map(id => groupIndexById.get(id))).length;
  return teams
    .filter(
      ({ playerIds }) => countGroups(playerIds) > Math.ceil(playerIds.length / GROUP_CAPACITY),
    )
    .map(team => team.value);
};

/**
 * Plans groups for everyone who plays, without changing `data`. The options are those of
 * planGroups. Existing groups keep their number and start, which are booked with the course, even
 * when no player is left for them.
 *
 * @returns {{ arrangement: object[], splitTeamNames: string[] } | { conflict: object }} Each group
 *   of `arrangement` also has the fields of buildGroupViews and summarizeGroups, and `isNew` when it
 *   does not exist yet.
 */
export const planArrangement = (
  data,
  { pastGroups = [], objective, seed, rejectedArrangements },
) => {
  const constraints = listConstraints(data);
  const teams = listTeams(data);
  const plan = planGroups({
    players: data.participants.filter(playsGolf),
    pastGroups,
    objective,
    seed,
    rejectedArrangements,
    teams: teams.map(getPlayerIds),
    categories: listCategories(data).map(getPlayerIds),
    existingGroups: listMemberIds(data),
    existingNumbers: data.groups.map(group => group.number),
    mapPositions: groupNumbers => mapStartPositions(data, groupNumbers),
    ...constraints,
  });
  if (plan.conflict) {
    return { conflict: plan.conflict };
  }

  const views = buildPlannedViews(data, plan, constraints.lockedPlayerIds);
  const smallTeams = teams.map(getPlayerIds).filter(ids => ids.length <= GROUP_CAPACITY);
  return {
    arrangement: addSummaries(views, pastGroups, [...constraints.requiredPairs, ...smallTeams]),
    splitTeamNames: listSplitTeamNames(teams, plan.groups),
  };
};

/** Returns whether any two players have met, and whether any two handicaps differ. */
export const checkObjectiveData = ({ participants }, pastGroups) => {
  const players = participants.filter(playsGolf);
  const playersById = indexBy(players, 'id');
  return {
    hasHistory: pastGroups.some(ids => ids.filter(id => playersById.has(id)).length > 1),
    hasHandicaps: uniq(listHandicaps(players)).length > 1,
  };
};

/** Whether `arrangement` has each player once, and breaks no pair rule or lock. */
export const isValidArrangement = (data, arrangement) => {
  // A new group has no id yet, so its number identifies every group here.
  const groupMembers = arrangement.flatMap(({ number, memberIds }) =>
    memberIds.map(participantId => ({ participantId, groupId: number })),
  );
  const membersById = indexBy(groupMembers, 'participantId');
  const players = data.participants.filter(playsGolf);
  const groupsById = indexBy(data.groups, 'id');
  const keepsGroup = ({ participantId, groupId }) =>
    membersById.get(participantId).groupId === groupsById.get(groupId).number;

  return (
    groupMembers.length === players.length &&
    players.every(player => membersById.has(player.id)) &&
    listBrokenPairRules({ pairRules: data.pairRules, groupMembers }).length === 0 &&
    data.groupMembers.filter(member => member.isLocked).every(keepsGroup)
  );
};
