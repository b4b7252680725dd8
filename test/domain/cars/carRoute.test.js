import { buildRoute } from '../../../src/domain/cars/carRoute';

test('a place with and without its station suffix is one stop', () => {
  const passengers = ['品川', '品川駅'].map(pickupPlace => ({ pickupPlace, pickupTime: '06:20' }));
  const { stops } = buildRoute({ departPlace: '新木場', departTime: '06:00', passengers });
  expect(stops).toEqual([{ time: '06:20', place: '品川', people: passengers }]);
});
