import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../theme/useIsLargeText';

/** One cell of a BoardCard's grid, which has two columns, or one with large text. */
const BoardCell = ({ children }) => (
  <View style={[styles.cell, useIsLargeText() && styles.fullWidth]}>{children}</View>
);

const styles = StyleSheet.create({
  cell: { width: '50%' },
  fullWidth: { width: '100%' },
});

export default BoardCell;
