import { useState } from 'react';
import FloatingButton from '../../../components/controls/FloatingButton';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import ScrollArea from '../../../components/layout/ScrollArea';
import DividedList from '../../../components/list/DividedList';
import { useRetainedFilter } from '../../../components/list/useRetainedFilter';
import { searchPeople } from '../../../domain/participants/personSearch';
import { useLocale } from '../../../i18n/locale';
import AttendanceFilter from '../components/AttendanceFilter';
import HeadCounts from '../components/HeadCounts';
import NoParticipants from '../components/NoParticipants';
import ParticipantRow from '../components/ParticipantRow';
import PersonSearchInput from '../components/PersonSearchInput';
import { ATTENDANCE_FILTERS, VALUES_BY_FILTER } from '../participantFilters';
import { useParticipantsMenu } from '../useParticipantsMenu';
import { useSortedParticipants } from '../useSortedParticipants';
import { useWaitingOrderSort } from '../useWaitingOrderSort';

const MAX_COUNT_WITHOUT_SEARCH = 5;

const renderParticipant = ({ item }) => <ParticipantRow participant={item} />;

const ParticipantsScreen = ({ navigation }) => {
  const { t } = useLocale();
  const participants = useSortedParticipants();
  const [query, setQuery] = useState('');

  const { filteredItems, filter, selectFilter } = useRetainedFilter(
    participants,
    ATTENDANCE_FILTERS,
  );
  const sortByWaitingOrder = useWaitingOrderSort(participants);
  const visibleParticipants = searchPeople(
    filter === 'waiting' ? sortByWaitingOrder(filteredItems) : filteredItems,
    query,
  );
  const menuItems = useParticipantsMenu({ visibleParticipants, filter });

  if (participants.length === 0) {
    return (
      <Screen title={t('hub.participants')}>
        <ScrollArea>
          <NoParticipants />
        </ScrollArea>
      </Screen>
    );
  }

  const hasSearch = participants.length > MAX_COUNT_WITHOUT_SEARCH || query !== '';
  return (
    <Screen title={t('hub.participants')} menuItems={menuItems}>
      <AttendanceFilter participants={participants} filter={filter} onChange={selectFilter} />
      <HeadCounts />
      <DividedList
        data={visibleParticipants}
        renderItem={renderParticipant}
        ListHeaderComponent={
          hasSearch ? <PersonSearchInput query={query} onChangeQuery={setQuery} /> : null
        }
        ListEmptyComponent={
          <EmptyState icon="account-search-outline" title={t('common.noMatches')} />
        }
      />
      <FloatingButton
        label={t('participant.add')}
        onPress={() =>
          navigation.navigate('ParticipantForm', { initialValues: VALUES_BY_FILTER[filter] })
        }
      />
    </Screen>
  );
};

export default ParticipantsScreen;
