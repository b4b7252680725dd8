import { joinLines } from '../../../../utils/plainText';
import { describeDetails } from '../descriptions';
import { buildSection, formatPoliteNames } from '../textLayout';

/** The heading names the competition even without a winner, because a chat message has no subject. */
export const composeWinners = (locale, { competition, awardedPrizes }) => {
  const { t } = locale;
  const winnerLines = awardedPrizes.map(({ rankLabel, winnerName: name }) =>
    t('message.text.field', { label: rankLabel, value: formatPoliteNames(locale, [{ name }]) }),
  );
  return [
    ...buildSection(competition.name, [
      describeDetails(locale, competition, ['date', 'courseName']),
    ]),
    ...buildSection(t('message.headings.winners'), [
      joinLines(...winnerLines),
      winnerLines.length > 0 && t('message.text.congratulations'),
    ]),
  ];
};
