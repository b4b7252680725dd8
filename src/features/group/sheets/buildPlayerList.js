import { formatHandicap } from '../../../domain/fields/fieldValues';
import { listUngroupedPlayers } from '../../../domain/groups/groupViews';
import { playsGolf } from '../../../domain/participants/attendance';
import { getCustomFieldLayout } from '../../sheet/customFieldLayout';
import { describeOrganizer } from '../../sheet/sheetTexts';
import { listCountFacts, listStartCells, listStartColumns, listTeeBlocks } from './teeBlocks';

/** What the other columns leave of a line at the smallest type, in half-width characters. */
const CUSTOM_COLUMNS_LENGTH = 68;

const listPrintedFields = data => data.customFields.filter(field => field.isOnPlayerList);

/** The course's copy: a row per player, without contact details or private notes. */
export const buildPlayerList = (data, locale) => {
  const { t } = locale;
  const customFields = getCustomFieldLayout(t, {
    fields: listPrintedFields(data),
    participants: data.participants.filter(playsGolf),
    availableLength: CUSTOM_COLUMNS_LENGTH,
  });
  const playerColumns = [
    { label: t('participant.name') },
    { label: t('participant.reading') },
    { label: t('participant.handicap'), align: 'right' },
    ...customFields.columns,
  ];
  const toRow = (player, startCells = []) => ({
    cells: [
      ...startCells,
      player.name,
      player.reading,
      player.handicap === null ? null : formatHandicap(player.handicap),
      ...customFields.listCells(player),
    ],
    note: customFields.getNote(player),
  });
  const listMemberRows = group =>
    group.members.map((member, index) => ({
      ...toRow(member, listStartCells(locale, group)),
      hasDivider: index === 0,
    }));
  const teeTables = listTeeBlocks(t, data).map(({ heading, groups }) => ({
    heading,
    columns: [...listStartColumns(t, data.competition), ...playerColumns],
    rows: groups.flatMap(listMemberRows),
  }));
  const ungroupedTable = {
    heading: t('group.unassigned'),
    columns: playerColumns,
    rows: listUngroupedPlayers(data).map(player => toRow(player)),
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
