import { FlatList } from 'react-native';

/** The rendered area, in viewport heights. */
const WINDOW_SIZE = 3;

/** FlatList without Android's default of removing clipped views, which is reported to crash. */
const VirtualList = listProps => (
  <FlatList
    windowSize={WINDOW_SIZE}
    removeClippedSubviews={false}
    keyboardShouldPersistTaps="handled"
    {...listProps}
  />
);

export default VirtualList;
