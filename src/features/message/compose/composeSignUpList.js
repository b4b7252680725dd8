import { omit } from 'es-toolkit/object/omit';
import { isAttending } from '../../../domain/participants/attendance';
import { listHiddenSections } from '../../../domain/records/hiddenSection';
import { joinLines, joinParagraphs } from '../../../utils/plainText';
import { describeDetails, describeSignature, listPartFeeFields } from './descriptions';
import { describeDay } from './sections/detailSections';
import { formatField } from './textLayout';

/** As footnotes, short or numbered lines of `text` cannot be taken for sign-ups. */
const formatFootnotes = text =>
  text && joinLines(...text.split('\n').map(line => line.trim() && `※ ${line.trim()}`));

/**
 * Returns the facts of the invitation above a numbered list of those who attend. Everyone in a chat
 * posts it again with their name, so it has no opening or closing. parseRoster reads the heading of
 * the list as the reply of each name under it.
 */
export const composeSignUpList = (locale, source) => {
  const { t, formatDate } = locale;
  const { competition, participants } = source;
  const { name, notes, replyDeadline } = competition;
  const attendees = participants.filter(isAttending);
  const textsBySection = {
    details: describeDay(locale, source),
    fee: formatFootnotes(
      describeDetails(locale, competition, ['feeAmount', ...listPartFeeFields(competition)]),
    ),
    notes: formatFootnotes(notes),
  };

  return joinParagraphs([
    joinLines(
      t('message.signUp.title', { name }),
      ...Object.values(omit(textsBySection, listHiddenSections(source, 'invitation'))),
      formatFootnotes(
        formatField(locale, 'replyDeadline', replyDeadline && formatDate(replyDeadline)),
      ),
      describeSignature(locale, competition),
    ),
    formatFootnotes(t('message.signUp.instruction')),
    joinLines(
      t('message.signUp.heading'),
      ...attendees.map((attendee, index) => `${index + 1}. ${attendee.name}`),
      `${attendees.length + 1}. `,
    ),
  ]);
};
