import { getFirstStartTime } from '../../../../domain/groups/firstStart';
import { listStartingGroups } from '../../../../domain/groups/startingOrder';
import { joinLines } from '../../../../utils/plainText';
import { describeDetails, formatDetail, listPartFeeFields, VENUE_FIELDS } from '../descriptions';
import { buildSection } from '../textLayout';

/** Says where and when to arrive, and when play starts. */
export const describeDay = (locale, { competition, groups }) => {
  const time = getFirstStartTime(competition, listStartingGroups(groups));
  return joinLines(
    describeDetails(locale, competition, VENUE_FIELDS),
    time &&
      locale.t(`message.firstStarts.${competition.startFormat}`, { time: locale.formatTime(time) }),
  );
};

export const composeDetails = (locale, source) =>
  buildSection(source.competition.name, [describeDay(locale, source)]);

export const composeFee = (locale, { competition }) => {
  const { t } = locale;
  const amount = formatDetail(locale, competition, 'feeAmount');
  return buildSection(t('message.sections.fee'), [
    joinLines(
      amount && t('message.text.fee', { amount }),
      describeDetails(locale, competition, listPartFeeFields(competition)),
    ),
  ]);
};

export const composeNotes = ({ t }, { competition }) =>
  buildSection(t('message.sections.notes'), [competition.notes]);

export const composeReplyDeadline = ({ t, formatDate }, { competition: { replyDeadline } }) =>
  buildSection(t('message.headings.replyDeadline'), [replyDeadline && formatDate(replyDeadline)]);
