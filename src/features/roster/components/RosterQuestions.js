import Button from '../../../components/controls/Button';
import ButtonRow from '../../../components/controls/ButtonRow';
import SegmentedControl from '../../../components/controls/SegmentedControl';
import FieldFrame from '../../../components/form/FieldFrame';
import PickerField from '../../../components/form/PickerField';
import { useOverlay } from '../../../components/overlay/overlayContext';
import { useLocale } from '../../../i18n/locale';
import { getColumnName, getFieldLabel, toExcerpt } from '../rosterLabels';

/** The questions about all of `roster`. `onChange` gets the changed `options` of parseRoster. */
const RosterQuestions = ({ roster, options, onChange }) => {
  const { t } = useLocale();
  const { showMenu } = useOverlay();
  const { columns, pollDates, pollDateIndex, ambiguousNames } = roster;
  const column = columns.find(({ proposedMeaning }) => proposedMeaning);

  const showPollDates = () =>
    showMenu({
      title: t('roster.pollDate'),
      items: pollDates.map((date, index) => ({
        label: toExcerpt(date),
        isSelected: index === pollDateIndex,
        onPress: () => onChange({ pollDateIndex: index }),
      })),
    });

  const setMeaning = meaning =>
    onChange({ columnMeanings: { ...options.columnMeanings, [column.index]: meaning } });

  return (
    <>
      {column && (
        <FieldFrame
          label={t('roster.columnQuestion', {
            column: getColumnName(t, column),
            sample: toExcerpt(column.samples[0]),
            field: getFieldLabel(t, column.proposedMeaning),
          })}
          isRequired
        >
          <ButtonRow>
            <Button
              label={t('roster.yes')}
              variant="secondary"
              isCompact
              onPress={() => setMeaning(column.proposedMeaning)}
            />
            <Button
              label={t('roster.no')}
              variant="secondary"
              isCompact
              onPress={() => setMeaning(column.header ? 'custom' : 'ignored')}
            />
          </ButtonRow>
        </FieldFrame>
      )}
      {pollDates.length > 0 && (
        <PickerField
          icon="calendar-outline"
          label={t('roster.pollDate')}
          hint={pollDateIndex === null ? t('roster.pollDateHint') : null}
          valueText={pollDateIndex === null ? null : toExcerpt(pollDates[pollDateIndex])}
          isRequired={pollDateIndex === null}
          onPress={showPollDates}
        />
      )}
      {ambiguousNames !== undefined && (
        <FieldFrame
          label={t('roster.nameFormat', { names: toExcerpt(ambiguousNames) })}
          isRequired={options.hasFullNames === undefined}
        >
          <SegmentedControl
            options={[
              { value: false, label: t('roster.oneWordNames') },
              { value: true, label: t('roster.fullNames') },
            ]}
            value={options.hasFullNames}
            onChange={hasFullNames => onChange({ hasFullNames })}
          />
        </FieldFrame>
      )}
    </>
  );
};

export default RosterQuestions;
