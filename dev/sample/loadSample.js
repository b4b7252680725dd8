import { createRepository } from '../../src/database/createRepository';
import { prepareDatabase } from '../../src/database/prepareDatabase';
import { addAccounts } from './addAccounts';
import { createPeople } from './createPeople';
import { getDateFromToday } from './getDateFromToday';
import { addPrizes, addRunSheet, addTasks } from './sampleLists';
import sampleTexts from './sampleTexts.json';

export const SAMPLE_LANGUAGES = Object.keys(sampleTexts);

const SEATS_PER_CAR = 4;
const FREE_SEAT_COUNT = 3;
const REPLY_DEADLINE_OFFSET_DAYS = -14;

const addCompetition = (repository, texts, { name, dayCount, people }) => {
  const competitionId = repository.createCompetition({
    values: {
      ...texts.details,
      name,
      date: getDateFromToday(dayCount),
      replyDeadline: getDateFromToday(dayCount + REPLY_DEADLINE_OFFSET_DAYS),
      meetTime: '07:30',
      firstTeeTime: '08:00',
      feeAmount: 5000,
    },
  });
  const participantIds = repository.addParticipants({ competitionId, valuesList: people });
  repository.autoFillGroups({ competitionId });
  addPrizes(repository, texts, competitionId, { isPast: dayCount < 0 });
  addRunSheet(repository, texts, competitionId);
  return { competitionId, participantIds };
};

/**
 * The last FREE_SEAT_COUNT cars each leave one passenger in the "No ride" tray, for Arrange cars to
 * seat. When there are cars, the rest of `playerIds` travel independently.
 */
const addCars = (repository, texts, competitionId, playerIds) => {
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
        departPlace: texts.areas[carIndex % texts.areas.length],
        departTime: '06:00',
        pickupNote: carIndex === 0 ? texts.pickupNote : null,
      },
    });
    const hasFreeSeat = carIndex >= carCount - FREE_SEAT_COUNT;
    for (const participantId of hasFreeSeat ? passengerIds.slice(1) : passengerIds) {
      repository.moveToCar({ competitionId, participantId, carId });
    }
  }
  if (carCount > 0) {
    const ids = playerIds.slice(carCount * SEATS_PER_CAR);
    repository.markTravelsIndependently({ competitionId, ids });
  }
};

/** Writes two past competitions and an upcoming one, each with `playerCount` attending. */
export const loadSample = (connection, language, playerCount) => {
  prepareDatabase(connection);
  const repository = createRepository(connection);
  const texts = sampleTexts[language];
  const [firstName, secondName, upcomingName] = texts.competitionNames;
  const players = createPeople(texts, playerCount + 2);
  const [undecided, declined] = players.splice(playerCount);

  addCompetition(repository, texts, { name: firstName, dayCount: -180, people: players });
  addCompetition(repository, texts, {
    name: secondName,
    dayCount: -75,
    people: [...players].sort((first, second) => first.handicap - second.handicap),
  });
  const { competitionId, participantIds } = addCompetition(repository, texts, {
    name: upcomingName,
    dayCount: 22,
    people: [
      ...players,
      { ...undecided, attendance: 'undecided' },
      { ...declined, attendance: 'declined' },
    ],
  });
  addCars(repository, texts, competitionId, participantIds.slice(0, playerCount));
  repository.savePairRule({
    competitionId,
    values: {
      kind: 'apart',
      firstParticipantId: participantIds[0],
      secondParticipantId: participantIds[Math.ceil(playerCount / 2)],
    },
  });
  addTasks(repository, texts, competitionId);
  for (const { id } of repository.listCompetitions()) {
    addAccounts(repository, language, id, { isPast: id !== competitionId });
  }
};
