import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useDispatch, useStore } from 'react-redux';
import SegmentedControl from '../../../components/controls/SegmentedControl';
import Avatar from '../../../components/display/Avatar';
import RecordCard from '../../../components/list/RecordCard';
import { useOverlay } from '../../../components/overlay/overlayContext';
import LabelWithDetail from '../../../components/text/LabelWithDetail';
import { useLocale } from '../../../i18n/locale';
import { callPhone, writeMailTo } from '../../core/deviceActions';
import { describeHandicap, joinDetails } from '../../core/labels';
import { getReplacementMenuItem } from '../../replacement/getReplacementMenuItem';
import { getAttendanceOptions } from '../attendanceOptions';
import { deleteParticipant, setAttendance } from '../participantThunks';

const ParticipantRow = ({ participant }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const store = useStore();
  const { showMenu } = useOverlay();
  const { id, name, reading, phone, email, attendance, needsPickup } = participant;

  const details = joinDetails(
    reading,
    describeHandicap(t, participant),
    needsPickup && t('participant.needsPickup'),
  );
  const attendanceOptions = getAttendanceOptions(t).map(option => ({
    ...option,
    accessibilityLabel: `${name}: ${option.label}`,
  }));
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
    <RecordCard
      name={name}
      hint={details}
      onEdit={() => navigation.navigate('ParticipantForm', { id })}
      onDelete={() => dispatch(deleteParticipant({ id }))}
      getMenuItems={getMenuItems}
      footer={
        <SegmentedControl
          options={attendanceOptions}
          value={attendance}
          onChange={value => dispatch(setAttendance({ ids: [id], attendance: value }))}
        />
      }
    >
      <Avatar name={name} />
      <LabelWithDetail label={name} detail={details} />
    </RecordCard>
  );
};

export default memo(ParticipantRow);
