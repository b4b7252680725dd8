import { useState } from 'react';
import { useSelector } from 'react-redux';
import SuggestedTextField from '../../../components/form/SuggestedTextField';
import { areIndividualValues, groupByCustomValue } from '../../../domain/participants/customValues';
import { selectParticipants } from '../../core/selectors';

/** The input `name` for a value of the custom `field`, with the values in use as chips. */
const CustomValueField = ({ field, ...fieldProps }) => {
  const participants = useSelector(selectParticipants);
  const [groups] = useState(() => groupByCustomValue(participants, field));

  return (
    <SuggestedTextField
      label={field.name}
      suggestions={groups.map(({ value }) => value)}
      requiresQuery={areIndividualValues(groups)}
      {...fieldProps}
    />
  );
};

export default CustomValueField;
