import { isOccupied } from '../../../../domain/cars/carViews';
import { joinLines } from '../../../../utils/plainText';
import { formatNames, getCarName } from '../../../core/labels';
import { describeCar } from '../descriptions';
import { buildSection, formatField } from '../textLayout';

export const composeCars = (locale, { cars, playersNeedingSeat }) => {
  const { t } = locale;
  return buildSection(t('message.headings.cars'), [
    ...cars
      .filter(isOccupied)
      .map(car => joinLines(getCarName(t, car), describeCar(locale, car, formatNames))),
    formatField(locale, 'playersNeedingSeat', formatNames(locale, playersNeedingSeat)),
  ]);
};
