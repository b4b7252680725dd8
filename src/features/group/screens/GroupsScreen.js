import { useDispatch, useSelector, useStore } from 'react-redux';
import Board from '../../../components/board/Board';
import Tray from '../../../components/board/Tray';
import Button from '../../../components/controls/Button';
import Pill from '../../../components/controls/Pill';
import PillBar from '../../../components/controls/PillBar';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import { useOverlay } from '../../../components/overlay/overlayContext';
import { planRenumbering } from '../../../domain/groups/startTimes';
import { getTee } from '../../../domain/groups/tees';
import { getSearchText } from '../../../domain/participants/personSearch';
import { useLocale } from '../../../i18n/locale';
import { joinLines } from '../../../utils/plainText';
import { selectRowDetails } from '../../core/participantOptions';
import {
  selectCompetitionData,
  selectGroupViews,
  selectPlayers,
  selectUngroupedPlayers,
} from '../../core/selectors';
import { useCompetitionPhase } from '../../core/useCompetitionPhase';
import { useFieldVisibilityMenuItem } from '../../customField/useFieldVisibilityMenuItem';
import { getSheetMenuItem } from '../../sheet/exportSheet';
import GroupCard from '../components/GroupCard';
import { selectFirstSmallGroupId } from '../groupSelectors';
import { addGroup, autoFillGroups, moveToGroup, renumberGroups } from '../groupThunks';
import { PAIRING_SHEET } from '../sheets/buildPairingSheet';
import { PLAYER_LIST } from '../sheets/buildPlayerList';
import { useGroupMenus } from '../useGroupMenus';

const GroupsScreen = ({ navigation }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const store = useStore();
  const { confirmAction } = useOverlay();
  const { showFindPlayerMenu, showPlayerMenu, showMoveMenu } = useGroupMenus();
  const groups = useSelector(selectGroupViews);
  const ungroupedPlayers = useSelector(selectUngroupedPlayers);
  const rowDetails = useSelector(selectRowDetails);
  const hasPlayers = useSelector(state => selectPlayers(state).length > 0);
  const fieldVisibilityItem = useFieldVisibilityMenuItem();
  const smallGroupId = useSelector(selectFirstSmallGroupId);
  const isFinished = useCompetitionPhase() === 'after';

  const handleRenumber = async () => {
    const teeChangeCount = planRenumbering(selectCompetitionData(store.getState())).filter(
      (group, index) => getTee(group) !== getTee(groups[index]),
    ).length;
    const isConfirmed = await confirmAction({
      title: t('group.renumberTitle'),
      message: joinLines(
        t('group.renumberMessage'),
        teeChangeCount > 0 && t('group.renumberChangesTees', { count: teeChangeCount }),
      ),
      confirmLabel: t('group.renumberConfirm'),
    });
    if (isConfirmed) {
      dispatch(renumberGroups());
    }
  };

  const renderGroup = ({ item }) => (
    <GroupCard group={item} offersEvenOut={item.id === smallGroupId && !isFinished} />
  );

  const emptyState = hasPlayers ? (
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
          icon: 'clock-edit-outline',
          label: t('startTimes.title'),
          onPress: () => navigation.navigate('StartTimes'),
        },
        {
          icon: 'magnify',
          label: t('group.findPlayer'),
          isDisabled: !hasPlayers,
          onPress: showFindPlayerMenu,
        },
        getSheetMenuItem(PAIRING_SHEET, t, store),
        getSheetMenuItem(PLAYER_LIST, t, store),
        fieldVisibilityItem,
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
          label={t('pairing.arrange')}
          isPrimary
          isDisabled={!hasPlayers}
          onPress={() => navigation.navigate('ArrangementPreview')}
        />
        <Pill label={t('group.autoFill')} onPress={() => dispatch(autoFillGroups())} />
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
            getDetail={player => rowDetails.get(player.id)}
            getKeywords={getSearchText}
            onPressPlayer={showPlayerMenu}
            onMove={showMoveMenu}
          />
        }
      />
    </Screen>
  );
};

export default GroupsScreen;
