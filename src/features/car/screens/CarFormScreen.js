import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector, useStore } from 'react-redux';
import AmountField from '../../../components/form/AmountField';
import CheckboxField from '../../../components/form/CheckboxField';
import FormScreen from '../../../components/form/FormScreen';
import MoreDetails from '../../../components/form/MoreDetails';
import SelectField from '../../../components/form/SelectField';
import TextField from '../../../components/form/TextField';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { createOccupiedCarSchema } from '../../../domain/records/car';
import { useLocale } from '../../../i18n/locale';
import { findNextNumber } from '../../../utils/collections';
import { addMinutesToTime } from '../../../utils/dateTime';
import DateTimeField from '../../core/components/DateTimeField';
import { getCarName } from '../../core/labels';
import { selectCarViews, selectCompetition } from '../../core/selectors';
import { useEditedRecord } from '../../core/useEditedRecord';
import { listDriverOptions } from '../carOptions';
import { addCar, updateCar } from '../carThunks';

/** The departure time picker opens this long before the meeting time. */
const SUGGESTED_JOURNEY_MIN = 60;

const selectNextCarNumber = state => findNextNumber(selectCarViews(state));

const CarFormScreen = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const store = useStore();
  const { meetTime } = useSelector(selectCompetition);
  const nextNumber = useSelector(selectNextCarNumber);
  const car = useEditedRecord(selectCarViews);
  const form = useRecordForm(createOccupiedCarSchema(car?.passengers ?? []), car);
  const driverId = useWatch({ control: form.control, name: 'driverParticipantId' });
  const hasNewDriver = car && driverId !== null && driverId !== car.driverParticipantId;

  const costFields = (
    <>
      <AmountField name="fuelAmount" label={t('message.fields.fuelAmount')} />
      <AmountField
        name="tollAmount"
        label={t('message.fields.tollAmount')}
        hint={t('car.costsHint')}
        isLast
      />
      <CheckboxField name="isDriverSharingCosts" label={t('car.isDriverSharingCosts')} />
    </>
  );

  return (
    <FormScreen
      title={car ? t('car.edit') : t('car.add')}
      form={form}
      onSave={values => dispatch(car ? updateCar({ id: car.id, values }) : addCar({ values }))}
    >
      <SelectField
        name="driverParticipantId"
        icon="steering"
        label={t('car.driver')}
        hint={hasNewDriver ? t('car.newDriverHint') : undefined}
        options={listDriverOptions(t, store.getState(), car?.id)}
        emptyText={t('car.nobodyToChoose')}
      />
      <TextField
        name="capacity"
        type="integer"
        label={t('car.capacity')}
        hint={t('car.capacityHint')}
        isRequired
      />
      <TextField name="departPlace" label={t('car.departPlace')} />
      <DateTimeField
        name="departTime"
        mode="time"
        label={t('car.departTime')}
        suggestedValue={meetTime && addMinutesToTime(meetTime, -SUGGESTED_JOURNEY_MIN)}
      />
      <TextField
        name="pickupNote"
        type="multiline"
        label={t('car.pickupNote')}
        hint={t('car.pickupNoteHint')}
      />
      <TextField
        name="label"
        label={t('car.label')}
        placeholder={getCarName(t, { number: car?.number ?? nextNumber })}
        isLast
      />
      {car?.fuelAmount || car?.tollAmount ? costFields : <MoreDetails>{costFields}</MoreDetails>}
    </FormScreen>
  );
};

export default CarFormScreen;
