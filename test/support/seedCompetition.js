import { range } from 'es-toolkit/math';
import { buildCarViews } from '../../src/domain/cars/carViews';
import { buildGroupViews } from '../../src/domain/groups/groupViews';
import { toStartPlan } from '../../src/domain/groups/startPlan';
import { getTee } from '../../src/domain/groups/tees';
import { createInMemoryRepository } from './createInMemoryRepository';

/** Returns the names "Player 1" to "Player <count>". */
export const createPlayerNames = count => range(1, count + 1).map(number => `Player ${number}`);

export const createWaitingPerson = name => ({ name, attendance: 'undecided', isWaiting: true });

const findId = (participants, name) =>
  participants.find(participant => participant.name === name).id;

const toNames = participants => participants.map(participant => participant.name);

/**
 * Creates a database with the competition "Spring Cup" on 2027-05-15, first tee 08:00.
 *
 * - `details`: values that replace those.
 * - `players`: names of attending players, or participant values.
 * - `groups`: for each group, the names of its members.
 * - `cars`: car values, with names in `driver` and `passengers`.
 * - `database`: an earlier result, to add the competition to its database instead.
 */
export const seedCompetition = async ({
  details,
  players = [],
  groups = [],
  cars = [],
  database,
} = {}) => {
  const { repository, connection } = database ?? (await createInMemoryRepository());
  const competitionId = repository.createCompetition({
    values: { name: 'Spring Cup', date: '2027-05-15', firstTeeTime: '08:00', ...details },
  });
  const write = (writeName, parameters) => repository[writeName]({ competitionId, ...parameters });
  const getData = () => repository.getCompetitionData({ competitionId });

  write('addParticipants', {
    valuesList: players.map(player => ({
      attendance: 'attending',
      ...(typeof player === 'string' ? { name: player } : player),
    })),
  });
  const { participants } = getData();
  const groupIds = groups.map(memberNames => {
    const groupId = write('addGroup');
    memberNames.forEach(name =>
      write('moveToGroup', { participantId: findId(participants, name), groupId }),
    );
    return groupId;
  });
  const carIds = cars.map(({ driver, passengers = [], ...values }) => {
    const carId = write('addCar', {
      values: { ...values, driverParticipantId: driver && findId(participants, driver) },
    });
    passengers.forEach(name =>
      write('moveToCar', { participantId: findId(participants, name), carId }),
    );
    return carId;
  });

  return {
    repository,
    connection,
    competitionId,
    groupIds,
    carIds,
    write,
    getData,
    updateDetails: (changes, shouldRecalculate) =>
      write('updateCompetition', {
        values: { ...getData().competition, ...changes },
        dependentKeys: shouldRecalculate ? ['groups'] : [],
      }),
    /** Overrides `startTime` or `tee` of the group `number`. Null returns to the calculated value. */
    overrideStart: (number, start) => {
      const data = getData();
      const values = toStartPlan(data);
      Object.assign(
        values.overrides[data.groups.findIndex(group => group.number === number)],
        start,
      );
      write('saveStartPlan', { values });
    },
    getId: name => findId(getData().participants, name),
    getGroupNames: () => buildGroupViews(getData()).map(group => toNames(group.members)),
    getGroupStarts: () =>
      getData().groups.map(group => `${group.number} ${group.startTime} ${getTee(group)}`),
    getCarNames: () =>
      buildCarViews(getData()).map(car => ({
        driver: car.driver?.name ?? null,
        passengers: toNames(car.passengers),
      })),
  };
};
