import { buildGroupViews } from '../../../domain/groups/groupViews';
import { listStartingGroups } from '../../../domain/groups/startingOrder';
import { listTees } from '../../../domain/groups/tees';
import { countAttendees } from '../../../domain/participants/attendance';
import { SIDES } from '../../../domain/records/group';
import { describeHeadCounts } from '../../core/labels';

const isShotgunStart = competition => competition.startFormat === 'shotgun';

/**
 * Returns `{ heading, groups }` for each tee in use, with its non-empty groups in starting order. A
 * shotgun start is one block in hole order.
 */
export const listTeeBlocks = (t, data) => {
  const groups = listStartingGroups(buildGroupViews(data));
  const blocks = isShotgunStart(data.competition)
    ? [{ heading: t('sheet.shotgunStart'), groups }]
    : listTees(data.competition).map(side => ({
        heading: SIDES.includes(side)
          ? t(`sheet.tees.${side}`)
          : t('startTimes.teeHeading', { tee: side }),
        groups: groups.filter(group => group.side === side),
      }));
  return blocks.filter(block => block.groups.length > 0);
};

/** The columns that identify a group and its start; listStartCells fills them. */
export const listStartColumns = (t, competition) => [
  ...(isShotgunStart(competition) ? [{ label: t('sheet.hole'), align: 'center' }] : []),
  { label: t('sheet.group'), align: 'center' },
  { label: t('sheet.startTime'), align: 'center' },
];

export const listStartCells = ({ formatTime }, { holeLabel, number, startTime }) => [
  ...(holeLabel ? [{ text: holeLabel, isStrong: true }] : []),
  number,
  { text: formatTime(startTime), isStrong: true },
];

export const listCountFacts = (t, { participants, groupMembers }) => {
  const counts = countAttendees(participants);
  return [
    t('hub.groupCount', { count: new Set(groupMembers.map(member => member.groupId)).size }),
    describeHeadCounts(t, counts) ?? t('sheet.playerCount', { count: counts.playerCount }),
  ];
};
