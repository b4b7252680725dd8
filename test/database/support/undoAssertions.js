// Assertions on Undo, for the steps of runSequences.
import { pick } from 'es-toolkit/object';
import { revertChanges } from '../../../src/database/repositories/undoRepository';
import { listChanges, listRecords } from '../../../src/domain/competition/competitionData';
import { TABLES } from '../../../src/domain/records/tables';
import { runAndRollBack } from './statements';

/** These are cleared for anyone who attends, whichever write set them. */
const VACATED_FIELDS = ['vacatedGroupNumber', 'vacatedCarNumber'];

/** Checks that `data` has the outcome of each of `changes`, apart from the `ignoredFields`. */
const expectChangesInData = (changes, data, ignoredFields) => {
  for (const { table, key, before, after } of changes) {
    const record = listRecords(data, table).find(item => item[TABLES[table].key] === key);
    if (after === null) {
      expect(record).toBeUndefined();
    } else {
      const changedFields = Object.keys(after).filter(
        field => after[field] !== before?.[field] && !ignoredFields.includes(field),
      );
      expect(record).toMatchObject(pick(after, changedFields));
    }
  }
};

export const expectImmediateUndoToRestoreData = (step, { connection, repository }) => {
  const { competitionId, undo, previousData, nextData } = step;
  const competition = { ...previousData.competition, updatedAt: nextData.competition.updatedAt };
  runAndRollBack(connection, () => {
    expect(revertChanges(connection, undo)).toBe(true);
    expect(repository.getCompetitionData({ competitionId })).toEqual({
      ...previousData,
      competition,
    });
  });
};

export const expectUndoToKeepLaterData = ({ undoneStep, previousData, nextData }) => {
  const laterChanges = listChanges(undoneStep.nextData, previousData);
  expectChangesInData(laterChanges, nextData, VACATED_FIELDS);
};

export const expectEveryChangeReverted = ({ undoneStep, nextData }) => {
  const reversedChanges = listChanges(undoneStep.nextData, undoneStep.previousData);
  // A record whose sortOrder has been taken returns at the end of its list.
  expectChangesInData(reversedChanges, nextData, [...VACATED_FIELDS, 'sortOrder', 'updatedAt']);
};
