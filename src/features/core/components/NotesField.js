import { without } from 'es-toolkit/array';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Pill from '../../../components/controls/Pill';
import TextField from '../../../components/form/TextField';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { formatStarterLine, NOTE_TOPICS } from '../noteStarters';

/** A competition's notes, above chips that each add a starter line, or remove an unfilled one. */
const NotesField = () => {
  const { t, language } = useLocale();
  const { setValue } = useFormContext();
  const lines = useWatch({ name: 'notes' })?.split('\n') ?? [];
  // The input is uncontrolled, so a chip changes its text by remounting it.
  const [toggleCount, setToggleCount] = useState(0);

  const setLines = nextLines => {
    setValue('notes', nextLines.join('\n') || null, { shouldDirty: true, shouldValidate: true });
    setToggleCount(toggleCount + 1);
  };

  const renderChip = topic => {
    const starterLine = formatStarterLine(t, topic, language);
    const line = lines.find(text => text.startsWith(starterLine.trim()));
    const isUnfilled = line?.trim() === starterLine.trim();
    return (
      <Pill
        key={topic}
        role="checkbox"
        icon={line ? 'check' : 'plus'}
        label={t(`message.noteTopics.${topic}`)}
        isSelected={Boolean(line)}
        isPrimary={isUnfilled}
        isDisabled={Boolean(line) && !isUnfilled}
        onPress={() => setLines(line ? without(lines, line) : [...lines, starterLine])}
      />
    );
  };

  return (
    <View style={styles.field}>
      <TextField
        key={toggleCount}
        name="notes"
        label={t('competition.notes')}
        hint={t('competition.notesHint')}
        type="multiline"
      />
      <View style={styles.chips}>{NOTE_TOPICS.map(renderChip)}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs },
});

export default NotesField;
