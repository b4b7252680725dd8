import { formatHeading, joinLines } from '../../../utils/plainText';
import { getCarName, getGroupName } from '../../core/labels';
import { formatStart, getCarTexts, getDetailTexts } from './descriptions';
import { buildSection, formatField, formatFields, formatPoliteNames } from './textLayout';

/** The old and the new value of these fields are too long to share a line. */
const LONG_FIELDS = ['courseAddress', 'notes', 'players', 'passengers', 'pickupNote'];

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
  // Without the unchanged fields, a person new to the group or car would not know when to be there.
  const showsUnchangedFields = after.people.some(person => !includesPerson(before.people, person));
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

const describeDetailChanges = (locale, { before, after, changedFields }) => {
  const [oldTexts, newTexts] = [before, after].map(details =>
    getDetailTexts(locale, details, changedFields),
  );
  return joinLines(
    ...changedFields.map(field => describeFieldChange(locale, field, oldTexts, newTexts)),
  );
};

/** Returns the paragraphs of the change notice for `unsentChanges`, a result of compareSnapshots. */
export const composeChanges = (locale, { competition, unsentChanges, waitingPlayers }) => {
  const { t } = locale;
  const { details, groups, cars, unseatedPlayers } = unsentChanges;
  const describePlayers = (field, players) =>
    formatField(locale, field, formatPoliteNames(locale, players));
  const isWaiting = player => includesPerson(waitingPlayers, player);
  return [
    joinLines(
      formatHeading(t('message.headings.changes', { name: competition.name })),
      describeDetailChanges(locale, details),
      describePlayers('withdrawnPlayers', unsentChanges.withdrawnPlayers),
      describePlayers('joinedPlayers', unsentChanges.joinedPlayers),
    ),
    ...groups.map(change => describeRecordChange(locale, change, GROUP_FORMAT)),
    ...cars.map(change => describeRecordChange(locale, change, CAR_FORMAT)),
    ...buildSection(t('message.headings.otherChanges'), [
      joinLines(
        describePlayers('ungroupedPlayers', unsentChanges.ungroupedPlayers),
        describePlayers('waitingPlayers', unseatedPlayers.filter(isWaiting)),
        describePlayers(
          'unseatedPlayers',
          unseatedPlayers.filter(player => !isWaiting(player)),
        ),
      ),
    ]),
  ];
};
