import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import ChoiceCard from '../controls/ChoiceCard';
import { useFieldRef } from './useFieldScroll';

/** Checking it clears the check box `excludedName`, if one is given. */
const CheckboxField = ({ name, label, hint, excludedName }) => {
  const { field } = useController({ name });
  const { setValue } = useFormContext();

  const handlePress = () => {
    if (excludedName && !field.value) {
      setValue(excludedName, false, { shouldDirty: true });
    }
    field.onChange(!field.value);
  };
  return (
    <View ref={useFieldRef(name)} collapsable={false}>
      <ChoiceCard
        role="checkbox"
        label={label}
        detail={hint}
        isSelected={field.value}
        onPress={handlePress}
      />
    </View>
  );
};

export default CheckboxField;
