import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import Card from '../../../components/display/Card';
import LinkCard from '../../../components/list/LinkCard';
import AppText from '../../../components/text/AppText';
import { getCompetitionStartTime } from '../../../domain/groups/firstStart';
import { useLocale } from '../../../i18n/locale';
import { selectCompetition, selectCompetitionData, selectHasAttendees } from '../../core/selectors';
import { selectSendStatus } from '../messageSelectors';
import { asksForReply, MESSAGE_DEFINITIONS } from '../messageTypes';
import { useMessageWarnings } from '../useMessageWarnings';

/** What to correct or do before sending `message`, or nothing when it is ready. */
const MessageSuggestion = ({ message }) => {
  const { messageType, recipients } = message;
  const { t } = useLocale();
  const navigation = useNavigation();
  const { replyDeadline, organizerName, meetTime } = useSelector(selectCompetition);
  const { changes, uninformedPlayers } = useSelector(selectSendStatus);
  const hasAttendees = useSelector(selectHasAttendees);
  const firstStartTime = useSelector(state =>
    getCompetitionStartTime(selectCompetitionData(state)),
  );
  const { warnings } = useMessageWarnings(message);

  const renderMessageLink = (targetType, label, detail) => (
    <LinkCard
      icon={MESSAGE_DEFINITIONS[targetType].icon}
      label={label}
      detail={detail}
      onPress={() => navigation.setParams({ messageType: targetType, personId: undefined })}
    />
  );

  const renderFieldLink = (field, icon, label) => (
    <LinkCard
      icon={icon}
      label={label}
      onPress={() => navigation.navigate('EditCompetition', { field })}
    />
  );

  if (messageType === 'reminder' && recipients.length === 0) {
    return (
      <Card>
        <AppText>{t('message.nobodyUndecided')}</AppText>
      </Card>
    );
  }
  if (warnings.length > 0) {
    return warnings.map(warning => <LinkCard key={warning.label} {...warning} />);
  }
  if (asksForReply(messageType) && (replyDeadline === null || organizerName === null)) {
    const field = replyDeadline === null ? 'replyDeadline' : 'organizerName';
    return renderFieldLink(field, 'calendar-edit', t('message.addReplyDetails'));
  }
  if (messageType === 'final_details' && changes) {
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
  if (messageType === 'final_details' && !meetTime && !firstStartTime) {
    return renderFieldLink('meetTime', 'clock-edit-outline', t('message.addTime'));
  }
  if (['final_details', 'change_notice'].includes(messageType) && uninformedPlayers.length > 0) {
    const [{ name }] = uninformedPlayers;
    return renderMessageLink(
      'personal_details',
      t('message.newcomer.send', { name }),
      t('message.newcomer.hint'),
    );
  }
  return null;
};

export default MessageSuggestion;
