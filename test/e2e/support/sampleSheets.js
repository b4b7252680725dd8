import { chunk, sortBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { loadSample } from '../../../dev/sample/loadSample';
import { renderSheet } from '../../../src/features/sheet/renderSheet';
import { createInMemoryRepository } from '../../support/createInMemoryRepository';
import { seedCompetition } from '../../support/seedCompetition';
import { createSheetLocale } from '../../support/sheetContent';

const LONG_TEXTS = {
  en: {
    name: 'Christopher Lloyd-Smythe',
    title: "St Christopher's Old Boys Golfing Society Anniversary Trophy",
    place: 'Kings Langley station car park',
    note: 'Jackets are required in the clubhouse. Please pay your own green fee after the round.',
    customEntry: ['Department', 'International sales'],
  },
  ja: {
    name: '勅使河原 健太郎',
    title: '第12回 株式会社見本商事 創立五十周年記念 親睦ゴルフコンペ',
    place: '新百合ヶ丘駅南口ロータリー',
    note: 'ご来場の際は上着をご着用ください。プレー代は各自でご精算をお願いします。',
    customEntry: ['所属部署', '海外営業第二部'],
  },
  zh: {
    name: '阿卜杜拉·买买提',
    title: '第十二届 华东地区校友企业家联合会 春季高尔夫联谊赛',
    place: '人民广场地铁站二号出口',
    note: '进入会所请穿西装外套。打球费用请在赛后到前台自行结算，如需取消请提前三天告知。',
    customEntry: ['所属部门', '国际业务二部'],
  },
};

/** Returns the data of the sample's upcoming competition, with `playerCount` attending. */
export const loadSampleData = async (language, playerCount) => {
  const { repository, connection } = await createInMemoryRepository();
  loadSample(connection, language, playerCount);
  const { id } = sortBy(repository.listCompetitions(), ['date']).at(-1);
  return repository.getCompetitionData({ competitionId: id });
};

/**
 * Returns the data of a competition on two tees with long names, six lines of notes and
 * `fieldCount` printed custom fields. Half of the players have no ride.
 */
export const seedLongTexts = async (language, playerCount, fieldCount = 1) => {
  const { name, title, place, note, customEntry } = LONG_TEXTS[language];
  const [fieldName, fieldValue] = customEntry;
  const customEntries = range(fieldCount).map(index => [`${fieldName}${index + 1}`, fieldValue]);
  const names = range(playerCount).map(index => `${name}${index + 1}`);
  const { write, getData } = await seedCompetition({
    details: {
      name: title,
      startFormat: 'out_in',
      feeAmount: 15000,
      organizerName: name,
      notes: Array(6).fill(note).join('\n'),
    },
    players: names.map(playerName => ({ name: playerName, handicap: 18.5, customEntries })),
    groups: chunk(names, 4),
    cars: chunk(names.slice(0, playerCount / 2), 4).map(([driver, ...passengers]) => ({
      driver,
      passengers,
      departTime: '06:00',
      departPlace: place,
      pickupNote: note,
    })),
  });
  for (const field of getData().customFields) {
    write('saveCustomField', {
      id: field.id,
      values: { ...field, isOnPlayerList: true, isOnPairingSheet: true, isOnCheckInList: true },
    });
  }
  write('addRunSheetItems', {
    valuesList: names
      .slice(0, 8)
      .map(ownerName => ({ time: '07:00', title, place, ownerName, note })),
  });
  for (const player of getData().participants.slice(0, 8)) {
    write('savePrize', {
      values: { rankLabel: title, itemName: place, donorName: player.name, winnerIds: [player.id] },
    });
  }
  return getData();
};

/** Loads the sheet that `buildSheet` makes of `data` into `page`, which lays it out. */
export const loadSheet = (page, buildSheet, data, language = 'en') => {
  const locale = createSheetLocale(language);
  return page.setContent(renderSheet(buildSheet(data, locale), data.competition, locale));
};
