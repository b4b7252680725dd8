import { accountWrites } from './writes/accountWrites';
import { backupWrites } from './writes/backupWrites';
import { carWrites } from './writes/carWrites';
import { competitionWrites } from './writes/competitionWrites';
import { groupWrites } from './writes/groupWrites';
import { messageWrites } from './writes/messageWrites';
import { participantWrites } from './writes/participantWrites';
import { prizeWrites } from './writes/prizeWrites';
import { rosterWrites } from './writes/rosterWrites';
import { scheduleWrites } from './writes/scheduleWrites';

/**
 * For each write: `getCase(data)` returns parameters that change the data of
 * seedPreparedCompetition, where a list grows with the number of participants. `arbitrary` generates
 * random parameters, where an `age` counts back through the earlier steps from 0 for the latest.
 */
export const WRITE_CASES = {
  ...competitionWrites,
  ...backupWrites,
  ...participantWrites,
  ...rosterWrites,
  ...groupWrites,
  ...carWrites,
  ...prizeWrites,
  ...scheduleWrites,
  ...messageWrites,
  ...accountWrites,
};

/** Returns the parameters of the case for `writeName` in the seeded `database`. */
export const getCaseParameters = ({ competitionId, getData }, writeName) => ({
  competitionId,
  ...WRITE_CASES[writeName].getCase(getData()),
});
