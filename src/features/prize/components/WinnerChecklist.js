import { difference, union } from 'es-toolkit/array';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import Button from '../../../components/controls/Button';
import ChoiceRow from '../../../components/controls/ChoiceRow';
import EmptyState from '../../../components/feedback/EmptyState';
import SearchInput from '../../../components/form/SearchInput';
import VirtualList from '../../../components/list/VirtualList';
import BottomPanel from '../../../components/overlay/BottomPanel';
import AppText from '../../../components/text/AppText';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { filterByQuery } from '../../../utils/search';
import { listWinnerChoices } from '../prizeOptions';

/** The WinnerPanel of a prize with several items. */
const WinnerChecklist = ({ title, quantity, winnerIds, onChoose, onDismiss }) => {
  const { t } = useLocale();
  const store = useStore();
  const [choices] = useState(() => listWinnerChoices(t, store.getState(), quantity));
  const [selectedIds, setSelectedIds] = useState(winnerIds);
  const [query, setQuery] = useState('');
  const counts = { total: selectedIds.length, quantity };
  const hasTooMany = selectedIds.length > quantity;

  const renderChoice = ({ item: { label, detail, ids, isMember } }) => {
    const isSelected = difference(ids, selectedIds).length === 0;
    return (
      <View style={isMember && styles.member}>
        <ChoiceRow
          role="checkbox"
          label={label}
          detail={detail}
          isSelected={isSelected}
          onPress={() =>
            setSelectedIds(isSelected ? difference(selectedIds, ids) : union(selectedIds, ids))
          }
        />
      </View>
    );
  };

  const handleDone = () => {
    onDismiss();
    onChoose(selectedIds);
  };

  const footer = (
    <View style={styles.footer}>
      <AppText variant="label" color={hasTooMany ? 'error' : 'secondaryText'} aria-live="polite">
        {hasTooMany ? t('prize.tooManyChosen', counts) : t('prize.chosenCount', counts)}
      </AppText>
      <Button
        label={t('common.done')}
        isDisabled={hasTooMany}
        onPress={handleDone}
        style={styles.button}
      />
    </View>
  );

  return (
    <BottomPanel title={title} footer={footer} onDismiss={onDismiss}>
      <VirtualList
        data={filterByQuery(choices, query, choice => choice.searchTexts)}
        renderItem={renderChoice}
        ListHeaderComponent={
          <SearchInput
            label={t('common.search')}
            query={query}
            onChangeQuery={setQuery}
            style={styles.search}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon="account-search-outline"
            title={query === '' ? t('participant.emptyTitle') : t('common.noMatches')}
          />
        }
      />
    </BottomPanel>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.md, marginVertical: spacing.xs },
  member: { paddingLeft: spacing.xxl },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  button: { paddingHorizontal: spacing.xxl },
});

export default WinnerChecklist;
