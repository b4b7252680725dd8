import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../components/controls/Button';
import ButtonRow from '../../../components/controls/ButtonRow';
import Footer from '../../../components/layout/Footer';
import Screen from '../../../components/layout/Screen';
import DividedList from '../../../components/list/DividedList';
import { buildListSection } from '../../../components/list/listSections';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { useCompetitionPhase } from '../../core/useCompetitionPhase';
import { selectAccounts, selectExceptionalStatuses } from '../accountsSelectors';
import BalanceCard from '../components/BalanceCard';
import LedgerRow from '../components/LedgerRow';
import PayerRow from '../components/PayerRow';
import SourceBalanceOffer from '../components/SourceBalanceOffer';
import { listExpenseLines, listIncomeLines } from '../ledgerLines';
import { useCollectionMenuItems } from '../useCollectionMenuItems';
import { usePaymentMenus } from '../usePaymentMenus';

/** Each person is listed once, with the first of these amounts that applies. */
const getAmountField = status => {
  if (status.refundAmount > 0) {
    return 'refundAmount';
  }
  return status.cancellationFeeAmount > 0 ? 'feeAmount' : 'keptAmount';
};

const AccountsScreen = ({ navigation }) => {
  const locale = useLocale();
  const { t } = locale;
  const accounts = useSelector(selectAccounts);
  const statuses = useSelector(selectExceptionalStatuses);
  const isForecast = useCompetitionPhase() === 'before';
  const menuItems = useCollectionMenuItems();
  const { showPaymentMenu } = usePaymentMenus();

  const listPayers = field => statuses.filter(status => getAmountField(status) === field);
  const items = [
    ...buildListSection(t('accounts.toRefund'), listPayers('refundAmount')),
    ...buildListSection(t('accounts.income'), listIncomeLines(accounts, locale, isForecast)),
    ...buildListSection(t('accounts.expenses'), listExpenseLines(accounts, locale)),
    ...buildListSection(t('accounts.cancellations'), listPayers('feeAmount')),
    ...buildListSection(t('accounts.keptPayments'), listPayers('keptAmount')),
  ];

  const renderItem = ({ item }) =>
    item.paymentId ? (
      <PayerRow feeStatus={item} amountField={getAmountField(item)} onPress={showPaymentMenu} />
    ) : (
      <LedgerRow {...item} />
    );

  const header = (
    <View style={styles.header}>
      <SourceBalanceOffer />
      <BalanceCard accounts={accounts} isForecast={isForecast} />
    </View>
  );

  return (
    <Screen title={t('accounts.title')} menuItems={menuItems}>
      <DividedList data={items} renderItem={renderItem} ListHeaderComponent={header} />
      <Footer>
        <ButtonRow>
          <Button
            label={t('accounts.report')}
            variant="secondary"
            onPress={() => navigation.navigate('AccountsReport')}
          />
          <Button
            label={t('accounts.addEntry')}
            onPress={() => navigation.navigate('AccountEntryForm')}
          />
        </ButtonRow>
      </Footer>
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});

export default AccountsScreen;
