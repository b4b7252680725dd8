// How details, starts and cars are written in every type of message.
import { getTeeName } from '../../core/labels';
import { formatField, joinLines, joinWords } from './textLayout';

/** The fields of a competition that say when and where to arrive. */
export const VENUE_FIELDS = ['date', 'courseName', 'courseAddress', 'meetTime'];

/** Returns null when the `field` of `details` is empty. */
export const formatDetail = ({ formatDate, formatYen }, details, field) => {
  const formatValue = { date: formatDate, feeYen: formatYen }[field] ?? String;
  return details[field] === null ? null : formatValue(details[field]);
};

export const describeDetails = (locale, details, fields) =>
  joinLines(
    ...fields.map(field => formatField(locale, field, formatDetail(locale, details, field))),
  );

export const formatStart = ({ t }, group) => joinWords(group.startTime, getTeeName(t, group));

export const formatDeparture = car => joinWords(car.departTime, car.departPlace);

/** `formatPeople` is formatNames or formatPoliteNames. */
export const describeCar = (locale, car, formatPeople) =>
  joinLines(
    formatField(
      locale,
      'driver',
      car.driver ? formatPeople(locale, [car.driver]) : locale.t('message.text.undecided'),
    ),
    formatField(locale, 'passengers', formatPeople(locale, car.passengers)),
    formatField(locale, 'departure', formatDeparture(car)),
    formatField(locale, 'pickupNote', car.pickupNote),
  );
