import { requireRecord } from './records';
import { deleteRows } from './rows';

/** Deletes the record `id` of a competition, and returns it. */
export const deleteRecord = (connection, table, { competitionId, id }) => {
  const record = requireRecord(connection, table, { competitionId, id });
  deleteRows(connection, table, { id });
  return record;
};
