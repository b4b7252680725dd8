import { useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import FloatingButton from '../../../components/FloatingButton';
import List from '../../../components/List';
import Pill from '../../../components/Pill';
import PillBar from '../../../components/PillBar';
import Screen from '../../../components/Screen';
import { useLocale } from '../../../i18n/locale';
import { selectParticipants } from '../../core/selectors';
import { getAttendanceOptions } from '../attendanceOptions';
import ParticipantRow from '../components/ParticipantRow';

const renderParticipant = ({ item }) => <ParticipantRow participant={item} />;

const filterByAttendance = (participants, filter) =>
  filter === 'all' ? participants : participants.filter(({ attendance }) => attendance === filter);

const ParticipantsScreen = ({ navigation }) => {
  const { t } = useLocale();
  const participants = useSelector(selectParticipants);
  const [filter, setFilter] = useState('all');
  const isEmpty = participants.length === 0;
  const filters = [{ value: 'all', label: t('common.all') }, ...getAttendanceOptions(t)];

  const handleAdd = () => navigation.navigate('ParticipantForm');

  const emptyState = isEmpty ? (
    <EmptyState
      icon="account-group-outline"
      title={t('participant.emptyTitle')}
      message={t('participant.emptyMessage')}
    >
      <Button label={t('participant.add')} onPress={handleAdd} />
    </EmptyState>
  ) : (
    <EmptyState icon="account-search-outline" title={t('common.noMatches')} />
  );

  return (
    <Screen title={t('hub.participants')}>
      {!isEmpty && (
        <PillBar>
          {filters.map(({ value, label }) => (
            <Pill
              key={value}
              role="radio"
              label={label}
              count={filterByAttendance(participants, value).length}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </PillBar>
      )}
      <List
        data={filterByAttendance(participants, filter)}
        renderItem={renderParticipant}
        ListEmptyComponent={emptyState}
      />
      {!isEmpty && <FloatingButton label={t('participant.add')} onPress={handleAdd} />}
    </Screen>
  );
};

export default ParticipantsScreen;
