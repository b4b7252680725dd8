import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { useStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import IconButton from '../controls/IconButton';
import Touchable from '../controls/Touchable';
import Icon from '../display/Icon';
import AppText from '../text/AppText';
import FieldFrame from './FieldFrame';
import { buildInputStyles } from './Input';

/** A field that shows `valueText` and opens a picker. With `onClear` its value can be removed. */
const PickerField = ({ icon, valueText, onPress, onClear, ...frameProps }) => {
  const { t } = useLocale();
  const inputStyles = useStyles(buildInputStyles);
  const { label, error } = frameProps;
  const text = valueText ?? t('common.notSet');
  const clearButton = valueText && onClear && (
    <IconButton
      icon="close-circle-outline"
      color="secondaryText"
      label={t('common.clearField', { field: label })}
      onPress={onClear}
    />
  );

  return (
    <FieldFrame accessory={clearButton} {...frameProps}>
      <Touchable
        label={label}
        aria-valuetext={text}
        onPress={onPress}
        style={[inputStyles.box, styles.button, error && inputStyles.error]}
      >
        <Icon name={icon} color="secondaryText" />
        <AppText color={valueText ? 'text' : 'tertiaryText'}>{text}</AppText>
      </Touchable>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

export default PickerField;
