import { formatHandicap } from '../../domain/fields/fieldValues';
import { getGroupName } from '../core/labels';
import { selectGroupsByParticipantId, selectParticipantsById } from '../core/selectors';

export const formatMeanHandicap = mean => formatHandicap(Number(mean.toFixed(1)));

export const getPairName = (t, [first, second]) =>
  t('pairing.pair', { first: first.name, second: second.name });

/** Returns the reason for `conflict` (see findConflict), then a line for each rule and lock in it. */
export const describeConflict = (t, state, conflict) => {
  const getPlayer = id => selectParticipantsById(state).get(id);
  const getGroup = id => selectGroupsByParticipantId(state).get(id);
  const lockedIds = [...conflict.lockedPlayerIds].sort(
    (firstId, secondId) => getGroup(firstId).number - getGroup(secondId).number,
  );
  const describeRule = (kind, ids) =>
    t('pairing.ruleLine', {
      kind: t(`pairing.ruleKinds.${kind}`),
      pair: getPairName(t, ids.map(getPlayer)),
    });
  const describeLock = id =>
    t('pairing.lockLine', {
      group: getGroupName(t, getGroup(id)),
      name: getPlayer(id).name,
    });

  return [
    t(`pairing.conflictReasons.${conflict.reason}`),
    '',
    ...conflict.requiredPairs.map(ids => describeRule('together', ids)),
    ...conflict.forbiddenPairs.map(ids => describeRule('apart', ids)),
    ...lockedIds.map(describeLock),
  ].join('\n');
};
