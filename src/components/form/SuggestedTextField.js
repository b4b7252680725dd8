import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { filterByQuery } from '../../utils/search';
import Pill from '../controls/Pill';
import TextField from './TextField';

const MAX_SUGGESTION_COUNT = 8;

/**
 * A TextField above chips that fill it with one of `suggestions`. Typing narrows them down. With
 * `requiresQuery`, there are no chips until something is typed.
 */
const SuggestedTextField = ({ name, suggestions, requiresQuery = false, ...fieldProps }) => {
  const { setValue } = useFormContext();
  const text = useWatch({ name });
  // The input is uncontrolled, so a chip replaces its text by remounting it.
  const [preset, setPreset] = useState({ key: 0, text });
  const query = text === preset.text ? '' : (text ?? '');
  const matches =
    requiresQuery && query === ''
      ? []
      : filterByQuery(suggestions, query, suggestion => [suggestion]);

  const handleSelect = suggestion => {
    const nextText = suggestion === text ? null : suggestion;
    setValue(name, nextText, { shouldDirty: true, shouldValidate: nextText !== null });
    setPreset({ key: preset.key + 1, text: nextText });
  };

  return (
    <View style={styles.field}>
      <TextField key={preset.key} name={name} {...fieldProps} />
      <View style={styles.chips}>
        {matches.slice(0, MAX_SUGGESTION_COUNT).map(suggestion => (
          <Pill
            key={suggestion}
            role="radio"
            label={suggestion}
            aria-label={`${fieldProps.label}: ${suggestion}`}
            isSelected={suggestion === text}
            onPress={() => handleSelect(suggestion)}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.xxs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs },
});

export default SuggestedTextField;
