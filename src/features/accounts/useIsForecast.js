import { useSelector } from 'react-redux';
import { selectCompetition } from '../core/selectors';
import { useToday } from '../core/useClock';

/** The accounts are a forecast until the day of the open competition. */
export const useIsForecast = () => {
  const today = useToday();
  const competition = useSelector(selectCompetition);
  return competition !== null && today < competition.date;
};
