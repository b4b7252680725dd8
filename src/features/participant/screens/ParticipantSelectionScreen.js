import { compact } from 'es-toolkit/array';
import { useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import Button from '../../../components/controls/Button';
import ButtonRow from '../../../components/controls/ButtonRow';
import Footer from '../../../components/layout/Footer';
import Screen from '../../../components/layout/Screen';
import { useOverlay } from '../../../components/overlay/overlayContext';
import { listWaitingPeople } from '../../../domain/participants/waitingList';
import { useLocale } from '../../../i18n/locale';
import { indexBy } from '../../../utils/collections';
import { toParticipantOptionWithAttendance } from '../../core/participantOptions';
import { getAttendanceOptions } from '../attendanceOptions';
import AttendanceFilter from '../components/AttendanceFilter';
import PersonPicker from '../components/PersonPicker';
import { filterByAttendance } from '../participantFilters';
import { setAttendanceInBulk } from '../participantThunks';
import { SELECTION_ACTIONS } from '../selectionActions';
import { useSaveAndReturn } from '../useSaveAndReturn';
import { useSortedParticipants } from '../useSortedParticipants';

/** Changes several participants at once. The optional route parameter `filter` is the first filter. */
const ParticipantSelectionScreen = ({ navigation, route }) => {
  const locale = useLocale();
  const { t } = locale;
  const store = useStore();
  const { showMenu } = useOverlay();
  const saveAndReturn = useSaveAndReturn();
  const participants = useSortedParticipants();
  const [filter, setFilter] = useState(route.params?.filter ?? 'all');
  const [selectedPersonIds, setSelectedPersonIds] = useState(new Set());
  const listedPeople = useMemo(
    () =>
      filter === 'waiting'
        ? listWaitingPeople(participants)
        : filterByAttendance(participants, filter),
    [participants, filter],
  );

  // In the order of selection, which becomes their order on the waiting list.
  const participantsByPersonId = indexBy(participants, 'personId');
  const people = compact(
    Array.from(selectedPersonIds, personId => participantsByPersonId.get(personId)),
  );
  const ids = people.map(({ id }) => id);

  const handleMoreActions = () => {
    const context = { ...locale, people, ids, state: store.getState(), navigation, saveAndReturn };
    showMenu({
      title: t('participant.selectedCount', { total: ids.length }),
      items: SELECTION_ACTIONS.flatMap(listItems => listItems(context)),
    });
  };

  return (
    <Screen title={t('participant.editSeveral')} variant="form">
      <PersonPicker
        people={listedPeople}
        getDetail={person => toParticipantOptionWithAttendance(t, store.getState(), person).detail}
        selectedPersonIds={selectedPersonIds}
        setSelectedPersonIds={setSelectedPersonIds}
      >
        <AttendanceFilter participants={participants} filter={filter} onChange={setFilter} />
      </PersonPicker>
      <Footer>
        <ButtonRow>
          {getAttendanceOptions(t).map(({ value, label }) => (
            <Button
              key={value}
              label={label}
              aria-label={t('participant.setTo', { status: label })}
              variant={value === 'attending' ? 'primary' : 'secondary'}
              isCompact
              isDisabled={ids.length === 0}
              onPress={() => saveAndReturn(setAttendanceInBulk({ ids, attendance: value }))}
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
      </Footer>
    </Screen>
  );
};

export default ParticipantSelectionScreen;
