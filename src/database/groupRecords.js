// Steps on groups that more than one repository uses.
import { v4 as createId } from 'uuid';
import { assertGroupNumberAllowed, calculateStartTime, getDefaultSide } from '../domain/startTimes';
import { findFreeNumbers } from '../utils/collections';
import { assertRecordLimit, requireCompetition } from './records';
import { insertRows, selectRows } from './rows';

/** Creates `groupCount` empty groups with the lowest free numbers, and returns them. */
export const createGroups = (connection, competitionId, groupCount) => {
  assertRecordLimit(connection, 'groups', competitionId, groupCount);
  const competition = requireCompetition(connection, competitionId);
  const usedNumbers = selectRows(connection, 'groups', { competitionId }).map(
    group => group.number,
  );
  const groups = findFreeNumbers(usedNumbers, groupCount).map(number => {
    assertGroupNumberAllowed(competition, number);
    return {
      id: createId(),
      competitionId,
      number,
      startTime: calculateStartTime(competition, number),
      side: getDefaultSide(competition, number),
    };
  });
  insertRows(connection, 'groups', groups);
  return groups;
};
