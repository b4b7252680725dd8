import { useSelector } from 'react-redux';
import Footer from '../../../components/layout/Footer';
import { useStyles } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { selectVersionToConfirm } from '../messageSelectors';
import SendButtons from './SendButtons';
import SentQuestion from './SentQuestion';

/**
 * The buttons that send `message`. The question about an unconfirmed version replaces `children`.
 * With large text it would cover the message, so MessageScreen puts it above the text instead.
 */
const MessageFooter = ({ message, children }) => {
  const styles = useStyles(buildStyles);
  const isLargeText = useIsLargeText();
  const version = useSelector(state => selectVersionToConfirm(state, message.messageType));
  return (
    <Footer>
      {!version && children}
      {version && !isLargeText && <SentQuestion version={version} style={styles.question} />}
      <SendButtons message={message} hasPrimaryButton={!version} />
    </Footer>
  );
};

const buildStyles = colors => ({
  question: { paddingBottom: spacing.xs, borderBottomWidth: 1, borderBottomColor: colors.border },
});

export default MessageFooter;
