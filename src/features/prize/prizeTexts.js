// How prizes, winners and donors are written on screens, in messages and on sheets.
import { sortByRank } from '../../domain/prizes/prizeRank';
import { isDonated } from '../../domain/prizes/prizes';
import { GROUP_CAPACITY } from '../../domain/rules/limits';
import { groupByText } from '../../utils/collections';
import { joinLines, joinWords } from '../../utils/plainText';
import { toSearchKey } from '../../utils/text';
import { formatPoliteName } from '../core/formatPoliteName';
import { formatNames, joinDetails } from '../core/labels';

const appendQuantity = (text, quantity) => joinWords(text, quantity > 1 && `× ${quantity}`);

export const describeItem = ({ itemName, quantity }) => appendQuantity(itemName, quantity);

/** The item, and what it costs or who donated it. */
export const describeItemAndCost = ({ t, formatAmount }, prize) => {
  const { itemName, costAmount, quantity, donorName } = prize;
  if (isDonated(prize)) {
    return joinDetails(describeItem(prize), t('prize.donatedBy', { name: donorName }));
  }
  return costAmount > 0
    ? joinDetails(itemName, appendQuantity(formatAmount(costAmount), quantity))
    : joinDetails(describeItem(prize), costAmount === 0 && t('prize.free'));
};

/** The names of up to one group of `people`, or else their number. */
export const summarizePeople = (locale, people) =>
  people.length > GROUP_CAPACITY
    ? locale.t('prize.personCount', { total: people.length })
    : formatNames(locale, people);

export const summarizeWinners = (locale, { winners, isWonByEveryone }) =>
  isWonByEveryone ? locale.t('prize.everyone') : summarizePeople(locale, winners);

/** Returns `{ name, items }`, both text, once for each donor of `prizes`. */
export const listDonations = ({ t, formatList }, prizes) => {
  const donatedPrizes = sortByRank(prizes.filter(isDonated));
  const prizesByDonor = groupByText(donatedPrizes, prize => toSearchKey(prize.donorName));
  return Array.from(prizesByDonor.values(), donorPrizes => ({
    name: formatPoliteName(t, donorPrizes[0].donorName),
    items: formatList(
      donorPrizes.map(prize => appendQuantity(prize.itemName ?? prize.rankLabel, prize.quantity)),
    ),
  }));
};

/** Returns one line for each donor of `prizes`, or an empty string when there is none. */
export const describeDonations = (locale, prizes) =>
  joinLines(
    ...listDonations(locale, prizes).map(donation => locale.t('prize.donors.line', donation)),
  );
