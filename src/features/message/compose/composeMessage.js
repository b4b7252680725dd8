import { joinParagraphs } from '../../../utils/plainText';
import { listRecipients, MESSAGE_DEFINITIONS } from '../messageTypes';
import { describeDetails } from './descriptions';
import { SECTION_COMPOSERS } from './sections/sectionComposers';

const SIGNATURE_FIELDS = ['organizerName', 'organizerContact'];

/** The defaults hold no detail of the competition, so an edited copy stays true in a duplicate. */
export const getDefaultTemplate = ({ t, language }, messageType) => ({
  messageType,
  language,
  opening: t(`message.types.${messageType}.opening`),
  closing: t(`message.types.${messageType}.closing`),
});

/** Returns the organiser's entry of `templates` for the current language, or else the default. */
export const getTemplate = (locale, templates, messageType) =>
  templates.find(
    template => template.messageType === messageType && template.language === locale.language,
  ) ?? getDefaultTemplate(locale, messageType);

const composeSubject = ({ t, formatShortDate }, { name, date, replyDeadline }, messageType) =>
  messageType === 'invitation' && replyDeadline !== null
    ? t('message.text.invitationSubjectWithDeadline', {
        name,
        deadline: formatShortDate(replyDeadline),
      })
    : t(`message.types.${messageType}.subject`, { name, date: formatShortDate(date) });

/**
 * Composes the message `messageType` from `source`, the result of selectMessageSource, without its
 * `hiddenSections`. The returned `availableSections` are the optional ones that have any content.
 */
export const composeMessage = (locale, source, messageType, hiddenSections = []) => {
  const { optionalSections, fixedSections } = MESSAGE_DEFINITIONS[messageType];
  const { opening, closing } = getTemplate(locale, source.templates, messageType);
  const composeSection = section => SECTION_COMPOSERS[section](locale, source);
  const optionalParts = optionalSections
    .map(section => ({ section, paragraphs: composeSection(section) }))
    .filter(part => part.paragraphs.length > 0);
  const paragraphs = [
    opening,
    ...optionalParts.flatMap(part =>
      hiddenSections.includes(part.section) ? [] : part.paragraphs,
    ),
    ...fixedSections.flatMap(composeSection),
    closing,
    describeDetails(locale, source.competition, SIGNATURE_FIELDS),
  ].filter(Boolean);

  return {
    recipients: listRecipients(source, messageType),
    subject: composeSubject(locale, source.competition, messageType),
    paragraphs,
    text: joinParagraphs(paragraphs),
    availableSections: optionalParts.map(({ section }) => section),
  };
};
