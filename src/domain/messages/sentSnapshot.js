import { pick } from 'es-toolkit/object/pick';
import { buildGroupViews, hasMembers, listUngroupedPlayers } from '../groups/groupViews';
import { isPartyOnly } from '../participants/attendance';
import { SENT_DETAIL_FIELDS } from '../records/sentSnapshot';
import { buildCarSnapshot } from './carSnapshot';

/** Returns the details, players, groups and cars of `data`; see sentSnapshotContentSchema. */
export const buildSnapshot = data => {
  const groups = buildGroupViews(data).filter(hasMembers);
  const { cars, getRide } = buildCarSnapshot(data);

  const toSnapshotPlayer = ({ id, personId, name, participation }, groupNumber) => ({
    personId,
    name,
    participation,
    groupNumber,
    ...getRide(id),
  });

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
    cars,
  };
};
