import AccountEntryFormScreen from './screens/AccountEntryFormScreen';
import AccountsReportScreen from './screens/AccountsReportScreen';
import AccountsScreen from './screens/AccountsScreen';
import AmountFormScreen from './screens/AmountFormScreen';
import BroughtForwardFormScreen from './screens/BroughtForwardFormScreen';
import PaymentFormScreen from './screens/PaymentFormScreen';
import RefundFormScreen from './screens/RefundFormScreen';

export default {
  Accounts: AccountsScreen,
  AccountEntryForm: AccountEntryFormScreen,
  AccountsReport: AccountsReportScreen,
  AmountForm: AmountFormScreen,
  BroughtForwardForm: BroughtForwardFormScreen,
  PaymentForm: PaymentFormScreen,
  RefundForm: RefundFormScreen,
};
