import { uniq } from 'es-toolkit/array';
import BoardPlayer from '../../../components/board/BoardPlayer';
import { useLocale } from '../../../i18n/locale';
import { joinDetails } from '../../core/labels';
import { useNamesakeDetail } from '../../core/participantOptions';

const CarOccupant = ({ player, isDriver = false, ...playerProps }) => {
  const { t } = useLocale();
  const namesakeDetail = useNamesakeDetail(player.id);
  // The card's route already shows a pickupPlace.
  const details = isDriver
    ? [t('car.driver')]
    : [
        player.needsPickup && t('participant.needsPickup'),
        !player.pickupPlace && player.pickupArea,
      ];
  return (
    <BoardPlayer
      player={player}
      icon={isDriver && 'steering'}
      detail={joinDetails(...uniq([...details, namesakeDetail]))}
      isDraggable={!isDriver}
      {...playerProps}
    />
  );
};

export default CarOccupant;
