import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import FloatingButton from '../../../components/controls/FloatingButton';
import EmptyState from '../../../components/feedback/EmptyState';
import SearchInput from '../../../components/form/SearchInput';
import Screen from '../../../components/layout/Screen';
import ScrollArea from '../../../components/layout/ScrollArea';
import DividedList from '../../../components/list/DividedList';
import { useRetainedFilter } from '../../../components/list/useRetainedFilter';
import { PARTICIPANT_ORDERS } from '../../../domain/participants/participantOrder';
import { useLocale } from '../../../i18n/locale';
import { selectParticipants } from '../../core/selectors';
import AttendanceFilter from '../components/AttendanceFilter';
import NoParticipants from '../components/NoParticipants';
import ParticipantRow from '../components/ParticipantRow';
import { ATTENDANCE_FILTERS, filterByName } from '../participantFilters';
import { useParticipantsMenu } from '../useParticipantsMenu';

const MAX_COUNT_WITHOUT_SEARCH = 5;

const renderParticipant = ({ item }) => <ParticipantRow participant={item} />;

const ParticipantsScreen = ({ navigation }) => {
  const { t } = useLocale();
  const participants = useSelector(selectParticipants);
  const [order, setOrder] = useState('entry');
  const [query, setQuery] = useState('');

  const sortedParticipants = useMemo(
    () => PARTICIPANT_ORDERS[order](participants),
    [order, participants],
  );
  const { filteredItems, filter, selectFilter } = useRetainedFilter(
    sortedParticipants,
    ATTENDANCE_FILTERS,
  );
  const visibleParticipants = filterByName(filteredItems, query);
  const menuItems = useParticipantsMenu({
    visibleParticipants,
    filter,
    order,
    onChangeOrder: setOrder,
  });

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
      <DividedList
        data={visibleParticipants}
        renderItem={renderParticipant}
        ListHeaderComponent={
          hasSearch ? (
            <SearchInput label={t('participant.search')} query={query} onChangeQuery={setQuery} />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState icon="account-search-outline" title={t('common.noMatches')} />
        }
      />
      <FloatingButton
        label={t('participant.add')}
        onPress={() => navigation.navigate('ParticipantForm')}
      />
    </Screen>
  );
};

export default ParticipantsScreen;
