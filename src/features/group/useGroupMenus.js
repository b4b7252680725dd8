import { getVacancyBadge } from '../../components/board/getVacancyBadge';
import { GROUP_CAPACITY } from '../../domain/rules/limits';
import { describeHandicap, getGroupName, toGroupOption } from '../core/labels';
import { toParticipantOption } from '../core/participantOptions';
import {
  selectGroupsByParticipantId,
  selectGroupViews,
  selectPlayers,
  selectUngroupedPlayers,
} from '../core/selectors';
import { useMenus } from '../core/useMenus';
import { setMemberLock } from '../pairing/pairingThunks';
import { getReplacementMenuItem } from '../replacement/getReplacementMenuItem';
import { getSwapStartsMenuItem } from './groupMenuItems';
import { selectIsLocked } from './groupSelectors';
import {
  deleteGroup,
  moveToGroup,
  reorderGroupMember,
  swapGroupMembers,
  swapGroupStarts,
} from './groupThunks';
import { getStartRowParameters } from './startTimes/startTimeFields';

const createGroupMenus = ({ store, locale, navigation, showMenu }) => {
  const { t } = locale;
  const { dispatch, getState } = store;
  const findGroup = player => selectGroupsByParticipantId(getState()).get(player.id);
  const movePlayer = (player, groupId) =>
    dispatch(moveToGroup({ participantId: player.id, groupId }));

  const toPlayerItem = (player, onPress) => {
    const group = findGroup(player);
    const groupName = group ? getGroupName(t, group) : t('group.unassigned');
    return {
      ...toParticipantOption(getState(), player, groupName, describeHandicap(t, player)),
      badge: selectIsLocked(getState(), player.id) && { label: t('group.locked') },
      onPress,
    };
  };

  const showMoveMenu = player =>
    showMenu({
      title: t('group.moveTitle', { name: player.name }),
      emptyText: t('group.noOtherGroup'),
      items: selectGroupViews(getState())
        .filter(group => group !== findGroup(player))
        .map(group => ({
          ...toGroupOption(locale, group),
          badge: getVacancyBadge(t, GROUP_CAPACITY - group.members.length),
          onPress: () => movePlayer(player, group.id),
        })),
    });

  const showSwapMenu = player =>
    showMenu({
      title: t('group.swapTitle', { name: player.name }),
      emptyText: t('group.noOtherPlayer'),
      items: selectPlayers(getState())
        .filter(other => findGroup(other) !== findGroup(player))
        .map(other =>
          toPlayerItem(other, () =>
            dispatch(swapGroupMembers({ participantIds: [player.id, other.id] })),
          ),
        ),
    });

  const showOrderMenu = player =>
    showMenu({
      title: t('group.orderTitle', { name: player.name }),
      items: findGroup(player).members.map((member, index) => ({
        label: t('group.position', { position: index + 1 }),
        detail: member.name,
        isSelected: member.id === player.id,
        onPress: () => dispatch(reorderGroupMember({ participantId: player.id, index })),
      })),
    });

  const getLockItem = player => {
    const isLocked = selectIsLocked(getState(), player.id);
    const onPress = () =>
      dispatch(setMemberLock({ participantId: player.id, isLocked: !isLocked }));
    return isLocked
      ? { icon: 'lock-open-variant-outline', label: t('group.unlock'), onPress }
      : { icon: 'lock-outline', label: t('group.lock'), detail: t('group.lockHint'), onPress };
  };

  const showPlayerMenu = player =>
    showMenu({
      title: player.name,
      items: [
        { icon: 'arrow-right', label: t('common.moveTo'), onPress: () => showMoveMenu(player) },
        {
          icon: 'swap-horizontal',
          label: t('group.swapWith'),
          detail: selectIsLocked(getState(), player.id) ? t('group.swapUnlocks') : undefined,
          onPress: () => showSwapMenu(player),
        },
        findGroup(player)?.members.length > 1 && {
          icon: 'order-numeric-ascending',
          label: t('group.changeOrder'),
          onPress: () => showOrderMenu(player),
        },
        findGroup(player) && getLockItem(player),
        getReplacementMenuItem(player, { store, t, navigation, showMenu }),
        findGroup(player) && {
          icon: 'account-minus-outline',
          label: t('group.removeFromGroup'),
          onPress: () => movePlayer(player, null),
        },
      ],
    });

  const showFindPlayerMenu = () =>
    showMenu({
      title: t('group.findPlayer'),
      items: selectPlayers(getState()).map(player =>
        toPlayerItem(player, () => showPlayerMenu(player)),
      ),
    });

  const showAddPlayerMenu = group => {
    const otherGroups = selectGroupViews(getState()).filter(({ id }) => id !== group.id);
    const players = [
      ...selectUngroupedPlayers(getState()),
      ...otherGroups.flatMap(({ members }) => members),
    ];
    showMenu({
      title: t('group.addPlayerTo', { group: getGroupName(t, group) }),
      emptyText: t('group.noOtherPlayer'),
      items: players.map(player => toPlayerItem(player, () => movePlayer(player, group.id))),
    });
  };

  const showGroupMenu = group =>
    showMenu({
      title: getGroupName(t, group),
      items: [
        {
          icon: 'clock-edit-outline',
          label: t('group.editStart'),
          onPress: () =>
            navigation.navigate('StartTimes', getStartRowParameters(getState(), group)),
        },
        getSwapStartsMenuItem(group, selectGroupViews(getState()), {
          locale,
          showMenu,
          onSwap: other => dispatch(swapGroupStarts({ groupIds: [group.id, other.id] })),
        }),
        {
          icon: 'trash-can-outline',
          label: t('group.delete'),
          isDestructive: true,
          onPress: () => dispatch(deleteGroup({ id: group.id })),
        },
      ],
    });

  return { showFindPlayerMenu, showPlayerMenu, showMoveMenu, showAddPlayerMenu, showGroupMenu };
};

export const useGroupMenus = () => useMenus(createGroupMenus);
