import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import ListRow from '../../../components/ListRow';
import { useLocale } from '../../../i18n/locale';
import { selectCompetition } from '../../core/selectors';
import { selectHasUnsentChanges } from '../messageSelectors';
import { MESSAGE_DEFINITIONS } from '../messageTypes';

/** Leads to what the organiser should see to before sending `messageType`, if anything. */
const MessageSuggestion = ({ messageType }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { replyDeadline, organizerName } = useSelector(selectCompetition);
  const hasUnsentChanges = useSelector(selectHasUnsentChanges);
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
  if (messageType === 'final_details' && hasUnsentChanges) {
    return (
      <ListRow
        icon={MESSAGE_DEFINITIONS.change_notice.icon}
        label={t('message.changes.open')}
        detail={t('message.changes.openHint')}
        onPress={() => navigation.setParams({ messageType: 'change_notice' })}
      />
    );
  }
  return null;
};

export default MessageSuggestion;
