import { useController } from 'react-hook-form';
import FieldFrame from '../../../components/form/FieldFrame';
import { useLocale } from '../../../i18n/locale';
import TimeInput from './TimeInput';

const FirstTeeTimeField = () => {
  const { t } = useLocale();
  const { field, fieldState } = useController({ name: 'firstTeeTime' });
  const label = t('competition.firstTeeTime');

  return (
    <FieldFrame name={field.name} label={label} error={fieldState.error}>
      <TimeInput field={field} label={label} hasError={fieldState.invalid} />
    </FieldFrame>
  );
};

export default FirstTeeTimeField;
