// How details, starts and cars are written in every type of message. A `get…Texts` function returns
// the text of each field, for formatFields.
import { FEE_FIELDS } from '../../../domain/accounts/fees';
import { buildRoute } from '../../../domain/cars/carRoute';
import { joinWords } from '../../../utils/plainText';
import { getTeeName } from '../../core/labels';
import { formatFields } from './textLayout';

/** The fields of a competition that say when and where to arrive. */
export const VENUE_FIELDS = ['date', 'courseName', 'courseAddress', 'meetTime'];

/** Lists the fields of the golf-only and party-only fees that `details` sets. */
export const listPartFeeFields = details =>
  [FEE_FIELDS.golf_only, FEE_FIELDS.party_only].filter(field => details[field] !== null);

/** Returns null when the `field` of `details` is empty. An empty fee falls back to feeAmount. */
export const formatDetail = ({ formatDate, formatTime, formatAmount }, details, field) => {
  if (Object.values(FEE_FIELDS).includes(field)) {
    const amount = details[field] ?? details.feeAmount;
    return amount === null ? null : formatAmount(amount, details.currency);
  }
  const formatValue =
    { date: formatDate, meetTime: formatTime, firstTeeTime: formatTime }[field] ?? String;
  return details[field] === null ? null : formatValue(details[field]);
};

export const getDetailTexts = (locale, details, fields) =>
  Object.fromEntries(fields.map(field => [field, formatDetail(locale, details, field)]));

export const describeDetails = (locale, details, fields) =>
  formatFields(locale, getDetailTexts(locale, details, fields));

export const describeSignature = (locale, competition) =>
  describeDetails(locale, competition, ['organizerName', 'organizerContact']);

export const formatStart = ({ t, formatTime }, group) =>
  joinWords(formatTime(group.startTime), getTeeName(t, group));

/** Returns the text of the `departure` of `car`, and a text for each of its `stops` or null. */
export const getRouteTexts = (locale, car, formatPeople) => {
  const { t, formatTime } = locale;
  const { departure, stops } = buildRoute(car);
  const appendNames = (text, people) =>
    text && people.length > 0
      ? t('message.text.annotated', { text, note: formatPeople(locale, people) })
      : text;
  const describeStop = ({ time, place, people }) =>
    appendNames(
      time ? joinWords(formatTime(time), place) : t('car.message.untimedStop', { place }),
      people,
    );

  return {
    departure: appendNames(
      joinWords(formatTime(departure.time), departure.place),
      departure.people,
    ),
    stops: stops.length > 0 ? stops.map(describeStop) : null,
  };
};

/** `formatPeople` is formatNames or formatPoliteNames. */
export const getCarTexts = (locale, car, formatPeople) => ({
  driver: car.driver ? formatPeople(locale, [car.driver]) : locale.t('message.text.undecided'),
  passengers: formatPeople(locale, car.passengers),
  ...getRouteTexts(locale, car, formatPeople),
  pickupNote: car.pickupNote,
});

export const describeCar = (locale, car, formatPeople) =>
  formatFields(locale, getCarTexts(locale, car, formatPeople));
