import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ChoiceCard from '../../../components/controls/ChoiceCard';
import Pill from '../../../components/controls/Pill';
import { useOverlay } from '../../../components/overlay/overlayContext';
import IconText from '../../../components/text/IconText';
import { assignColumnMeaning } from '../../../domain/roster/import/previewChoices';
import { hasLetter } from '../../../domain/roster/names';
import { mentionsReply } from '../../../domain/roster/replies';
import { COLUMN_MEANINGS } from '../../../domain/roster/table/headers';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { getColumnName, getFieldLabel, toExcerpt } from '../rosterLabels';
import IgnoredLinesPanel from './IgnoredLinesPanel';

/** Fewer remarks are as quickly answered one by one. */
const MIN_REMARK_COUNT = 3;
const WHOLE_NUMBER = /^[\d０-９]{1,2}( |$)/;

const MAX_LINE_EXCERPT_LENGTH = 24;
const MAX_SUMMARY_LENGTH = 160;

/** Shortens each of `lines`, so that one sentence does not hide a name on a later line. */
const summarizeLines = lines =>
  toExcerpt(
    lines.map(({ text }) => toExcerpt(text, MAX_LINE_EXCERPT_LENGTH)).join(' / '),
    MAX_SUMMARY_LENGTH,
  );

const hasPlainRemarkQuestion = ({ questions, unusedTexts }) =>
  questions.some(({ text }) => unusedTexts[0]?.text === text && text && !mentionsReply(text));

/** Shows how `roster` was read. `onChange` gets the changed `options` of parseRoster. */
const ParserControls = ({ roster, options, onChange }) => {
  const { t, formatList } = useLocale();
  const { showMenu } = useOverlay();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const { layout, rows, ignoredLines, pollDates } = roster;
  const columns = roster.columns.filter(
    ({ header, samples }) => samples.length > 0 && !pollDates.includes(header),
  );
  const unreadLines = ignoredLines.filter(line => line.reason === 'noName' && hasLetter(line.text));
  const offeredOptions = {
    hasHandicaps:
      layout === 'list' &&
      rows.some(row => row.unusedTexts.some(({ text }) => WHOLE_NUMBER.test(text))),
    hasPlainRemarks: rows.filter(hasPlainRemarkQuestion).length >= MIN_REMARK_COUNT,
  };

  const setColumnMeaning = (column, meaning) =>
    onChange({
      columnMeanings: {
        ...options.columnMeanings,
        ...assignColumnMeaning(columns, column.index, meaning),
      },
    });

  const showMeanings = column =>
    showMenu({
      title: getColumnName(t, column),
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
        label: getColumnName(t, column),
        detail: toExcerpt(column.samples[0]),
        badge: {
          label: getFieldLabel(t, column.meaning),
          tone: column.meaning === 'ignored' ? 'neutral' : 'accent',
        },
        onPress: () => showMeanings(column),
      })),
    });

  const handleAddName = lineNumber => {
    setIsPanelOpen(false);
    onChange({ nameLineNumbers: [...options.nameLineNumbers, lineNumber] });
  };

  const formatColumnNames = meaning =>
    toExcerpt(
      formatList(
        columns
          .filter(column => column.meaning === meaning)
          .map(column => getColumnName(t, column)),
      ),
    );
  const customNames = formatColumnNames('custom');
  const unusedNames = formatColumnNames('ignored');

  return (
    <>
      {customNames !== '' && (
        <IconText icon="table-column" text={t('roster.customColumns', { names: customNames })} />
      )}
      {unusedNames !== '' && (
        <IconText
          icon="information-outline"
          text={t('roster.unusedColumns', { names: unusedNames })}
        />
      )}
      {unreadLines.length > 0 && (
        <IconText
          icon="alert-outline"
          color="warning"
          text={t('roster.unreadLines', {
            texts: summarizeLines(unreadLines),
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
      {Object.keys(offeredOptions)
        .filter(option => offeredOptions[option] || options[option])
        .map(option => (
          <ChoiceCard
            key={option}
            role="checkbox"
            label={t(`roster.parserOptions.${option}`)}
            isSelected={options[option] ?? false}
            onPress={() => onChange({ [option]: !options[option] })}
          />
        ))}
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
