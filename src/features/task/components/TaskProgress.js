import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import AppText from '../../../components/text/AppText';
import { useLocale } from '../../../i18n/locale';
import { useStyles } from '../../../theme/theme';
import { radius, spacing } from '../../../theme/tokens';

const TaskProgress = ({ doneCount, taskCount }) => {
  const { t } = useLocale();
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.progress}>
      <AppText variant="bodyStrong">{t('task.progress', { doneCount, taskCount })}</AppText>
      <View aria-hidden>
        <ProgressBar animatedValue={doneCount / taskCount} style={styles.track} />
      </View>
    </View>
  );
};

const buildStyles = colors => ({
  progress: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
  },
  track: { height: spacing.xs, borderRadius: radius.full, backgroundColor: colors.border },
});

export default TaskProgress;
