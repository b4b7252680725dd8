import { useSelector } from 'react-redux';
import CheckboxField from '../../../components/form/CheckboxField';
import { useLocale } from '../../../i18n/locale';
import { selectAccounts } from '../accountsSelectors';
import { listBalanceNotes } from '../ledgerLines';

/** Offers to carry the open competition's balance forward, and says what that balance excludes. */
const CarryBalanceField = ({ name }) => {
  const locale = useLocale();
  const { t, formatAmount } = locale;
  const accounts = useSelector(selectAccounts);
  // A balance of 0 is offered when the accounts are in use, because a late fee can change it.
  if (accounts.incomeAmount === 0 && accounts.expenseAmount === 0) {
    return null;
  }
  return (
    <CheckboxField
      name={name}
      label={t('accounts.carryBalance', { amount: formatAmount(accounts.balanceAmount) })}
      hint={listBalanceNotes(accounts, locale).join('\n')}
    />
  );
};

export default CarryBalanceField;
