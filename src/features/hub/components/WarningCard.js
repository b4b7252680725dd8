import { useState } from 'react';
import Button from '../../../components/controls/Button';
import Touchable from '../../../components/controls/Touchable';
import Card from '../../../components/display/Card';
import Icon from '../../../components/display/Icon';
import AppText from '../../../components/text/AppText';
import { useLocale } from '../../../i18n/locale';
import { useStyles } from '../../../theme/theme';
import { size, spacing } from '../../../theme/tokens';
import { useWarningRows } from '../useWarningRows';

const COLLAPSED_ROW_COUNT = 4;

const WarningCard = () => {
  const { t } = useLocale();
  const styles = useStyles(buildStyles);
  const rows = useWarningRows();
  const [isExpanded, setIsExpanded] = useState(false);

  if (rows.length === 0) {
    return null;
  }

  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenRowCount = rows.length - visibleRows.length;
  return (
    <Card testID="warnings" isPadded={false} style={styles.card}>
      {visibleRows.map(({ id, text, actionLabel, onPress }) => (
        <Touchable
          key={id}
          label={text}
          accessibilityHint={actionLabel}
          onPress={onPress}
          style={styles.row}
        >
          <Icon name="alert-outline" color="warning" />
          <AppText style={styles.text}>{text}</AppText>
          <AppText variant="labelStrong" color="warning" style={styles.action}>
            {actionLabel}
          </AppText>
        </Touchable>
      ))}
      {hiddenRowCount > 0 && (
        <Button
          label={t('warning.showMore', { count: hiddenRowCount })}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
};

const buildStyles = colors => ({
  card: { borderColor: colors.warning, backgroundColor: colors.warningTint },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  text: { flexGrow: 1, flexBasis: '50%' },
  action: { textDecorationLine: 'underline' },
});

export default WarningCard;
