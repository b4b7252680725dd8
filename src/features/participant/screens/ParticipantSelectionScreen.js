import { compact } from 'es-toolkit/array';
import { useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import Footer from '../../../components/layout/Footer';
import Screen from '../../../components/layout/Screen';
import { listWaitingPeople } from '../../../domain/participants/waitingList';
import { useLocale } from '../../../i18n/locale';
import { indexBy } from '../../../utils/collections';
import { selectFeeStatusesById } from '../../accounts/accountsSelectors';
import { describePayer, describePaymentState } from '../../accounts/paymentLabels';
import { joinDetails } from '../../core/labels';
import { toParticipantOptionWithAttendance } from '../../core/participantOptions';
import AttendanceButtons from '../components/AttendanceButtons';
import AttendanceFilter from '../components/AttendanceFilter';
import PaymentButtons from '../components/PaymentButtons';
import PersonPicker from '../components/PersonPicker';
import { filterByAttendance } from '../participantFilters';
import { useSaveAndReturn } from '../useSaveAndReturn';
import { useSortedParticipants } from '../useSortedParticipants';

/**
 * Changes several participants at once. The optional route parameter `filter` is the first filter.
 * With `isForPayments`, the rows and buttons are about money instead of attendance.
 */
const ParticipantSelectionScreen = ({ navigation, route }) => {
  const locale = useLocale();
  const { t } = locale;
  const store = useStore();
  const isForPayments = route.params?.isForPayments;
  const feeStatusesById = useSelector(selectFeeStatusesById);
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

  const state = store.getState();
  const context = { ...locale, people, ids, state, navigation, saveAndReturn };

  const getDetail = person => {
    if (!isForPayments) {
      return toParticipantOptionWithAttendance(t, state, person).detail;
    }
    const status = feeStatusesById.get(person.id);
    return joinDetails(
      describePayer(t, state, status),
      status.feeAmount > 0 && locale.formatAmount(status.feeAmount),
      describePaymentState(status, locale),
    );
  };

  return (
    <Screen
      title={isForPayments ? t('accounts.paymentsAndFees') : t('participant.editSeveral')}
      variant="form"
    >
      <PersonPicker
        people={listedPeople}
        getDetail={getDetail}
        selectedPersonIds={selectedPersonIds}
        setSelectedPersonIds={setSelectedPersonIds}
      >
        <AttendanceFilter participants={participants} filter={filter} onChange={setFilter} />
      </PersonPicker>
      <Footer>
        {isForPayments ? (
          <PaymentButtons context={context} />
        ) : (
          <AttendanceButtons context={context} />
        )}
      </Footer>
    </Screen>
  );
};

export default ParticipantSelectionScreen;
