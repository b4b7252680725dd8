import { joinParagraphs } from '../../../utils/plainText';
import { getCarName } from '../../core/labels';
import { describeCar, describeDetails, VENUE_FIELDS } from './descriptions';
import { buildSection, formatPoliteNames } from './textLayout';

/** Returns the `{ subject, text }` for the occupants of `car`, a car view. */
export const composeCarMessage = (locale, competition, car) => {
  const { t } = locale;
  const carName = getCarName(t, car);
  return {
    subject: t('message.carMessage.subject', { name: competition.name, car: carName }),
    text: joinParagraphs([
      t('message.carMessage.opening'),
      ...buildSection(competition.name, [describeDetails(locale, competition, VENUE_FIELDS)]),
      ...buildSection(carName, [describeCar(locale, car, formatPoliteNames)]),
      t('message.carMessage.closing'),
    ]),
  };
};
