// A message is an array of paragraphs of plain text. Nothing is aligned with spaces, because chat
// apps use proportional fonts and wrap at any width.
import { formatHeading, joinLines } from '../../../utils/plainText';
import { toSearchKey } from '../../../utils/text';
import { formatPoliteName } from '../../core/formatPoliteName';

/**
 * Returns `content` after the label of `field`, or null when it is empty. An array gives one such
 * line for each item.
 */
export const formatField = ({ t }, field, content, lineKey = 'message.text.field') => {
  const formatLine = value => t(lineKey, { label: t(`message.fields.${field}`), value });
  return content ? joinLines(...[content].flat().map(formatLine)) : null;
};

export const formatFields = (locale, textsByField) =>
  joinLines(
    ...Object.entries(textsByField).map(([field, text]) => formatField(locale, field, text)),
  );

/** Returns `locale` with the `senderName` for formatPoliteNames. */
export const addSenderName = (locale, { organizerName }) => ({
  ...locale,
  senderName: organizerName ?? '',
});

/**
 * formatNames with an honorific, for text whose heading does not say that they are omitted. The
 * sender's own name takes none.
 */
export const formatPoliteNames = ({ t, formatList, senderName }, people) =>
  formatList(
    people.map(({ name }) =>
      toSearchKey(name) === toSearchKey(senderName) ? name : formatPoliteName(t, name),
    ),
  );

/** Returns the non-empty `paragraphs`, with `title` as a heading in the first. */
export const buildSection = (title, paragraphs) =>
  paragraphs
    .filter(Boolean)
    .map((paragraph, index) =>
      index === 0 ? joinLines(formatHeading(title), paragraph) : paragraph,
    );
