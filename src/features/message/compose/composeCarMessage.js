import { compact } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object/mapValues';
import { calculateCostShare } from '../../../domain/cars/carCosts';
import { joinParagraphs } from '../../../utils/plainText';
import { getCarName } from '../../core/labels';
import { describeCar, describeDetails, describeSignature, VENUE_FIELDS } from './descriptions';
import { introduceOrganizer } from './introduceOrganizer';
import { addSenderName, buildSection, formatFields, formatPoliteNames } from './textLayout';

const describeCosts = (locale, car, currency) => {
  const shareAmount = calculateCostShare(car, currency);
  if (shareAmount === null) {
    return null;
  }
  const amounts = {
    fuelAmount: car.fuelAmount,
    tollAmount: car.tollAmount,
    [car.isDriverSharingCosts ? 'occupantShare' : 'passengerShare']: shareAmount,
  };
  return formatFields(
    locale,
    mapValues(amounts, amount => amount && locale.formatAmount(amount, currency)),
  );
};

/** Returns the `{ subject, text }` for the occupants of `car`, a car view. */
export const composeCarMessage = (appLocale, competition, car) => {
  const locale = addSenderName(appLocale, competition);
  const { t } = locale;
  const carName = getCarName(t, car);
  return {
    subject: t('message.carMessage.subject', { name: competition.name, car: carName }),
    text: joinParagraphs(
      compact([
        introduceOrganizer(t('message.carMessage.opening'), competition),
        ...buildSection(competition.name, [describeDetails(locale, competition, VENUE_FIELDS)]),
        ...buildSection(carName, [describeCar(locale, car, formatPoliteNames)]),
        ...buildSection(t('car.costs'), [describeCosts(locale, car, competition.currency)]),
        t('message.carMessage.closing'),
        describeSignature(locale, competition),
      ]),
    ),
  };
};
