// A starter line, such as "Dress code:", is a line of a competition's notes that awaits its value.
import { LANGUAGES } from '../../utils/languages';

export const NOTE_TOPICS = [
  'format',
  'greenFee',
  'cancellation',
  'dressCode',
  'coursePhone',
  'payment',
];

export const formatStarterLine = (t, topic, language) =>
  t('message.text.field', {
    lng: language,
    label: t(`message.noteTopics.${topic}`, { lng: language }),
    value: '',
  });

/** Lists the starter lines of `notes`, in any language, that have no value beside or under them. */
export const listUnfilledLines = (t, notes) => {
  const starterLines = LANGUAGES.flatMap(language =>
    NOTE_TOPICS.map(topic => formatStarterLine(t, topic, language).trim()),
  );
  const isValue = line => Boolean(line) && !starterLines.some(starter => line.startsWith(starter));
  const lines = (notes ?? '').split('\n').map(line => line.trim());
  return lines.filter((line, index) => starterLines.includes(line) && !isValue(lines[index + 1]));
};

export const removeUnfilledLines = (t, notes) => {
  const unfilledLines = listUnfilledLines(t, notes);
  return notes
    .split('\n')
    .filter(line => !unfilledLines.includes(line.trim()))
    .join('\n');
};
