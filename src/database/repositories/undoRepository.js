import { groupBy } from 'es-toolkit/array';
import {
  COLLECTION_KEYS,
  getChangeKey,
  listChanges,
} from '../../domain/competition/competitionData';
import { isAssignment, planUndo } from '../../domain/competition/planUndo';
import { releaseAbsentParticipants } from '../assignmentRules';
import { getCompetitionData } from '../queries/competitionQueries';
import { requireCompetition } from '../records';
import { deleteRecords, upsertRecords } from '../statements';

const groupByCollection = changes => Object.entries(groupBy(changes, change => change.collection));

/** Writes `changes` with at most two statements for each collection. */
const storeChanges = (connection, changes) => {
  const deletions = changes.filter(change => change.after === null || isAssignment(change));
  for (const [collection, collectionChanges] of groupByCollection(deletions)) {
    deleteRecords(connection, collection, {
      [COLLECTION_KEYS[collection]]: collectionChanges.map(getChangeKey),
    });
  }
  const upserts = changes.filter(change => change.after !== null);
  for (const [collection, collectionChanges] of groupByCollection(upserts)) {
    // UNIQUE is checked row by row, so renumbered groups return to higher numbers last group first.
    upsertRecords(connection, collection, collectionChanges.map(change => change.after).reverse());
  }
};

/**
 * Undoes a write, given its `changes` from listChanges, as far as later writes allow (see
 * planUndo). Returns whether every change was reverted.
 */
export const revertChanges = (connection, { competitionId, changes }) => {
  requireCompetition(connection, competitionId);
  const data = getCompetitionData(connection, { competitionId });
  const { collections, isComplete } = planUndo(data, changes);
  storeChanges(connection, listChanges(data, collections));
  releaseAbsentParticipants(connection, competitionId);
  return isComplete;
};
