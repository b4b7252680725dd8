import { useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import Button from '../../../components/controls/Button';
import ButtonRow from '../../../components/controls/ButtonRow';
import Footer from '../../../components/layout/Footer';
import Screen from '../../../components/layout/Screen';
import AppText from '../../../components/text/AppText';
import { PARTICIPANT_ORDERS } from '../../../domain/participants/participantOrder';
import { useLocale } from '../../../i18n/locale';
import { toParticipantOptionWithAttendance } from '../../core/participantOptions';
import { selectParticipants } from '../../core/selectors';
import { getAttendanceOptions } from '../attendanceOptions';
import AttendanceFilter from '../components/AttendanceFilter';
import PersonPicker from '../components/PersonPicker';
import { filterByAttendance } from '../participantFilters';
import { setAttendanceInBulk } from '../participantThunks';
import { useSaveAndReturn } from '../useSaveAndReturn';

/** The route parameters are the `filter` and `order` that the participant list had. */
const BulkAttendanceScreen = ({ route: { params } }) => {
  const { t } = useLocale();
  const store = useStore();
  const saveAndReturn = useSaveAndReturn();
  const participants = useSelector(selectParticipants);
  const [filter, setFilter] = useState(params.filter);
  const [selectedPersonIds, setSelectedPersonIds] = useState(new Set());

  const people = useMemo(
    () => PARTICIPANT_ORDERS[params.order](filterByAttendance(participants, filter)),
    [params.order, participants, filter],
  );
  const ids = participants
    .filter(({ personId }) => selectedPersonIds.has(personId))
    .map(({ id }) => id);

  return (
    <Screen title={t('participant.bulkAttendance')} variant="form">
      <PersonPicker
        people={people}
        getDetail={person => toParticipantOptionWithAttendance(t, store.getState(), person).detail}
        selectedPersonIds={selectedPersonIds}
        setSelectedPersonIds={setSelectedPersonIds}
      >
        <AttendanceFilter participants={participants} filter={filter} onChange={setFilter} />
      </PersonPicker>
      <Footer>
        <AppText variant="label" color="secondaryText">
          {t('participant.changeTo')}
        </AppText>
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
        </ButtonRow>
      </Footer>
    </Screen>
  );
};

export default BulkAttendanceScreen;
