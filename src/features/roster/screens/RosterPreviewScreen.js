import { StyleSheet, View } from 'react-native';
import Button from '../../../components/controls/Button';
import SegmentedControl from '../../../components/controls/SegmentedControl';
import EmptyState from '../../../components/feedback/EmptyState';
import FieldFrame from '../../../components/form/FieldFrame';
import Screen from '../../../components/layout/Screen';
import List from '../../../components/list/List';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { getAttendanceOptions } from '../../participant/attendanceOptions';
import ImportFooter from '../components/ImportFooter';
import ParserControls from '../components/ParserControls';
import PreviewRow from '../components/PreviewRow';
import PreviewTotals from '../components/PreviewTotals';
import { useRosterPreview } from '../useRosterPreview';

/** The route parameter `text` is the pasted text. */
const RosterPreviewScreen = ({ navigation, route }) => {
  const { t } = useLocale();
  const preview = useRosterPreview(route.params.text);
  const { roster, items } = preview;
  const { refusal } = roster;
  const needsPollDate = roster.pollDates.length > 0 && roster.pollDateIndex === null;
  const needsNameFormat =
    roster.ambiguousNames !== null && preview.parserOptions.hasFullNames === null;
  const hasRowsWithoutAttendance = items.some(
    ({ status, row }) => status === 'new' && !row.values.attendance,
  );

  const header = (
    <View style={styles.header}>
      <PreviewTotals items={items} />
      <ParserControls
        roster={roster}
        options={preview.parserOptions}
        onChange={preview.setParserOptions}
      />
      {hasRowsWithoutAttendance && !needsPollDate && (
        <FieldFrame label={t('roster.defaultAttendance')}>
          <SegmentedControl
            options={getAttendanceOptions(t)}
            value={preview.defaultAttendance}
            onChange={preview.setDefaultAttendance}
          />
        </FieldFrame>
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
        data={items}
        renderItem={({ item }) => <PreviewRow item={item} onChoose={preview.setRowChoice} />}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
      />
      {items.length > 0 && (
        <ImportFooter
          items={items}
          needsPollDate={needsPollDate}
          needsNameFormat={needsNameFormat}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});

export default RosterPreviewScreen;
