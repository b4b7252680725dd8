import {
  buildCarViews,
  indexCarsByParticipantId,
  listUnseatedPlayers,
} from '../../domain/cars/carViews';
import { isAttending } from '../../domain/participants/attendance';
import { joinLines } from '../../utils/plainText';
import { getCarName, joinDetails } from '../core/labels';
import { describeOrganizer, getHonorificsNote, listTimeFacts } from '../sheet/sheetTexts';

const describePassenger = (t, player) => {
  const pickup = joinDetails(player.needsPickup && t('car.sheet.needsPickup'), player.pickupArea);
  return pickup ? t('car.sheet.passenger', { name: player.name, pickup }) : player.name;
};

const toCarRow = (t, car) => ({
  cells: [
    { text: getCarName(t, car), isStrong: true },
    { text: car.driver?.name ?? t('car.noDriver'), isStrong: car.driver !== null },
    joinLines(car.departTime, car.departPlace),
    car.passengers.map(player => describePassenger(t, player)).join('\n'),
  ],
  note: car.pickupNote,
});

/** The car list, for exportSheet. It is handed out, so it holds no contact details. */
export const buildCarSheet = (data, { t, language, formatList }) => {
  const cars = buildCarViews(data);
  const carsByParticipantId = indexCarsByParticipantId(cars);
  const independentPlayers = data.participants.filter(
    player =>
      isAttending(player) && player.travelsIndependently && !carsByParticipantId.has(player.id),
  );

  const carTable = {
    columns: [
      { label: t('car.sheet.car') },
      { label: t('car.driver') },
      { label: t('car.sheet.departure'), isProse: true },
      { label: t('car.sheet.passengers') },
    ],
    rows: cars.map(car => toCarRow(t, car)),
  };
  const nameTables = [
    { label: t('car.noRide'), players: listUnseatedPlayers(data) },
    { label: t('participant.travelsIndependently'), players: independentPlayers },
  ]
    .filter(({ players }) => players.length > 0)
    .map(({ label, players }) => ({
      columns: [{ label }],
      rows: [{ cells: [formatList(players.map(({ name }) => name))] }],
    }));

  return {
    title: t('car.sheet.title'),
    facts: [...listTimeFacts(t, data), t('hub.carCount', { count: cars.length })],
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
  hasContent: data => data.cars.length > 0,
};
