import { useDispatch, useStore } from 'react-redux';
import AmountField from '../../../components/form/AmountField';
import FormScreen from '../../../components/form/FormScreen';
import SegmentedField from '../../../components/form/SegmentedField';
import SelectField from '../../../components/form/SelectField';
import TextField from '../../../components/form/TextField';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { prizeSchema } from '../../../domain/records/prize';
import { useLocale } from '../../../i18n/locale';
import { selectPrizes } from '../../core/selectors';
import { useEditedRecord } from '../../core/useEditedRecord';
import { getStatusOptions, getWinnerOptions } from '../prizeOptions';
import { savePrize } from '../prizeThunks';

const PrizeFormScreen = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const store = useStore();
  const prize = useEditedRecord(selectPrizes);
  const form = useRecordForm(prizeSchema, prize);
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
      <SelectField
        name="winnerParticipantId"
        icon="trophy-outline"
        label={t('prize.winner')}
        options={getWinnerOptions(t, store.getState())}
        emptyText={t('participant.emptyTitle')}
      />
    </FormScreen>
  );
};

export default PrizeFormScreen;
