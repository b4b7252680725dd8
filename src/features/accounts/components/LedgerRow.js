import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useDispatch } from 'react-redux';
import RecordCard from '../../../components/list/RecordCard';
import AmountLine from '../../../components/text/AmountLine';
import { useLocale } from '../../../i18n/locale';
import { joinDetails } from '../../core/labels';
import { deleteAccountEntry } from '../accountsThunks';
import AmountCard from './AmountCard';

/** The props are one line from ledgerLines.js. */
const LedgerRow = ({ id, label, detail, amountYen, isEntry, routeName }) => {
  const { formatYen } = useLocale();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const amount = formatYen(amountYen);

  if (!isEntry) {
    const handlePress = routeName && (() => navigation.navigate(routeName));
    return <AmountCard label={label} detail={detail} amount={amount} onPress={handlePress} />;
  }
  return (
    <RecordCard
      name={label}
      hint={joinDetails(amount, detail)}
      onEdit={() => navigation.navigate('AccountEntryForm', { id })}
      onDelete={() => dispatch(deleteAccountEntry({ id }))}
    >
      <AmountLine label={label} detail={detail} amount={amount} />
    </RecordCard>
  );
};

export default memo(LedgerRow);
