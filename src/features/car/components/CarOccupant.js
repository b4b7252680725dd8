import { uniq } from 'es-toolkit/array';
import BoardPlayer from '../../../components/board/BoardPlayer';
import { useLocale } from '../../../i18n/locale';
import { joinDetails } from '../../core/labels';
import { useNamesakeDetail } from '../../core/participantOptions';
import { getPickupBadge } from '../carOptions';

const CarOccupant = ({ player, isDriver = false, ...playerProps }) => {
  const { t } = useLocale();
  const namesakeDetail = useNamesakeDetail(player.id);
  const details = isDriver ? [t('car.driver')] : [getPickupBadge(t, player), player.pickupArea];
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
