import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { size, spacing } from '../../theme/tokens';
import IconButton from '../controls/IconButton';
import Icon from '../display/Icon';
import Input from './Input';

const SearchInput = ({ label, query, onChangeQuery, style }) => {
  const { t } = useLocale();
  const inputRef = useRef(null);

  const handleClear = () => {
    inputRef.current.clear();
    onChangeQuery('');
  };

  return (
    <View style={[styles.container, style]}>
      <Input
        ref={inputRef}
        label={label}
        placeholder={label}
        initialText={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="magnify" color="secondaryText" />
      </View>
      {query !== '' && (
        <IconButton
          icon="close"
          color="secondaryText"
          label={t('common.clearField', { field: label })}
          onPress={handleClear}
          style={styles.clearButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { minHeight: size.touchTarget, paddingHorizontal: size.touchTarget },
  icon: { position: 'absolute', left: spacing.sm, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});

export default SearchInput;
