import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { spacing } from '../../theme/tokens';
import { filterByQuery } from '../../utils/search';
import SearchInput from '../form/SearchInput';
import VirtualList from '../list/VirtualList';
import AppText from '../text/AppText';
import BottomPanel from './BottomPanel';
import MenuItem from './MenuItem';

const MAX_ITEMS_WITHOUT_SEARCH = 12;

/**
 * A panel of actions or options. Each of `items` has the props of MenuItem, and optionally
 * `keywords`, more text that the search matches. Falsy items are skipped.
 */
const MenuPanel = ({ title, items, emptyText, onDismiss }) => {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const availableItems = items.filter(Boolean);
  const hasSearch = availableItems.length > MAX_ITEMS_WITHOUT_SEARCH;

  const renderItem = ({ item }) => {
    const handlePress = () => {
      onDismiss();
      item.onPress();
    };
    return <MenuItem {...item} onPress={handlePress} />;
  };

  return (
    <BottomPanel title={title} onDismiss={onDismiss}>
      {hasSearch && (
        <SearchInput
          label={t('common.search')}
          query={query}
          onChangeQuery={setQuery}
          style={styles.search}
        />
      )}
      <VirtualList
        data={filterByQuery(availableItems, query, item => [
          item.label,
          item.detail,
          item.keywords,
        ])}
        renderItem={renderItem}
        initialNumToRender={MAX_ITEMS_WITHOUT_SEARCH}
        ListEmptyComponent={
          <AppText color="secondaryText" align="center" style={styles.emptyText}>
            {query === '' ? emptyText : t('common.noMatches')}
          </AppText>
        }
      />
    </BottomPanel>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.md, marginVertical: spacing.xs },
  emptyText: { padding: spacing.xl },
});

export default MenuPanel;
