import { range } from 'es-toolkit/math';
import { listUngroupedPlayers } from '../../../domain/groups/groupViews';
import { joinLines } from '../../../utils/plainText';
import { describeHandicap } from '../../core/labels';
import { removeUnfilledLines } from '../../core/noteStarters';
import { describeCustomValues } from '../../customField/customFieldLabels';
import { describeOrganizer, getHonorificsNote, listTimeFacts } from '../../sheet/sheetTexts';
import { listCountFacts, listStartCells, listStartColumns, listTeeBlocks } from './teeBlocks';

const listPrintedFields = data => data.customFields.filter(field => field.isOnPairingSheet);

/** The participants' copy of the groups: a block per tee and a row per group. */
export const buildPairingSheet = (data, locale) => {
  const { t, language, formatList } = locale;
  const { competition } = data;
  const ungroupedNames = listUngroupedPlayers(data).map(player => player.name);
  const blocks = listTeeBlocks(t, data);
  const groupSizes = blocks.flatMap(block => block.groups.map(group => group.members.length));
  const memberIndexes = range(Math.max(0, ...groupSizes));
  const columns = [...listStartColumns(t, competition), { label: t('participant.name') }];
  const printedFields = listPrintedFields(data);
  const toMemberCell = member => ({
    text: member.name,
    detail: joinLines(describeHandicap(t, member), describeCustomValues(t, member, printedFields)),
  });
  // Empty items keep the names of a smaller group under those of the others.
  const listItems = ({ members }) =>
    memberIndexes.map(index => (index < members.length ? toMemberCell(members[index]) : null));
  const toRow = group => ({
    cells: [...listStartCells(locale, group), { items: listItems(group) }],
  });

  return {
    title: t('sheet.pairingSheet'),
    facts: [...listTimeFacts(locale, data), ...listCountFacts(t, data)],
    tables: blocks.map(({ heading, groups }) => ({ heading, columns, rows: groups.map(toRow) })),
    notes: [
      ungroupedNames.length > 0 && t('sheet.ungrouped', { names: formatList(ungroupedNames) }),
      getHonorificsNote(language),
      competition.notes && removeUnfilledLines(t, competition.notes),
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
