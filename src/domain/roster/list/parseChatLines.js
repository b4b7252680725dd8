// A copied chat names a sender with each message, so the text of a message is never read as a name.
import { compact } from 'es-toolkit/array';
import { groupByText, isMajority } from '../../../utils/collections';
import { mentionsReply, parseRemark, parseReply } from '../replies';
import { assertEntryLimit, SAMPLE_SIZE } from '../rosterLimits';
import { createEntry, isCertainEntry } from '../rows';
import { parseEntry } from './parseEntry';

const MAX_LINES_PER_MESSAGE = 3;

const DATE = '[\\d/.年月日-]{3,11}';
const TIME = '(?:[上下]午|午[前後])? ?\\d{1,2}:\\d\\d(?::\\d\\d)?(?:\\s?[ap]m)?';
const TIMESTAMP = `\\[?(?:${DATE},?\\s{1,2})?${TIME}(?:, ${DATE})?\\]?`;
const SENDER = '([^:：\\t]{1,40}?)';

/** The first line of a message in LINE, in WhatsApp, and in WeChat or Slack. */
const MESSAGE_STARTS = [
  `^${TIME}\\t${SENDER}\\t([^\\t]+)$`,
  `^${TIMESTAMP}(?: -)? ${SENDER}[:：] ?(.+)$`,
  `^${SENDER},? {1,4}${TIMESTAMP}$`,
].map(source => new RegExp(source, 'i'));
const DATE_SEPARATOR = new RegExp(`^[—\\s]*${DATE} ?(?:[(（].{1,3}[)）]|.曜日)?[—\\s]*$`);
const SENTENCE_PUNCTUATION = /[。！？!?]/;

const splitMessages = (lines, startPattern) => {
  const messages = [];
  const otherLines = [];
  for (const line of lines) {
    const [, sender, firstText] = startPattern.exec(line.text) ?? [];
    if (sender) {
      messages.push({ lineNumber: line.lineNumber, sender, texts: compact([firstText]) });
    } else if (messages.length === 0 || DATE_SEPARATOR.test(line.text)) {
      otherLines.push({ ...line, isAside: DATE_SEPARATOR.test(line.text) });
    } else {
      messages.at(-1).texts.push(line.text);
    }
  }
  return { messages, otherLines };
};

/** A start list also has times beside names, but no replies or sentences. */
const isConversation = (messages, context) => {
  const samples = messages.slice(0, SAMPLE_SIZE);
  return (
    isMajority(
      samples,
      ({ sender, texts }) => texts.length > 0 && isCertainEntry(parseEntry(sender, context)),
    ) &&
    samples
      .flatMap(({ texts }) => texts)
      .some(text => parseReply(text) || mentionsReply(text) || SENTENCE_PUNCTUATION.test(text))
  );
};

/** Returns the line of one sender. Their reply counts only if all their `messages` are known and agree. */
const parseSenderMessages = (messages, context) => {
  const [{ lineNumber, sender }] = messages;
  const messageText = messages.flatMap(({ texts }) => texts).join(' / ');
  const remark = parseRemark(messageText);
  const person =
    parseEntry(sender, { ...context, isCell: true }) ??
    createEntry({ name: sender, isNameUncertain: true });
  const entry = {
    ...person,
    isNameUncertain: person.isNameUncertain || person.unreadReply !== undefined,
    reply: remark?.reply,
    unreadReply: remark ? undefined : messageText,
    otherTexts: [...person.otherTexts, ...(remark?.otherTexts ?? [messageText])],
  };
  return { lineNumber, text: `${sender}: ${messageText}`, isMarked: true, entries: [entry] };
};

/** Returns results like those of parseLine, one for each sender, or null unless `text` is a chat. */
export const parseChatLines = (text, context) => {
  const lines = text
    .split('\n')
    .map((line, index) => ({ lineNumber: index + 1, text: line.trim() }))
    .filter(line => line.text);
  const minMessageCount = Math.max(2, lines.length / MAX_LINES_PER_MESSAGE);
  const chat = MESSAGE_STARTS.map(pattern => splitMessages(lines, pattern)).find(
    ({ messages }) => messages.length >= minMessageCount && isConversation(messages, context),
  );
  if (!chat) {
    return null;
  }
  const messageLists = [...groupByText(chat.messages, message => message.sender).values()];
  assertEntryLimit(messageLists.length);
  return [
    ...chat.otherLines,
    ...messageLists.map(messages => parseSenderMessages(messages, context)),
  ];
};
