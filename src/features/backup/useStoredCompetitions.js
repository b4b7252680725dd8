import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { runQuery } from '../core/runQuery';

/** Reads every competition once, latest first. The store's list is current only on its screen. */
export const useStoredCompetitions = () => {
  const dispatch = useDispatch();
  const [competitions, setCompetitions] = useState([]);
  useEffect(() => {
    setCompetitions(dispatch(runQuery('listCompetitions'))?.reverse() ?? []);
  }, [dispatch]);
  return competitions;
};
