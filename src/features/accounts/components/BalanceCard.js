import { View } from 'react-native';
import Card from '../../../components/display/Card';
import StatisticRow from '../../../components/display/StatisticRow';
import AppText from '../../../components/text/AppText';
import IconText from '../../../components/text/IconText';
import { useLocale } from '../../../i18n/locale';
import { useStyles } from '../../../theme/theme';
import { radius, spacing } from '../../../theme/tokens';
import { describeExcludedAmount, describeUnpricedPrizes } from '../ledgerLines';

const describeForecast = (accounts, { t, formatAmount }) => ({
  title: t('accounts.expectedBalance'),
  balanceAmount: accounts.expectedBalanceAmount,
  hint:
    accounts.expectedBalanceAmount < 0
      ? t('accounts.overBudgetHint')
      : t('accounts.leftForPrizesHint'),
  statistics: [
    { label: t('accounts.expectedIncome'), value: formatAmount(accounts.expectedIncomeAmount) },
    { label: t('accounts.expenses'), value: formatAmount(accounts.expenseAmount) },
    { label: t('accounts.uncollected'), value: formatAmount(accounts.uncollectedFees.amount) },
  ],
});

const describeActuals = (accounts, { t, formatAmount }) => ({
  title: t('accounts.balance'),
  balanceAmount: accounts.balanceAmount,
  hint: accounts.balanceAmount < 0 ? t('accounts.deficitHint') : null,
  statistics: [
    { label: t('accounts.income'), value: formatAmount(accounts.incomeAmount) },
    { label: t('accounts.expenses'), value: formatAmount(accounts.expenseAmount) },
    {
      label: t('accounts.uncollected'),
      value: formatAmount(accounts.uncollectedFees.amount),
      color: accounts.uncollectedFees.amount > 0 ? 'warning' : 'text',
    },
  ],
});

const BalanceCard = ({ accounts, isForecast }) => {
  const locale = useLocale();
  const { formatAmount } = locale;
  const styles = useStyles(buildStyles);
  const describeAccounts = isForecast ? describeForecast : describeActuals;
  const { title, balanceAmount, hint, statistics } = describeAccounts(accounts, locale);
  const { refunds } = accounts;
  const unpricedNote = describeUnpricedPrizes(accounts, locale);

  return (
    <Card style={styles.card}>
      <View accessible role="group" aria-label={`${title}: ${formatAmount(balanceAmount)}`}>
        <AppText variant="label" color="secondaryText">
          {title}
        </AppText>
        <AppText variant="display" color={balanceAmount < 0 ? 'error' : 'text'}>
          {formatAmount(balanceAmount)}
        </AppText>
      </View>
      {hint && (
        <AppText variant="detail" color="secondaryText">
          {hint}
        </AppText>
      )}
      {refunds.amount > 0 && (
        <IconText
          icon="cash-refund"
          color="warning"
          text={describeExcludedAmount('refunds', accounts, locale)}
        />
      )}
      {unpricedNote && <IconText icon="tag-off-outline" color="warning" text={unpricedNote} />}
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
