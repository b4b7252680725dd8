import { prizeSchema } from '../../domain/records/prize';
import { deleteRecord, requireRecord, saveRecord, validateValues } from '../records';
import { selectRecords, upsertRecords } from '../statements';

/** Stores the order of `prizes`, which holds every prize of one competition. */
const saveOrder = (connection, prizes) =>
  upsertRecords(
    connection,
    'prizes',
    prizes
      .map((prize, index) => ({ ...prize, sortOrder: index + 1 }))
      .filter((prize, index) => prize.sortOrder !== prizes[index].sortOrder),
  );

/** Updates the prize `id`, or appends one when `id` is undefined. Returns the id. */
export const savePrize = (connection, { competitionId, id, values }) => {
  const prize = validateValues(prizeSchema, values);
  if (prize.winnerParticipantId !== null) {
    requireRecord(connection, 'participants', { competitionId, id: prize.winnerParticipantId });
  }
  return saveRecord(connection, 'prizes', { competitionId, id }, prize);
};

/** Moves the prize `id` to the zero-based `index` of the presentation order. */
export const movePrize = (connection, { competitionId, id, index }) => {
  const movedPrize = requireRecord(connection, 'prizes', { competitionId, id });
  const otherPrizes = selectRecords(connection, 'prizes', { competitionId }).filter(
    prize => prize.id !== id,
  );
  saveOrder(connection, otherPrizes.toSpliced(index, 0, movedPrize));
};

export const reversePrizes = (connection, { competitionId }) =>
  saveOrder(connection, selectRecords(connection, 'prizes', { competitionId }).reverse());

export const deletePrize = (connection, parameters) =>
  deleteRecord(connection, 'prizes', parameters);
