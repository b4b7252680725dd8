import { compact } from 'es-toolkit/array';
import Papa from 'papaparse';
import { collapseWhitespace } from '../../../utils/text';
import { formatHandicap, isEmailAddress } from '../../fields/fieldValues';
import { formatPastedTee } from '../../groups/pastedTees';
import { getCustomValue } from '../../participants/customValues';
import { listWaitingPeople } from '../../participants/waitingList';
import { PARTICIPATIONS } from '../../records/participant';
import { isTotalLabel, parseHeading } from '../headings';
import { isBlankText, LITERAL_PREFIX, parseField } from '../parseFields';
import { mentionsReply, parseReply } from '../replies';
import { SAMPLE_SIZE } from '../rosterLimits';
import { classifyColumn } from './classifyColumn';
import { findHeaderMeaning } from './headers';
import { parseNameCell } from './parseCells';

// A spreadsheet runs the first as a formula, also inside quotes. It reads the second as a number or
// a date, which drops leading zeros and rounds long values.
const FORMULA_START = /^["'=+\-@＝＋－＠]/;
const DIGITS_ONLY = /^\d+$/;

/** Unlike an empty cell, it does not continue the group above it. */
const NO_GROUP = '—';

const formatText = (value, isReadBack = () => true) => {
  const text = (value ?? '').replace(/[^\S\n]+/g, ' ').trim();
  const needsPrefix =
    text !== '' && (FORMULA_START.test(text) || DIGITS_ONLY.test(text) || !isReadBack(text));
  return needsPrefix ? LITERAL_PREFIX + text : text;
};

const isNameReadBack = name => {
  const [entry] = parseNameCell(name, {});
  const isLabel = isTotalLabel(name) || parseHeading(name, { isCjk: true }) || isBlankText(name);
  return entry.name === name && !entry.isNameUncertain && !isLabel;
};

const createTextColumn = field => ({
  field,
  format: participant =>
    formatText(
      participant[field],
      text =>
        parseField(field, text, { isCjk: true }) === text &&
        !mentionsReply(text) &&
        (field === 'email' || !isEmailAddress(text)),
    ),
});

const listFixedColumns = labels => [
  { field: 'name', format: ({ name }) => formatText(collapseWhitespace(name), isNameReadBack) },
  ...['reading', 'phone', 'email'].map(createTextColumn),
  {
    field: 'handicap',
    format: ({ handicap = null }) =>
      handicap === null ? '' : `${handicap < 0 ? LITERAL_PREFIX : ''}${formatHandicap(handicap)}`,
  },
  { field: 'attendance', format: ({ attendance }) => labels[attendance] },
];

const listOptionalColumns = ({ participants, groupsByParticipantId }, labels) => {
  const waitingPeople = listWaitingPeople(participants);
  const usesParticipation = participants.some(
    ({ participation }) => PARTICIPATIONS.indexOf(participation) > 0,
  );
  const getGroup = ({ id }) => groupsByParticipantId.get(id);
  const ungroupedText = participants.some(getGroup) ? NO_GROUP : '';
  return [
    {
      field: 'participation',
      format: ({ participation }) => usesParticipation && labels[participation],
    },
    { field: 'waiting', format: participant => waitingPeople.indexOf(participant) + 1 },
    {
      field: 'pickup',
      format: ({ needsPickup, travelsIndependently }) =>
        (needsPickup && labels.needsPickup) ||
        (travelsIndependently && labels.travelsIndependently),
    },
    ...['pickupArea', 'note'].map(createTextColumn),
    { field: 'group', format: participant => getGroup(participant)?.number ?? ungroupedText },
    { field: 'startTime', format: participant => getGroup(participant)?.startTime },
    {
      field: 'tee',
      format: participant =>
        getGroup(participant) && formatText(formatPastedTee(getGroup(participant))),
    },
  ].filter(({ format }) => participants.some(format));
};

/**
 * Returns tab-separated text for a spreadsheet, which parseRoster reads back whole. A cell that
 * either would alter gets a leading apostrophe. After the sixth, a column appears only if it is used.
 *
 * @param data `{ participants, customFields, groupsByParticipantId }`.
 * @param labels In one object, the translation of each column meaning, attendance status and
 *   participation, and of `needsPickup` and `travelsIndependently`.
 */
export const formatRosterTable = (data, labels) => {
  const { participants, customFields } = data;
  const customColumns = customFields.map(field => {
    const format = participant =>
      formatText(getCustomValue(participant, field), text => !mentionsReply(text));
    const samples = compact(participants.map(format)).slice(0, SAMPLE_SIZE);
    const isReadBack = header => {
      const { meaning, proposedMeaning } = classifyColumn({ header, samples });
      const isCustom = meaning === 'custom' || samples.length === 0;
      return isCustom && !proposedMeaning && !findHeaderMeaning(header) && !parseReply(header);
    };
    return { header: formatText(field.name, isReadBack), format };
  });
  const columns = [
    ...listFixedColumns(labels),
    ...listOptionalColumns(data, labels),
    ...customColumns,
  ];

  return Papa.unparse(
    [
      columns.map(({ field, header }) => header ?? labels[field]),
      ...participants.map(participant => columns.map(({ format }) => format(participant) || '')),
    ],
    { delimiter: '\t', newline: '\n' },
  );
};
