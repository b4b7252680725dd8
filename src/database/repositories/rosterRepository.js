import { difference, differenceBy, partition, sortBy, takeRight, uniqBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object/pick';
import { applyPastedStarts } from '../../domain/groups/pastedTees';
import { playsGolf } from '../../domain/participants/attendance';
import { MAX_RECORD_COUNT } from '../../domain/rules/limits';
import { indexBy } from '../../utils/collections';
import { toSearchKey } from '../../utils/text';
import { assignToGroups, createGroups, readStartData, storeStarts } from '../groupRecords';
import { updateParticipants } from '../participantRecords';
import { appendRecords } from '../records';
import { deleteRecords, selectRecords } from '../statements';
import { addParticipants } from './participantRepository';

/** A newer answer for a name replaces the older one, and at the limit the oldest answers go. */
const saveAliases = (connection, competitionId, people) => {
  const toKey = ({ name }) => toSearchKey(name);
  const newAliases = uniqBy(
    people.map(({ id, values }) => ({ name: values.alias, participantId: id })),
    toKey,
  );
  const aliases = selectRecords(connection, 'rosterAliases', { competitionId });
  const keptAliases = takeRight(
    differenceBy(aliases, newAliases, toKey),
    MAX_RECORD_COUNT - newAliases.length,
  );
  deleteRecords(connection, 'rosterAliases', {
    id: difference(aliases, keptAliases).map(({ id }) => id),
  });
  appendRecords(connection, 'rosterAliases', competitionId, newAliases);
};

/** Returns the groups with `numbers`, and creates those that are missing. */
const ensureGroups = (connection, competitionId, numbers) => {
  const groups = selectRecords(connection, 'groups', { competitionId });
  const lastNumber = Math.max(...numbers);
  const freeCount = lastNumber - groups.filter(({ number }) => number <= lastNumber).length;
  const [newGroups, unusedGroups] = partition(
    createGroups(connection, competitionId, freeCount),
    ({ number }) => numbers.includes(number),
  );
  deleteRecords(connection, 'groups', { id: unusedGroups.map(({ id }) => id) });
  return [...groups.filter(({ number }) => numbers.includes(number)), ...newGroups];
};

/** Gives each of `pastedGroups` its start and its `people`. Its other players return to the tray. */
const saveGroups = (connection, competitionId, pastedGroups, people) => {
  const groups = ensureGroups(
    connection,
    competitionId,
    pastedGroups.map(({ number }) => number),
  );
  storeStarts(
    connection,
    applyPastedStarts(readStartData(connection, competitionId), pastedGroups),
  );
  deleteRecords(connection, 'groupMembers', { competitionId, groupId: groups.map(({ id }) => id) });

  const groupsByNumber = indexBy(groups, 'number');
  const participantsById = indexBy(
    selectRecords(connection, 'participants', { competitionId }),
    'id',
  );
  assignToGroups(
    connection,
    competitionId,
    uniqBy(people, ({ id }) => id)
      .filter(
        ({ id, values }) =>
          groupsByNumber.has(values.groupNumber) && playsGolf(participantsById.get(id)),
      )
      .map(({ id, values }) => ({
        participantId: id,
        groupId: groupsByNumber.get(values.groupNumber).id,
      })),
  );
};

/**
 * Adds a participant for each entry of `additions`, and applies `updates`, each `{ id, values }` with
 * only the fields that change. Besides those of buildParticipants, the values of either can have:
 *
 * - `alias`: a pasted name to remember for this participant.
 * - `waitingPosition`: their order among those who join the waiting list.
 * - `groupNumber`: their group among `groups`, each `{ number, startTime?, tee? }`.
 */
export const importRoster = (connection, { competitionId, additions, updates, groups = [] }) => {
  const deferWaiting = values =>
    values.waitingPosition ? { ...values, isWaiting: false } : values;
  updateParticipants(
    connection,
    competitionId,
    updates.map(({ id, values }) => ({ id, values: deferWaiting(values) })),
  );
  const ids = addParticipants(connection, {
    competitionId,
    valuesList: additions.map(deferWaiting),
  });
  const people = [...updates, ...additions.map((values, index) => ({ id: ids[index], values }))];

  const waitingPeople = people.filter(({ values }) => values.waitingPosition);
  if (waitingPeople.length > 0) {
    const orderedPeople = sortBy(waitingPeople, [({ values }) => values.waitingPosition]);
    updateParticipants(
      connection,
      competitionId,
      orderedPeople.map(({ id, values }) => ({ id, values: pick(values, ['isWaiting']) })),
    );
  }
  if (groups.length > 0) {
    saveGroups(connection, competitionId, groups, people);
  }
  saveAliases(
    connection,
    competitionId,
    people.filter(({ values }) => values.alias),
  );
};
