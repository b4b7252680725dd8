import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import RecordRow from '../../../components/list/RecordRow';
import { useOverlay } from '../../../components/overlay/overlayContext';
import LabelWithStatus from '../../../components/text/LabelWithStatus';
import { useLocale } from '../../../i18n/locale';
import { callPhone, writeMailTo } from '../../core/deviceActions';
import { describeHandicap, getStatusLabel, joinDetails } from '../../core/labels';
import { useRowDetail } from '../../core/participantOptions';
import { selectWaitingPositions } from '../../core/selectors';
import { getReplacementMenuItem } from '../../replacement/getReplacementMenuItem';
import { ATTENDANCE_TONES } from '../attendanceOptions';
import { listWaitingListItems } from '../listWaitingListItems';
import { selectUsesWaitingList } from '../participantSelectors';
import { deleteParticipant, moveToWaitingListFront, setAttendance } from '../participantThunks';
import AttendanceChips from './AttendanceChips';

const ParticipantRow = ({ participant }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const store = useStore();
  const { showMenu } = useOverlay();
  const { id, name, phone, email, attendance, needsPickup, note } = participant;
  const waitingPosition = useSelector(state => selectWaitingPositions(state).get(id));
  const status = {
    label: getStatusLabel(t, participant, waitingPosition),
    tone: ATTENDANCE_TONES[attendance],
  };
  const details = joinDetails(useRowDetail(id), describeHandicap(t, participant));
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
    waitingPosition > 1 && {
      icon: 'arrow-collapse-up',
      label: t('participant.moveToFront'),
      onPress: () => dispatch(moveToWaitingListFront({ id })),
    },
    ...(selectUsesWaitingList(store.getState())
      ? listWaitingListItems(t, [participant], dispatch)
      : []),
  ];

  return (
    <RecordRow
      name={name}
      hint={joinDetails(
        status.label,
        details,
        needsPickup && t('participant.needsPickup'),
        note && t('participant.hasNote'),
      )}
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
        icons={[needsPickup && 'car-outline', note && 'note-text-outline']}
        status={status}
        detail={details}
      />
    </RecordRow>
  );
};

export default memo(ParticipantRow);
