import { groupBy } from 'es-toolkit/array';
import { countMissingSeats } from '../cars/carSeats';
import { buildCarViews, listUnseatedPlayers } from '../cars/carViews';
import { planCompetitionEvenOut } from '../groups/groupArrangement';
import { buildGroupViews, listUngroupedPlayers } from '../groups/groupViews';
import { MIN_GROUP_SIZE } from '../rules/limits';

/** A warning about one group or car has that `record`; any other has a `count` or no subject. */
const createWarning = (type, subject = {}) => ({
  id: `${type}:${subject.record?.id ?? ''}`,
  type,
  ...subject,
});

const listRecordWarnings = (type, records) =>
  records.map(record => createWarning(type, { record }));

const listCountWarnings = (type, count) => (count > 0 ? [createWarning(type, { count })] : []);

const listRepairableGroups = data => {
  const changedGroupIds = new Set(
    planCompetitionEvenOut(data).flatMap(move => [move.fromGroup.id, move.toGroup.id]),
  );
  return buildGroupViews(data).filter(
    ({ id, members }) => members.length < MIN_GROUP_SIZE && changedGroupIds.has(id),
  );
};

/** Of the groups that share a tee and a time, lists all but one: the first with a calculated time. */
const listClashingGroups = ({ competition, groups }) => {
  // A shotgun group's number decides its hole, and a hole's A and B groups start together.
  if (competition.startFormat === 'shotgun') {
    return [];
  }
  const timedGroups = groups
    .filter(group => group.startTime !== null)
    .sort((first, second) => first.isStartTimeOverridden - second.isStartTimeOverridden);
  const groupsByStart = groupBy(timedGroups, ({ side, startTime }) => `${side} ${startTime}`);
  return Object.values(groupsByStart).flatMap(([first, ...others]) =>
    others.map(group => ({ ...group, otherNumber: first.number })),
  );
};

const isLater = (time, otherTime) => time !== null && otherTime !== null && time > otherTime;

const listGroupWarnings = data => [
  ...listRecordWarnings('smallGroup', listRepairableGroups(data)),
  ...listCountWarnings('ungroupedPlayers', listUngroupedPlayers(data).length),
  ...listRecordWarnings('teeClash', listClashingGroups(data)),
];

const listCarWarnings = data => {
  const cars = buildCarViews(data);
  return [
    ...listRecordWarnings(
      'driverlessCar',
      cars.filter(car => car.driver === null && car.passengers.length > 0),
    ),
    ...listCountWarnings(
      'unseatedPickups',
      listUnseatedPlayers(data).filter(player => player.needsPickup).length,
    ),
    ...listCountWarnings('missingSeats', countMissingSeats(data)),
    ...listRecordWarnings(
      'lateDeparture',
      cars.filter(car => isLater(car.departTime, data.competition.meetTime)),
    ),
  ];
};

/** A group's own time can be earlier than the competition's first tee time. */
const listMeetingWarnings = ({ competition: { meetTime, firstTeeTime }, groups }) =>
  isLater(meetTime, firstTeeTime)
    ? [createWarning('lateMeeting')]
    : listRecordWarnings(
        'earlyStart',
        groups.filter(group => isLater(meetTime, group.startTime)),
      );

/** Lists what the organiser should repair in competition `data`. */
export const listWarnings = data => [
  ...(data.groups.length > 0 ? listGroupWarnings(data) : []),
  ...(data.cars.length > 0 ? listCarWarnings(data) : []),
  ...listMeetingWarnings(data),
];
