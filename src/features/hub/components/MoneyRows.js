import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import ListRow from '../../../components/list/ListRow';
import { useLocale } from '../../../i18n/locale';
import { selectAccounts } from '../../accounts/accountsSelectors';
import { useIsForecast } from '../../accounts/useIsForecast';
import { joinDetails } from '../../core/labels';
import { selectReceptionTotals } from '../../reception/receptionSelectors';

const MoneyRows = () => {
  const { t, formatAmount } = useLocale();
  const navigation = useNavigation();
  const totals = useSelector(selectReceptionTotals);
  const accounts = useSelector(selectAccounts);
  const isForecast = useIsForecast();

  if (accounts === null) {
    return null;
  }

  const { balanceAmount, expectedBalanceAmount, refunds } = accounts;
  return (
    <>
      <ListRow
        icon="clipboard-check-outline"
        label={t('reception.title')}
        detail={joinDetails(
          t('reception.arrivedSummary', totals),
          totals.unpaidCount > 0 && t('reception.unpaidSummary', totals),
        )}
        onPress={() => navigation.navigate('Reception')}
      />
      <ListRow
        icon="cash-multiple"
        label={t('accounts.title')}
        detail={joinDetails(
          isForecast
            ? t('accounts.expectedBalanceSummary', { amount: formatAmount(expectedBalanceAmount) })
            : t('accounts.balanceSummary', { amount: formatAmount(balanceAmount) }),
          refunds.amount > 0 && t('reception.toRefund', { amount: formatAmount(refunds.amount) }),
        )}
        onPress={() => navigation.navigate('Accounts')}
      />
    </>
  );
};

export default MoneyRows;
