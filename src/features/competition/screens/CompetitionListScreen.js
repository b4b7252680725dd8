import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/controls/Button';
import FloatingButton from '../../../components/controls/FloatingButton';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import List from '../../../components/list/List';
import { buildListSection, createSectionRenderer } from '../../../components/list/listSections';
import { useLocale } from '../../../i18n/locale';
import DatabaseErrorScreen from '../../core/components/DatabaseErrorScreen';
import { useToday } from '../../core/useClock';
import {
  loadCompetitionList,
  selectCompetitions,
  selectListStatus,
  selectWriteCount,
} from '../competitionListSlice';
import CompetitionCard from '../components/CompetitionCard';

/** Returns the next competition, the later ones ascending, then the past ones descending. */
const buildRows = (t, competitions, today) => {
  const upcoming = competitions.filter(({ date }) => date >= today);
  const past = competitions.filter(({ date }) => date < today).reverse();
  return [
    ...upcoming.slice(0, 1),
    ...buildListSection(t('competition.upcoming'), upcoming.slice(1)),
    ...buildListSection(t('competition.past'), past),
  ];
};

const renderRow = createSectionRenderer(({ item, index }) => (
  <CompetitionCard competition={item} isNext={index === 0} />
));

const CompetitionListScreen = ({ navigation }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const today = useToday();
  const isFocused = useIsFocused();
  const competitions = useSelector(selectCompetitions);
  const status = useSelector(selectListStatus);
  // Delete and a toast's Undo can write while this screen is focused.
  const writeCount = useSelector(state => (isFocused ? selectWriteCount(state) : null));
  const rows = useMemo(() => buildRows(t, competitions, today), [t, competitions, today]);

  useEffect(() => {
    if (isFocused) {
      dispatch(loadCompetitionList());
    }
  }, [dispatch, isFocused, writeCount]);

  const handleCreate = () => navigation.navigate('NewCompetition');

  return (
    <Screen
      title={t('common.appName')}
      variant="home"
      action={{
        icon: 'cog-outline',
        label: t('common.settings'),
        onPress: () => navigation.navigate('Settings'),
      }}
    >
      {status === 'failed' && (
        <DatabaseErrorScreen onRetry={() => dispatch(loadCompetitionList())} />
      )}
      {status === 'loaded' && (
        <List
          data={rows}
          renderItem={renderRow}
          ListEmptyComponent={
            <EmptyState
              icon="golf"
              title={t('competition.emptyTitle')}
              message={t('competition.emptyMessage')}
            >
              <Button label={t('competition.create')} onPress={handleCreate} />
            </EmptyState>
          }
        />
      )}
      <FloatingButton label={t('competition.newTitle')} onPress={handleCreate} />
    </Screen>
  );
};

export default CompetitionListScreen;
