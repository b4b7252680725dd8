import { StyleSheet } from 'react-native';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { size, spacing } from '../../../theme/tokens';

/** A check box with `children` beside it, for use inside a card. */
const CheckboxRow = ({ isChecked, style, children, ...touchableProps }) => (
  <Touchable
    role="checkbox"
    aria-checked={isChecked}
    style={[styles.row, style]}
    {...touchableProps}
  >
    <Icon
      name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={size.iconLarge}
      color={isChecked ? 'accentText' : 'secondaryText'}
    />
    {children}
  </Touchable>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: size.touchTarget },
});

export default CheckboxRow;
