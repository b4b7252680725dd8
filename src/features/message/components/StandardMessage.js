import { useDispatch } from 'react-redux';
import ListControls from '../../../components/list/ListControls';
import { setHiddenSections } from '../messageThunks';
import { useMessage } from '../useMessage';
import MessageFooter from './MessageFooter';
import MessageSuggestion from './MessageSuggestion';
import MessageText from './MessageText';
import SectionToggles from './SectionToggles';
import SignUpListButton from './SignUpListButton';

/** The body and footer of the screen for a `messageType` that does not depend on earlier sends. */
const StandardMessage = ({ messageType, topControls }) => {
  const dispatch = useDispatch();
  const message = useMessage(messageType);

  const header = (
    <>
      <ListControls>
        {topControls}
        {message.availableSections.length > 0 && (
          <SectionToggles
            sections={message.availableSections}
            hiddenSections={message.hiddenSections}
            onChange={sections => dispatch(setHiddenSections({ messageType, sections }))}
          />
        )}
      </ListControls>
      <MessageSuggestion message={message} />
    </>
  );

  return (
    <>
      <MessageText message={message} header={header} />
      <MessageFooter message={message}>
        {messageType === 'invitation' && <SignUpListButton invitation={message} />}
      </MessageFooter>
    </>
  );
};

export default StandardMessage;
