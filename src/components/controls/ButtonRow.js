import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';

/** Buttons that share the available width, and wrap when their labels need more. */
const ButtonRow = ({ children }) => (
  <View style={styles.row}>
    {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  cell: { flexGrow: 1, maxWidth: '100%' },
});

export default ButtonRow;
