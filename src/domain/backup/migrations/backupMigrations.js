import { addCurrency } from './addCurrency';
import { addGroupTees } from './addGroupTees';
import { addGuestList } from './addGuestList';
import { addKeptAmounts } from './addKeptAmounts';
import { addPickups } from './addPickups';
import { addPrizeWinners } from './addPrizeWinners';
import { addRosterAliases } from './addRosterAliases';
import { addSentVersions } from './addSentVersions';
import { identifyStarterTasks } from './identifyStarterTasks';

/**
 * Entry N, at index N - 1, lists the steps from format N to N + 1. A step takes one competition of
 * a parsed file, `{ competition, participants, ... }`, and returns it changed.
 */
export const BACKUP_MIGRATIONS = [
  [
    addCurrency,
    addGuestList,
    addRosterAliases,
    addPrizeWinners,
    identifyStarterTasks,
    addGroupTees,
    addPickups,
    addKeptAmounts,
    addSentVersions,
  ],
];

export const FORMAT_VERSION = BACKUP_MIGRATIONS.length + 1;

/** Returns `data`, one competition of a file in format `version`, in the current format. */
export const upgradeCompetition = (data, version) =>
  BACKUP_MIGRATIONS.slice(version - 1)
    .flat()
    .reduce((upgradedData, runStep) => runStep(upgradedData), data);
