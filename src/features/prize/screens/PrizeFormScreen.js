import { useDispatch } from 'react-redux';
import AmountField from '../../../components/form/AmountField';
import FormScreen from '../../../components/form/FormScreen';
import MoreDetails from '../../../components/form/MoreDetails';
import SegmentedField from '../../../components/form/SegmentedField';
import TextField from '../../../components/form/TextField';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { isDonated } from '../../../domain/prizes/prizes';
import { prizeWithWinnersSchema } from '../../../domain/records/prize';
import { useLocale } from '../../../i18n/locale';
import { useEditedRecord } from '../../core/useEditedRecord';
import WinnersField from '../components/WinnersField';
import { getStatusOptions } from '../prizeOptions';
import { selectPrizeViews } from '../prizeSelectors';
import { savePrize } from '../prizeThunks';

const PrizeFormScreen = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const prize = useEditedRecord(selectPrizeViews);
  const form = useRecordForm(prizeWithWinnersSchema, prize);
  const hasDetails = prize && (prize.quantity > 1 || isDonated(prize));

  const detailFields = (
    <>
      <TextField
        name="quantity"
        type="integer"
        label={t('prize.quantity')}
        hint={t('prize.quantityHint')}
      />
      <TextField
        name="donorName"
        type="name"
        label={t('prize.donor')}
        hint={t('prize.donorHint')}
        isLast
      />
    </>
  );
  return (
    <FormScreen
      title={prize ? t('prize.editTitle') : t('prize.add')}
      form={form}
      onSave={values => dispatch(savePrize({ id: prize?.id, values }))}
    >
      <TextField
        name="rankLabel"
        label={t('prize.rankLabel')}
        placeholder={t('prize.rankPlaceholder')}
        isRequired
        autoFocus={!prize}
      />
      <TextField name="itemName" label={t('prize.itemName')} />
      <AmountField name="costAmount" label={t('prize.cost')} hint={t('prize.costHint')} isLast />
      <SegmentedField name="status" label={t('prize.status')} options={getStatusOptions(t)} />
      <WinnersField />
      {hasDetails ? detailFields : <MoreDetails>{detailFields}</MoreDetails>}
    </FormScreen>
  );
};

export default PrizeFormScreen;
