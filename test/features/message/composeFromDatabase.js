import { composeMessage } from '../../../src/features/message/compose/composeMessage';
import { selectMessageSource } from '../../../src/features/message/messageSelectors';
import { createI18n } from '../../../src/i18n/createI18n';
import { getLocale } from '../../../src/i18n/locale';

const i18n = createI18n();

/**
 * Composes a message for `database`, a result of seedCompetition, and adds `recipientNames` and
 * `body`: the paragraphs between the first and the last.
 */
export const composeFromDatabase = async (
  database,
  messageType,
  language = 'en',
  recipientPersonId = null,
) => {
  await i18n.changeLanguage(language);
  const source = selectMessageSource({ competitionData: database.getData() });
  const message = composeMessage(
    getLocale(i18n, source.competition.currency),
    source,
    messageType,
    recipientPersonId,
  );
  return {
    ...message,
    body: message.paragraphs.slice(1, -1),
    recipientNames: message.recipients.map(({ name }) => name),
  };
};
