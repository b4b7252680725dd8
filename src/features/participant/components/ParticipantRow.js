import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useDispatch, useStore } from 'react-redux';
import RecordRow from '../../../components/list/RecordRow';
import { useOverlay } from '../../../components/overlay/overlayContext';
import LabelWithStatus from '../../../components/text/LabelWithStatus';
import { useLocale } from '../../../i18n/locale';
import { callPhone, writeMailTo } from '../../core/deviceActions';
import { describeHandicap, joinDetails } from '../../core/labels';
import { useNamesakeDetail } from '../../core/participantOptions';
import { getReplacementMenuItem } from '../../replacement/getReplacementMenuItem';
import { getAttendanceOptions } from '../attendanceOptions';
import { deleteParticipant, setAttendance } from '../participantThunks';
import AttendanceChips from './AttendanceChips';

const ParticipantRow = ({ participant }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const store = useStore();
  const { showMenu } = useOverlay();
  const { id, name, phone, email, attendance, needsPickup } = participant;
  const status = getAttendanceOptions(t).find(option => option.value === attendance);
  const details = joinDetails(useNamesakeDetail(id), describeHandicap(t, participant));
  const getMenuItems = () => [
    phone && {
      icon: 'phone-outline',
      label: t('common.call'),
      detail: phone,
      onPress: () => dispatch(callPhone(phone)),
    },
    email && {
      icon: 'email-outline',
      label: t('common.sendMail'),
      detail: email,
      onPress: () => dispatch(writeMailTo(email)),
    },
    getReplacementMenuItem(participant, { store, t, navigation, showMenu }),
  ];

  return (
    <RecordRow
      name={name}
      hint={joinDetails(status.label, details, needsPickup && t('participant.needsPickup'))}
      onEdit={() => navigation.navigate('ParticipantForm', { id })}
      onDelete={() => dispatch(deleteParticipant({ id }))}
      getMenuItems={getMenuItems}
      trailing={
        <AttendanceChips
          name={name}
          attendance={attendance}
          onChange={value => dispatch(setAttendance({ ids: [id], attendance: value }))}
        />
      }
    >
      <LabelWithStatus
        label={name}
        icons={[needsPickup && 'car-outline']}
        status={status}
        detail={details}
      />
    </RecordRow>
  );
};

export default memo(ParticipantRow);
