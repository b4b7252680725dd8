import { StyleSheet, View } from 'react-native';
import Button from '../../../components/controls/Button';
import ChoiceRow from '../../../components/controls/ChoiceRow';
import Pill from '../../../components/controls/Pill';
import SegmentedControl from '../../../components/controls/SegmentedControl';
import IconText from '../../../components/text/IconText';
import { NEW_PERSON } from '../../../domain/roster/import/matchParticipants';
import { MAX_TEXT_LENGTH } from '../../../domain/rules/limits';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { getAttendanceOptions } from '../../participant/attendanceOptions';
import { describeValues, getItemName, toExcerpt } from '../rosterLabels';

/** More candidates are chosen from a menu. */
const MAX_LISTED_OPTION_COUNT = 3;

/** The questions about a preview `item`. They stay after an answer, so that it can be changed. */
const RowQuestions = ({ item, onChoose, onRename, onShowParticipants }) => {
  const { t } = useLocale();
  const { row, participant, options, unreadReply } = item;
  const name = getItemName(t, item);
  const isOpen = type => item.questions.some(question => question.type === type);
  const nameQuestion = row.questions.find(
    ({ type }) => type === 'repeatedName' || (type === 'name' && !participant),
  );

  const renderPrompt = (type, parameters) => (
    <IconText
      icon="help-circle-outline"
      color={isOpen(type) ? 'warning' : 'secondaryText'}
      text={t(`roster.questions.${type}`, parameters)}
    />
  );

  return (
    <>
      {options.length > 0 && (
        <View>
          {renderPrompt('person', { name })}
          {options.slice(0, MAX_LISTED_OPTION_COUNT).map(option => (
            <ChoiceRow
              key={option.id}
              label={option.name}
              detail={describeValues(t, option)}
              isSelected={option === participant}
              onPress={() => onChoose({ answer: option.id })}
            />
          ))}
          {options.length > MAX_LISTED_OPTION_COUNT && (
            <Button
              label={t('roster.link')}
              variant="text"
              isCompact
              onPress={onShowParticipants}
            />
          )}
          <ChoiceRow
            label={t('roster.anotherPerson')}
            isSelected={!participant && !isOpen('person')}
            onPress={() => onChoose({ answer: NEW_PERSON })}
          />
        </View>
      )}
      {nameQuestion && !row.names && (
        <>
          {renderPrompt(nameQuestion.type, { text: toExcerpt(row.text) })}
          <View style={styles.pills}>
            <Pill
              role="radio"
              label={t('roster.confirmName')}
              aria-label={`${name}: ${t('roster.confirmName')}`}
              isSelected={!isOpen(nameQuestion.type)}
              onPress={() => onChoose({ isNameConfirmed: true, isExcluded: false })}
            />
            <Pill
              label={t('roster.correctName')}
              aria-label={`${name}: ${t('roster.correctName')}`}
              onPress={onRename}
            />
          </View>
        </>
      )}
      {unreadReply !== undefined && (
        <>
          {renderPrompt('reply', { text: toExcerpt(unreadReply, MAX_TEXT_LENGTH) })}
          <SegmentedControl
            options={getAttendanceOptions(t).map(option => ({
              ...option,
              accessibilityLabel: `${name}: ${option.label}`,
            }))}
            value={item.lacksReply ? undefined : item.values.attendance}
            onChange={reply => onChoose({ reply })}
          />
          <View style={styles.pills}>
            <Pill
              role="radio"
              label={t('roster.notAReply')}
              aria-label={`${name}: ${t('roster.notAReply')}`}
              isSelected={item.lacksReply}
              onPress={() => onChoose({ reply: 'noReply' })}
            />
          </View>
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});

export default RowQuestions;
