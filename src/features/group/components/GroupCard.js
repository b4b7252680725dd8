import { memo } from 'react';
import AppText from '../../../components/AppText';
import BoardCard from '../../../components/board/BoardCard';
import BoardPlayer from '../../../components/board/BoardPlayer';
import EmptySlot from '../../../components/board/EmptySlot';
import { GROUP_CAPACITY } from '../../../domain/limits';
import { useLocale } from '../../../i18n/locale';
import { createRange } from '../../../utils/collections';
import { describeGroupStart, describeHandicap, getGroupName } from '../../core/labels';
import { useGroupMenus } from '../useGroupMenus';

const GroupCard = ({ group }) => {
  const { t } = useLocale();
  const { showGroupMenu, showPlayerMenu, showAddPlayerMenu } = useGroupMenus();
  const groupName = getGroupName(t, group);
  return (
    <BoardCard
      targetId={group.id}
      isFull={group.members.length === GROUP_CAPACITY}
      title={groupName}
      detail={describeGroupStart(t, group)}
      onPressMenu={() => showGroupMenu(group)}
    >
      {group.members.map(player => (
        <BoardPlayer
          key={player.id}
          player={player}
          hint={describeHandicap(t, player)}
          onPress={showPlayerMenu}
        >
          <AppText variant="detail" color="secondaryText">
            {describeHandicap(t, player)}
          </AppText>
        </BoardPlayer>
      ))}
      {createRange(GROUP_CAPACITY - group.members.length).map(index => (
        <EmptySlot
          key={index}
          text={t('group.addPlayer')}
          label={t('group.addPlayerTo', { group: groupName })}
          onPress={() => showAddPlayerMenu(group)}
        />
      ))}
    </BoardCard>
  );
};

export default memo(GroupCard);
