import { difference } from 'es-toolkit/array';
import { listPersonalSections } from '../../../domain/messages/sendStatus';
import { listHiddenSections, OPTIONAL_SECTIONS } from '../../../domain/records/hiddenSection';
import { joinParagraphs } from '../../../utils/plainText';
import { listRecipients, MESSAGE_DEFINITIONS } from '../messageTypes';
import { describeSignature } from './descriptions';
import { introduceOrganizer } from './introduceOrganizer';
import { SECTION_COMPOSERS } from './sections/sectionComposers';
import { addSenderName, formatPoliteNames } from './textLayout';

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

const listOmittedSections = (source, messageType) =>
  messageType === 'personal_details'
    ? difference(OPTIONAL_SECTIONS, listPersonalSections(source.sendStatus.announcedSections))
    : listHiddenSections(source, messageType);

export const hasSectionContent = (locale, source, section) =>
  SECTION_COMPOSERS[section](addSenderName(locale, source.competition), source).length > 0;

/**
 * Composes the message `messageType` from `source`, the result of selectMessageSource. With
 * `recipientPersonId`, it addresses that recipient alone. The returned `availableSections` are the
 * optional ones that have any content.
 */
export const composeMessage = (appLocale, source, messageType, recipientPersonId = null) => {
  const locale = addSenderName(appLocale, source.competition);
  const hiddenSections = listOmittedSections(source, messageType);
  const recipients = listRecipients(source, messageType).filter(
    ({ personId }) => recipientPersonId === null || personId === recipientPersonId,
  );
  const { optionalSections, fixedSections } = MESSAGE_DEFINITIONS[messageType];
  const { opening, closing } = getTemplate(locale, source.templates, messageType);
  const composeSection = section => SECTION_COMPOSERS[section](locale, source);
  const optionalParts = optionalSections
    .map(section => ({ section, paragraphs: composeSection(section) }))
    .filter(part => part.paragraphs.length > 0);
  const paragraphs = [
    recipientPersonId &&
      locale.t('message.text.salutation', { name: formatPoliteNames(locale, recipients) }),
    introduceOrganizer(opening, source.competition),
    ...optionalParts.flatMap(part =>
      hiddenSections.includes(part.section) ? [] : part.paragraphs,
    ),
    ...fixedSections.flatMap(composeSection),
    closing,
    describeSignature(locale, source.competition),
  ].filter(Boolean);

  return {
    messageType,
    recipientPersonId,
    recipients,
    subject: composeSubject(locale, source.competition, messageType),
    paragraphs,
    text: joinParagraphs(paragraphs),
    availableSections: optionalParts.map(({ section }) => section),
    hiddenSections,
    includesNotes:
      messageType === 'change_notice'
        ? source.sendStatus.changes?.details.changedFields.includes('notes')
        : difference(optionalSections, hiddenSections).includes('notes'),
  };
};
