import { range } from 'es-toolkit/math';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import BoardCard from '../../../components/board/BoardCard';
import EmptySlot from '../../../components/board/EmptySlot';
import IconText from '../../../components/text/IconText';
import { listOccupants } from '../../../domain/cars/carViews';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { getCarName, joinDetails } from '../../core/labels';
import { useCarMenus } from '../useCarMenus';
import CarOccupant from './CarOccupant';
import NoDriverNotice from './NoDriverNotice';

const CarCard = ({ car }) => {
  const { t } = useLocale();
  const menus = useCarMenus();
  const carName = getCarName(t, car);
  const departure = joinDetails(car.departTime, car.departPlace);

  const notes = (departure || car.pickupNote || !car.driver) && (
    <View style={styles.notes}>
      {departure !== '' && <IconText icon="map-marker-outline" text={departure} />}
      {car.pickupNote && <IconText icon="note-text-outline" text={car.pickupNote} />}
      {!car.driver && (
        <NoDriverNotice car={car} onChooseDriver={() => menus.showChooseDriverMenu(car)} />
      )}
    </View>
  );

  return (
    <BoardCard
      targetId={car.id}
      isFull={car.freeSeatCount === 0}
      title={carName}
      detail={t('car.occupancy', {
        occupantCount: listOccupants(car).length,
        capacity: car.capacity,
      })}
      notes={notes}
      onPressMenu={() => menus.showCarMenu(car)}
    >
      {car.driver && (
        <CarOccupant player={car.driver} isDriver onPress={() => menus.showDriverMenu(car)} />
      )}
      {car.passengers.map(player => (
        <CarOccupant
          key={player.id}
          player={player}
          onPress={() => menus.showPassengerMenu(player, car)}
          onMove={menus.showMoveMenu}
        />
      ))}
      {range(car.freeSeatCount).map(index => (
        <EmptySlot
          key={index}
          text={t('car.addPassenger')}
          label={t('car.addPassengerTo', { car: carName })}
          onPress={() => menus.showAddPassengerMenu(car)}
        />
      ))}
    </BoardCard>
  );
};

const styles = StyleSheet.create({
  notes: { gap: spacing.xxs, paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
});

export default memo(CarCard);
