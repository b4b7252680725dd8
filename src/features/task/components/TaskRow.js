import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import IconButton from '../../../components/controls/IconButton';
import RecordRow from '../../../components/list/RecordRow';
import AppText from '../../../components/text/AppText';
import IconText from '../../../components/text/IconText';
import { isTaskOverdue } from '../../../domain/schedule/tasks';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { joinDetails } from '../../core/labels';
import { deleteTask, setTaskDone } from '../taskThunks';

const getYear = date => date.slice(0, 4);

const formatDueDate = ({ formatDate, formatShortDate }, dueDate, today) =>
  getYear(dueDate) === getYear(today) ? formatShortDate(dueDate) : formatDate(dueDate);

const TaskRow = ({ task, today }) => {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const dispatch = useDispatch();

  const { id, title, dueDate, done } = task;
  const isOverdue = isTaskOverdue(task, today);
  const dueText = joinDetails(
    isOverdue && t('task.overdue'),
    dueDate && formatDueDate(locale, dueDate, today),
  );
  const detailColor = isOverdue ? 'error' : 'secondaryText';

  return (
    <RecordRow
      name={title}
      hint={dueText}
      onEdit={() => navigation.navigate('TaskForm', { id })}
      onDelete={() => dispatch(deleteTask({ id }))}

      leading={
        <IconButton
          role="checkbox"
          label={t('task.checkbox', { title })}
          aria-checked={done}
          icon={done ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={done ? 'success' : detailColor}
          onPress={() => dispatch(setTaskDone({ id, done: !done }))}
        />
      }
    >
      <View style={styles.text}>
        <AppText
          variant={done ? 'body' : 'bodyStrong'}
          color={done || isOverdue ? detailColor : 'text'}
          style={done && styles.doneTitle}
        >
          {title}
        </AppText>
        {dueDate && (
          <IconText
            icon={isOverdue ? 'alert-circle-outline' : 'calendar-blank-outline'}
            text={dueText}
            color={detailColor}
          />
        )}
      </View>
    </RecordRow>
  );
};

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.xxs, marginLeft: -spacing.xs },
  doneTitle: { textDecorationLine: 'line-through' },
});

export default memo(TaskRow);
