// Each function takes a result of seedCompetition, and participants by name.
import { seedCompetition } from './seedCompetition';

export const addPairRule = (seed, kind, firstName, secondName) =>
  seed.write('savePairRule', {
    values: {
      kind,
      firstParticipantId: seed.getId(firstName),
      secondParticipantId: seed.getId(secondName),
    },
  });

export const lockPlayers = (seed, ...names) =>
  names.forEach(name =>
    seed.write('setMemberLock', { participantId: seed.getId(name), isLocked: true }),
  );

/** Adds a competition, by default an earlier one, in which the people of `seed` form `groups`. */
export const seedOtherRound = (seed, groups, date = '2027-01-10') =>
  seedCompetition({
    database: seed,
    details: { name: 'Winter Cup', date },
    players: seed.getData().participants,
    groups,
  });

export const listGroupSizes = seed => seed.getGroupNames().map(names => names.length);

/** Returns the sorted names of the others in the group of `name`. */
export const listPartners = (seed, name) =>
  seed
    .getGroupNames()
    .find(names => names.includes(name))
    .filter(other => other !== name)
    .sort();
