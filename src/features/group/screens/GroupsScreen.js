import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Board from '../../../components/board/Board';
import Tray from '../../../components/board/Tray';
import Button from '../../../components/controls/Button';
import Pill from '../../../components/controls/Pill';
import PillBar from '../../../components/controls/PillBar';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import { useOverlay } from '../../../components/overlay/overlayContext';
import { useLocale } from '../../../i18n/locale';
import {
  selectGroupViews,
  selectHasAttendingPlayers,
  selectUngroupedPlayers,
} from '../../core/selectors';
import ArrangePanel from '../../pairing/components/ArrangePanel';
import { selectCanEvenOut } from '../../pairing/pairingSelectors';
import { evenOutGroups } from '../../pairing/pairingThunks';
import { exportSheet } from '../../sheet/exportSheet';
import GroupCard from '../components/GroupCard';
import { addGroup, autoFillGroups, moveToGroup, renumberGroups } from '../groupThunks';
import { buildMemberList } from '../sheets/buildMemberList';
import { buildPairingSheet } from '../sheets/buildPairingSheet';
import { useGroupMenus } from '../useGroupMenus';

const renderGroup = ({ item }) => <GroupCard group={item} />;

const GroupsScreen = ({ navigation }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { confirmAction } = useOverlay();
  const { showFindPlayerMenu, showPlayerMenu, showMoveMenu } = useGroupMenus();
  const groups = useSelector(selectGroupViews);
  const ungroupedPlayers = useSelector(selectUngroupedPlayers);
  const hasPlayers = useSelector(selectHasAttendingPlayers);
  const canEvenOut = useSelector(selectCanEvenOut);
  const [isArrangePanelOpen, setIsArrangePanelOpen] = useState(false);

  const handleArrange = () => setIsArrangePanelOpen(true);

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

  const emptyState = hasPlayers ? (
    <EmptyState icon="golf" title={t('group.emptyTitle')} message={t('group.emptyMessage')}>
      <Button icon="auto-fix" label={t('pairing.arrange')} onPress={handleArrange} />
    </EmptyState>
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
          icon: 'magnify',
          label: t('group.findPlayer'),
          isDisabled: !hasPlayers,
          onPress: showFindPlayerMenu,
        },
        {
          icon: 'file-pdf-box',
          label: t('sheet.exportPairingSheet'),
          isDisabled: groups.every(group => group.members.length === 0),
          onPress: () => dispatch(exportSheet(buildPairingSheet)),
        },
        {
          icon: 'file-pdf-box',
          label: t('sheet.exportMemberList'),
          isDisabled: !hasPlayers,
          onPress: () => dispatch(exportSheet(buildMemberList)),
        },
        {
          icon: 'sort-numeric-ascending',
          label: t('group.renumber'),
          isDisabled: groups.length === 0,
          onPress: handleRenumber,
        },
      ]}
    >
      <PillBar>
        {hasPlayers && groups.length > 0 && (
          <Pill icon="auto-fix" label={t('pairing.arrange')} onPress={handleArrange} />
        )}
        {canEvenOut && (
          <Pill
            icon="scale-balance"
            label={t('pairing.evenOut')}
            onPress={() => dispatch(evenOutGroups())}
          />
        )}
        <Pill icon="plus" label={t('group.add')} onPress={() => dispatch(addGroup())} />
        <Pill
          icon="format-list-numbered"
          label={t('group.autoFill')}
          onPress={() => dispatch(autoFillGroups())}
        />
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
            onMove={showMoveMenu}
          />
        }
      />
      {isArrangePanelOpen && <ArrangePanel onDismiss={() => setIsArrangePanelOpen(false)} />}
    </Screen>
  );
};

export default GroupsScreen;
