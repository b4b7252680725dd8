import { useController } from 'react-hook-form';
import SegmentedControl from '../controls/SegmentedControl';
import FieldFrame from './FieldFrame';

const SegmentedField = ({ name, options, ...frameProps }) => {
  const { field } = useController({ name });
  return (
    <FieldFrame name={name} {...frameProps}>
      <SegmentedControl options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
};

export default SegmentedField;
