import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/controls/Button';
import FilterBar from '../../../components/controls/FilterBar';
import EmptyState from '../../../components/feedback/EmptyState';
import SearchInput from '../../../components/form/SearchInput';
import Screen from '../../../components/layout/Screen';
import DividedList from '../../../components/list/DividedList';
import LinkCard from '../../../components/list/LinkCard';
import ListControls from '../../../components/list/ListControls';
import { buildListSection } from '../../../components/list/listSections';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import AbsenteeRow from '../components/AbsenteeRow';
import ColumnHeadings from '../components/ColumnHeadings';
import ReceptionRow from '../components/ReceptionRow';
import ReceptionTotals from '../components/ReceptionTotals';
import WalkInDialog from '../components/WalkInDialog';
import { useReceptionList } from '../useReceptionList';
import { useReceptionMenuItems } from '../useReceptionMenuItems';

const ReceptionScreen = ({ navigation }) => {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  // The search input is uncontrolled, so it is remounted to show a walk-in's name.
  const [walkInCount, setWalkInCount] = useState(0);
  const [isAddingWalkIn, setIsAddingWalkIn] = useState(false);
  const searchedName = query.trim();
  const { isEmpty, attendeeRows, absenteeRows, filterProps } = useReceptionList(searchedName);
  const menuItems = useReceptionMenuItems();
  const isLargeText = useIsLargeText();

  const walkInAction = {
    icon: 'account-plus-outline',
    label: t('reception.addWalkIn'),
    onPress: () => setIsAddingWalkIn(true),
  };

  /** Brings the walk-in's row into view, because their fee is collected next. */
  const handleWalkInAdded = name => {
    setIsAddingWalkIn(false);
    setQuery(name);
    setWalkInCount(walkInCount + 1);
  };

  const walkInDialog = isAddingWalkIn && (
    <WalkInDialog
      initialName={attendeeRows.length === 0 ? searchedName : null}
      onAdded={handleWalkInAdded}
      onDismiss={() => setIsAddingWalkIn(false)}
    />
  );

  const renderRow = ({ item: row }) =>
    row.player ? (
      <ReceptionRow row={row} showsCallButton={filterProps.filter === 'notArrived'} />
    ) : (
      <AbsenteeRow feeStatus={row.feeStatus} offersWalkIn={searchedName !== ''} />
    );

  if (isEmpty) {
    return (
      <Screen title={t('reception.title')} action={walkInAction}>
        {walkInDialog}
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

  const filterBar = <FilterBar {...filterProps} />;
  const noMatches =
    searchedName === '' ? (
      <EmptyState icon="account-search-outline" title={t('common.noMatches')} />
    ) : (
      // FlatList replaces the style of this element.
      <View>
        <LinkCard
          {...walkInAction}
          label={t('reception.addNamedWalkIn', { name: searchedName })}
          detail={t('common.noMatches')}
        />
      </View>
    );

  return (
    <Screen title={t('reception.title')} action={walkInAction} menuItems={menuItems}>
      {walkInDialog}
      <SearchInput
        key={walkInCount}
        label={t('common.search')}
        query={query}
        onChangeQuery={setQuery}
        style={styles.search}
      />
      {!isLargeText && filterBar}
      <ColumnHeadings />
      <DividedList
        data={[...attendeeRows, ...buildListSection(t('reception.notAttending'), absenteeRows)]}
        renderItem={renderRow}
        ListHeaderComponent={isLargeText ? <ListControls>{filterBar}</ListControls> : null}
        ListEmptyComponent={noMatches}
      />
      <ReceptionTotals />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.md, marginTop: spacing.sm },
});

export default ReceptionScreen;
