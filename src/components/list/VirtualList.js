import { FlatList } from 'react-native';

/** FlatList without Android's default of removing clipped views, which is reported to crash. */
const VirtualList = listProps => (
  <FlatList removeClippedSubviews={false} keyboardShouldPersistTaps="handled" {...listProps} />
);

export default VirtualList;
