// The sections of a message body. Each composer takes the locale and the result of
// selectMessageSource, and returns paragraphs: none when it has nothing to say.
import { listOccupants } from '../../../domain/cars/carViews';
import { listStartingGroups } from '../../../domain/groups/startingOrder';
import { joinLines } from '../../../utils/plainText';
import { getCarName, getGroupName } from '../../core/labels';
import { composeChanges } from './composeChanges';
import {
  describeCar,
  describeDetails,
  formatDetail,
  formatStart,
  VENUE_FIELDS,
} from './descriptions';
import { buildSection, formatField, formatNames, formatPoliteNames } from './textLayout';

const composeDetails = (locale, { competition }) => {
  const { name, startFormat, firstTeeTime: time } = competition;
  return buildSection(name, [
    joinLines(
      describeDetails(locale, competition, VENUE_FIELDS),
      time && locale.t(`message.firstStarts.${startFormat}`, { time }),
    ),
  ]);
};

const composeGroups = (locale, { groups, ungroupedPlayers }) => {
  const { t } = locale;
  return buildSection(t('message.headings.groups'), [
    ...listStartingGroups(groups).map(group =>
      joinLines(
        t('message.text.annotated', {
          text: getGroupName(t, group),
          note: formatStart(locale, group),
        }),
        formatNames(locale, group.members),
      ),
    ),
    formatField(locale, 'ungroupedPlayers', formatNames(locale, ungroupedPlayers)),
  ]);
};

const composeCars = (locale, { cars, waitingPlayers }) => {
  const { t } = locale;
  return buildSection(t('message.headings.cars'), [
    ...cars
      .filter(car => listOccupants(car).length > 0)
      .map(car => joinLines(getCarName(t, car), describeCar(locale, car, formatNames))),
    formatField(locale, 'waitingPlayers', formatNames(locale, waitingPlayers)),
  ]);
};

const composeFee = (locale, { competition }) => {
  const { t } = locale;
  const amount = formatDetail(locale, competition, 'feeAmount');
  return buildSection(t('message.sections.fee'), [amount && t('message.text.fee', { amount })]);
};

const composeNotes = ({ t }, { competition }) =>
  buildSection(t('message.sections.notes'), [competition.notes]);

const composeReplyDeadline = ({ t, formatDate }, { competition: { replyDeadline } }) =>
  buildSection(t('message.headings.replyDeadline'), [replyDeadline && formatDate(replyDeadline)]);

/** The heading names the competition even without a winner, because a chat message has no subject. */
const composeWinners = (locale, { competition, awardedPrizes }) => {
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

export const SECTION_COMPOSERS = {
  details: composeDetails,
  groups: composeGroups,
  cars: composeCars,
  fee: composeFee,
  notes: composeNotes,
  replyDeadline: composeReplyDeadline,
  changes: composeChanges,
  winners: composeWinners,
};
