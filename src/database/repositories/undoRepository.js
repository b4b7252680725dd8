import isEqual from 'fast-deep-equal';
import { COLLECTION_KEYS } from '../../domain/competitionData';
import Refusal from '../../domain/Refusal';
import { assertGroupNumberAllowed } from '../../domain/startTimes';
import { pickFields } from '../../utils/collections';
import {
  assertCanEnterCar,
  assertFreeSeat,
  releaseAbsentParticipants,
  requireAttendingParticipant,
} from '../assignmentRules';
import { assertRecordLimit, requireCompetition } from '../records';
import { deleteRows, insertRows, selectRows, updateRows } from '../rows';

/**
 * A changed slot or seat is deleted and inserted again instead of updated, so that people can
 * return to each other's.
 */
const ASSIGNMENT_COLLECTIONS = ['groupMembers', 'carPassengers'];

/** A link that is restored separately, so that the record returns even when the link cannot. */
const OPTIONAL_LINKS = {
  cars: 'driverParticipantId',
  prizes: 'winnerParticipantId',
  payments: 'participantId',
};

/** The rules that restored `values` must pass, beyond the database's own constraints. */
const RULE_CHECKS = {
  groups: (connection, competitionId, { number }) =>
    assertGroupNumberAllowed(requireCompetition(connection, competitionId), number),
  groupMembers: (connection, competitionId, { participantId }) =>
    requireAttendingParticipant(connection, competitionId, participantId),
  cars: (connection, competitionId, { driverParticipantId }) => {
    if (driverParticipantId) {
      assertCanEnterCar(connection, competitionId, driverParticipantId);
    }
  },
  carPassengers: (connection, competitionId, { participantId, carId }) => {
    assertCanEnterCar(connection, competitionId, participantId);
    assertFreeSeat(connection, competitionId, carId);
  },
};

const toKeyFilter = (collection, record) => pickFields(record, [COLLECTION_KEYS[collection]]);

const isUpdate = ({ collection, before, after }) =>
  before !== null && after !== null && !ASSIGNMENT_COLLECTIONS.includes(collection);

/** Returns false when a rule or a constraint rejects `write`. Any other error propagates. */
const attemptWrite = write => {
  try {
    write();
    return true;
  } catch (error) {
    if (error instanceof Refusal || error.message.includes('constraint failed')) {
      return false;
    }
    throw error;
  }
};

/** Deletes the record that the write created, unless it has been edited since. */
const revertInsert = (connection, { collection, after }) => {
  const filter = toKeyFilter(collection, after);
  const [current] = selectRows(connection, collection, filter);
  if (current && !isEqual(current, after)) {
    return false;
  }
  deleteRows(connection, collection, filter);
  return true;
};

/** Restores the fields that the write changed, unless one of them has been edited since. */
const revertUpdate = (connection, { collection, before, after }) => {
  const filter = toKeyFilter(collection, before);
  const [current] = selectRows(connection, collection, filter);
  const changedFields = Object.keys(before).filter(field => before[field] !== after[field]);
  if (!current || changedFields.some(field => current[field] !== after[field])) {
    return changedFields.every(field => current?.[field] === before[field]);
  }
  const values = pickFields(before, changedFields);
  return attemptWrite(() => {
    RULE_CHECKS[collection]?.(connection, before.competitionId, values);
    updateRows(connection, collection, filter, values);
  });
};

const revertDelete = (connection, { collection, before }) => {
  const linkField = OPTIONAL_LINKS[collection];
  const hasLink = linkField !== undefined && before[linkField] !== null;
  const record = hasLink ? { ...before, [linkField]: null } : before;
  const isInserted = attemptWrite(() => {
    assertRecordLimit(connection, collection, record.competitionId, 1);
    RULE_CHECKS[collection]?.(connection, record.competitionId, record);
    insertRows(connection, collection, [record]);
  });
  return (
    isInserted && (!hasLink || revertUpdate(connection, { collection, before, after: record }))
  );
};

/**
 * Undoes a write, given its `changes` from listChanges. Later writes take precedence: a change
 * that conflicts with one is skipped. Returns whether every change was reverted.
 */
export const revertChanges = (connection, { competitionId, changes }) => {
  requireCompetition(connection, competitionId);
  const removals = changes
    .filter(change => change.after !== null && !isUpdate(change))
    .reverse()
    .map(change => revertInsert(connection, change));
  const restorations = changes
    .filter(change => change.before !== null)
    .map(change =>
      isUpdate(change) ? revertUpdate(connection, change) : revertDelete(connection, change),
    );
  releaseAbsentParticipants(connection, competitionId);
  return [...removals, ...restorations].every(Boolean);
};
