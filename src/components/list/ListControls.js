import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';

/**
 * Full-width controls in the header of a List. They scroll with it: fixed above it, they would
 * leave the rows no room at a large font scale.
 */
const ListControls = ({ children }) => <View style={styles.controls}>{children}</View>;

const styles = StyleSheet.create({
  controls: { marginHorizontal: -spacing.md, marginTop: -spacing.sm },
});

export default ListControls;
