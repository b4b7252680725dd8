import { useState } from 'react';
import { useSelector } from 'react-redux';
import SuggestedTextField from '../../../components/form/SuggestedTextField';
import { groupByCustomValue } from '../../../domain/participants/customValues';
import { selectParticipants } from '../../core/selectors';

/** The input `name` for a value of the custom `field`, with the values in use as chips. */
const CustomValueField = ({ field, ...fieldProps }) => {
  const participants = useSelector(selectParticipants);
  const [values] = useState(() =>
    groupByCustomValue(participants, field).map(({ value }) => value),
  );

  return <SuggestedTextField label={field.name} suggestions={values} {...fieldProps} />;
};

export default CustomValueField;
