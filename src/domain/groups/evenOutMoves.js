import { listTeams } from '../pairing/groupingRules';
import { planEvenOut } from '../pairing/planEvenOut';
import { getPlayerIds, listConstraints, listMemberIds } from './plannerInputs';

/**
 * Returns the moves, `{ participantId, fromGroup, toGroup }` with group records, that repair the
 * groups of one or two players. The list is empty when nothing can be repaired. `teams` is a result
 * of listTeams.
 */
export const planTeamEvenOut = ({ groups, groupMembers, pairRules, teams }) =>
  planEvenOut({
    groups: listMemberIds({ groups, groupMembers }),
    teams: teams.map(getPlayerIds),
    ...listConstraints({ pairRules, groupMembers }),
  }).map(({ playerId, fromGroupIndex, toGroupIndex }) => ({
    participantId: playerId,
    fromGroup: groups[fromGroupIndex],
    toGroup: groups[toGroupIndex],
  }));

export const planCompetitionEvenOut = data => planTeamEvenOut({ ...data, teams: listTeams(data) });
