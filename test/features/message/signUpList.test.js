import { hasLetter } from '../../../src/domain/roster/names';
import { parseRoster } from '../../../src/domain/roster/parseRoster';
import { composeSignUpList } from '../../../src/features/message/compose/composeSignUpList';
import { selectMessageSource } from '../../../src/features/message/messageSelectors';
import { createI18n } from '../../../src/i18n/createI18n';
import { getLocale } from '../../../src/i18n/locale';
import { pressControls, renderTileScreen } from '../../support/renderApp';
import { seedCompetition } from '../../support/seedCompetition';

const NAMES = {
  en: ['Tom Hale', 'Mary-Ann O’Neill', 'Will May', 'José de la Cruz'],
  ja: ['佐藤 健一', '鈴木一郎', '林 修', 'ジョン・スミス'],
  zh: ['张伟', '欧阳娜娜', '何平', 'Tony 王'],
};

const NOTES = {
  en: 'Format: Stableford\nGreen fee: 45.50\n1. Bring a jacket\n2) No denim\n- Soft spikes\nLunch included',
  ja: '競技方法：新ペリア\n①ジャケット着用\n２．昼食付き\n・雨天決行',
  zh: '赛制：新新贝利亚\n1、自带球杆\n（2）含午餐\n风雨无阻',
};

const composeList = async (language, names) => {
  const database = await seedCompetition({
    players: names,
    details: {
      name: 'Pine Ridge',
      partyOnlyFeeAmount: 3000,
      courseName: 'Royal Oak',
      courseAddress: '1 Lake Road',
      meetTime: '07:30',
      feeAmount: 5000,
      notes: NOTES[language],
      replyDeadline: '2027-04-15',
      organizerName: 'Dave Smith',
      organizerContact: '090-1111-2222',
    },
  });
  const i18n = createI18n();
  await i18n.changeLanguage(language);
  return composeSignUpList(
    getLocale(i18n, 'JPY'),
    selectMessageSource({ competitionData: database.getData() }),
  );
};

const parseNames = (text, options) => parseRoster(text, options).rows.map(row => row.values.name);

describe.each(['en', 'ja', 'zh'])('a sign-up list in %s', language => {
  const names = NAMES[language];

  test.each([0, 1, 4])('with %i names pastes back as exactly those', async count => {
    const expectedNames = names.slice(0, count);
    expect(parseNames(await composeList(language, expectedNames))).toEqual(expectedNames);
  });

  test('pastes back as attending, without a question', async () => {
    const { rows } = parseRoster(await composeList(language, names));
    expect(rows).toMatchObject(
      names.map(() => ({ values: { attendance: 'attending' }, questions: [] })),
    );
  });

  test('pastes back an entered name whole, although part of it reads as a remark', async () => {
    const enteredNames = ['Tom’s guest', 'Dave (Snr)', '佐藤様のご同伴者', '山田部長'];
    const text = await composeList(language, enteredNames);
    expect(parseNames(text, { enteredNames })).toEqual(enteredNames);
  });

  test('pastes back without a warning about its own lines', async () => {
    const { ignoredLines } = parseRoster(await composeList(language, names));
    expect(
      ignoredLines.filter(({ reason, text }) => reason === 'noName' && hasLetter(text)),
    ).toEqual([]);
  });

  test('pastes back with a name that was added at its end', async () => {
    const text = await composeList(language, names.slice(0, -1));
    expect(parseNames(text + names.at(-1))).toEqual(names);
  });
});

test('pasting the copied sign-up list with one more name adds only that person', async () => {
  const { services, getData } = await renderTileScreen('E-mail summary', {
    players: ['Ann Lee', 'Ann Lee’s guest', { name: 'Ben Cole', participation: 'party_only' }],
  });
  const { participants } = getData();
  await pressControls('Message type', 'Invitation', 'Copy as sign-up list', 'Back');
  services.clipboard.writeText(`${await services.clipboard.readText()}Cat Dunn`);

  await pressControls('Participants', 'Menu', 'Paste a list', 'Paste from clipboard');
  await pressControls('Import 1 person');

  expect(getData().participants).toMatchObject([
    ...participants,
    { name: 'Cat Dunn', attendance: 'attending' },
  ]);
});

test('the copied sign-up list numbers those who attend, and leaves the next number open', async () => {
  const { services } = await renderTileScreen('E-mail summary', {
    players: ['Ann', { name: 'Ben', attendance: 'undecided' }, 'Cat'],
  });
  await pressControls('Message type', 'Invitation', 'Copy as sign-up list');
  expect(await services.clipboard.readText()).toMatch(/\n1\. Ann\n2\. Cat\n3\. $/);
});
