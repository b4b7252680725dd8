// A "version" is a record of sentSnapshots, as parseVersion returns it. Lists of versions are in the
// order of sending, and a later version replaces only the sections that it includes.
import { isSubset, uniq } from 'es-toolkit/array';
import { indexBy } from '../../utils/collections';
import { compareSnapshots } from './snapshotChanges';

export const parseVersion = ({ content, ...record }) => {
  const snapshot = JSON.parse(content);
  return { ...record, ...snapshot, playersByPersonId: indexBy(snapshot.players, 'personId') };
};

/** Whether `version` went to `personId`. A null `personId` stands for the players as a whole. */
export const isAddressedTo = (version, personId) =>
  version.recipientPersonId === personId ||
  (version.recipientPersonId === null &&
    version.playersByPersonId.has(personId) &&
    !version.newcomerIds.includes(personId));

/** Maps each section to the last of `versions` that includes it. */
export const indexBySection = versions =>
  Object.fromEntries(
    versions.flatMap(version => version.sections.map(section => [section, version])),
  );

/** Whether a section of `version` differs from the snapshot `current`. */
export const isOutdated = (version, current) =>
  compareSnapshots(indexBySection([version]), current) !== null;

/** Lists the `versions` whose every section a later confirmed one replaced for the same people. */
export const listSupersededVersions = versions => {
  const personIds = uniq(versions.map(version => version.recipientPersonId));
  const listLaterSections = (index, personId) =>
    versions
      .slice(index + 1)
      .filter(version => version.isConfirmed && isAddressedTo(version, personId))
      .flatMap(version => version.sections);

  return versions.filter((version, index) =>
    personIds
      .filter(personId => isAddressedTo(version, personId))
      .every(personId => isSubset(listLaterSections(index, personId), version.sections)),
  );
};
