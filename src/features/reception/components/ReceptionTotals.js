import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import StatisticRow from '../../../components/display/StatisticRow';
import { useToastDock } from '../../../components/overlay/useToastMargin';
import { useLocale } from '../../../i18n/locale';
import { useStyles } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { selectReceptionTotals } from '../receptionSelectors';

/** Unlike a Footer it stays behind the keyboard, which leaves room for the search results. */
const ReceptionTotals = () => {
  const { t, formatAmount } = useLocale();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const totals = useSelector(selectReceptionTotals);
  const dockToasts = useToastDock();
  return (
    <View onLayout={dockToasts} style={[styles.bar, { paddingBottom: insets.bottom + spacing.xs }]}>
      <StatisticRow
        statistics={[
          { label: t('reception.arrived'), value: t('reception.arrivedRatio', totals) },
          { label: t('reception.collected'), value: formatAmount(totals.paidAmount) },
          { label: t('reception.toCollect'), value: formatAmount(totals.owedAmount) },
        ]}
      />
    </View>
  );
};

const buildStyles = colors => ({
  bar: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.raisedSurface,
  },
});

export default ReceptionTotals;
