import { compact } from 'es-toolkit/array';
import { useDispatch } from 'react-redux';
import Button from '../../../components/controls/Button';
import ButtonRow from '../../../components/controls/ButtonRow';
import { useOverlay } from '../../../components/overlay/overlayContext';
import { useLocale } from '../../../i18n/locale';
import { joinParagraphs } from '../../../utils/plainText';
import { copyText, shareText } from '../../core/deviceActions';
import { formatNames } from '../../core/labels';
import { openMail } from '../messageThunks';
import { prepareMail } from '../prepareMail';
import { useMessageWarnings } from '../useMessageWarnings';
import { trackMessage } from '../versionThunks';

const hasAddress = ({ email }) => email !== null;

const describeMissingAddresses = (locale, { messageType, recipients }) => {
  if (recipients.length === 0) {
    return locale.t(
      messageType === 'reminder' ? 'message.nobodyUndecided' : 'message.mail.noRecipients',
    );
  }
  if (!recipients.some(hasAddress)) {
    return locale.t('message.mail.noAddresses');
  }
  const names = formatNames(
    locale,
    recipients.filter(recipient => !hasAddress(recipient)),
  );
  return names && locale.t('message.mail.missingAddresses', { names });
};

/** `message` is a result of composeMessage. */
const SendButtons = ({ message, hasPrimaryButton }) => {
  const locale = useLocale();
  const { t } = locale;
  const dispatch = useDispatch();
  const { confirmAction } = useOverlay();
  const { confirmWarnings } = useMessageWarnings(message);

  const copyMessage = () => {
    dispatch(copyText(message.text));
    dispatch(trackMessage(message, 'copy'));
  };

  const shareMessage = () => dispatch(trackMessage(message, 'share', dispatch(shareText(message))));

  // A dialog, because the mail app would cover a toast.
  const confirmNotices = ({ omittedPart }) => {
    const notices = compact([
      omittedPart && t(`message.mail.tooLong.${omittedPart}`),
      describeMissingAddresses(locale, message),
    ]);
    return (
      notices.length === 0 ||
      confirmAction({
        title: t('message.mail.noticeTitle'),
        message: joinParagraphs(notices),
        confirmLabel: t('message.mail.continue'),
      })
    );
  };

  const mailMessage = async () => {
    const mail = prepareMail(message);
    if (await confirmNotices(mail)) {
      dispatch(trackMessage(message, 'mail', dispatch(openMail(message, mail))));
    }
  };

  const renderButton = (label, sendMessage, isPreferred) => (
    <Button
      label={label}
      variant={isPreferred && hasPrimaryButton ? 'primary' : 'secondary'}
      onPress={async () => (await confirmWarnings()) && sendMessage()}
    />
  );

  const canMail = message.recipients.some(hasAddress);
  return (
    <ButtonRow>
      {renderButton(t('common.copy'), copyMessage, false)}
      {renderButton(t('common.share'), shareMessage, !canMail)}
      {renderButton(t('message.mail.open'), mailMessage, canMail)}
    </ButtonRow>
  );
};

export default SendButtons;
