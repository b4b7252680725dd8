// Compares two results of buildSnapshot. Groups and cars are compared in the same way, as records
// with a `number` and `people`.
import { differenceBy, groupBy, intersectionBy, unionBy, without } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object/pick';
import { indexBy } from '../../utils/collections';
import { toSearchKey } from '../../utils/text';
import { FEE_FIELDS, getStandardFee } from '../accounts/fees';
import { getFirstStartTime } from '../groups/firstStart';
import { includesGolf } from '../participants/attendance';
import { SENT_DETAIL_FIELDS, SENT_SECTIONS } from '../records/sentSnapshot';
import { expandCars, getComparedCarValues } from './carSnapshot';
import { attachPeople, toPeopleKey } from './snapshotPeople';

/** The group on hole 7 still starts first when a second group turns its label into "7A". */
const toTeeKey = ({ holeLabel, side }) => holeLabel?.replace('A', '') ?? side;

/** Has the fee that applies to each participation. A new currency is a change only with a fee. */
const getComparedDetails = details => {
  const fees = Object.entries(FEE_FIELDS).map(([participation, field]) => {
    const amount = getStandardFee(details, { participation });
    return [field, amount && `${amount} ${details.currency}`];
  });
  return { ...details, ...Object.fromEntries(fees) };
};

const getComparedGroupValues = group => ({
  number: group.number,
  start: [group.startTime, toTeeKey(group)].join(),
  players: toPeopleKey(group.people),
});

/** Ignores white space, letter case and character width. */
const isSameValue = (first, second) =>
  first === second || toSearchKey(String(first ?? '')) === toSearchKey(String(second ?? ''));

const listChangedFields = (before, after, fields = Object.keys(after)) =>
  fields.filter(field => !isSameValue(before[field], after[field]));

/** A fee that neither side sets only follows feeAmount, so it is no change of its own. */
const listChangedDetails = (before, after) =>
  listChangedFields(
    getComparedDetails(before),
    getComparedDetails(after),
    SENT_DETAIL_FIELDS.filter(field => before[field] !== null || after[field] !== null),
  );

/** Messages state when the first group starts, which a new firstTeeTime alone does not change. */
const getStatedDetails = ({ details, groups }) => ({
  ...details,
  firstTeeTime: getFirstStartTime(details, groups),
});

const expandGroups = ({ groups, players }) => attachPeople(groups, players, 'groupNumber');

/**
 * Returns a `{ before, after }` for each record, with null on the side where it is absent. Records
 * match by their people first, so that a renumbered group is not reported as new players.
 */
const matchRecords = (sentRecords, currentRecords) => {
  const unmatchedRecords = new Set(currentRecords);
  const pairs = sentRecords.map(before => ({ before, after: null }));
  for (const getKey of [record => toPeopleKey(record.people), record => record.number]) {
    const candidatesByKey = groupBy([...unmatchedRecords], getKey);
    for (const pair of pairs) {
      pair.after ??= candidatesByKey[getKey(pair.before)]?.[0] ?? null;
      unmatchedRecords.delete(pair.after);
    }
  }
  return [...pairs, ...Array.from(unmatchedRecords, after => ({ before: null, after }))];
};

const listRecordChanges = (sentRecords, currentRecords, getComparedValues) =>
  matchRecords(sentRecords, currentRecords)
    .map(({ before, after }) => ({
      before,
      after,
      changedFields:
        before && after
          ? listChangedFields(getComparedValues(before), getComparedValues(after))
          : [],
    }))
    .filter(({ before, after, changedFields }) => !before || !after || changedFields.length > 0);

/** Whether `playersByPersonId` has `player` under the same name. */
export const includesPlayer = (playersByPersonId, { personId, name }) =>
  isSameValue(playersByPersonId.get(personId)?.name, name);

const compareDetails = (sent, current) => {
  const before = {
    ...getStatedDetails(sent.details),
    ...pick(sent.fee.details, [...Object.values(FEE_FIELDS), 'currency']),
    notes: sent.notes.details.notes,
    organizerContact: sent.signature.details.organizerContact,
  };
  const after = getStatedDetails(current);
  const changedFields = listChangedDetails(before, after);
  // Players who received the groups with the details go by the time of their own group.
  const isFirstStartInGroups =
    sent.groups === sent.details &&
    sent.details.details.firstTeeTime === current.details.firstTeeTime;
  return {
    before,
    after,
    changedFields: isFirstStartInGroups ? without(changedFields, 'firstTeeTime') : changedFields,
  };
};

const listSwitchedPlayers = (sent, current) => {
  const sentPlayers = indexBy(sent.players, 'personId');
  return current.players.filter(
    ({ personId, participation }) =>
      sentPlayers.has(personId) && sentPlayers.get(personId).participation !== participation,
  );
};

const getPersonId = player => player.personId;

/**
 * `sentBySection` maps each section that was sent to the snapshot that it was sent from. Returns
 * null when nothing in them that concerns a recipient differs in the snapshot `current`. Otherwise
 * `details`, and each entry of `groups` and `cars`, is `{ before, after, changedFields }`,
 * `affectedPersonIds` holds the players still attending whom a change concerns, and
 * `switchedPlayers` have another participation. A snapshot's players include party-only guests.
 *
 * A changed name can be a spelling correction or another person. It is reported as a change to
 * the player's group and car, and not as a withdrawal, which would be wrong for a correction.
 */
export const compareSnapshots = (sentBySection, current) => {
  const sent = Object.fromEntries(
    SENT_SECTIONS.map(section => [section, sentBySection[section] ?? current]),
  );
  const currentPlayers = indexBy(current.players, 'personId');
  const markFormerPlayers = snapshot => ({
    ...snapshot,
    players: snapshot.players.map(player =>
      includesPlayer(currentPlayers, player)
        ? player
        : { ...player, personId: `former:${player.personId}` },
    ),
  });

  const details = compareDetails(sent, current);
  const compareRecords = (snapshot, expandRecords, getComparedValues) =>
    snapshot === current
      ? []
      : listRecordChanges(
          expandRecords(markFormerPlayers(snapshot)),
          expandRecords(current),
          getComparedValues,
        );
  const groups = compareRecords(sent.groups, expandGroups, getComparedGroupValues);
  const cars = compareRecords(sent.cars, expandCars, getComparedCarValues);
  const switchedPlayers = listSwitchedPlayers(sent.headCounts, current);
  if ([details.changedFields, groups, cars, switchedPlayers].flat().length === 0) {
    return null;
  }

  const involvedPlayers = [
    ...(details.changedFields.length > 0 ? current.players : switchedPlayers),
    ...[...groups, ...cars].flatMap(({ before, after }) => [
      ...(before?.people ?? []),
      ...(after?.people ?? []),
    ]),
  ];
  const sentMembers = sent.groups.players.filter(player => player.groupNumber !== null);
  const sentOccupants = sent.cars.players.filter(player => player.carNumber !== null);
  const listReleasedPlayers = (sentPlayers, numberField) =>
    intersectionBy(current.players, sentPlayers, getPersonId).filter(
      player => player[numberField] === null,
    );

  return {
    details,
    groups,
    cars,
    withdrawnPlayers: unionBy(sentMembers, sentOccupants, getPersonId).filter(
      player => !currentPlayers.has(player.personId),
    ),
    joinedPlayers: differenceBy(current.players, sent.groups.players, getPersonId),
    switchedPlayers,
    ungroupedPlayers: listReleasedPlayers(sentMembers, 'groupNumber').filter(includesGolf),
    unseatedPlayers: listReleasedPlayers(sentOccupants, 'carNumber'),
    affectedPersonIds: new Set(
      involvedPlayers.map(getPersonId).filter(id => currentPlayers.has(id)),
    ),
  };
};
