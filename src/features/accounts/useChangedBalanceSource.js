import { useLayoutEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { hasSourceBalanceChanged } from '../../domain/accounts/hasSourceBalanceChanged';
import { runQuery } from '../core/runQuery';
import { selectCompetition } from '../core/selectors';

/**
 * Returns the competition whose balance the open one brought forward (see findBalanceSource) if that
 * balance has changed, and otherwise null.
 */
export const useChangedBalanceSource = () => {
  const dispatch = useDispatch();
  const competition = useSelector(selectCompetition);
  const id = competition?.balanceSourceId;
  const originId = competition?.balanceSourceOriginId;
  const [source, setSource] = useState(null);

  // Only the open competition can be edited, so one read is enough.
  useLayoutEffect(() => {
    setSource(id ? dispatch(runQuery('findBalanceSource', { id, originId })) : null);
  }, [dispatch, id, originId]);

  return id && source && hasSourceBalanceChanged(competition, source) ? source : null;
};
