import Button from '../../../components/controls/Button';
import ButtonRow from '../../../components/controls/ButtonRow';
import { useOverlay } from '../../../components/overlay/overlayContext';
import { getAttendanceOptions } from '../attendanceOptions';
import { setAttendanceInBulk } from '../participantThunks';
import { SELECTION_ACTIONS } from '../selectionActions';

/** `context` is that of SELECTION_ACTIONS. */
const AttendanceButtons = ({ context }) => {
  const { t, ids, saveAndReturn } = context;
  const { showMenu } = useOverlay();

  const handleMoreActions = () =>
    showMenu({
      title: t('participant.selectedCount', { total: ids.length }),
      items: SELECTION_ACTIONS.flatMap(listItems => listItems(context)),
    });

  return (
    <ButtonRow>
      {getAttendanceOptions(t).map(({ value: attendance, label }) => (
        <Button
          key={attendance}
          label={label}
          aria-label={t('participant.setTo', { status: label })}
          variant={attendance === 'attending' ? 'primary' : 'secondary'}
          isCompact
          isDisabled={ids.length === 0}
          onPress={() => saveAndReturn(setAttendanceInBulk({ ids, attendance }))}
        />
      ))}
      <Button
        label={t('participant.moreActions')}
        variant="secondary"
        isCompact
        isDisabled={ids.length === 0}
        onPress={handleMoreActions}
      />
    </ButtonRow>
  );
};

export default AttendanceButtons;
