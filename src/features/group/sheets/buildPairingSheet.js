import { range } from 'es-toolkit/math';
import { listUngroupedPlayers } from '../../../domain/groups/groupViews';
import { joinLines } from '../../../utils/plainText';
import { describeHandicap } from '../../core/labels';
import { describeCustomValues } from '../../customField/customFieldLabels';
import { describeOrganizer, getHonorificsNote, listTimeFacts } from '../../sheet/sheetTexts';
import { listCountFacts, listStartCells, listStartColumns, listTeeBlocks } from './teeBlocks';

const MAX_SINGLE_PAGE_PLAYER_COUNT = 48;

const listPrintedFields = data => data.customFields.filter(field => field.isOnPairingSheet);

/** The participants' copy of the groups: a block per tee and a row per group. */
export const buildPairingSheet = (data, { t, language, formatList }) => {
  const { competition, groupMembers } = data;
  const ungroupedNames = listUngroupedPlayers(data).map(player => player.name);
  const blocks = listTeeBlocks(t, data);
  const groupSizes = blocks.flatMap(block => block.groups.map(group => group.members.length));
  const columns = [
    ...listStartColumns(t, competition),
    ...range(Math.max(0, ...groupSizes)).map(() => ({ label: t('participant.name') })),
  ];
  const printedFields = listPrintedFields(data);
  const toMemberCell = member => ({
    text: member.name,
    detail: joinLines(describeHandicap(t, member), describeCustomValues(t, member, printedFields)),
  });
  const toRow = group => ({
    cells: [...listStartCells(group), ...group.members.map(toMemberCell)],
  });

  return {
    title: t('sheet.pairingSheet'),
    isSinglePage: groupMembers.length <= MAX_SINGLE_PAGE_PLAYER_COUNT,
    facts: [...listTimeFacts(t, competition), ...listCountFacts(t, data)],
    tables: blocks.map(({ heading, groups }) => ({
      heading,
      isSpacious: true,
      columns,
      rows: groups.map(toRow),
    })),
    notes: [
      ungroupedNames.length > 0 && t('sheet.ungrouped', { names: formatList(ungroupedNames) }),
      getHonorificsNote(language),
      describeOrganizer(t, competition),
    ],
  };
};

export const PAIRING_SHEET = {
  labelKey: 'sheet.exportPairingSheet',
  buildSheet: buildPairingSheet,
  listPrintedFields,
  hasContent: data => data.groupMembers.length > 0,
};
