import { StyleSheet, View } from 'react-native';
import IconText from '../../../components/text/IconText';
import { calculateCostShare } from '../../../domain/cars/carCosts';
import { buildRoute } from '../../../domain/cars/carRoute';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { formatNames, joinDetails } from '../../core/labels';
import NoDriverNotice from './NoDriverNotice';

/** The route, note and cost share of `car`, as far as it has them, and its missing driver. */
const CarNotes = ({ car, onChooseDriver }) => {
  const locale = useLocale();
  const { t, currency, formatAmount, formatTime } = locale;
  const { departure, stops } = buildRoute(car);
  const shareAmount = calculateCostShare(car, currency);

  const describeStop = ({ time, place, people }) =>
    (time || place) && joinDetails(formatTime(time), place, formatNames(locale, people));
  const lines = [
    { icon: 'map-marker-outline', text: describeStop(departure) },
    ...stops.map(stop => ({ icon: 'arrow-right', text: describeStop(stop) })),
    { icon: 'note-text-outline', text: car.pickupNote },
    {
      icon: 'cash',
      text: shareAmount && t('car.costShare', { amount: formatAmount(shareAmount) }),
    },
  ].filter(line => line.text);

  if (lines.length === 0 && car.driver) {
    return null;
  }
  return (
    <View style={styles.notes}>
      {lines.map((line, index) => (
        <IconText key={index} {...line} />
      ))}
      {!car.driver && <NoDriverNotice car={car} onChooseDriver={onChooseDriver} />}
    </View>
  );
};

const styles = StyleSheet.create({
  notes: { gap: spacing.xxs, paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
});

export default CarNotes;
