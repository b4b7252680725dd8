import { StyleSheet, View } from 'react-native';
import ProgressBar from '../../../components/feedback/ProgressBar';
import AppText from '../../../components/text/AppText';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';

const TaskProgress = ({ doneCount, taskCount }) => {
  const { t } = useLocale();
  return (
    <View style={styles.progress}>
      <AppText variant="bodyStrong">{t('task.progress', { doneCount, taskCount })}</AppText>
      <ProgressBar fraction={doneCount / taskCount} aria-hidden />
    </View>
  );
};

const styles = StyleSheet.create({
  progress: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
  },
});

export default TaskProgress;
