import { sortBy } from 'es-toolkit/array';
import { useEffect, useState } from 'react';
import { isWaiting } from '../../domain/participants/attendance';

/**
 * Returns a function that sorts rows by waitingOrder. Someone who has left the waiting list keeps
 * their last order, so that their retained row does not move.
 */
export const useWaitingOrderSort = participants => {
  const [lastOrdersById] = useState(() => new Map());

  useEffect(() => {
    participants
      .filter(isWaiting)
      .forEach(({ id, waitingOrder }) => lastOrdersById.set(id, waitingOrder));
  }, [participants, lastOrdersById]);

  return people =>
    sortBy(people, [({ id, waitingOrder }) => waitingOrder ?? lastOrdersById.get(id) ?? Infinity]);
};
