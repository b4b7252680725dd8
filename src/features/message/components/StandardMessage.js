import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Footer from '../../../components/layout/Footer';
import ListControls from '../../../components/list/ListControls';
import { saveFirstSentSnapshot } from '../messageThunks';
import { useMessage } from '../useMessage';
import MessageSuggestion from './MessageSuggestion';
import MessageText from './MessageText';
import SectionToggles from './SectionToggles';
import SendButtons from './SendButtons';

/** The body and footer of the screen for every `messageType` except the change notice. */
const StandardMessage = ({ messageType, typePicker }) => {
  const dispatch = useDispatch();
  const [hiddenSections, setHiddenSections] = useState([]);
  const message = useMessage(messageType, hiddenSections);

  const handleSent = () => {
    if (messageType === 'final_details') {
      dispatch(saveFirstSentSnapshot());
    }
  };

  const header = (
    <>
      <ListControls>
        {typePicker}
        {message.availableSections.length > 0 && (
          <SectionToggles
            sections={message.availableSections}
            hiddenSections={hiddenSections}
            onChange={setHiddenSections}
          />
        )}
      </ListControls>
      <MessageSuggestion messageType={messageType} />
    </>
  );

  return (
    <>
      <MessageText message={message} header={header} />
      <Footer>
        <SendButtons message={message} onSent={handleSent} />
      </Footer>
    </>
  );
};

export default StandardMessage;
