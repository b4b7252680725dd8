import { keyBy, without } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object/mapValues';
import { pick } from 'es-toolkit/object/pick';
import { pickBy } from 'es-toolkit/object/pickBy';
import { accountEntryTable } from './accountEntry';
import { carTable } from './car';
import { carPassengerTable } from './carPassenger';
import { competitionTable } from './competition';
import { customFieldTable } from './customField';
import { groupTable } from './group';
import { groupMemberTable } from './groupMember';
import { hiddenSectionTable } from './hiddenSection';
import { messageTemplateTable } from './messageTemplate';
import { pairRuleTable } from './pairRule';
import { participantTable } from './participant';
import { paymentTable } from './payment';
import { prizeTable } from './prize';
import { prizeWinnerTable } from './prizeWinner';
import { rosterAliasTable } from './rosterAlias';
import { runSheetItemTable } from './runSheetItem';
import { sentSnapshotTable } from './sentSnapshot';
import { taskTable } from './task';

/**
 * The definition of each table, which has:
 *
 * - `name`, and the `key` field that identifies a record.
 * - `order`: the fields by which its records are read.
 * - `schema`: every column except competitionId.
 * - `links` (optional): the target table of each field that holds another record's id. A table
 *   links only to tables listed before it.
 * - `uniqueKeys` (optional): lists of fields whose values occur once in a competition.
 * - `duplicateRecord(record, { source, duplicate, today, shouldKeepOwnFees })` (optional):
 *   returns the record for the competition `duplicate` of `source`. Without it, Duplicate leaves
 *   the table empty.
 */
const TABLE_LIST = [
  competitionTable,
  customFieldTable,
  participantTable,
  rosterAliasTable,
  groupTable,
  groupMemberTable,
  pairRuleTable,
  carTable,
  carPassengerTable,
  prizeTable,
  prizeWinnerTable,
  runSheetItemTable,
  taskTable,
  messageTemplateTable,
  hiddenSectionTable,
  sentSnapshotTable,
  paymentTable,
  accountEntryTable,
];

export const TABLES = keyBy(TABLE_LIST, table => table.name);

export const TABLE_NAMES = Object.keys(TABLES);

/** The tables whose records belong to a competition. */
export const COLLECTIONS = without(TABLE_NAMES, competitionTable.name);

export const COLLECTION_KEYS = mapValues(pick(TABLES, COLLECTIONS), table => table.key);

export const RECORD_SCHEMAS = mapValues(TABLES, table => table.schema);

/** Returns `[field, targetTable]` for each field of `table` that holds a record's id. */
export const listLinks = table => Object.entries(TABLES[table].links ?? {});

/** Lists the fields of `table` whose schema satisfies `isMatch`. */
export const listFields = (table, isMatch) =>
  Object.keys(pickBy(RECORD_SCHEMAS[table].fields, isMatch));
