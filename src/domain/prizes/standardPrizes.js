// The standard prizes that can be added together. Each is identified by a key.
import { range } from 'es-toolkit/math';
import { HOLES } from '../records/group';
import { GROUP_CAPACITY } from '../rules/limits';

const FIRST_EXTRA_RANK = 4;
/** Every rank up to this one is offered, and every fifth rank after it. */
const LAST_CONSECUTIVE_RANK = 20;
/** With more players, a Japanese competition usually awards every tenth rank. */
const MAX_PLAYERS_FOR_FIFTH_RANKS = 60;
const OPTIONAL = Infinity;

/**
 * For each language, the prizes that its golfers know, with the number of players from which each
 * belongs to the usual set.
 */
const MIN_PLAYER_COUNTS = {
  ja: {
    winner: 0,
    runnerUp: 0,
    third: 12,
    extraPlace: 12,
    booby: 0,
    bestGross: 12,
    closestToPin: 0,
    longestDrive: 0,
    participation: OPTIONAL,
    team: OPTIONAL,
    last: OPTIONAL,
    biggestSwing: OPTIONAL,
    mostConsistent: OPTIONAL,
    matchingNines: OPTIONAL,
    date: OPTIONAL,
    holeInOne: OPTIONAL,
  },
  en: {
    winner: 0,
    runnerUp: 0,
    third: 12,
    extraPlace: 24,
    last: 16,
    bestGross: 12,
    closestToPin: 0,
    longestDrive: 0,
    frontNine: 20,
    backNine: 20,
    participation: OPTIONAL,
    team: OPTIONAL,
    booby: OPTIONAL,
    straightestDrive: OPTIONAL,
    fewestPutts: OPTIONAL,
    holeInOne: OPTIONAL,
  },
  zh: {
    winner: 0,
    runnerUp: 0,
    third: 12,
    extraPlace: 12,
    booby: 0,
    bestGross: 0,
    closestToPin: 0,
    longestDrive: 0,
    mostBirdies: 20,
    participation: OPTIONAL,
    team: OPTIONAL,
    bestDressed: OPTIONAL,
    holeInOne: OPTIONAL,
  },
};

export const listStandardPrizeKeys = language => Object.keys(MIN_PLAYER_COUNTS[language]);

export const listUsualPrizeKeys = (language, playerCount) =>
  listStandardPrizeKeys(language).filter(key => playerCount >= MIN_PLAYER_COUNTS[language][key]);

/** The ranks after third that usually get a prize. The last two have prizes of their own. */
export const listUsualRanks = (language, playerCount) => {
  const isUsualRank = {
    ja: rank => rank % (playerCount > MAX_PLAYERS_FOR_FIFTH_RANKS ? 10 : 5) === 0,
    en: rank => rank <= 5,
    zh: rank => rank % 10 === 8,
  }[language];
  return range(FIRST_EXTRA_RANK, playerCount - 1).filter(isUsualRank);
};

/** The ranks or holes for which the prize `key` can be given, or none when it has no number. */
export const listPrizeNumbers = (key, language, playerCount) => {
  if (key !== 'extraPlace') {
    return key === 'closestToPin' || key === 'longestDrive' ? HOLES : [];
  }
  const usualRanks = listUsualRanks(language, playerCount);
  return range(FIRST_EXTRA_RANK, Math.max(playerCount, LAST_CONSECUTIVE_RANK) + 1).filter(
    rank => rank <= LAST_CONSECUTIVE_RANK || rank % 5 === 0 || usualRanks.includes(rank),
  );
};

export const getStandardQuantity = (key, attendeeCount) =>
  ({ participation: Math.max(attendeeCount, 1), team: GROUP_CAPACITY })[key] ?? 1;
