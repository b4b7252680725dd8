import { range } from 'es-toolkit/math';
import { memo } from 'react';
import BoardCard from '../../../components/board/BoardCard';
import EmptySlot from '../../../components/board/EmptySlot';
import { listOccupants } from '../../../domain/cars/carViews';
import { useLocale } from '../../../i18n/locale';
import { getCarName } from '../../core/labels';
import { useCarMenus } from '../useCarMenus';
import CarNotes from './CarNotes';
import CarOccupant from './CarOccupant';

const CarCard = ({ car }) => {
  const { t } = useLocale();
  const menus = useCarMenus();
  const carName = getCarName(t, car);

  return (
    <BoardCard
      targetId={car.id}
      isFull={car.freeSeatCount === 0}
      title={carName}
      detail={t('car.occupancy', {
        occupantCount: listOccupants(car).length,
        capacity: car.capacity,
      })}
      notes={<CarNotes car={car} onChooseDriver={() => menus.showChooseDriverMenu(car)} />}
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

export default memo(CarCard);
