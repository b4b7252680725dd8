import { setStop } from '../setStop';
import { LONG_COMPETITION, LONG_TEXT, PASSENGER } from './traversalData';

export const carTraversal = {
  seed: database => {
    setStop(database, PASSENGER, { pickupPlace: LONG_COMPETITION, pickupTime: '06:20' });
    database.write('addParticipants', {
      valuesList: [
        { name: 'N'.repeat(40), attendance: 'attending', travelsIndependently: true },
        { name: 'Ann', attendance: 'attending' },
      ],
    });
  },
  listSteps: t => {
    const carMenu = t('common.menuFor', { name: LONG_TEXT });
    return [
      ['Cars', t('hub.cars')],
      ['independent travellers', t('car.independentTitle', { count: 1 })],
      ['CarStops', t('common.close'), carMenu, t('car.stops')],
      ['new driver prompt', t('common.cancel'), PASSENGER, t('car.makeDriver')],
      ['CarForm', t('car.departPlace')],
      ['driver menu', t('car.driver')],
      ['seat the rest dialog', t('common.close'), t('common.cancel'), t('car.arrange')],
    ];
  },
};
