import { StyleSheet } from 'react-native';
import SelectionIcon from '../../../components/controls/SelectionIcon';
import Touchable from '../../../components/controls/Touchable';
import Icon from '../../../components/display/Icon';
import AppText from '../../../components/text/AppText';
import { size, spacing } from '../../../theme/tokens';
import { useIsLargeText } from '../../../theme/useIsLargeText';

export const CHECK_COLUMN_WIDTH = 52;

/**
 * A check box under a column heading. With large text there are no columns, and it shows `label`
 * itself. Screen readers announce `name` before `label`.
 */
const CheckButton = ({ name, label, isChecked, isPartial = false, ...touchableProps }) => {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role="checkbox"
      label={`${name}: ${label}`}
      aria-checked={isPartial ? 'mixed' : isChecked}
      style={styles.button}
      {...touchableProps}
    >
      {isPartial ? (
        <Icon name="minus-box-outline" size={size.iconLarge} color="warning" />
      ) : (
        <SelectionIcon type="checkbox" isSelected={isChecked} selectedColor="success" />
      )}
      {isLargeText && (
        <AppText variant="labelStrong" color={isChecked ? 'success' : 'text'}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minWidth: CHECK_COLUMN_WIDTH,
    minHeight: size.row,
    paddingHorizontal: spacing.xs,
  },
});

export default CheckButton;
