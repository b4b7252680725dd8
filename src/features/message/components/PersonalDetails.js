import ListControls from '../../../components/list/ListControls';
import { useMessage } from '../useMessage';
import MarkAsSentButton from './MarkAsSentButton';
import MessageFooter from './MessageFooter';
import MessageSuggestion from './MessageSuggestion';
import MessageText from './MessageText';

/** The body and footer of the screen for the full details to the newcomer `personId`. */
const PersonalDetails = ({ personId, topControls }) => {
  const message = useMessage('personal_details', personId);
  const header = (
    <>
      <ListControls>{topControls}</ListControls>
      <MessageSuggestion message={message} />
    </>
  );

  return (
    <>
      <MessageText message={message} header={header} />
      <MessageFooter message={message}>
        <MarkAsSentButton message={message} />
      </MessageFooter>
    </>
  );
};

export default PersonalDetails;
