import { without } from 'es-toolkit/array';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import SuggestedTextField from '../../../components/form/SuggestedTextField';
import { toPlaceKey } from '../../../domain/cars/carRoute';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import DateTimeField from '../../core/components/DateTimeField';
import { joinDetails } from '../../core/labels';
import { useNamesakeDetail } from '../../core/participantOptions';

/** The stop of `passenger`, which is at `index` in the form's `stops`. */
const StopFields = ({ car, passenger, index }) => {
  const { t } = useLocale();
  const stops = useWatch({ name: 'stops' });
  const name = joinDetails(passenger.name, useNamesakeDetail(passenger.id));

  const placeKey = toPlaceKey(stops[index].pickupPlace);
  const sharedStop = stops.find(
    stop => stop.pickupTime && toPlaceKey(stop.pickupPlace) === placeKey,
  );
  // An area that is not yet the stop reaches a message only when the organiser selects it.
  const suggestions = without([passenger.pickupArea], null, passenger.pickupPlace);

  return (
    <View style={styles.fields}>
      <SuggestedTextField
        name={`stops.${index}.pickupPlace`}
        label={t('car.pickupPlaceOf', { name })}
        suggestions={suggestions}
        isLast={index === stops.length - 1}
      />
      <DateTimeField
        name={`stops.${index}.pickupTime`}
        mode="time"
        label={t('car.pickupTimeOf', { name })}
        suggestedValue={sharedStop?.pickupTime ?? car.departTime}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.xxs, paddingTop: spacing.xs },
});

export default StopFields;
