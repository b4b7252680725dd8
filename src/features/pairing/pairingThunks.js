import { sumBy } from 'es-toolkit/math';
import { planArrangement } from '../../domain/groups/groupArrangement';
import { createWriteThunk } from '../core/createWriteThunk';
import { getGroupName } from '../core/labels';
import { selectCompetitionData, selectParticipantsById } from '../core/selectors';
import { showErrorToast, showToast } from '../core/toastSlice';

/** More moves than this do not fit in a toast, which then counts the rest. */
const MAX_LISTED_MOVE_COUNT = 4;

export const setMemberLock = createWriteThunk('setMemberLock');
export const savePairRule = createWriteThunk('savePairRule');

export const deletePairRule = createWriteThunk('deletePairRule', {
  isUndoable: true,
  getMessage: ({ t }) => t('pairing.ruleDeleted'),
});

export const applyArrangement = createWriteThunk('applyArrangement', {
  isUndoable: true,
  getMessage: ({ t, parameters: { arrangement } }) =>
    t('pairing.arranged', { count: sumBy(arrangement, group => group.memberIds.length) }),
});

export const evenOutGroups = createWriteThunk('evenOutGroups', {
  isUndoable: true,
  getMessage: ({ t, formatList, result: moves, previousState }) => {
    if (moves.length === 0) {
      return t('pairing.nothingToEvenOut');
    }
    const participantsById = selectParticipantsById(previousState);
    const descriptions = moves.slice(0, MAX_LISTED_MOVE_COUNT).map(({ participantId, toGroup }) =>
      t('pairing.move', {
        name: participantsById.get(participantId).name,
        group: getGroupName(t, toGroup),
      }),
    );
    const unlistedCount = moves.length - descriptions.length;
    return t(unlistedCount === 0 ? 'pairing.moved' : 'pairing.movedAndMore', {
      moves: formatList(descriptions),
      unlistedCount,
    });
  },
});

const listOccupiedGroups = arrangement =>
  arrangement.map(group => group.memberIds).filter(memberIds => memberIds.length > 0);

/** Equal for two arrangements in which everyone has the same partners. */
const getPartnersKey = arrangement => listOccupiedGroups(arrangement).map(String).sort().join(';');

/**
 * Plans an arrangement of the open competition that is not one of `rejectedArrangements`, and
 * writes nothing. Returns the result of planArrangement, or null after a toast that says why there
 * is none. The result also has `pastGroups`; passing those to the next call saves reading them again.
 */
export const proposeArrangement =
  ({ objective, rejectedArrangements = [], pastGroups }) =>
  (dispatch, getState, { repository, i18n }) => {
    const data = selectCompetitionData(getState());
    let proposal;
    try {
      pastGroups ??= repository.listPastGroups({ competitionId: data.competition.id });
      proposal = planArrangement(data, {
        pastGroups,
        objective,
        seed: rejectedArrangements.length,
        rejectedArrangements: rejectedArrangements.map(listOccupiedGroups),
      });
    } catch (error) {
      dispatch(showErrorToast('proposeArrangement', error, 'common.couldNotLoad'));
      return null;
    }

    const rejectedKeys = rejectedArrangements.map(getPartnersKey);
    if (proposal.arrangement && rejectedKeys.includes(getPartnersKey(proposal.arrangement))) {
      dispatch(showToast(i18n.t('pairing.noOtherArrangement')));
      return null;
    }
    return { ...proposal, pastGroups };
  };
