import { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/controls/Button';
import ChoiceRow from '../../../components/controls/ChoiceRow';
import EmptyState from '../../../components/feedback/EmptyState';
import DividedList from '../../../components/list/DividedList';
import ListControls from '../../../components/list/ListControls';
import AppText from '../../../components/text/AppText';
import { searchPeople } from '../../../domain/participants/personSearch';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import PersonSearchInput from './PersonSearchInput';

const PersonOption = memo(({ personId, onSelect, ...cardProps }) => (
  <ChoiceRow
    role="checkbox"
    onPress={() => onSelect([personId], !cardProps.isSelected)}
    {...cardProps}
  />
));

const getPersonId = person => person.personId;

/**
 * A searchable multiple choice of `people`. `selectedPersonIds` is a Set, and
 * `setSelectedPersonIds` is its state setter. A selection stays while a search hides it.
 * `children` are controls above the search.
 */
const PersonPicker = ({ people, getDetail, selectedPersonIds, setSelectedPersonIds, children }) => {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchPeople(people, query), [people, query]);
  const areAllSelected =
    matches.length > 0 && matches.every(({ personId }) => selectedPersonIds.has(personId));

  const handleSelect = useCallback(
    (personIds, isSelected) =>
      setSelectedPersonIds(previousIds => {
        const nextIds = new Set(previousIds);
        personIds.forEach(id => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
        return nextIds;
      }),
    [setSelectedPersonIds],
  );

  const renderPerson = ({ item: person }) => (
    <PersonOption
      personId={person.personId}
      label={person.name}
      detail={getDetail(person)}
      isSelected={selectedPersonIds.has(person.personId)}
      onSelect={handleSelect}
    />
  );

  const controls = (
    <ListControls>
      {children}
      <PersonSearchInput query={query} onChangeQuery={setQuery} style={styles.search} />
      <View style={styles.selection}>
        <AppText variant="label" color="secondaryText">
          {t('participant.selectedCount', { total: selectedPersonIds.size })}
        </AppText>
        <Button
          label={areAllSelected ? t('common.deselectAll') : t('common.selectAll')}
          variant="text"
          isCompact
          isDisabled={matches.length === 0}
          onPress={() => handleSelect(matches.map(getPersonId), !areAllSelected)}
        />
      </View>
    </ListControls>
  );

  return (
    <DividedList
      data={matches}
      keyExtractor={getPersonId}
      renderItem={renderPerson}
      ListHeaderComponent={controls}
      ListHeaderComponentStyle={null}
      ListEmptyComponent={
        <EmptyState icon="account-search-outline" title={t('common.noMatches')} />
      }
    />
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.md, marginTop: spacing.sm },
  selection: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.md,
    paddingRight: spacing.xxs,
  },
});

export default PersonPicker;
