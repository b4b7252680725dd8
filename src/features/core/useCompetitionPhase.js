import { useSelector } from 'react-redux';
import { selectCompetition } from './selectors';
import { useToday } from './useClock';

/** Returns whether today is "before", "on" or "after" the date of the open competition. */
export const useCompetitionPhase = () => {
  const today = useToday();
  const date = useSelector(state => selectCompetition(state)?.date);
  if (today === date) {
    return 'on';
  }
  return today < date ? 'before' : 'after';
};
