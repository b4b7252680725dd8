import initialSchema from './001_initialSchema';
import currency from './002_currency';
import guestList from './003_guestList';
import rosterAliases from './004_rosterAliases';
import prizes from './005_prizes';
import starterTasks from './006_starterTasks';
import startTimes from './007_startTimes';
import pickups from './008_pickups';
import payments from './009_payments';
import sentVersions from './010_sentVersions';

/**
 * Migration N, at index N - 1, produces schema version N. A migration is an array of statements,
 * because nitro-sqlite runs only the first statement of a string. A short one can stand here.
 */
export const MIGRATIONS = [
  initialSchema,
  currency,
  guestList,
  rosterAliases,
  prizes,
  starterTasks,
  startTimes,
  pickups,
  payments,
  sentVersions,
];
