import { compact } from 'es-toolkit/array';
import { useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import Button from '../../../components/controls/Button';
import ButtonRow from '../../../components/controls/ButtonRow';
import Footer from '../../../components/layout/Footer';
import Screen from '../../../components/layout/Screen';
import { useOverlay } from '../../../components/overlay/overlayContext';
import IconText from '../../../components/text/IconText';
import { listWaitingPeople } from '../../../domain/participants/waitingList';
import { useLocale } from '../../../i18n/locale';
import { indexBy } from '../../../utils/collections';
import { selectFeeStatusesById } from '../../accounts/accountsSelectors';
import { describePayer, describePaymentState } from '../../accounts/paymentLabels';
import { joinDetails } from '../../core/labels';
import { toParticipantOptionWithAttendance } from '../../core/participantOptions';
import { getAttendanceOptions } from '../attendanceOptions';
import AttendanceFilter from '../components/AttendanceFilter';
import PersonPicker from '../components/PersonPicker';
import { filterByAttendance } from '../participantFilters';
import { setAttendanceInBulk } from '../participantThunks';
import { listPaymentItems, SELECTION_ACTIONS } from '../selectionActions';
import { useSaveAndReturn } from '../useSaveAndReturn';
import { useSortedParticipants } from '../useSortedParticipants';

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

/** For people who have all declined, the fee to set is their cancellation fee. */
const PaymentButtons = ({ context }) => {
  const isEmpty = context.ids.length === 0;
  const [ownFeeItem, paymentItem, cancellationFeeItem] = listPaymentItems(context);
  const feeItem = !isEmpty && cancellationFeeItem ? cancellationFeeItem : ownFeeItem;

  return (
    <>
      {paymentItem.detail && <IconText icon="information-outline" text={paymentItem.detail} />}
      <ButtonRow>
        <Button
          label={feeItem.label}
          variant="secondary"
          isCompact
          isDisabled={isEmpty}
          onPress={feeItem.onPress}
        />
        <Button
          label={paymentItem.label}
          isCompact
          isDisabled={isEmpty || paymentItem.isDisabled}
          onPress={paymentItem.onPress}
        />
      </ButtonRow>
    </>
  );
};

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
