import { StyleSheet } from 'react-native';
import SelectionIcon from '../../../components/controls/SelectionIcon';
import Touchable from '../../../components/controls/Touchable';
import { size, spacing } from '../../../theme/tokens';

/** A check box with `children` beside it, for use inside a card. */
const CheckboxRow = ({ isChecked, style, children, ...touchableProps }) => (
  <Touchable
    role="checkbox"
    aria-checked={isChecked}
    style={[styles.row, style]}
    {...touchableProps}
  >
    <SelectionIcon type="checkbox" isSelected={isChecked} />
    {children}
  </Touchable>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: size.touchTarget },
});

export default CheckboxRow;
