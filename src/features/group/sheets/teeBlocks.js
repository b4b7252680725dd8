import { buildGroupViews, isAttending } from '../../../domain/assignments';
import { SIDES } from '../../../domain/schemas/groupSchema';

/** Sorts after every HH:mm value. */
const UNSET_TIME_KEY = '24:00';

const compareByStartTime = (first, second) =>
  (first.startTime ?? UNSET_TIME_KEY).localeCompare(second.startTime ?? UNSET_TIME_KEY);

const compareByHole = (first, second) =>
  parseInt(first.holeLabel, 10) - parseInt(second.holeLabel, 10);

const isShotgunStart = competition => competition.startFormat === 'shotgun';

/**
 * Returns `{ heading, groups }` for each tee in use, with its non-empty groups in starting order. A
 * shotgun start is one block in hole order.
 */
export const listTeeBlocks = (t, data) => {
  const groups = buildGroupViews(data).filter(group => group.members.length > 0);
  const blocks = isShotgunStart(data.competition)
    ? [{ heading: t('sheet.shotgunStart'), groups: groups.sort(compareByHole) }]
    : SIDES.map(side => ({
        heading: t(`sheet.tees.${side}`),
        groups: groups.filter(group => group.side === side).sort(compareByStartTime),
      }));
  return blocks.filter(block => block.groups.length > 0);
};

/** The columns that identify a group and its start; listStartCells fills them. */
export const listStartColumns = (t, competition) => [
  ...(isShotgunStart(competition) ? [{ label: t('sheet.hole'), width: 9, align: 'center' }] : []),
  { label: t('sheet.group'), width: 9, align: 'center' },
  { label: t('sheet.startTime'), width: 11, align: 'center' },
];

export const listStartCells = ({ holeLabel, number, startTime }) => [
  ...(holeLabel ? [{ text: holeLabel, isStrong: true }] : []),
  number,
  { text: startTime, isStrong: true },
];

export const listCountFacts = (t, { participants, groupMembers }) => [
  t('hub.groupCount', { count: new Set(groupMembers.map(member => member.groupId)).size }),
  t('sheet.playerCount', { count: participants.filter(isAttending).length }),
];
