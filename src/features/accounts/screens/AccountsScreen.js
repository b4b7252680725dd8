import { useSelector } from 'react-redux';
import Button from '../../../components/controls/Button';
import ButtonRow from '../../../components/controls/ButtonRow';
import Footer from '../../../components/layout/Footer';
import Screen from '../../../components/layout/Screen';
import DividedList from '../../../components/list/DividedList';
import { buildListSection } from '../../../components/list/listSections';
import { useLocale } from '../../../i18n/locale';
import { useCompetitionPhase } from '../../core/useCompetitionPhase';
import {
  selectAbsenteePayments,
  selectAccounts,
  selectOverpaidStatuses,
} from '../accountsSelectors';
import AbsenteePaymentRow from '../components/AbsenteePaymentRow';
import BalanceCard from '../components/BalanceCard';
import LedgerRow from '../components/LedgerRow';
import OverpaymentRow from '../components/OverpaymentRow';
import { buildFeeLine, listExpenseLines, listIncomeLines } from '../ledgerLines';

// The list mixes three kinds of row, so each item names its component.
const renderItem = ({ item: { Component, props } }) => <Component {...props} />;

const toLineItem = line => ({ id: line.id, Component: LedgerRow, props: line });

const toAbsenteeItem = payment => ({
  id: payment.id,
  Component: AbsenteePaymentRow,
  props: { payment },
});

const toOverpaymentItem = feeStatus => ({
  id: feeStatus.id,
  Component: OverpaymentRow,
  props: { feeStatus },
});

const AccountsScreen = ({ navigation }) => {
  const locale = useLocale();
  const { t } = locale;
  const accounts = useSelector(selectAccounts);
  const absenteePayments = useSelector(selectAbsenteePayments);
  const overpaidStatuses = useSelector(selectOverpaidStatuses);
  const isForecast = useCompetitionPhase() === 'before';

  const expectedLines =
    isForecast && accounts.uncollectedFees.amount > 0
      ? [{ ...buildFeeLine('uncollectedFees', accounts, locale), routeName: 'Reception' }]
      : [];
  const items = [
    ...buildListSection(t('accounts.toRefund'), [
      ...absenteePayments.filter(payment => !payment.isKept).map(toAbsenteeItem),
      ...overpaidStatuses.map(toOverpaymentItem),
    ]),
    ...buildListSection(
      t('accounts.income'),
      [...listIncomeLines(accounts, locale), ...expectedLines].map(toLineItem),
    ),
    ...buildListSection(t('accounts.expenses'), listExpenseLines(accounts, locale).map(toLineItem)),
    ...buildListSection(
      t('accounts.keptPayments'),
      absenteePayments.filter(payment => payment.isKept).map(toAbsenteeItem),
    ),
  ];

  return (
    <Screen title={t('accounts.title')}>
      <DividedList
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={<BalanceCard accounts={accounts} isForecast={isForecast} />}
      />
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

export default AccountsScreen;
