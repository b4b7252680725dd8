import { difference, isSubset, union } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object/pick';
import { listHiddenSections } from '../records/hiddenSection';
import { SENT_SECTIONS } from '../records/sentSnapshot';
import { buildSnapshot } from './sentSnapshot';
import { indexBySection, isAddressedTo, parseVersion } from './sentVersions';
import { compareSnapshots, includesPlayer } from './snapshotChanges';

const affectsPlayer = (sentBySection, snapshot, { personId }) =>
  Boolean(compareSnapshots(sentBySection, snapshot)?.affectedPersonIds.has(personId));

/**
 * Compares the confirmed `versions` with the snapshot `current`, and returns:
 *
 * - `announcedSections`: the sections that the players have received. No other is compared.
 * - `newcomerIds`: the personId of each player who does not hold what the others hold, such as a
 *   substitute. A change notice would mislead them, so it does not go to them.
 * - `uninformedPlayers`: the newcomers who have not received the current details either.
 * - `changes`: the result of compareSnapshots.
 */
export const getSendStatus = (versions, current) => {
  const confirmedVersions = versions.filter(version => version.isConfirmed);
  const announced = indexBySection(
    confirmedVersions.filter(version => isAddressedTo(version, null)),
  );
  const announcedSections = Object.keys(announced);

  const indexReceivedVersions = player =>
    indexBySection(
      confirmedVersions.filter(
        version =>
          isAddressedTo(version, player.personId) &&
          includesPlayer(version.playersByPersonId, player),
      ),
    );

  const isNewcomer = player => {
    const received = indexReceivedVersions(player);
    return announcedSections
      .filter(section => received[section] !== announced[section])
      .some(
        section =>
          !received[section] ||
          affectsPlayer(pick(announced, [section]), received[section], player),
      );
  };

  const isUninformed = player => {
    const received = indexReceivedVersions(player);
    return (
      !isSubset(Object.keys(received), announcedSections) ||
      affectsPlayer(received, current, player)
    );
  };

  const newcomers = current.players.filter(isNewcomer);
  return {
    announcedSections,
    newcomerIds: newcomers.map(player => player.personId),
    uninformedPlayers: newcomers.filter(isUninformed),
    changes: compareSnapshots(announced, current),
  };
};

/** A newcomer is told where and when to arrive, and whatever else the others have been told. */
export const listPersonalSections = announcedSections =>
  union(['details', 'signature'], announcedSections);

/** Returns what `messageType` says about competition `data`, for sentSnapshots.content. */
export const buildVersionContent = (data, messageType) => {
  const snapshot = buildSnapshot(data);
  if (messageType === 'final_details') {
    const sections = difference(SENT_SECTIONS, listHiddenSections(data, messageType));
    return { ...snapshot, sections, newcomerIds: [] };
  }
  const { announcedSections, newcomerIds } = getSendStatus(
    data.sentSnapshots.map(parseVersion),
    snapshot,
  );
  return messageType === 'change_notice'
    ? { ...snapshot, sections: announcedSections, newcomerIds }
    : { ...snapshot, sections: listPersonalSections(announcedSections), newcomerIds: [] };
};
