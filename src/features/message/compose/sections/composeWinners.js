import { sortByRank } from '../../../../domain/prizes/prizeRank';
import { joinLines } from '../../../../utils/plainText';
import { describeDonations } from '../../../prize/prizeTexts';
import { describeDetails } from '../descriptions';
import { buildSection, formatPoliteNames } from '../textLayout';

const describeWinners = (locale, { rankLabel, winners, isWonByEveryone }) =>
  locale.t('message.text.field', {
    label: rankLabel,
    value: isWonByEveryone ? locale.t('prize.everyone') : formatPoliteNames(locale, winners),
  });

/** The heading names the competition even without a winner, because a chat message has no subject. */
export const composeWinners = (locale, { competition, prizes }) => {
  const { t } = locale;
  const winnerLines = sortByRank(prizes)
    .filter(prize => prize.winners.length > 0)
    .map(prize => describeWinners(locale, prize));
  const donations = describeDonations(locale, prizes);
  return [
    ...buildSection(competition.name, [
      describeDetails(locale, competition, ['date', 'courseName']),
    ]),
    ...buildSection(t('message.headings.winners'), [
      joinLines(...winnerLines),
      winnerLines.length > 0 && t('message.text.congratulations'),
    ]),
    ...buildSection(t('prize.donors.heading'), [donations, donations && t('prize.donors.thanks')]),
  ];
};
