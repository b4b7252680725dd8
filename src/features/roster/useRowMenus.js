import { uniq } from 'es-toolkit/array';
import { useStore } from 'react-redux';
import { useOverlay } from '../../components/overlay/overlayContext';
import { NEW_PERSON } from '../../domain/roster/import/matchParticipants';
import { REPLIES } from '../../domain/roster/replies';
import { useLocale } from '../../i18n/locale';
import { toParticipantOptionWithAttendance } from '../core/participantOptions';
import { selectParticipants } from '../core/selectors';
import { getItemName, getReplyLabel } from './rosterLabels';

const REPLY_ICONS = {
  attending: 'check-circle-outline',
  undecided: 'help-circle-outline',
  declined: 'close-circle-outline',
  waiting: 'timer-sand',
  partyOnly: 'glass-mug-variant',
};

/** Returns the menus that edit a preview `item`. `onChoose` gets a RowChoice. */
export const useRowMenus = (item, { onChoose, onRename }) => {
  const { t } = useLocale();
  const store = useStore();
  const { showMenu } = useOverlay();
  const { participant, options } = item;

  const showParticipants = () => {
    const state = store.getState();
    showMenu({
      title: t('roster.link'),
      items: uniq([...options, ...selectParticipants(state)]).map(candidate => ({
        ...toParticipantOptionWithAttendance(t, state, candidate),
        isSelected: candidate === participant,
        onPress: () => onChoose({ answer: candidate.id }),
      })),
    });
  };

  const showActions = () =>
    showMenu({
      title: getItemName(t, item),
      items: [
        { icon: 'pencil-outline', label: t('roster.correctName'), onPress: onRename },
        selectParticipants(store.getState()).length > 0 && {
          icon: 'link-variant',
          label: t('roster.link'),
          onPress: showParticipants,
        },
        participant && {
          icon: 'link-variant-off',
          label: t('roster.unlink', { name: participant.name }),
          onPress: () => onChoose({ answer: NEW_PERSON }),
        },
        ...Object.entries(REPLY_ICONS).map(([reply, icon]) => ({
          icon,
          label: getReplyLabel(t, REPLIES[reply]),
          isSelected: getReplyLabel(t, REPLIES[reply]) === getReplyLabel(t, item.values),
          onPress: () => onChoose({ reply }),
        })),
      ],
    });

  return { showActions, showParticipants };
};
