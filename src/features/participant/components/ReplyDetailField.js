import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import CheckboxField from '../../../components/form/CheckboxField';
import SegmentedField from '../../../components/form/SegmentedField';
import { PARTICIPATIONS } from '../../../domain/records/participant';
import { useLocale } from '../../../i18n/locale';
import { getParticipationLabel } from '../../core/labels';
import { selectUsesParticipation, selectUsesWaitingList } from '../participantSelectors';

/**
 * The question that follows the attendance: what someone attending joins, or whether someone
 * undecided waits. It renders only if the competition's use of that feature equals `isInUse`.
 */
const ReplyDetailField = ({ isInUse }) => {
  const { t } = useLocale();
  const attendance = useWatch({ name: 'attendance' });
  const [usesParticipation] = useState(useSelector(selectUsesParticipation));
  const [usesWaitingList] = useState(useSelector(selectUsesWaitingList));

  if (attendance === 'attending' && usesParticipation === isInUse) {
    return (
      <SegmentedField
        name="participation"
        label={t('participant.participation')}
        options={PARTICIPATIONS.map(value => ({ value, label: getParticipationLabel(t, value) }))}
      />
    );
  }
  if (attendance === 'undecided' && usesWaitingList === isInUse) {
    return (
      <CheckboxField
        name="isWaiting"
        label={t('participant.onWaitingList')}
        hint={t('participant.onWaitingListHint')}
      />
    );
  }
  return null;
};

export default ReplyDetailField;
