import { buildRoute } from '../../domain/cars/carRoute';
import { buildCarViews, isOccupied, listCarOccupantIds } from '../../domain/cars/carViews';
import { listIndependentPlayers, listUnseatedPlayers } from '../../domain/cars/seatDemand';
import { joinLines } from '../../utils/plainText';
import { formatNames, getCarName, joinDetails } from '../core/labels';
import { getRouteTexts } from '../message/compose/descriptions';
import { describeOrganizer, getHonorificsNote, listTimeFacts } from '../sheet/sheetTexts';

/** The route already has the pickup of a passenger with a pickupPlace. */
const describePassenger = (t, player) => {
  const pickup = joinDetails(player.needsPickup && t('car.sheet.needsPickup'), player.pickupArea);
  return pickup && !player.pickupPlace
    ? t('car.sheet.passenger', { name: player.name, pickup })
    : player.name;
};

const describeRoute = (locale, car) => {
  const { departure, stops } = getRouteTexts(locale, car, formatNames);
  return stops
    ? joinLines(departure, ...stops)
    : joinLines(locale.formatTime(car.departTime), car.departPlace);
};

const toCarRow = (locale, car) => ({
  cells: [
    { text: getCarName(locale.t, car), isStrong: true },
    { text: car.driver?.name ?? locale.t('car.noDriver'), isStrong: car.driver !== null },
    describeRoute(locale, car),
    car.passengers.map(player => describePassenger(locale.t, player)).join('\n'),
  ],
  note: car.pickupNote,
});

/** The car list, for exportSheet. It is handed out, so it holds no contact details. */
export const buildCarSheet = (data, locale) => {
  const { t, language } = locale;
  const cars = buildCarViews(data).filter(isOccupied);
  const hasStops = cars.some(car => buildRoute(car).stops.length > 0);

  const carTable = {
    columns: [
      { label: t('car.sheet.car') },
      { label: t('car.driver') },
      { label: hasStops ? t('car.sheet.route') : t('car.sheet.departure'), isProse: true },
      { label: t('car.sheet.passengers') },
    ],
    rows: cars.map(car => toCarRow(locale, car)),
  };
  const nameTables = [
    { label: t('car.noRide'), players: listUnseatedPlayers(data) },
    { label: t('participant.travelsIndependently'), players: listIndependentPlayers(data) },
  ]
    .filter(({ players }) => players.length > 0)
    .map(({ label, players }) => ({
      columns: [{ label }],
      rows: [{ cells: [formatNames(locale, players)] }],
    }));

  return {
    title: t('car.sheet.title'),
    facts: [...listTimeFacts(locale, data), t('hub.carCount', { count: cars.length })],
    tables: [carTable, ...nameTables],
    notes: [
      t('car.sheet.footnote'),
      describeOrganizer(t, data.competition),
      getHonorificsNote(language),
    ],
  };
};

export const CAR_LIST = {
  labelKey: 'car.exportSheet',
  buildSheet: buildCarSheet,
  hasContent: data => listCarOccupantIds(data).length > 0,
};
