import { useLayoutEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { indexEarlierPeople } from '../../domain/participants/earlierPeople';
import { runQuery } from '../core/runQuery';
import { selectCompetition, selectParticipants } from '../core/selectors';

/** Returns the people of other competitions, or only of `sourceId`, who are not in the open one. */
export const useEarlierPeople = sourceId => {
  const dispatch = useDispatch();
  const competitionId = useSelector(selectCompetition).id;
  const participants = useSelector(selectParticipants);
  const [people, setPeople] = useState([]);

  // A layout effect runs before the first paint, so an empty list is never shown.
  useLayoutEffect(() => {
    setPeople(dispatch(runQuery('listEarlierPeople', { competitionId, sourceId })) ?? []);
  }, [dispatch, competitionId, sourceId]);

  return useMemo(() => {
    const enteredIds = new Set(participants.map(({ personId }) => personId));
    return people.filter(({ personId }) => !enteredIds.has(personId));
  }, [people, participants]);
};

export const useEarlierPeopleIndex = () => {
  const people = useEarlierPeople();
  return useMemo(() => indexEarlierPeople(people), [people]);
};
