import { useController } from 'react-hook-form';
import { View } from 'react-native';
import ChoiceCard from '../controls/ChoiceCard';
import { useFieldRef } from './useFieldScroll';

const CheckboxField = ({ name, label, hint }) => {
  const { field } = useController({ name });
  return (
    <View ref={useFieldRef(name)} collapsable={false}>
      <ChoiceCard
        role="checkbox"
        label={label}
        detail={hint}
        isSelected={field.value}
        onPress={() => field.onChange(!field.value)}
      />
    </View>
  );
};

export default CheckboxField;
