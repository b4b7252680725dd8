import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import LinkCard from '../../../components/list/LinkCard';
import { useLocale } from '../../../i18n/locale';
import { selectCompetition, selectHasAttendees } from '../../core/selectors';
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
  const hasAttendees = useSelector(selectHasAttendees);
  const asksForReply = MESSAGE_DEFINITIONS[messageType].fixedSections.includes('replyDeadline');

  const renderMessageLink = (targetType, label, detail) => (
    <LinkCard
      icon={MESSAGE_DEFINITIONS[targetType].icon}
      label={label}
      detail={detail}
      onPress={() => navigation.setParams({ messageType: targetType })}
    />
  );

  if (asksForReply && (replyDeadline === null || organizerName === null)) {
    return (
      <LinkCard
        icon="calendar-edit"
        label={t('message.addReplyDetails')}
        onPress={() =>
          navigation.navigate('EditCompetition', {
            field: replyDeadline === null ? 'replyDeadline' : 'organizerName',
          })
        }
      />
    );
  }
  if (messageType === 'final_details' && unsentChanges) {
    return renderMessageLink(
      'change_notice',
      t('message.changes.open'),
      t('message.changes.openHint'),
    );
  }
  if (messageType === 'final_details' && !hasAttendees) {
    return renderMessageLink(
      'invitation',
      t('message.openInvitation'),
      t('message.openInvitationHint'),
    );
  }
  if (messageType === 'change_notice' && unsentChanges.uninformedPlayers.length > 0) {
    const names = formatPoliteNames(locale, unsentChanges.uninformedPlayers);
    return renderMessageLink(
      'final_details',
      t('message.changes.openFinalDetails'),
      t('message.changes.needsFinalDetails', { names }),
    );
  }
  return null;
};

export default MessageSuggestion;
