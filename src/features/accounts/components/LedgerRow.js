import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useDispatch } from 'react-redux';
import RecordRow from '../../../components/list/RecordRow';
import AmountLine from '../../../components/text/AmountLine';
import { useLocale } from '../../../i18n/locale';
import { joinDetails } from '../../core/labels';
import { deleteAccountEntry } from '../accountsThunks';
import AmountRow from './AmountRow';

/** The props are one line from ledgerLines.js. */
const LedgerRow = ({ id, label, detail, amount, isEntry, routeName }) => {
  const { formatAmount } = useLocale();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const amountText = formatAmount(amount);

  if (!isEntry) {
    const handlePress = routeName && (() => navigation.navigate(routeName));
    return <AmountRow label={label} detail={detail} amount={amountText} onPress={handlePress} />;
  }
  return (
    <RecordRow
      name={label}
      hint={joinDetails(amountText, detail)}
      onEdit={() => navigation.navigate('AccountEntryForm', { id })}
      onDelete={() => dispatch(deleteAccountEntry({ id }))}
    >
      <AmountLine label={label} detail={detail} amount={amountText} />
    </RecordRow>
  );
};

export default memo(LedgerRow);
