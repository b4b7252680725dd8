import { range } from 'es-toolkit/math';
import { memo } from 'react';
import { useDispatch } from 'react-redux';
import BoardCard from '../../../components/board/BoardCard';
import EmptySlot from '../../../components/board/EmptySlot';
import { GROUP_CAPACITY } from '../../../domain/rules/limits';
import { useLocale } from '../../../i18n/locale';
import { describeGroupStart, getGroupName } from '../../core/labels';
import { evenOutGroups } from '../../pairing/pairingThunks';
import { useGroupMenus } from '../useGroupMenus';
import GroupMember from './GroupMember';

/** With `offersEvenOut`, that action takes the last empty slot, where it moves no other control. */
const GroupCard = ({ group, offersEvenOut }) => {
  const dispatch = useDispatch();
  const locale = useLocale();
  const { t } = locale;
  const { showGroupMenu, showPlayerMenu, showMoveMenu, showAddPlayerMenu } = useGroupMenus();
  const groupName = getGroupName(t, group);
  return (
    <BoardCard
      targetId={group.id}
      isFull={group.members.length === GROUP_CAPACITY}
      title={groupName}
      detail={describeGroupStart(locale, group)}
      onPressMenu={() => showGroupMenu(group)}
    >
      {group.members.map(player => (
        <GroupMember
          key={player.id}
          player={player}
          isLocked={group.lockedIds.includes(player.id)}
          onPress={showPlayerMenu}
          onMove={showMoveMenu}
        />
      ))}
      {range(GROUP_CAPACITY - group.members.length - (offersEvenOut ? 1 : 0)).map(index => (
        <EmptySlot
          key={index}
          text={t('group.addPlayer')}
          label={t('group.addPlayerTo', { group: groupName })}
          onPress={() => showAddPlayerMenu(group)}
        />
      ))}
      {offersEvenOut && (
        <EmptySlot
          icon="scale-balance"
          color="warning"
          text={t('pairing.evenOut')}
          label={t('pairing.evenOut')}
          onPress={() => dispatch(evenOutGroups())}
        />
      )}
    </BoardCard>
  );
};

export default memo(GroupCard);
