import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, spacing } from '../../theme/tokens';
import VirtualList from './VirtualList';

export const INITIAL_ROW_COUNT = 10;

const Separator = () => <View style={styles.separator} />;

/** The virtualised list of a screen. Each item of `data` has an `id`. */
const List = listProps => {
  const insets = useSafeAreaInsets();

  return (
    <VirtualList
      initialNumToRender={INITIAL_ROW_COUNT}

      keyboardDismissMode="on-drag"
      ItemSeparatorComponent={Separator}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + size.bottomClearance },
      ]}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  separator: { height: spacing.sm },
  header: { paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.sm },
});

export default List;
