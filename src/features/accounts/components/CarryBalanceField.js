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
  if (accounts.balanceAmount === 0) {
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
