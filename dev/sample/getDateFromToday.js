import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

export const getDateFromToday = dayCount =>
  lightFormat(addDays(new Date(), dayCount), 'yyyy-MM-dd');
