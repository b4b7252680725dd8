// Steps on participants that more than one repository uses.
import { uniq } from 'es-toolkit/array';
import { v4 as createId } from 'uuid';
import { resolveRideFlags } from '../domain/cars/seatDemand';
import { isWaiting } from '../domain/participants/attendance';
import { changeCustomValues, findFieldByName } from '../domain/participants/customValues';
import { customValueField } from '../domain/records/customField';
import { participantSchema } from '../domain/records/participant';
import { indexBy } from '../utils/collections';
import { releaseAbsentParticipants } from './assignmentRules';
import { ensureCustomFields } from './customFieldRecords';
import { requireRecords, validateValues } from './records';
import { updateSeatsAfterEdit } from './seatRecords';
import { upsertRecords } from './statements';

const listFilledEntries = (entries = []) => entries.filter(([, value]) => value?.trim());

const listEntries = ({ customEntries = [], earlierEntries }) =>
  earlierEntries ? [...earlierEntries, ...listFilledEntries(customEntries)] : customEntries;

/** Returns the `changes` of changeCustomValues for each item of `valuesList`, and creates their fields. */
const listCustomValueChanges = (connection, competitionId, valuesList) => {
  const listNames = key =>
    valuesList.flatMap(values => listFilledEntries(values[key]).map(([name]) => name));
  const fields = ensureCustomFields(connection, competitionId, {
    requiredNames: listNames('customEntries'),
    optionalNames: listNames('earlierEntries'),
  });

  // A pasted table repeats its names and most of its values, so each distinct one is handled once.
  const entries = valuesList.flatMap(listEntries);
  const fieldsByName = new Map(
    uniq(entries.map(([name]) => name)).map(name => [name, findFieldByName(fields, name)]),
  );
  const validValues = new Map(
    uniq(entries.map(([, value]) => value)).map(value => [
      value,
      customValueField.validateSync(value),
    ]),
  );

  return valuesList.map(values =>
    listEntries(values)
      .filter(([name]) => fieldsByName.get(name))
      .map(([name, value]) => [fieldsByName.get(name).valueKey, validValues.get(value)]),
  );
};

const getLastWaitingOrder = (connection, competitionId) => {
  const [{ waitingOrder }] = connection.executeSql(
    'SELECT max(waitingOrder) AS waitingOrder FROM participants WHERE competitionId = ?',
    [competitionId],
  );
  return waitingOrder ?? 0;
};

/**
 * Returns the record that results from each of `edits`, `{ participant, values }`, where
 * `participant` is absent for a new one. Besides any fields of participantSchema, `values` can have:
 *
 * - `isWaiting`: whether the participant, if undecided, is on the waiting list.
 * - `customEntries`: `[fieldName, value]` pairs. A missing field is created, and null clears a value.
 * - `earlierEntries`: such pairs from another competition, which fill the blanks.
 */
export const buildParticipants = (connection, competitionId, edits) => {
  const valueChanges = listCustomValueChanges(
    connection,
    competitionId,
    edits.map(edit => edit.values),
  );
  let lastWaitingOrder = getLastWaitingOrder(connection, competitionId);

  return edits.map(({ participant = {}, values }, index) => {
    const details = validateValues(participantSchema, { ...participant, ...values });
    const shouldWait =
      details.attendance === 'undecided' && (values.isWaiting ?? isWaiting(participant));
    return {
      ...participant,
      ...details,
      ...resolveRideFlags(participant, details),
      personId: participant.personId ?? values.personId ?? createId(),
      waitingOrder: shouldWait ? (participant.waitingOrder ?? ++lastWaitingOrder) : null,
      customValues: changeCustomValues(participant.customValues, valueChanges[index]),
    };
  });
};

/** Applies `updates`, each `{ id, values }`, where `values` (see buildParticipants) can be partial. */
export const updateParticipants = (connection, competitionId, updates) => {
  const ids = updates.map(({ id }) => id);
  const participantsById = indexBy(
    requireRecords(connection, 'participants', competitionId, ids),
    'id',
  );
  const edits = updates.map(({ id, values }) => ({
    participant: participantsById.get(id),
    values,
  }));
  const participants = buildParticipants(connection, competitionId, edits);
  upsertRecords(connection, 'participants', participants);
  updateSeatsAfterEdit(connection, competitionId, participants, participantsById);
  releaseAbsentParticipants(connection, competitionId);
};
