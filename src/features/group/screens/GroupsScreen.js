import { useDispatch, useSelector } from 'react-redux';
import Board from '../../../components/board/Board';
import Tray from '../../../components/board/Tray';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { useOverlay } from '../../../components/overlay/overlayContext';
import Pill from '../../../components/Pill';
import PillBar from '../../../components/PillBar';
import Screen from '../../../components/Screen';
import { useLocale } from '../../../i18n/locale';
import { selectGroupViews, selectUngroupedPlayers } from '../../core/selectors';
import GroupCard from '../components/GroupCard';
import { addGroup, autoFillGroups, moveToGroup, renumberGroups } from '../groupThunks';
import { useGroupMenus } from '../useGroupMenus';

const renderGroup = ({ item }) => <GroupCard group={item} />;

const GroupsScreen = ({ navigation }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { confirmAction } = useOverlay();
  const { showPlayerMenu } = useGroupMenus();
  const groups = useSelector(selectGroupViews);
  const ungroupedPlayers = useSelector(selectUngroupedPlayers);

  const handleRenumber = async () => {
    const isConfirmed = await confirmAction({
      title: t('group.renumberTitle'),
      message: t('group.renumberMessage'),
      confirmLabel: t('group.renumberConfirm'),
    });
    if (isConfirmed) {
      dispatch(renumberGroups());
    }
  };

  const emptyState =
    ungroupedPlayers.length > 0 ? (
      <EmptyState icon="golf" title={t('group.emptyTitle')} message={t('group.emptyMessage')} />
    ) : (
      <EmptyState icon="golf" title={t('group.emptyTitle')} message={t('group.noAttendingMessage')}>
        <Button
          label={t('common.openParticipants')}
          onPress={() => navigation.navigate('Participants')}
        />
      </EmptyState>
    );

  return (
    <Screen
      title={t('hub.groups')}
      menuItems={[
        {
          icon: 'sort-numeric-ascending',
          label: t('group.renumber'),
          isDisabled: groups.length === 0,
          onPress: handleRenumber,
        },
      ]}
    >
      <PillBar>
        <Pill
          icon="format-list-numbered"
          label={t('group.autoFill')}
          onPress={() => dispatch(autoFillGroups())}
        />
        <Pill icon="plus" label={t('group.add')} onPress={() => dispatch(addGroup())} />
      </PillBar>
      <Board
        data={groups}
        renderItem={renderGroup}
        ListEmptyComponent={emptyState}
        onDrop={(participantId, groupId) => dispatch(moveToGroup({ participantId, groupId }))}
        tray={
          <Tray
            title={t('group.trayTitle', { count: ungroupedPlayers.length })}
            players={ungroupedPlayers}
            onPressPlayer={showPlayerMenu}
          />
        }
      />
    </Screen>
  );
};

export default GroupsScreen;
