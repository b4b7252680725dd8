import BoardPlayer from '../../../components/board/BoardPlayer';
import { useLocale } from '../../../i18n/locale';
import { describeHandicap, joinDetails } from '../../core/labels';
import MemberDetails from '../../pairing/components/MemberDetails';

const GroupMember = ({ player, isLocked, onPress, onMove }) => {
  const { t } = useLocale();
  return (
    <BoardPlayer
      player={player}
      hint={joinDetails(describeHandicap(t, player), isLocked && t('group.locked'))}
      onPress={onPress}
      onMove={onMove}
    >
      <MemberDetails player={player} isLocked={isLocked} />
    </BoardPlayer>
  );
};

export default GroupMember;
