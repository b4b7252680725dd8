import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';

/** Pills across the screen. They wrap, so none is beyond the edge. */
const PillBar = ({ children }) => <View style={styles.bar}>{children}</View>;

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxs,
  },
});

export default PillBar;
