import { applyWrite } from './applyWrite';
import * as backupQueries from './queries/backupQueries';
import * as competitionQueries from './queries/competitionQueries';
import * as pairingQueries from './queries/pairingQueries';
import * as personQueries from './queries/personQueries';
import * as accountRepository from './repositories/accountRepository';
import * as backupRepository from './repositories/backupRepository';
import * as carRepository from './repositories/carRepository';
import * as competitionRepository from './repositories/competitionRepository';
import * as customFieldRepository from './repositories/customFieldRepository';
import * as groupRepository from './repositories/groupRepository';
import * as messageRepository from './repositories/messageRepository';
import * as pairingRepository from './repositories/pairingRepository';
import * as participantRepository from './repositories/participantRepository';
import * as paymentRepository from './repositories/paymentRepository';
import * as prizeRepository from './repositories/prizeRepository';
import * as receptionRepository from './repositories/receptionRepository';
import * as replacementRepository from './repositories/replacementRepository';
import * as rosterRepository from './repositories/rosterRepository';
import * as runSheetRepository from './repositories/runSheetRepository';
import * as seatRepository from './repositories/seatRepository';
import * as taskRepository from './repositories/taskRepository';
import * as undoRepository from './repositories/undoRepository';
import { runTransaction } from './runTransaction';

const QUERIES = { ...backupQueries, ...competitionQueries, ...pairingQueries, ...personQueries };

/** Every export of a file in repositories/ is a write: `(connection, parameters) => result`. */
export const WRITES = {
  ...accountRepository,
  ...backupRepository,
  ...carRepository,
  ...competitionRepository,
  ...customFieldRepository,
  ...groupRepository,
  ...messageRepository,
  ...pairingRepository,
  ...participantRepository,
  ...paymentRepository,
  ...prizeRepository,
  ...receptionRepository,
  ...replacementRepository,
  ...rosterRepository,
  ...runSheetRepository,
  ...seatRepository,
  ...taskRepository,
  ...undoRepository,
};

/** Binds the queries and writes to a prepared `connection`. Each write runs in one transaction. */
export const createRepository = connection => {
  const repository = {
    /** Rewrites the database file without its unused space. VACUUM cannot run in a transaction. */
    compactDatabase: () => connection.executeSql('VACUUM'),
    applyWrite: (writeName, parameters, options) =>
      applyWrite(connection, () => WRITES[writeName](connection, parameters), options),
  };
  for (const [name, query] of Object.entries(QUERIES)) {
    repository[name] = parameters => query(connection, parameters);
  }
  for (const [name, write] of Object.entries(WRITES)) {
    repository[name] = parameters =>
      runTransaction(connection, () => write(connection, parameters));
  }
  return repository;
};
