// The rules between records, stated over a whole competition. The repositories and the database's
// constraints enforce the same rules one write at a time.
import { groupBy } from 'es-toolkit/array';
import { toSearchKey } from '../../utils/text';
import { buildCarViews, listCarOccupantIds } from '../cars/carViews';
import { needsSeat } from '../cars/seatDemand';
import { hasTooManyShotgunGroups } from '../groups/startTimes';
import { hasUnknownTee } from '../groups/tees';
import { isAttending, isPartyOnly, isWaiting } from '../participants/attendance';
import { listUnknownValueKeys } from '../participants/customValues';
import { hasMoreWinnersThanItems } from '../prizes/prizes';
import { getRulePair } from '../records/pairRule';
import { COLLECTIONS, listLinks, TABLES } from '../records/tables';
import { GROUP_CAPACITY, MAX_CUSTOM_FIELD_COUNT, MAX_RECORD_COUNT } from './limits';

const listValues = (records, field) =>
  records.map(record => record[field]).filter(value => value !== null);

const hasDuplicates = values => new Set(values).size < values.length;

const hasTooManyRecords = data =>
  COLLECTIONS.some(collection => data[collection].length > MAX_RECORD_COUNT);

const hasForeignRecord = data =>
  COLLECTIONS.some(collection =>
    data[collection].some(record => record.competitionId !== data.competition.id),
  );

const hasMissingLinkTarget = data =>
  COLLECTIONS.some(collection =>
    listLinks(collection).some(([field, targetCollection]) => {
      const targetIds = new Set(listValues(data[targetCollection], 'id'));
      return listValues(data[collection], field).some(id => !targetIds.has(id));
    }),
  );

const hasAbsentAssignee = data => {
  const assignedIds = new Set([
    ...listValues(data.groupMembers, 'participantId'),
    ...listCarOccupantIds(data),
  ]);
  return data.participants.some(
    participant => assignedIds.has(participant.id) && !isAttending(participant),
  );
};

const hasGroupedPartyGuest = ({ participants, groupMembers }) => {
  const memberIds = new Set(listValues(groupMembers, 'participantId'));
  return participants.some(
    participant => memberIds.has(participant.id) && isPartyOnly(participant),
  );
};

const hasDecidedWaitingPerson = ({ participants }) =>
  participants.some(
    participant => isWaiting(participant) && participant.attendance !== 'undecided',
  );

const hasValueWithoutField = ({ participants, customFields }) =>
  participants.some(participant => listUnknownValueKeys(participant, customFields).length > 0);

const hasDuplicateFieldName = ({ customFields }) =>
  hasDuplicates(customFields.map(field => toSearchKey(field.name)));

const hasOverfullGroup = ({ groupMembers }) =>
  Object.values(groupBy(groupMembers, member => member.groupId)).some(
    members => members.length > GROUP_CAPACITY,
  );

/** As in SQL, a record with a null among `fields` equals no other. */
const hasDuplicateValues = (records, fields) =>
  hasDuplicates(
    records
      .map(record => fields.map(field => record[field]))
      .filter(values => !values.includes(null))
      .map(values => values.join(' ')),
  );

const hasDuplicateKey = data =>
  COLLECTIONS.some(collection => {
    const { key, uniqueKeys = [] } = TABLES[collection];
    return [[key], ...uniqueKeys].some(fields => hasDuplicateValues(data[collection], fields));
  });

const hasDuplicatePair = ({ pairRules }) => {
  const pairs = pairRules.map(getRulePair);
  return pairs.some(hasDuplicates) || hasDuplicates(pairs.map(pair => pair.sort().join(' ')));
};

const VIOLATION_CHECKS = {
  tooManyRecords: hasTooManyRecords,
  tooManyCustomFields: data => data.customFields.length > MAX_CUSTOM_FIELD_COUNT,
  brokenLink: data =>
    hasForeignRecord(data) ||
    hasMissingLinkTarget(data) ||
    hasValueWithoutField(data) ||
    hasUnknownTee(data),
  notAttending: hasAbsentAssignee,
  partyGuestInGroup: hasGroupedPartyGuest,
  waitingButDecided: hasDecidedWaitingPerson,
  independentButNeedsSeat: data =>
    data.participants.some(person => person.travelsIndependently && needsSeat(person)),
  inTwoGroups: data => hasDuplicates(listValues(data.groupMembers, 'participantId')),
  inTwoCars: data => hasDuplicates(listCarOccupantIds(data)),
  groupOverCapacity: hasOverfullGroup,
  carOverCapacity: data => buildCarViews(data).some(car => car.freeSeatCount < 0),
  tooManyShotgunGroups: hasTooManyShotgunGroups,
  moreWinnersThanItems: hasMoreWinnersThanItems,
  duplicateRecord: data =>
    hasDuplicateKey(data) || hasDuplicatePair(data) || hasDuplicateFieldName(data),
};

/** Returns the first key of VIOLATION_CHECKS that applies to `competitionData`, or null. */
export const findRuleViolation = competitionData =>
  Object.keys(VIOLATION_CHECKS).find(name => VIOLATION_CHECKS[name](competitionData)) ?? null;
