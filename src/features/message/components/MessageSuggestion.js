import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import ListRow from '../../../components/ListRow';
import { useLocale } from '../../../i18n/locale';
import { selectAttendingPlayers, selectCompetition } from '../../core/selectors';
import { formatPoliteNames } from '../compose/textLayout';
import { selectUnsentChanges } from '../messageSelectors';
import { MESSAGE_DEFINITIONS } from '../messageTypes';

/** A link to the step that should precede sending `messageType`, or nothing when there is none. */
const MessageSuggestion = ({ messageType }) => {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const { replyDeadline, organizerName } = useSelector(selectCompetition);
  const unsentChanges = useSelector(selectUnsentChanges);
  const hasPlayers = useSelector(state => selectAttendingPlayers(state).length > 0);
  const asksForReply = MESSAGE_DEFINITIONS[messageType].fixedSections.includes('replyDeadline');

  if (asksForReply && (replyDeadline === null || organizerName === null)) {
    return (
      <ListRow
        icon="calendar-edit"
        label={t('message.addReplyDetails')}
        onPress={() => navigation.navigate('EditCompetition', { showsMoreDetails: true })}
      />
    );
  }
  if (messageType === 'final_details' && unsentChanges) {
    return (
      <ListRow
        icon={MESSAGE_DEFINITIONS.change_notice.icon}
        label={t('message.changes.open')}
        detail={t('message.changes.openHint')}
        onPress={() => navigation.setParams({ messageType: 'change_notice' })}
      />
    );
  }
  if (messageType === 'final_details' && !hasPlayers) {
    return (
      <ListRow
        icon={MESSAGE_DEFINITIONS.invitation.icon}
        label={t('message.openInvitation')}
        detail={t('message.openInvitationHint')}
        onPress={() => navigation.setParams({ messageType: 'invitation' })}
      />
    );
  }
  if (messageType === 'change_notice' && unsentChanges.uninformedPlayers.length > 0) {
    return (
      <ListRow
        icon={MESSAGE_DEFINITIONS.final_details.icon}
        label={t('message.changes.openFinalDetails')}
        detail={t('message.changes.needsFinalDetails', {
          names: formatPoliteNames(locale, unsentChanges.uninformedPlayers),
        })}
        onPress={() => navigation.setParams({ messageType: 'final_details' })}
      />
    );
  }
  return null;
};

export default MessageSuggestion;
