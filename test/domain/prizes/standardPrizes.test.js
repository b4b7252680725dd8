import {
  listPrizeNumbers,
  listStandardPrizeKeys,
  listUsualRanks,
} from '../../../src/domain/prizes/standardPrizes';
import { createI18n } from '../../../src/i18n/createI18n';
import { LANGUAGES } from '../../../src/utils/languages';

test.each([
  ['ja', 0, []],
  ['ja', 21, [5, 10, 15]],
  ['ja', 24, [5, 10, 15, 20]],
  ['ja', 64, [10, 20, 30, 40, 50, 60]],
  ['zh', 32, [8, 18, 28]],
  ['en', 144, [4, 5]],
])('the usual %s ranks for %i players are %j', (language, playerCount, expectedRanks) => {
  expect(listUsualRanks(language, playerCount)).toEqual(expectedRanks);
});

test.each(LANGUAGES)('every usual %s rank of 144 players can be deselected', language => {
  expect(listPrizeNumbers('extraPlace', language, 144)).toEqual(
    expect.arrayContaining(listUsualRanks(language, 144)),
  );
});

test('only Japanese offers the prizes for the difference between the nines', () => {
  expect(
    LANGUAGES.filter(language => listStandardPrizeKeys(language).includes('biggestSwing')),
  ).toEqual(['ja']);
});

test.each(LANGUAGES)('every %s prize has a name and a meaning', language => {
  const i18n = createI18n();
  const keys = listStandardPrizeKeys(language).flatMap(key => [
    `prize.ranks.${key}`,
    `prize.meanings.${key}`,
  ]);
  expect(keys.filter(key => !i18n.exists(key, { lng: language }))).toEqual([]);
});
