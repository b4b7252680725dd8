import { useSelector } from 'react-redux';
import CheckboxField from '../../../components/form/CheckboxField';
import { useLocale } from '../../../i18n/locale';
import { selectParticipants } from '../../core/selectors';
import { formatFirstLines } from '../formatFirstLines';

const MAX_LINE_COUNT = 4;

/** Offers to copy the open competition's waived and changed fees, and says whose they are. */
const OwnFeesField = ({ name }) => {
  const { t, formatAmount } = useLocale();
  const people = useSelector(selectParticipants).filter(person => person.feeAmount !== null);
  if (people.length === 0) {
    return null;
  }
  return (
    <CheckboxField
      name={name}
      label={t('competition.keepPersonalFees')}
      hint={formatFirstLines(t, people, MAX_LINE_COUNT, person =>
        t('reschedule.namedValue', { name: person.name, value: formatAmount(person.feeAmount) }),
      )}
    />
  );
};

export default OwnFeesField;
