import { formatHandicap } from '../../../domain/fields/fieldValues';
import { listUngroupedPlayers } from '../../../domain/groups/groupViews';
import { playsGolf } from '../../../domain/participants/attendance';
import { getCustomValue } from '../../../domain/participants/customValues';
import { describeCustomValues } from '../../customField/customFieldLabels';
import { describeOrganizer } from '../../sheet/sheetTexts';
import { listCountFacts, listStartCells, listStartColumns, listTeeBlocks } from './teeBlocks';

/** More custom fields than this share one column, because A4 has no room for theirs. */
const MAX_CUSTOM_COLUMN_COUNT = 3;

const listPrintedFields = data => data.customFields.filter(field => field.isOnPlayerList);

const listCustomColumns = (t, fields) =>
  fields.length > MAX_CUSTOM_COLUMN_COUNT
    ? [
        {
          label: t('customField.sheetColumn'),
          width: 32,
          getCell: player => describeCustomValues(t, player, fields),
        },
      ]
    : fields.map(field => ({
        label: field.name,
        getCell: player => getCustomValue(player, field),
      }));

const listPlayerColumns = (t, data) => [
  { label: t('participant.name'), getCell: player => player.name },
  { label: t('participant.reading'), getCell: player => player.reading },
  {
    label: t('participant.handicap'),
    width: 12,
    align: 'right',
    getCell: ({ handicap }) => (handicap === null ? null : formatHandicap(handicap)),
  },
  ...listCustomColumns(t, listPrintedFields(data)),
];

// Every row names its group, so a group that continues on the next page can still be read.
const listMemberRows = (group, listPlayerCells) =>
  group.members.map((member, index) => ({
    hasDivider: index === 0,
    cells: [...listStartCells(group), ...listPlayerCells(member)],
  }));

/** The course's copy: a row per player, without contact details or private notes. */
export const buildPlayerList = (data, { t }) => {
  const playerColumns = listPlayerColumns(t, data);
  const listPlayerCells = player => playerColumns.map(column => column.getCell(player));
  const teeTables = listTeeBlocks(t, data).map(({ heading, groups }) => ({
    heading,
    columns: [...listStartColumns(t, data.competition), ...playerColumns],
    rows: groups.flatMap(group => listMemberRows(group, listPlayerCells)),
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
  listPrintedFields,
  hasContent: data => data.participants.some(playsGolf),
};
