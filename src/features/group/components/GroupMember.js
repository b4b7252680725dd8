import BoardPlayer from '../../../components/board/BoardPlayer';
import { useLocale } from '../../../i18n/locale';
import { describeHandicap, joinDetails } from '../../core/labels';
import { useRowDetail } from '../../core/participantOptions';

const GroupMember = ({ player, isLocked, onPress, onMove }) => {
  const { t } = useLocale();
  const rowDetail = useRowDetail(player.id);
  return (
    <BoardPlayer
      player={player}
      icon={isLocked && 'lock'}
      detail={joinDetails(isLocked && t('group.locked'), rowDetail, describeHandicap(t, player))}
      onPress={onPress}
      onMove={onMove}
    />
  );
};

export default GroupMember;
