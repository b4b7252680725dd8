import { pick } from 'es-toolkit/object/pick';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import FormScreen from '../../../components/form/FormScreen';
import { useRecordForm } from '../../../components/form/useRecordForm';
import AppText from '../../../components/text/AppText';
import { carStopsSchema, STOP_FIELDS } from '../../../domain/records/carPassenger';
import { useLocale } from '../../../i18n/locale';
import { getCarName, joinDetails } from '../../core/labels';
import { selectCarViews } from '../../core/selectors';
import { useEditedRecord } from '../../core/useEditedRecord';
import { updateStops } from '../carThunks';
import StopFields from '../components/StopFields';

const toStopValues = passenger => ({
  participantId: passenger.id,
  ...pick(passenger, STOP_FIELDS),
});

const CarStopsScreen = () => {
  const { t, formatTime } = useLocale();
  const dispatch = useDispatch();
  const car = useEditedRecord(selectCarViews);
  const form = useRecordForm(carStopsSchema, { stops: car.passengers.map(toStopValues) });

  return (
    <FormScreen
      title={t('car.stopsTitle')}
      form={form}
      onSave={values => dispatch(updateStops({ id: car.id, values }))}
    >
      <View>
        <AppText variant="bodyStrong">
          {joinDetails(getCarName(t, car), formatTime(car.departTime), car.departPlace)}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {t('car.stopsHint')}
        </AppText>
      </View>
      {car.passengers.map((passenger, index) => (
        <StopFields key={passenger.id} car={car} passenger={passenger} index={index} />
      ))}
    </FormScreen>
  );
};

export default CarStopsScreen;
