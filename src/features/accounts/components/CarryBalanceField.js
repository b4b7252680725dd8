import { useSelector } from 'react-redux';
import CheckboxField from '../../../components/form/CheckboxField';
import { useLocale } from '../../../i18n/locale';
import { selectAccounts } from '../accountsSelectors';
import { listBalanceNotes } from '../ledgerLines';

/** Offers to carry the open competition's balance forward, and says what that balance excludes. */
const CarryBalanceField = ({ name }) => {
  const locale = useLocale();
  const { t, formatYen } = locale;
  const accounts = useSelector(selectAccounts);
  if (accounts.balanceYen === 0) {
    return null;
  }
  return (
    <CheckboxField
      name={name}
      label={t('accounts.carryBalance', { amount: formatYen(accounts.balanceYen) })}
      hint={listBalanceNotes(accounts, locale).join('\n')}
    />
  );
};

export default CarryBalanceField;
