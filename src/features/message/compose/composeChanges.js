import { compact, difference, partition } from 'es-toolkit/array';
import { FEE_FIELDS } from '../../../domain/accounts/fees';
import { countAttendees, includesGolf } from '../../../domain/participants/attendance';
import { PARTICIPATIONS } from '../../../domain/records/participant';
import { formatHeading, joinLines } from '../../../utils/plainText';
import { describeHeadCounts, getCarName, getGroupName } from '../../core/labels';
import {
  describeDetails,
  formatStart,
  getCarTexts,
  getDetailTexts,
  listPartFeeFields,
} from './descriptions';
import { buildSection, formatField, formatFields, formatPoliteNames } from './textLayout';

/** The old and the new value of these fields are too long to share a line. */
const LONG_FIELDS = ['courseAddress', 'notes', 'players', 'passengers', 'stops', 'pickupNote'];

const GROUP_FORMAT = {
  getName: getGroupName,
  getTexts: (locale, group) => ({
    start: formatStart(locale, group),
    players: formatPoliteNames(locale, group.people),
  }),
  removalKey: 'message.text.groupRemoved',
};

const CAR_FORMAT = {
  getName: getCarName,
  getTexts: (locale, car) => getCarTexts(locale, car, formatPoliteNames),
  removalKey: 'message.text.carRemoved',
};

const joinOldAndNew = (oldText, newText) => `${oldText} → ${newText}`;

const describeFieldChange = (locale, field, oldTexts, newTexts) => {
  const [oldText, newText] = [oldTexts, newTexts].map(
    texts => texts[field] || locale.t('message.text.none'),
  );
  return LONG_FIELDS.includes(field)
    ? joinLines(
        formatField(locale, field, oldText, 'message.text.oldField'),
        formatField(locale, field, newText, 'message.text.newField'),
      )
    : formatField(locale, field, joinOldAndNew(oldText, newText));
};

const includesPerson = (people, { personId }) =>
  people.some(person => person.personId === personId);

const describeUpdate = (locale, { before, after, changedFields }, { getName, getTexts }) => {
  const [oldName, newName] = [before, after].map(record => getName(locale.t, record));
  const [oldTexts, newTexts] = [before, after].map(record => getTexts(locale, record));
  // Without the unchanged fields, a person who is new to the group or car, or who no longer has a
  // stop, would not know when to be there.
  const showsUnchangedFields =
    changedFields.includes('stops') ||
    after.people.some(person => !includesPerson(before.people, person));
  return joinLines(
    formatHeading(oldName === newName ? newName : joinOldAndNew(oldName, newName)),
    ...Object.keys(newTexts).map(field =>
      changedFields.includes(field)
        ? describeFieldChange(locale, field, oldTexts, newTexts)
        : showsUnchangedFields && formatField(locale, field, newTexts[field]),
    ),
  );
};

const describeRecordChange = (locale, change, format) => {
  const { t } = locale;
  const { before, after } = change;
  if (before === null) {
    return joinLines(
      formatHeading(t('message.text.added', { name: format.getName(t, after) })),
      formatFields(locale, format.getTexts(locale, after)),
    );
  }
  if (after === null) {
    return joinLines(
      formatHeading(format.getName(t, before)),
      t(format.removalKey, { names: formatPoliteNames(locale, before.people) }),
    );
  }
  return describeUpdate(locale, change, format);
};

const listLines = text => compact((text ?? '').split('\n').map(line => line.trim()));

/** Has only the lines that differ, so that nobody has to search a long text for the change. */
const describeNotesChange = (locale, oldTexts, newTexts) => {
  const [oldLines, newLines] = [oldTexts.notes, newTexts.notes].map(listLines);
  const removedNotes = difference(oldLines, newLines);
  const addedNotes = difference(newLines, oldLines);
  if (removedNotes.length > 0 && addedNotes.length > 0) {
    return describeFieldChange(locale, 'notes', { notes: removedNotes }, { notes: addedNotes });
  }
  // No line differs when only their order has changed.
  return (
    formatFields(locale, { removedNotes, addedNotes }) ||
    describeFieldChange(locale, 'notes', oldTexts, newTexts)
  );
};

const describeDetailChanges = (locale, { before, after, changedFields }) => {
  const [oldTexts, newTexts] = [before, after].map(details =>
    getDetailTexts(locale, details, changedFields),
  );
  return joinLines(
    ...changedFields.map(field =>
      field === 'notes'
        ? describeNotesChange(locale, oldTexts, newTexts)
        : describeFieldChange(locale, field, oldTexts, newTexts),
    ),
  );
};

/** Names the `people` of each participation, with the fee that now applies to them. */
const describeParticipations = (locale, competition, people) =>
  PARTICIPATIONS.map(participation => {
    const names = formatPoliteNames(
      locale,
      people.filter(person => person.participation === participation),
    );
    const fee =
      listPartFeeFields(competition).length > 0 &&
      describeDetails(locale, competition, [FEE_FIELDS[participation]]);
    return names && joinLines(formatField(locale, `participations.${participation}`, names), fee);
  });

/** Returns the paragraphs of the change notice for `unsentChanges`, a result of compareSnapshots. */
export const composeChanges = (
  locale,
  { competition, participants, sendStatus: { changes: unsentChanges }, playersNeedingSeat },
) => {
  const { t } = locale;
  const { details, groups, cars, unseatedPlayers } = unsentChanges;
  const [withdrawnPlayers, withdrawnGuests] = partition(
    unsentChanges.withdrawnPlayers,
    includesGolf,
  );
  const [joinedPlayers, joinedForOnePart] = partition(
    unsentChanges.joinedPlayers,
    player => player.participation === 'golf_and_party',
  );
  const changedPeople = [...unsentChanges.switchedPlayers, ...joinedForOnePart];
  const describePlayers = (field, players) =>
    formatField(locale, field, formatPoliteNames(locale, players));
  const stillNeedsSeat = player => includesPerson(playersNeedingSeat, player);
  return [
    joinLines(
      formatHeading(t('message.headings.changes', { name: competition.name })),
      describeDetailChanges(locale, details),
      describePlayers('withdrawnPlayers', withdrawnPlayers),
      describePlayers('withdrawnGuests', withdrawnGuests),
      describePlayers('joinedPlayers', joinedPlayers),
      ...describeParticipations(locale, competition, changedPeople),
      changedPeople.length > 0 && describeHeadCounts(t, countAttendees(participants)),
    ),
    ...groups.map(change => describeRecordChange(locale, change, GROUP_FORMAT)),
    ...cars.map(change => describeRecordChange(locale, change, CAR_FORMAT)),
    ...buildSection(t('message.headings.otherChanges'), [
      joinLines(
        describePlayers('ungroupedPlayers', unsentChanges.ungroupedPlayers),
        describePlayers('playersNeedingSeat', unseatedPlayers.filter(stillNeedsSeat)),
        describePlayers(
          'unseatedPlayers',
          unseatedPlayers.filter(player => !stillNeedsSeat(player)),
        ),
      ),
    ]),
  ];
};
