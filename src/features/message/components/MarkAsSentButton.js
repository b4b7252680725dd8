import { useDispatch } from 'react-redux';
import Button from '../../../components/controls/Button';
import { useLocale } from '../../../i18n/locale';
import { markMessageAsSent } from '../versionThunks';

/** For a `message` whose recipients were told another way, such as by phone. */
const MarkAsSentButton = ({ message }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  return (
    <Button
      icon="check"
      label={t('message.sent.markAsSent')}
      variant="text"
      isCompact
      onPress={() => dispatch(markMessageAsSent(message))}
    />
  );
};

export default MarkAsSentButton;
