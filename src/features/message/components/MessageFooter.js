import { useSelector } from 'react-redux';
import Footer from '../../../components/layout/Footer';
import { TRACKED_MESSAGE_TYPES } from '../../../domain/records/sentSnapshot';
import { useStyles } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { selectLatestUnconfirmedVersion } from '../messageSelectors';
import SendButtons from './SendButtons';
import SentQuestion from './SentQuestion';

/** The buttons that send `message`. The question about an unconfirmed version replaces `children`. */
const MessageFooter = ({ message, children }) => {
  const styles = useStyles(buildStyles);
  const version = useSelector(selectLatestUnconfirmedVersion);
  const hasQuestion = Boolean(version) && TRACKED_MESSAGE_TYPES.includes(message.messageType);
  // With large text, the question and the buttons together would cover the message.
  const hasButtons = !useIsLargeText() || !hasQuestion;
  return (
    <Footer>
      {hasQuestion ? (
        <SentQuestion version={version} style={hasButtons && styles.question} />
      ) : (
        children
      )}
      {hasButtons && <SendButtons message={message} hasPrimaryButton={!hasQuestion} />}
    </Footer>
  );
};

const buildStyles = colors => ({
  question: { paddingBottom: spacing.xs, borderBottomWidth: 1, borderBottomColor: colors.border },
});

export default MessageFooter;
