import { pick } from 'es-toolkit/object';
import { buildCarViews, indexCarsByParticipantId, listOccupants } from '../cars/carViews';
import { buildGroupViews, listUngroupedPlayers } from '../groups/groupViews';
import { isPartyOnly } from '../participants/attendance';
import { SENT_CAR_FIELDS, SENT_DETAIL_FIELDS } from '../records/sentSnapshot';

/** Returns what Final details say about competition `data`, as sentSnapshotContentSchema defines. */
export const buildSnapshot = data => {
  const groups = buildGroupViews(data).filter(group => group.members.length > 0);
  const cars = buildCarViews(data).filter(car => listOccupants(car).length > 0);
  const carsByParticipantId = indexCarsByParticipantId(cars);
  const toSnapshotPlayer = ({ id, personId, name, participation }, groupNumber) => {
    const car = carsByParticipantId.get(id);
    const carNumber = car?.number ?? null;
    return {
      personId,
      name,
      participation,
      groupNumber,
      carNumber,
      isDriver: car?.driverParticipantId === id,
    };
  };

  return {
    details: pick(data.competition, [...SENT_DETAIL_FIELDS, 'currency']),
    players: [
      ...groups.flatMap(({ members, number }) =>
        members.map(member => toSnapshotPlayer(member, number)),
      ),
      ...listUngroupedPlayers(data).map(player => toSnapshotPlayer(player, null)),
      ...data.participants.filter(isPartyOnly).map(guest => toSnapshotPlayer(guest, null)),
    ],
    groups: groups.map(group => pick(group, ['number', 'startTime', 'side', 'holeLabel'])),
    cars: cars.map(car => pick(car, ['number', ...SENT_CAR_FIELDS])),
  };
};
