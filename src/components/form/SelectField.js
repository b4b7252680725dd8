import { useController } from 'react-hook-form';
import { useOverlay } from '../overlay/overlayContext';
import PickerField from './PickerField';

/** An optional choice from a long list. Each of `options` is a menu item with a `value`. */
const SelectField = ({ name, options, emptyText, ...pickerProps }) => {
  const { field, fieldState } = useController({ name });
  const { showMenu } = useOverlay();

  const handlePress = () =>
    showMenu({
      title: pickerProps.label,
      emptyText,
      items: options.map(option => ({
        ...option,
        isSelected: option.value === field.value,
        onPress: () => field.onChange(option.value),
      })),
    });

  return (
    <PickerField
      name={name}
      valueText={options.find(option => option.value === field.value)?.label}
      error={fieldState.error}
      onPress={handlePress}
      onClear={() => field.onChange(null)}
      {...pickerProps}
    />
  );
};

export default SelectField;
