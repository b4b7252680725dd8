import { View } from 'react-native';
import Card from '../../../components/display/Card';
import StatisticRow from '../../../components/display/StatisticRow';
import AppText from '../../../components/text/AppText';
import IconText from '../../../components/text/IconText';
import { useLocale } from '../../../i18n/locale';
import { useStyles } from '../../../theme/theme';
import { radius, spacing } from '../../../theme/tokens';
import { describeExcludedAmount } from '../ledgerLines';

const describeForecast = (accounts, { t, formatYen }) => ({
  title: t('accounts.expectedBalance'),
  balanceYen: accounts.expectedBalanceYen,
  hint:
    accounts.expectedBalanceYen < 0
      ? t('accounts.overBudgetHint')
      : t('accounts.leftForPrizesHint'),
  statistics: [
    { label: t('accounts.expectedIncome'), value: formatYen(accounts.expectedIncomeYen) },
    { label: t('accounts.expenses'), value: formatYen(accounts.expenseYen) },
    { label: t('accounts.prizeBudget'), value: formatYen(accounts.prizeBudgetYen) },
  ],
});

const describeActuals = (accounts, { t, formatYen }) => ({
  title: t('accounts.balance'),
  balanceYen: accounts.balanceYen,
  hint: accounts.balanceYen < 0 ? t('accounts.deficitHint') : null,
  statistics: [
    { label: t('accounts.income'), value: formatYen(accounts.incomeYen) },
    { label: t('accounts.expenses'), value: formatYen(accounts.expenseYen) },
    {
      label: t('accounts.uncollected'),
      value: formatYen(accounts.uncollectedFees.amountYen),
      color: accounts.uncollectedFees.amountYen > 0 ? 'warning' : 'text',
    },
  ],
});

const BalanceCard = ({ accounts, isForecast }) => {
  const locale = useLocale();
  const { formatYen } = locale;
  const styles = useStyles(buildStyles);
  const describeAccounts = isForecast ? describeForecast : describeActuals;
  const { title, balanceYen, hint, statistics } = describeAccounts(accounts, locale);
  const { refunds } = accounts;

  return (
    <Card style={styles.card}>
      <View accessible role="group" aria-label={`${title}: ${formatYen(balanceYen)}`}>
        <AppText variant="label" color="secondaryText">
          {title}
        </AppText>
        <AppText variant="display" color={balanceYen < 0 ? 'error' : 'text'}>
          {formatYen(balanceYen)}
        </AppText>
      </View>
      {hint && (
        <AppText variant="detail" color="secondaryText">
          {hint}
        </AppText>
      )}
      {refunds.amountYen > 0 && (
        <IconText
          icon="cash-refund"
          color="warning"
          text={describeExcludedAmount('refunds', accounts, locale)}
        />
      )}
      <View style={styles.divider} />
      <StatisticRow statistics={statistics} />
    </Card>
  );
};

const buildStyles = colors => ({
  card: { borderRadius: radius.xl, backgroundColor: colors.raisedSurface },
  divider: { marginVertical: spacing.xxs, borderTopWidth: 1, borderTopColor: colors.border },
});

export default BalanceCard;
