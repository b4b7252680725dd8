import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ChoiceCard from '../../../components/controls/ChoiceCard';
import Pill from '../../../components/controls/Pill';
import SegmentedControl from '../../../components/controls/SegmentedControl';
import FieldFrame from '../../../components/form/FieldFrame';
import PickerField from '../../../components/form/PickerField';
import { useOverlay } from '../../../components/overlay/overlayContext';
import IconText from '../../../components/text/IconText';
import { canBeNameLine, COLUMN_MEANINGS } from '../../../domain/roster/parseRoster';
import { assignColumnMeaning } from '../../../domain/roster/previewChoices';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { getFieldLabel, toExcerpt } from '../rosterLabels';
import IgnoredLinesPanel from './IgnoredLinesPanel';

/** Shows what was left out of `roster`, and edits the `options` of parseRoster that produced it. */
const ParserControls = ({ roster, options, onChange }) => {
  const { t, formatList } = useLocale();
  const { showMenu } = useOverlay();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const { ignoredLines, pollDates, pollDateIndex, ambiguousNames } = roster;
  const columns = roster.columns.filter(
    ({ header, sample }) => sample !== '' && !pollDates.includes(header),
  );
  const unusedColumns = columns.filter(({ meaning }) => meaning === 'ignored');
  const unreadLines = ignoredLines.filter(
    line => line.reason.code === 'noName' && canBeNameLine(roster, line),
  );
  const hasUnusedNumbers = roster.rows.some(({ unreadValues }) =>
    unreadValues.some(({ field }) => field === 'number'),
  );

  const updateOptions = changes => onChange({ ...options, ...changes });

  const getColumnName = ({ header, index }) =>
    toExcerpt(header) || t('roster.columnNumber', { number: index + 1 });

  const setColumnMeaning = (column, meaning) =>
    updateOptions({
      columnMeanings: {
        ...options.columnMeanings,
        ...assignColumnMeaning(columns, column.index, meaning),
      },
    });

  const showMeanings = column =>
    showMenu({
      title: getColumnName(column),
      items: COLUMN_MEANINGS.map(meaning => ({
        label: getFieldLabel(t, meaning),
        isSelected: meaning === column.meaning,
        onPress: () => setColumnMeaning(column, meaning),
      })),
    });

  const showColumns = () =>
    showMenu({
      title: t('roster.columns'),
      items: columns.map(column => ({
        label: getColumnName(column),
        detail: toExcerpt(column.sample),
        badge: {
          label: getFieldLabel(t, column.meaning),
          tone: column.meaning === 'ignored' ? 'neutral' : 'accent',
        },
        onPress: () => showMeanings(column),
      })),
    });

  const showPollDates = () =>
    showMenu({
      title: t('roster.pollDate'),
      items: pollDates.map((date, index) => ({
        label: toExcerpt(date),
        isSelected: index === pollDateIndex,
        onPress: () => updateOptions({ pollDateIndex: index }),
      })),
    });

  const handleAddName = lineNumber => {
    setIsPanelOpen(false);
    updateOptions({ nameLineNumbers: [...options.nameLineNumbers, lineNumber] });
  };

  return (
    <>
      {pollDates.length > 0 && (
        <PickerField
          icon="calendar-outline"
          label={t('roster.pollDate')}
          valueText={pollDateIndex === null ? null : toExcerpt(pollDates[pollDateIndex])}
          isRequired={pollDateIndex === null}
          onPress={showPollDates}
        />
      )}
      {ambiguousNames !== null && (
        <FieldFrame
          label={t('roster.nameFormat', { names: toExcerpt(ambiguousNames) })}
          isRequired={options.hasFullNames === null}
        >
          <SegmentedControl
            options={[
              { value: false, label: t('roster.oneWordNames') },
              { value: true, label: t('roster.fullNames') },
            ]}
            value={options.hasFullNames}
            onChange={hasFullNames => updateOptions({ hasFullNames })}
          />
        </FieldFrame>
      )}
      {unusedColumns.length > 0 && (
        <IconText
          icon="information-outline"
          text={t('roster.unusedColumns', {
            names: toExcerpt(formatList(unusedColumns.map(getColumnName))),
          })}
        />
      )}
      {unreadLines.length > 0 && (
        <IconText
          icon="alert-outline"
          color="warning"
          text={t('roster.unreadLines', {
            texts: toExcerpt(unreadLines.map(({ text }) => text).join(' / ')),
          })}
        />
      )}
      {(columns.length > 0 || ignoredLines.length > 0) && (
        <View style={styles.pills}>
          {columns.length > 0 && (
            <Pill icon="view-column-outline" label={t('roster.columns')} onPress={showColumns} />
          )}
          {ignoredLines.length > 0 && (
            <Pill
              icon="eye-off-outline"
              label={t('roster.ignoredLines')}
              count={ignoredLines.length}
              onPress={() => setIsPanelOpen(true)}
            />
          )}
        </View>
      )}
      {(hasUnusedNumbers || options.hasHandicaps) && (
        <ChoiceCard
          role="checkbox"
          label={t('roster.numbersAreHandicaps')}
          isSelected={options.hasHandicaps}
          onPress={() => updateOptions({ hasHandicaps: !options.hasHandicaps })}
        />
      )}
      {isPanelOpen && (
        <IgnoredLinesPanel
          roster={roster}
          onAddName={handleAddName}
          onDismiss={() => setIsPanelOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});

export default ParserControls;
