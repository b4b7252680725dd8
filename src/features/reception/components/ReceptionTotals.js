import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useLocale } from '../../../i18n/locale';
import { useStyles } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import StatisticRow from '../../accounts/components/StatisticRow';
import { selectReceptionTotals } from '../receptionSelectors';

const ReceptionTotals = () => {
  const { t, formatYen } = useLocale();
  const styles = useStyles(buildStyles);
  const totals = useSelector(selectReceptionTotals);
  return (
    <View style={styles.bar}>
      <StatisticRow
        statistics={[
          { label: t('reception.arrived'), value: t('reception.arrivedRatio', totals) },
          { label: t('reception.collected'), value: formatYen(totals.paidYen) },
          { label: t('reception.toCollect'), value: formatYen(totals.owedYen) },
        ]}
      />
    </View>
  );
};

const buildStyles = colors => ({
  bar: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.raisedSurface,
  },
});

export default ReceptionTotals;
