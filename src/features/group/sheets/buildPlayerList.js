import { formatHandicap } from '../../../domain/fields/fieldValues';
import { listUngroupedPlayers } from '../../../domain/groups/groupViews';
import { isAttending } from '../../../domain/participants/attendance';
import { describeOrganizer } from '../../sheet/sheetTexts';
import { listCountFacts, listStartCells, listStartColumns, listTeeBlocks } from './teeBlocks';

const listPlayerCells = ({ name, reading, handicap }) => [
  name,
  reading,
  handicap === null ? null : formatHandicap(handicap),
];

// Every row names its group, so a group that continues on the next page can still be read.
const listMemberRows = group =>
  group.members.map((member, index) => ({
    hasDivider: index === 0,
    cells: [...listStartCells(group), ...listPlayerCells(member)],
  }));

/** The course's copy: a row per attending player, without contact details or private notes. */
export const buildPlayerList = (data, { t }) => {
  const playerColumns = [
    { label: t('participant.name') },
    { label: t('participant.reading') },
    { label: t('participant.handicap'), width: 12, align: 'right' },
  ];
  const teeTables = listTeeBlocks(t, data).map(({ heading, groups }) => ({
    heading,
    columns: [...listStartColumns(t, data.competition), ...playerColumns],
    rows: groups.flatMap(listMemberRows),
  }));
  const ungroupedTable = {
    heading: t('group.unassigned'),
    columns: playerColumns,
    rows: listUngroupedPlayers(data).map(player => ({ cells: listPlayerCells(player) })),
  };

  return {
    title: t('sheet.playerList'),
    facts: [...listCountFacts(t, data), describeOrganizer(t, data.competition)],
    tables: [...teeTables, ungroupedTable].filter(table => table.rows.length > 0),
  };
};

export const PLAYER_LIST = {
  labelKey: 'sheet.exportPlayerList',
  buildSheet: buildPlayerList,
  hasContent: data => data.participants.some(isAttending),
};
