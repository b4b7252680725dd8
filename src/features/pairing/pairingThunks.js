import { sumBy } from 'es-toolkit/math';
import { checkObjectiveData, planArrangement } from '../../domain/groups/groupArrangement';
import { getRulePair } from '../../domain/records/pairRule';
import { createSaveThunk, createWriteThunk } from '../core/createWriteThunk';
import { describeError, logUnexpectedError } from '../core/errors';
import { getGroupName } from '../core/labels';
import { selectCompetitionData, selectParticipantsById } from '../core/selectors';
import { showToast } from '../core/toastSlice';
import { getPairName } from './pairingLabels';

/** More moves than this do not fit in a toast, which then counts the rest. */
const MAX_LISTED_MOVE_COUNT = 4;

export const setMemberLock = createWriteThunk('setMemberLock');
export const savePairRule = createSaveThunk('savePairRule', ({ t, parameters, state }) =>
  getPairName(
    t,
    getRulePair(parameters.values).map(id => selectParticipantsById(state).get(id)),
  ),
);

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
 * writes nothing. `customFields` replace the stored ones. Returns the results of planArrangement and
 * checkObjectiveData, an `errorMessage`, or null after a toast when there is no other. The result
 * also has `pastGroups`, which saves the next call reading them.
 */
export const proposeArrangement =
  ({ objective, customFields, rejectedArrangements = [], pastGroups }) =>
  (dispatch, getState, { repository, services, i18n }) => {
    const data = { ...selectCompetitionData(getState()), customFields };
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
      logUnexpectedError(services, 'proposeArrangement', error);
      return { errorMessage: describeError(i18n.t, error, 'common.couldNotLoad') };
    }

    const rejectedKeys = rejectedArrangements.map(getPartnersKey);
    if (proposal.arrangement && rejectedKeys.includes(getPartnersKey(proposal.arrangement))) {
      dispatch(showToast(i18n.t('pairing.noOtherArrangement')));
      return null;
    }
    return { ...proposal, ...checkObjectiveData(data, pastGroups), pastGroups };
  };
