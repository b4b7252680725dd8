import { StyleSheet } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import Button from '../../../components/controls/Button';
import Pill from '../../../components/controls/Pill';
import PillBar from '../../../components/controls/PillBar';
import EmptyState from '../../../components/feedback/EmptyState';
import SearchInput from '../../../components/form/SearchInput';
import Screen from '../../../components/layout/Screen';
import DividedList from '../../../components/list/DividedList';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { useFieldVisibilityMenuItem } from '../../customField/useFieldVisibilityMenuItem';
import { getSheetMenuItem } from '../../sheet/exportSheet';
import { RECEPTION_LIST } from '../buildReceptionSheet';
import ColumnHeadings from '../components/ColumnHeadings';
import ReceptionRow from '../components/ReceptionRow';
import ReceptionTotals from '../components/ReceptionTotals';
import { selectReceptionRows } from '../receptionSelectors';
import { FILTER_PREDICATES, useReceptionFilter } from '../useReceptionFilter';

const renderRow = ({ item }) => <ReceptionRow row={item} />;

const renderRowWithCallButton = ({ item }) => <ReceptionRow row={item} showsCallButton />;

const ReceptionScreen = ({ navigation }) => {
  const { t, language } = useLocale();
  const store = useStore();
  const rows = useSelector(state => selectReceptionRows(state, language));
  const fieldVisibilityItem = useFieldVisibilityMenuItem();
  const { visibleRows, filter, selectFilter, query, setQuery } = useReceptionFilter(rows);

  if (rows.length === 0) {
    return (
      <Screen title={t('reception.title')}>
        <EmptyState
          icon="clipboard-check-outline"
          title={t('reception.emptyTitle')}
          message={t('reception.emptyMessage')}
        >
          <Button
            label={t('common.openParticipants')}
            onPress={() => navigation.navigate('Participants')}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('reception.title')}
      menuItems={[getSheetMenuItem(RECEPTION_LIST, t, store), fieldVisibilityItem]}
    >
      <SearchInput
        label={t('common.search')}
        query={query}
        onChangeQuery={setQuery}
        style={styles.search}
      />
      <PillBar>
        {Object.entries(FILTER_PREDICATES).map(([value, predicate]) => (
          <Pill
            key={value}
            role="radio"
            label={t(`reception.filters.${value}`)}
            count={rows.filter(predicate).length}
            isSelected={value === filter}
            onPress={() => selectFilter(value)}
          />
        ))}
      </PillBar>
      <ColumnHeadings />
      <DividedList
        data={visibleRows}
        renderItem={filter === 'notArrived' ? renderRowWithCallButton : renderRow}
        ListEmptyComponent={
          <EmptyState icon="account-search-outline" title={t('common.noMatches')} />
        }
      />
      <ReceptionTotals />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.md, marginTop: spacing.sm },
});

export default ReceptionScreen;
