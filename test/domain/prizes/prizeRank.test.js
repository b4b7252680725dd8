import { sortByRank } from '../../../src/domain/prizes/prizeRank';

const sortLabels = labels =>
  sortByRank(labels.map((rankLabel, entryOrder) => ({ rankLabel, entryOrder }))).map(
    prize => prize.rankLabel,
  );

test.each([
  [
    [
      'Winner',
      'Runner-up',
      'Third place',
      '5th',
      '21st place',
      'Booby (second to last)',
      'Wooden spoon',
    ],
  ],
  [['1st prize', 'SECOND PLACE', '3rd net']],
  [
    [
      '優勝',
      '準優勝',
      '第3位',
      '５位',
      '第10位（飛び賞）',
      '十五位',
      'ブービー賞',
      'ブービーメーカー賞',
    ],
  ],
  [['冠军', '亚军', '季军', '第8名（幸运奖）', '第二十八名', 'BB奖（倒数第二名）', '末位奖']],
  [['一等奖', '二等奖', '三等奖']],
  [['Net winner', 'Net runner up', 'Booby']],
  [['優勝', '準優勝', 'ブービー賞', '団体優勝', '団体準優勝', 'ベスグロ賞']],
  [['冠军', '亚军', '总杆冠军']],
  [["Captain's Cup (winner)", 'Runner-up']],
  [['Winner', 'Runner-up trophy', 'Third place']],
  [['Winner', '2nd place winner', 'Third place winner']],
  [['Overall winner', 'Runner-up', 'Booby', 'Booby maker', 'Team winners']],
  [['優勝', '準優勝 社長賞', '3位', '飛び賞 5位', '10位 飛び賞', 'ブービー賞']],
  [['総合優勝（1位）', '準優勝（2位）', '団体の部 優勝', '団体2位']],
])('%j is in rank order although it was entered in reverse', expectedLabels => {
  expect(sortLabels(expectedLabels.toReversed())).toEqual(expectedLabels);
});

test.each([
  'Closest to the pin, 7th',
  '7th hole',
  'First-timer',
  'ニアピン賞（7番）',
  '敢闘賞（3名）',
])('%s states no rank, so it keeps its entry order', label => {
  expect(sortLabels(['Best gross', label])).toEqual(['Best gross', label]);
});
