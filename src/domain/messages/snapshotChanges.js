// Compares two results of buildSnapshot. Groups and cars are compared in the same way, as records
// with a `number` and `people`.
import { difference, groupBy, intersection } from 'es-toolkit/array';
import { indexBy } from '../../utils/collections';
import { toSearchKey } from '../../utils/text';
import { FEE_FIELDS, getStandardFee } from '../accounts/fees';
import { getFirstStartTime } from '../groups/firstStart';
import { includesGolf } from '../participants/attendance';
import { SENT_DETAIL_FIELDS } from '../records/sentSnapshot';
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

const isAssigned = player => player.groupNumber !== null || player.carNumber !== null;

/** Whether `playersByPersonId` has `player` under the same name. */
const includesPlayer = (playersByPersonId, { personId, name }) =>
  isSameValue(playersByPersonId.get(personId)?.name, name);

/**
 * Returns null when nothing that concerns a player differs between the snapshots `sent` and
 * `current`. Otherwise `details`, and each entry of `groups` and `cars`, is
 * `{ before, after, changedFields }`, `affectedPersonIds` holds the players still attending whom a
 * change concerns, `uninformedPlayers` are those whom `sent` does not name, and `switchedPlayers`
 * have another participation than in `sent`. A snapshot's players include party-only guests.
 *
 * A changed name can be a spelling correction or another person. It is reported as a change to
 * the player's group and car, and not as a withdrawal, which would be wrong for a correction.
 */
export const compareSnapshots = (sent, current) => {
  const sentPlayers = indexBy(sent.players, 'personId');
  const currentPlayers = indexBy(current.players, 'personId');
  const previous = {
    ...sent,
    players: sent.players.map(player =>
      includesPlayer(currentPlayers, player)
        ? player
        : { ...player, personId: `former:${player.personId}` },
    ),
  };

  const [sentDetails, currentDetails] = [sent, current].map(getStatedDetails);
  const changedFields = intersection(
    listChangedDetails(sent.details, current.details),
    listChangedDetails(sentDetails, currentDetails),
  );
  const groups = listRecordChanges(
    expandGroups(previous),
    expandGroups(current),
    getComparedGroupValues,
  );
  const cars = listRecordChanges(expandCars(previous), expandCars(current), getComparedCarValues);
  const joinedPlayers = current.players.filter(player => !sentPlayers.has(player.personId));
  const switchedPlayers = difference(current.players, joinedPlayers).filter(
    player => player.participation !== sentPlayers.get(player.personId).participation,
  );
  if ([changedFields, groups, cars, joinedPlayers, switchedPlayers].flat().length === 0) {
    return null;
  }

  const involvedPlayers = [
    ...(changedFields.length > 0 ? current.players : [...joinedPlayers, ...switchedPlayers]),
    ...[...groups, ...cars].flatMap(({ before, after }) => [
      ...(before?.people ?? []),
      ...(after?.people ?? []),
    ]),
  ];
  const listReleasedPlayers = numberField =>
    current.players.filter(
      player => player[numberField] === null && sentPlayers.get(player.personId)?.[numberField],
    );

  return {
    details: { before: sentDetails, after: currentDetails, changedFields },
    groups,
    cars,
    withdrawnPlayers: sent.players.filter(
      player => isAssigned(player) && !currentPlayers.has(player.personId),
    ),
    joinedPlayers,
    switchedPlayers,
    uninformedPlayers: current.players.filter(player => !includesPlayer(sentPlayers, player)),
    ungroupedPlayers: listReleasedPlayers('groupNumber').filter(includesGolf),
    unseatedPlayers: listReleasedPlayers('carNumber'),
    affectedPersonIds: new Set(
      involvedPlayers.map(player => player.personId).filter(id => currentPlayers.has(id)),
    ),
  };
};
