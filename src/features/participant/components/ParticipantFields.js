import { useDispatch } from 'react-redux';
import CheckboxField from '../../../components/form/CheckboxField';
import MoreDetails from '../../../components/form/MoreDetails';
import SegmentedField from '../../../components/form/SegmentedField';
import TextField from '../../../components/form/TextField';
import { formatHandicap } from '../../../domain/fields/fieldValues';
import { useLocale } from '../../../i18n/locale';
import { callPhone, writeMailTo } from '../../core/deviceActions';
import CustomValueField from '../../customField/components/CustomValueField';
import { getAttendanceOptions } from '../attendanceOptions';
import ContactField from './ContactField';
import ReplyDetailField from './ReplyDetailField';

/** `linkOffer` is shown under the name. */
const ParticipantFields = ({
  customFields,
  autoFocus = false,
  hasAttendance = true,
  linkOffer,
}) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  return (
    <>
      <TextField
        name="name"
        label={t('participant.name')}
        type="name"
        isRequired
        autoFocus={autoFocus}
      />
      {linkOffer}
      <TextField name="reading" label={t('participant.reading')} />
      {hasAttendance && (
        <SegmentedField
          name="attendance"
          label={t('participant.attendance')}
          options={getAttendanceOptions(t)}
        />
      )}
      {hasAttendance && <ReplyDetailField isInUse />}
      <ContactField
        name="phone"
        label={t('participant.phone')}
        type="phone"
        buttonIcon="phone-outline"
        buttonLabel={t('common.call')}
        onContact={phone => dispatch(callPhone(phone))}
      />
      <ContactField
        name="email"
        label={t('participant.email')}
        type="email"
        buttonIcon="email-outline"
        buttonLabel={t('common.sendMail')}
        onContact={address => dispatch(writeMailTo(address))}
      />
      <TextField
        name="handicap"
        label={t('participant.handicap')}
        hint={t('participant.handicapHint')}
        type="signedNumber"
        formatValue={formatHandicap}
      />
      {customFields.map((field, index) => (
        <CustomValueField key={field.id} name={`customTexts.${index}`} field={field} />
      ))}
      <CheckboxField
        name="needsPickup"
        excludedName="travelsIndependently"
        label={t('participant.needsPickup')}
      />
      <TextField
        name="note"
        label={t('participant.note')}
        hint={t('participant.noteHint')}
        type="multiline"
      />
      <MoreDetails>
        {hasAttendance && <ReplyDetailField isInUse={false} />}
        <TextField
          name="pickupArea"
          label={t('participant.pickupArea')}
          hint={t('participant.pickupAreaHint')}
          isLast
        />
        <CheckboxField
          name="travelsIndependently"
          excludedName="needsPickup"
          label={t('participant.travelsIndependently')}
          hint={t('participant.travelsIndependentlyHint')}
        />
      </MoreDetails>
    </>
  );
};

export default ParticipantFields;
