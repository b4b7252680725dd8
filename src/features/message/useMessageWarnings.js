import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array';
import { useSelector } from 'react-redux';
import { useOverlay } from '../../components/overlay/overlayContext';
import { useLocale } from '../../i18n/locale';
import { joinLines } from '../../utils/plainText';
import { listUnfilledLines } from '../core/noteStarters';
import { selectCompetition } from '../core/selectors';
import { useToday } from '../core/useClock';
import { asksForReply } from './messageTypes';

/**
 * Returns the `warnings` of `message`, each the props of a link to the field that corrects it, and
 * `confirmWarnings()`, which asks about each and resolves to whether to send the message as it is.
 */
export const useMessageWarnings = ({ messageType, includesNotes }) => {
  const { t, formatShortDate } = useLocale();
  const { navigate } = useNavigation();
  const { showDialog } = useOverlay();
  const today = useToday();
  const { replyDeadline, notes } = useSelector(selectCompetition);
  const unfilledLines = includesNotes ? listUnfilledLines(t, notes) : [];

  const warnings = compact([
    asksForReply(messageType) &&
      replyDeadline !== null &&
      replyDeadline < today && {
        icon: 'calendar-alert',
        label: t('message.faults.setDeadline'),
        detail: t('message.faults.deadlinePassed', { date: formatShortDate(replyDeadline) }),
        onPress: () => navigate('EditCompetition', { field: 'replyDeadline' }),
      },
    unfilledLines.length > 0 && {
      icon: 'text-box-edit-outline',
      label: t('message.faults.completeNotes'),
      detail: joinLines(t('message.faults.unfilledLines'), ...unfilledLines),
      onPress: () => navigate('EditCompetition', { field: 'notes' }),
    },
  ]);

  const confirmWarnings = async () => {
    for (const { label, detail, onPress } of warnings) {
      const choice = await showDialog({
        title: t('message.faults.title'),
        message: detail,
        choices: [
          { value: 'send', label: t('message.faults.sendAnyway'), variant: 'secondary' },
          { value: 'correct', label },
        ],
      });
      if (choice === 'correct') {
        onPress();
      }
      if (choice !== 'send') {
        return false;
      }
    }
    return true;
  };

  return { warnings, confirmWarnings };
};
