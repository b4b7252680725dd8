import { composeMessage } from '../../../src/features/message/compose/composeMessage';
import { introduceOrganizer } from '../../../src/features/message/compose/introduceOrganizer';
import { selectMessageSource } from '../../../src/features/message/messageSelectors';
import { createI18n } from '../../../src/i18n/createI18n';
import { getLocale } from '../../../src/i18n/locale';
import { seedCompetition } from '../../support/seedCompetition';
import { composeFromDatabase } from './composeFromDatabase';

const SEED = {
  details: { organizerName: '山田 太郎', meetTime: '12:30', firstTeeTime: '13:00' },
  players: ['佐藤', '鈴木さん'],
  groups: [['佐藤', '鈴木さん']],
  cars: [{ driver: '佐藤', departTime: '11:00' }],
};

test.each(['final_details', 'invitation', 'reminder', 'payment_reminder', 'thanks'])(
  '%s in Japanese names the sender after the greeting',
  async messageType => {
    const { text } = await composeFromDatabase(await seedCompetition(SEED), messageType, 'ja');
    expect(text).toContain('お世話になっております。幹事の山田 太郎です。\n');
  },
);

test('an opening that names the sender is left as it is', () => {
  const opening = 'お世話になっております。\n営業部の山田です。';
  expect(introduceOrganizer(opening, SEED.details)).toBe(opening);
});

test('a name in Japanese takes 様, unless it was typed with an honorific', async () => {
  const database = await seedCompetition(SEED);
  database.write('saveSentSnapshot');
  database.write('deleteGroup', { id: database.groupIds[0] });
  const { text } = await composeFromDatabase(database, 'change_notice', 'ja');
  expect(text).toContain('この組は取り消しとなりました（変更前：佐藤様、鈴木さん）。');
});

test('the sender’s own name in Japanese takes no 様', async () => {
  const players = ['佐藤', '山田太郎'];
  const database = await seedCompetition({ details: SEED.details, players, groups: [players] });
  database.write('saveSentSnapshot');
  database.write('deleteGroup', { id: database.groupIds[0] });

  const { text } = await composeFromDatabase(database, 'change_notice', 'ja');

  expect(text).toContain('（変更前：佐藤様、山田太郎）');
});

test('every time in English follows a 12-hour clock', async () => {
  const { getData } = await seedCompetition(SEED);
  const locale = getLocale(createI18n(), 'JPY', { region: 'US', uses24HourClock: false });
  const { text } = composeMessage(
    locale,
    selectMessageSource({ competitionData: getData() }),
    'final_details',
  );
  expect(text.match(/\d+:\d\d( [AP]M)?/g)).toEqual(['12:30 PM', '1:00 PM', '1:00 PM', '11:00 AM']);
});
