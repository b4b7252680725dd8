import { useController } from 'react-hook-form';
import ChoiceCard from '../controls/ChoiceCard';

const CheckboxField = ({ name, label, hint }) => {
  const { field } = useController({ name });
  return (
    <ChoiceCard
      role="checkbox"
      label={label}
      detail={hint}
      isSelected={field.value}
      onPress={() => field.onChange(!field.value)}
    />
  );
};

export default CheckboxField;
