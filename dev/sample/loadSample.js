import { sortBy } from 'es-toolkit/array';
import { createRepository } from '../../src/database/createRepository';
import { prepareDatabase } from '../../src/database/prepareDatabase';
import { addAccounts } from './addAccounts';
import { createPeople } from './createPeople';
import { getDateFromToday } from './getDateFromToday';
import { addPrizes, addRunSheet, addTasks } from './sampleLists';
import en from './samples/en.json';
import ja from './samples/ja.json';
import zh from './samples/zh.json';

// Amounts are in minor units of each sample's currency.
const SAMPLES = { en, ja, zh };

export const SAMPLE_LANGUAGES = Object.keys(SAMPLES);

const SEATS_PER_CAR = 4;
const FREE_SEAT_COUNT = 3;
const REPLY_DEADLINE_OFFSET_DAYS = -14;

const addCompetition = (repository, sample, { name, dayCount, people }) => {
  const competitionId = repository.createCompetition({
    values: {
      ...sample.details,
      name,
      date: getDateFromToday(dayCount),
      replyDeadline: getDateFromToday(dayCount + REPLY_DEADLINE_OFFSET_DAYS),
      meetTime: '07:30',
      firstTeeTime: '08:00',
    },
  });
  const participantIds = repository.addParticipants({ competitionId, valuesList: people });
  repository.autoFillGroups({ competitionId });
  addPrizes(repository, sample, competitionId, { isPast: dayCount < 0 });
  addRunSheet(repository, sample, competitionId);
  return { competitionId, participantIds };
};

/**
 * The first car has a stop. The last FREE_SEAT_COUNT cars each leave one passenger in the "No ride"
 * tray, for Arrange cars to seat. When there are cars, the rest of `playerIds` travel independently.
 */
const addCars = (repository, sample, competitionId, playerIds) => {
  const carCount = Math.floor(playerIds.length / SEATS_PER_CAR) - 1;
  for (let carIndex = 0; carIndex < carCount; carIndex += 1) {
    const [driverParticipantId, ...passengerIds] = playerIds.slice(
      carIndex * SEATS_PER_CAR,
      (carIndex + 1) * SEATS_PER_CAR,
    );
    const carId = repository.addCar({
      competitionId,
      values: {
        driverParticipantId,
        departPlace: sample.areas[carIndex % sample.areas.length],
        departTime: '06:00',
        pickupNote: carIndex === 0 ? sample.pickupNote : null,
      },
    });
    const hasFreeSeat = carIndex >= carCount - FREE_SEAT_COUNT;
    for (const participantId of hasFreeSeat ? passengerIds.slice(1) : passengerIds) {
      repository.moveToCar({ competitionId, participantId, carId });
    }
    if (carIndex === 0) {
      const stop = {
        participantId: passengerIds.at(-1),
        pickupPlace: sample.stopPlace,
        pickupTime: '06:15',
      };
      repository.updateStops({ competitionId, id: carId, values: { stops: [stop] } });
    }
  }
  if (carCount > 0) {
    const ids = playerIds.slice(carCount * SEATS_PER_CAR);
    repository.markTravelsIndependently({ competitionId, ids });
  }
};

/**
 * Writes two past competitions and an upcoming one, each with `playerCount` players. The upcoming
 * one also has a party-only guest.
 */
export const loadSample = (connection, language, playerCount) => {
  prepareDatabase(connection);
  const repository = createRepository(connection);
  const sample = SAMPLES[language];
  const [firstName, secondName, upcomingName] = sample.competitionNames;
  const players = createPeople(sample, playerCount + 3);
  const [undecided, declined, partyGuest] = players.splice(playerCount);

  addCompetition(repository, sample, { name: firstName, dayCount: -180, people: players });
  addCompetition(repository, sample, {
    name: secondName,
    dayCount: -75,
    people: [...players].sort((first, second) => first.handicap - second.handicap),
  });
  const { competitionId, participantIds } = addCompetition(repository, sample, {
    name: upcomingName,
    dayCount: 22,
    people: [
      ...players,
      { ...undecided, attendance: 'undecided' },
      { ...declined, attendance: 'declined' },
      {
        ...partyGuest,
        participation: 'party_only',
        needsPickup: false,
        travelsIndependently: true,
      },
    ],
  });
  addCars(repository, sample, competitionId, participantIds.slice(0, playerCount));
  repository.savePairRule({
    competitionId,
    values: {
      kind: 'apart',
      firstParticipantId: participantIds[0],
      secondParticipantId: participantIds[Math.ceil(playerCount / 2)],
    },
  });
  addTasks(repository, sample, competitionId);
  let { broughtForwardAmount } = sample;
  for (const { id } of sortBy(repository.listCompetitions(), ['date'])) {
    broughtForwardAmount = addAccounts(repository, sample, id, {
      isPast: id !== competitionId,
      broughtForwardAmount,
    });
  }
};
