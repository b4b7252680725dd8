import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import DividedCard from '../../../components/list/DividedCard';
import LinkRow from '../../../components/list/LinkRow';
import { useLocale } from '../../../i18n/locale';
import { selectAccounts } from '../../accounts/accountsSelectors';
import { useChangedBalanceSource } from '../../accounts/useChangedBalanceSource';
import { joinDetails } from '../../core/labels';
import { useCompetitionPhase } from '../../core/useCompetitionPhase';
import { selectReceptionTotals } from '../../reception/receptionSelectors';
import { usePrintMenu } from '../usePrintMenu';

const HubLinks = () => {
  const { t, formatAmount } = useLocale();
  const navigation = useNavigation();
  const totals = useSelector(selectReceptionTotals);
  const accounts = useSelector(selectAccounts);
  const isForecast = useCompetitionPhase() === 'before';
  const changedBalanceSource = useChangedBalanceSource();
  const showPrintMenu = usePrintMenu();

  if (accounts === null) {
    return null;
  }

  const { balanceAmount, expectedBalanceAmount, refunds } = accounts;
  return (
    <DividedCard>
      <LinkRow
        icon="clipboard-check-outline"
        label={t('reception.title')}
        detail={joinDetails(
          t('reception.arrivedSummary', totals),
          totals.unpaidCount > 0 && t('reception.unpaidSummary', totals),
          totals.partPaidCount > 0 && t('reception.partPaidSummary', totals),
        )}
        onPress={() => navigation.navigate('Reception')}
      />
      <LinkRow
        icon="cash-multiple"
        label={t('accounts.title')}
        detail={joinDetails(
          isForecast
            ? t('accounts.expectedBalanceSummary', { amount: formatAmount(expectedBalanceAmount) })
            : t('accounts.balanceSummary', { amount: formatAmount(balanceAmount) }),
          refunds.amount > 0 &&
            t('accounts.facts.toRefund', { amount: formatAmount(refunds.amount) }),
          changedBalanceSource && t('accounts.sourceBalance.title'),
        )}
        onPress={() => navigation.navigate('Accounts')}
      />
      <LinkRow
        icon="printer-outline"
        label={t('hub.print')}
        detail={t('hub.printHint')}
        onPress={showPrintMenu}
      />
    </DividedCard>
  );
};

export default HubLinks;
