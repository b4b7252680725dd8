import { createSelector } from '@reduxjs/toolkit';
import { getCompetitionStartTime } from '../../domain/groups/firstStart';
import { listSmallGroupWarnings, listStartWarnings } from '../../domain/groups/groupWarnings';
import { listBrokenPairRules, listTeams } from '../../domain/pairing/groupingRules';
import { listCountWarnings, listRecordWarnings } from '../../domain/warnings/warnings';
import { createListSelector } from '../core/createListSelector';
import {
  selectCompetition,
  selectCustomFields,
  selectGroupMembers,
  selectGroups,
  selectGroupsByParticipantId,
  selectParticipants,
  selectUngroupedPlayers,
} from '../core/selectors';
import { selectPairRules, selectPairRuleViews } from '../pairing/pairingSelectors';

export const selectIsLocked = (state, participantId) =>
  selectGroupsByParticipantId(state).get(participantId)?.lockedIds.includes(participantId) ?? false;

/** Keeps its identity through an edit of a participant that changes no team. */
const selectTeams = createListSelector(
  [selectParticipants, selectCustomFields],
  (participants, customFields) =>
    listTeams({ participants, customFields }).map(team => ({ ...team, id: team.value })),
);

export const selectSmallGroupWarnings = createListSelector(
  [selectGroups, selectGroupMembers, selectPairRules, selectTeams],
  (groups, groupMembers, pairRules, teams) =>
    listSmallGroupWarnings({ groups, groupMembers, pairRules, teams }),
);

const selectUngroupedWarnings = createListSelector(
  [state => (selectGroups(state).length > 0 ? selectUngroupedPlayers(state).length : 0)],
  count => listCountWarnings('ungroupedPlayers', count),
);

const selectBrokenRuleWarnings = createListSelector(
  [selectPairRuleViews, selectGroupMembers],
  (pairRules, groupMembers) =>
    listRecordWarnings('brokenRule', listBrokenPairRules({ pairRules, groupMembers })),
);

const selectStartWarnings = createListSelector(
  [selectCompetition, selectGroups],
  (competition, groups) => (competition === null ? [] : listStartWarnings(competition, groups)),
);

export const selectGroupWarnings = createListSelector(
  [
    selectSmallGroupWarnings,
    selectUngroupedWarnings,
    selectBrokenRuleWarnings,
    selectStartWarnings,
  ],
  (...warningLists) => warningLists.flat(),
);

/** The id of the first group that Even out would repair, if any. */
export const selectFirstSmallGroupId = state => selectSmallGroupWarnings(state)[0]?.record.id;

export const selectFirstStartTime = createSelector(
  [selectCompetition, selectGroups, selectGroupMembers],
  (competition, groups, groupMembers) =>
    competition && getCompetitionStartTime({ competition, groups, groupMembers }),
);
