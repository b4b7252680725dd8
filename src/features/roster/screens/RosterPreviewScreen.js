import { sortBy, xor } from 'es-toolkit/array';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/controls/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import List from '../../../components/list/List';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import ImportFooter from '../components/ImportFooter';
import ImportOptions from '../components/ImportOptions';
import MissingAttendeeRow from '../components/MissingAttendeeRow';
import NameDialog from '../components/NameDialog';
import ParserControls from '../components/ParserControls';
import PreviewRow from '../components/PreviewRow';
import PreviewTotals from '../components/PreviewTotals';
import RosterQuestions from '../components/RosterQuestions';
import { useRosterPreview } from '../useRosterPreview';

/** The route parameter `text` is the pasted text. */
const RosterPreviewScreen = ({ navigation, route }) => {
  const { t } = useLocale();
  const preview = useRosterPreview(route.params.text);
  const { roster, items, missingAttendees, choices, updateChoices, setRowChoice } = preview;
  const [renamedRow, setRenamedRow] = useState(null);
  const { refusal } = roster;
  const parserProps = {
    roster,
    options: preview.parserOptions,
    onChange: preview.updateParserOptions,
  };

  const renderItem = ({ item, index }) =>
    index < items.length ? (
      <PreviewRow item={item} onChoose={setRowChoice} onRename={setRenamedRow} />
    ) : (
      <MissingAttendeeRow
        participant={item}
        isFirst={index === items.length}
        isDeclined={choices.declinedIds.includes(item.id)}
        onToggle={() => updateChoices({ declinedIds: xor(choices.declinedIds, [item.id]) })}
      />
    );

  const handleRename = names => {
    setRowChoice(renamedRow.sourceId ?? renamedRow.id, { names, answer: undefined });
    setRenamedRow(null);
  };

  const header = (
    <View style={styles.header}>
      <PreviewTotals items={items} missingCount={missingAttendees.length} />
      <RosterQuestions {...parserProps} />
      <ParserControls {...parserProps} />
      {roster.questions.length === 0 && (
        <ImportOptions items={items} choices={choices} onChange={updateChoices} />
      )}
    </View>
  );

  const emptyState = (
    <EmptyState
      icon={refusal ? 'alert-circle-outline' : 'account-search-outline'}
      title={refusal ? t('roster.refusedTitle') : t('roster.noNamesTitle')}
      message={
        refusal ? t(`refusal.${refusal.code}`, refusal.parameters) : t('roster.noNamesMessage')
      }
    >
      <Button label={t('roster.editText')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );

  const editAction = {
    icon: 'pencil-outline',
    label: t('roster.editText'),
    onPress: () => navigation.goBack(),
  };

  return (
    <Screen title={t('roster.previewTitle')} action={items.length > 0 && editAction}>
      <List
        data={items.length > 0 ? [...sortBy(items, ['rank']), ...missingAttendees] : []}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
      />
      {items.length > 0 && <ImportFooter roster={roster} items={items} choices={choices} />}
      {renamedRow && (
        <NameDialog row={renamedRow} onSave={handleRename} onDismiss={() => setRenamedRow(null)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});

export default RosterPreviewScreen;
