import { LONG_TEXT } from './traversalData';

export const carTraversal = {
  listSteps: t => [
    ['Cars', t('hub.cars')],
    ['CarForm', t('common.menuFor', { name: LONG_TEXT }), t('car.edit')],
    ['CarStops', t('common.menuFor', { name: LONG_TEXT }), t('car.stops')],
    ['driver menu', t('car.driver')],
  ],
};
