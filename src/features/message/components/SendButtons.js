import { useDispatch } from 'react-redux';
import Button from '../../../components/controls/Button';
import ButtonRow from '../../../components/controls/ButtonRow';
import { useOverlay } from '../../../components/overlay/overlayContext';
import { useLocale } from '../../../i18n/locale';
import { joinParagraphs } from '../../../utils/plainText';
import { copyText, shareText } from '../../core/deviceActions';
import { formatPoliteNames } from '../compose/textLayout';
import { openMail } from '../messageThunks';
import { prepareMail } from '../prepareMail';

const describeMissingAddresses = (locale, { hasAddresses, recipientsWithoutAddress }) => {
  if (!hasAddresses) {
    return locale.t('message.mail.noAddresses');
  }
  const names = formatPoliteNames(locale, recipientsWithoutAddress);
  return names && locale.t('message.mail.missingAddresses', { names });
};

/** `message` is a result of composeMessage. `onSent` is called once it has left the app. */
const SendButtons = ({ message, onSent }) => {
  const locale = useLocale();
  const { t } = locale;
  const dispatch = useDispatch();
  const { confirmAction } = useOverlay();

  const handleCopy = () => {
    dispatch(copyText(message.text));
    onSent?.();
  };

  const handleShare = async () => {
    if (await dispatch(shareText(message))) {
      onSent?.();
    }
  };

  // A dialog, because the mail app would cover a toast.
  const confirmNotices = mail => {
    const notices = [
      mail.isBodyOmitted && t('message.mail.bodyTooLong'),
      describeMissingAddresses(locale, mail),
    ].filter(Boolean);
    return (
      notices.length === 0 ||
      confirmAction({
        title: t('message.mail.noticeTitle'),
        message: joinParagraphs(notices),
        confirmLabel: t('message.mail.continue'),
      })
    );
  };

  const handleOpenMail = async () => {
    const mail = prepareMail(message);
    if ((await confirmNotices(mail)) && (await dispatch(openMail(message, mail)))) {
      onSent?.();
    }
  };

  return (
    <ButtonRow>
      <Button label={t('common.copy')} variant="secondary" onPress={handleCopy} />
      <Button label={t('common.share')} variant="secondary" onPress={handleShare} />
      <Button label={t('message.mail.open')} onPress={handleOpenMail} />
    </ButtonRow>
  );
};

export default SendButtons;
