import { range } from 'es-toolkit/math';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import BoardCard from '../../../components/board/BoardCard';
import BoardPlayer from '../../../components/board/BoardPlayer';
import EmptySlot from '../../../components/board/EmptySlot';
import Badge from '../../../components/display/Badge';
import AppText from '../../../components/text/AppText';
import IconText from '../../../components/text/IconText';
import { listOccupants } from '../../../domain/cars/carViews';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { getCarName, joinDetails } from '../../core/labels';
import { getPickupBadge } from '../carOptions';
import { useCarMenus } from '../useCarMenus';
import NoDriverNotice from './NoDriverNotice';

const CarCard = ({ car }) => {
  const { t } = useLocale();
  const menus = useCarMenus();
  const carName = getCarName(t, car);
  const departure = joinDetails(car.departTime, car.departPlace);
  return (
    <BoardCard
      targetId={car.id}
      isFull={car.freeSeatCount === 0}
      title={carName}
      detail={t('car.occupancy', {
        occupantCount: listOccupants(car).length,
        capacity: car.capacity,
      })}
      onPressMenu={() => menus.showCarMenu(car)}
    >
      {departure !== '' && (
        <IconText icon="map-marker-outline" text={departure} style={styles.detail} />
      )}
      {car.pickupNote && (
        <IconText icon="note-text-outline" text={car.pickupNote} style={styles.detail} />
      )}
      {car.driver ? (
        <BoardPlayer
          player={car.driver}
          hint={t('car.driver')}
          isDraggable={false}
          onPress={() => menus.showDriverMenu(car)}
        >
          <Badge label={t('car.driver')} tone="accent" />
        </BoardPlayer>
      ) : (
        <NoDriverNotice car={car} onChooseDriver={() => menus.showChooseDriverMenu(car)} />
      )}
      {car.passengers.map(player => (
        <BoardPlayer
          key={player.id}
          player={player}
          hint={joinDetails(getPickupBadge(t, player), player.pickupArea)}
          onPress={() => menus.showPassengerMenu(player, car)}
          onMove={menus.showMoveMenu}
        >
          <View style={styles.pickup}>
            {player.needsPickup && <Badge label={getPickupBadge(t, player)} tone="warning" />}
            {player.pickupArea && (
              <AppText variant="detail" color="secondaryText" align="right">
                {player.pickupArea}
              </AppText>
            )}
          </View>
        </BoardPlayer>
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
  detail: { paddingHorizontal: spacing.xs },
  pickup: { alignItems: 'flex-end', maxWidth: '45%' },
});

export default memo(CarCard);
