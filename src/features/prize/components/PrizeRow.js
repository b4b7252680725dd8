import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useDispatch } from 'react-redux';
import RecordRow from '../../../components/list/RecordRow';
import LabelWithDetail from '../../../components/text/LabelWithDetail';
import { useLocale } from '../../../i18n/locale';
import { joinDetails } from '../../core/labels';
import { getStatusBadge } from '../prizeOptions';
import { deletePrize } from '../prizeThunks';
import { usePrizeMenus } from '../usePrizeMenus';
import StatusButton from './StatusButton';

const PrizeRow = ({ prize }) => {
  const { t, formatAmount } = useLocale();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { updateField, getMenuItems } = usePrizeMenus(prize);
  const { id, rankLabel, itemName, costAmount, status, winnerName } = prize;
  const cost = costAmount === 0 ? t('prize.free') : costAmount && formatAmount(costAmount);
  const details = joinDetails(itemName, cost, winnerName);

  return (
    <RecordRow
      name={rankLabel}
      hint={joinDetails(getStatusBadge(t, status).label, details)}
      onEdit={() => navigation.navigate('PrizeForm', { id })}
      onDelete={() => dispatch(deletePrize({ id }))}
      getMenuItems={getMenuItems}
      trailing={
        <StatusButton
          name={rankLabel}
          status={status}
          onChange={value => updateField('status', value)}
        />
      }
    >
      <LabelWithDetail label={rankLabel} detail={details} />
    </RecordRow>
  );
};

export default memo(PrizeRow);
