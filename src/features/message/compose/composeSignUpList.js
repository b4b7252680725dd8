import { formatHeading, joinLines, joinParagraphs } from '../../../utils/plainText';

/** The number of a list item in the organiser's own text, which would read as a sign-up. */
const ITEM_NUMBER = /^[^\S\n]*(?:[(（]?[\d０-９]{1,3}[.．、)）](?![\d０-９])|[①-⑳])[^\S\n]*/gm;

/** Returns `invitationText` above a numbered list of `attendees`, which a chat's members extend. */
export const composeSignUpList = ({ t }, invitationText, attendees) =>
  joinParagraphs([
    invitationText.replace(ITEM_NUMBER, '※ '),
    joinLines(formatHeading(t('message.signUp.heading')), t('message.signUp.instruction')),
    joinLines(
      ...attendees.map(({ name }, index) => `${index + 1}. ${name}`),
      `${attendees.length + 1}. `,
    ),
  ]);
