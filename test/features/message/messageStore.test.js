import { loadCompetition } from '../../../src/features/core/competitionDataSlice';
import { selectHasUnsentChanges } from '../../../src/features/message/messageSelectors';
import { shareCarMessage } from '../../../src/features/message/messageThunks';
import { createI18n } from '../../../src/i18n/createI18n';
import { createAppStore } from '../../../src/store/createAppStore';
import { createFakeServices } from '../../support/createFakeServices';
import { seedCompetition } from '../../support/seedCompetition';

const createSeededStore = async seed => {
  const database = await seedCompetition(seed);
  const services = createFakeServices(database.connection);
  const store = createAppStore({ repository: database.repository, services, i18n: createI18n() });
  return { ...database, services, store };
};

test('there are no unsent changes while no competition is open', async () => {
  const { store } = await createSeededStore();
  expect(selectHasUnsentChanges(store.getState())).toBe(false);
});

test('shareCarMessage shares the destination and that car alone', async () => {
  const { store, services, competitionId, carIds } = await createSeededStore({
    details: { courseName: 'Lakeside', meetTime: '07:30' },
    players: ['Ann', { name: 'Ben', phone: '090-1111-2222', note: 'Slow player' }, 'Cat'],
    cars: [{ driver: 'Ann' }, { driver: 'Ben', passengers: ['Cat'], departTime: '06:00' }],
  });
  store.dispatch(loadCompetition(competitionId));

  await store.dispatch(shareCarMessage(carIds[1]));

  expect(services.sharing.shareText).toHaveBeenCalledWith({
    subject: 'Spring Cup: travel details for Car 2',
    text: [
      'Hello, here are the travel details for your car.',
      '■ Spring Cup\nDate: Sat 15 May 2027\nCourse: Lakeside\nMeeting time: 07:30',
      '■ Car 2\nDriver: Ben\nPassengers: Cat\nDeparture: 06:00',
      'If you are running late, please let the others in your car know. Safe journey!',
    ].join('\n\n'),
  });
});
