import { difference, partition } from 'es-toolkit/array';
import { prizeItemsSchema, prizeSchema, prizeWithWinnersSchema } from '../../domain/records/prize';
import { MAX_RECORD_COUNT } from '../../domain/rules/limits';
import RefusalError from '../../domain/rules/RefusalError';
import { indexBy } from '../../utils/collections';
import {
  appendRecords,
  deleteRecord,
  requireRecord,
  requireRecords,
  updateRecord,
  validateValues,
} from '../records';
import { countRecords, deleteRecords, selectRecords, upsertRecords } from '../statements';

/** Stores the order of `prizes`, which holds every prize of one competition. */
const saveOrder = (connection, prizes) =>
  upsertRecords(
    connection,
    'prizes',
    prizes
      .map((prize, index) => ({ ...prize, sortOrder: index + 1 }))
      .filter((prize, index) => prize.sortOrder !== prizes[index].sortOrder),
  );

/** Makes the participants `winnerIds` the only winners of the prize `prizeId`. */
const replaceWinners = (connection, { competitionId, prizeId }, winnerIds) => {
  if (
    countRecords(connection, 'participants', { competitionId, id: winnerIds }) < winnerIds.length
  ) {
    throw new RefusalError('RECORD_NOT_FOUND', { table: 'participants' });
  }
  const [previousWinners, otherWinners] = partition(
    selectRecords(connection, 'prizeWinners', { competitionId }),
    winner => winner.prizeId === prizeId,
  );
  if (otherWinners.length + winnerIds.length > MAX_RECORD_COUNT) {
    throw new RefusalError('TOO_MANY_WINNERS', { max: MAX_RECORD_COUNT });
  }
  const previousIds = previousWinners.map(winner => winner.participantId);
  deleteRecords(connection, 'prizeWinners', {
    competitionId,
    prizeId,
    participantId: difference(previousIds, winnerIds),
  });
  appendRecords(
    connection,
    'prizeWinners',
    competitionId,
    difference(winnerIds, previousIds).map(participantId => ({ prizeId, participantId })),
  );
};

/** Appends one prize without winners for each entry of `valuesList`. Returns the ids. */
export const addPrizes = (connection, { competitionId, valuesList }) => {
  const prizes = selectRecords(connection, 'prizes', { competitionId });
  const firstEntryOrder = Math.max(0, ...prizes.map(prize => prize.entryOrder)) + 1;
  return appendRecords(
    connection,
    'prizes',
    competitionId,
    valuesList.map((values, index) => ({
      ...validateValues(prizeSchema, values),
      entryOrder: firstEntryOrder + index,
    })),
  );
};

/** Updates the prize `id` and its winners, or appends one when `id` is undefined. Returns the id. */
export const savePrize = (connection, { competitionId, id, values }) => {
  const { winnerIds, ...prize } = validateValues(prizeWithWinnersSchema, values);
  if (id !== undefined) {
    updateRecord(connection, 'prizes', { competitionId, id }, prize);
  }
  const prizeId = id ?? addPrizes(connection, { competitionId, valuesList: [prize] })[0];
  replaceWinners(connection, { competitionId, prizeId }, winnerIds);
  return prizeId;
};

/** Updates the item and the cost of each prize in `values.items`. */
export const savePrizeItems = (connection, { competitionId, values }) => {
  const { items } = validateValues(prizeItemsSchema, values);
  const ids = items.map(({ id }) => id);
  const prizesById = indexBy(requireRecords(connection, 'prizes', competitionId, ids), 'id');
  upsertRecords(
    connection,
    'prizes',
    items.map(item => ({ ...prizesById.get(item.id), ...item })),
  );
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
